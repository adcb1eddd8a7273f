import {useState} from 'react';
import Section from '~components/Common/Section';
import ActionFooter from '~components/Layout/ActionFooter';
import Content from '~components/Layout/Content';
import {useUnits} from '~hooks/useUnits';
import InvitationList from './InvitationList';
import InvitationSheet from './InvitationSheet';
import MemberList from './MemberList';

const INSTITUTION_TEXTS = {
  title: 'Admins and planners',
  description: 'Admins see everything. Planners see what is assigned to them.',
  actionLabel: 'Invite a planner or admin',
};
const AGENCY_TEXTS = {
  title: 'Coordinators',
  description: 'They all have the same access.',
  actionLabel: 'Invite a coordinator',
};

/**
 * The body of a screen that manages a team: members, open invitations and Invite.
 *
 * Props: institutionId (the agency's team without it), children (shown above the members).
 */
const TeamView = ({institutionId, children}) => {
  const [isInviting, setIsInviting] = useState(false);
  const {data} = useUnits(
    {institutionId, includeArchived: true},
    {enabled: Boolean(institutionId)},
  );
  const listProps = {institutionId, units: data?.items ?? []};
  const {actionLabel, ...heading} = institutionId
    ? INSTITUTION_TEXTS
    : AGENCY_TEXTS;
  return (
    <>
      <Content>
        {children}
        <Section {...heading}>
          <MemberList {...listProps} />
        </Section>
        <InvitationList {...listProps} />
      </Content>
      <ActionFooter
        icon="account-plus-outline"
        label={actionLabel}
        onPress={() => setIsInviting(true)}
      />
      {isInviting && (
        <InvitationSheet
          institutionId={institutionId}
          onClose={() => setIsInviting(false)}
        />
      )}
    </>
  );
};

export default TeamView;
