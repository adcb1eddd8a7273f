import {useState} from 'react';
import Avatar from '~components/Common/Avatar';
import ListRow from '~components/Common/ListRow';
import QueryView from '~components/Layout/QueryView';
import {useUser} from '~context/SessionContext';
import {useMembers} from '~hooks/useTeam';
import {describeAccess} from './describeAccess';
import MemberSheet from './MemberSheet';
import TeamListCard from './TeamListCard';

/**
 * The members of a team. A row opens its MemberSheet.
 *
 * Props: institutionId (the agency's coordinators without it), units (to name scopes).
 */
const MemberList = ({institutionId, units}) => {
  const user = useUser();
  const query = useMembers(institutionId);
  const [selectedMember, setSelectedMember] = useState(null);

  const renderMember = member => {
    const name = member.name || member.email;
    return (
      <ListRow
        key={member.id}
        leading={<Avatar name={name} />}
        title={member.id === user.id ? `${name} (you)` : name}
        subtitle={describeAccess(member, units)}
        onPress={() => setSelectedMember(member)}
      />
    );
  };

  return (
    <>
      <QueryView query={query} hasNotice={false}>
        {() => <TeamListCard query={query} renderItem={renderMember} />}
      </QueryView>
      {selectedMember && (
        <MemberSheet
          member={selectedMember}
          units={units}
          isLastCoordinator={!institutionId && query.data.items.length === 1}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </>
  );
};

export default MemberList;
