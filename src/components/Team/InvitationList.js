import {useState} from 'react';
import Button from '~components/Common/Button';
import MutationSheet from '~components/Form/MutationSheet';
import ListRow from '~components/Common/ListRow';
import Section from '~components/Common/Section';
import QueryView from '~components/Layout/QueryView';
import {formatDate} from '~domain/dates';
import {useInvitations, useRevokeInvitation} from '~hooks/useTeam';
import {describeAccess} from './describeAccess';
import TeamListCard from './TeamListCard';

const getTitle = ({contactName, email}) =>
  contactName ?? email ?? 'Shared code';

/**
 * The unused invitations, each with Revoke. Renders nothing without any.
 *
 * Props: institutionId (the agency's own without it), units (to name scopes).
 */
const InvitationList = ({institutionId, units}) => {
  const query = useInvitations(institutionId);
  const revocation = useRevokeInvitation();
  const [revokedId, setRevokedId] = useState(null);

  const renderInvitation = invitation => (
    <ListRow
      key={invitation.id}
      icon={invitation.email ? 'email-outline' : 'key-outline'}
      tone="warning"
      title={getTitle(invitation)}
      subtitle={`${describeAccess(invitation, units)}\nExpires ${formatDate(invitation.expiresAt)}`}
      action={
        <Button
          variant="link"
          label="Revoke"
          aria-label={`Revoke ${getTitle(invitation)}`}
          onPress={() => setRevokedId(invitation.id)}
        />
      }
    />
  );

  return (
    <>
      <QueryView query={query} hasNotice={false}>
        {({items}) =>
          items.length > 0 && (
            <Section title="Open invitations">
              <TeamListCard query={query} renderItem={renderInvitation} />
            </Section>
          )
        }
      </QueryView>
      {revokedId && (
        <MutationSheet
          title="Revoke this invitation?"
          message="Its code and link stop working at once."
          confirmLabel="Revoke"
          isDestructive
          mutation={revocation}
          variables={revokedId}
          successMessage="Invitation revoked."
          onClose={() => setRevokedId(null)}
        />
      )}
    </>
  );
};

export default InvitationList;
