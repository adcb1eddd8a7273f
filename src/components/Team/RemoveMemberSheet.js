import MutationSheet from '~components/Form/MutationSheet';
import {useRemoveMember} from '~hooks/useTeam';

/**
 * Confirms the removal of a member, who can be the user.
 *
 * Props: member (an item of useMembers), isOwnAccount, onClose.
 */
const RemoveMemberSheet = ({member, isOwnAccount, onClose}) => {
  const removal = useRemoveMember();
  const name = member.name || member.email;
  const texts = isOwnAccount
    ? {
        title: 'Leave this team?',
        message:
          'You lose access at once, and the invitations that you created stop working. To come back you need a new invitation.',
        confirmLabel: 'Leave',
        successMessage: 'You have left the team.',
      }
    : {
        title: `Remove ${name}?`,
        message:
          'They lose access at once, and the invitations that they created stop working. Their requests stay, and a colleague can take them over.',
        confirmLabel: 'Remove',
        successMessage: `${name} was removed.`,
      };
  return (
    <MutationSheet
      {...texts}
      isDestructive
      mutation={removal}
      variables={member.id}
      onClose={onClose}
    />
  );
};

export default RemoveMemberSheet;
