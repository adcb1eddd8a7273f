import {useState} from 'react';
import Avatar from '~components/Common/Avatar';
import Icon from '~components/Common/Icon';
import IconButton from '~components/Common/IconButton';
import ListRow from '~components/Common/ListRow';
import QueryView from '~components/Layout/QueryView';
import {useUser} from '~context/SessionContext';
import {useMembers} from '~hooks/useTeam';
import {describeAccess} from './describeAccess';
import RemoveMemberSheet from './RemoveMemberSheet';
import ScopeSheet from './ScopeSheet';
import TeamListCard from './TeamListCard';

/**
 * The members of a team, each with Remove. A planner's row opens their scope.
 *
 * Props: institutionId (the agency's coordinators without it), units (to name scopes).
 */
const MemberList = ({institutionId, units}) => {
  const user = useUser();
  const query = useMembers(institutionId);
  const [editedMember, setEditedMember] = useState(null);
  const [removedMember, setRemovedMember] = useState(null);

  const renderMember = member => {
    const name = member.name || member.email;
    const isPlanner = member.role === 'planner';
    const isLastCoordinator = !institutionId && query.data.items.length === 1;
    return (
      <ListRow
        key={member.id}
        leading={<Avatar name={name} />}
        title={member.id === user.id ? `${name} (you)` : name}
        subtitle={`${describeAccess(member, units)}\n${member.email}`}
        trailing={
          isPlanner && (
            <Icon name="pencil-outline" size={22} color="textSecondary" />
          )
        }
        onPress={isPlanner ? () => setEditedMember(member) : undefined}
        action={
          !isLastCoordinator && (
            <IconButton
              icon="account-remove-outline"
              label={`Remove ${name}`}
              color="textSecondary"
              onPress={() => setRemovedMember(member)}
            />
          )
        }
      />
    );
  };

  return (
    <>
      <QueryView query={query} hasNotice={false}>
        {() => <TeamListCard query={query} renderItem={renderMember} />}
      </QueryView>
      {editedMember && (
        <ScopeSheet
          member={editedMember}
          onClose={() => setEditedMember(null)}
        />
      )}
      {removedMember && (
        <RemoveMemberSheet
          member={removedMember}
          onClose={() => setRemovedMember(null)}
        />
      )}
    </>
  );
};

export default MemberList;
