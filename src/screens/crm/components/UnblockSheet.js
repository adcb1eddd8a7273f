import ConfirmSheet from '~components/Common/ConfirmSheet';
import {useUnblockContact} from '~hooks/useContacts';
import {getContactName} from '../contactLabels';

function describeUnblock({type, statusBeforeBlock}) {
  const [action, effect] =
    type === 'provider'
      ? ['claim and accept', 'reopened']
      : ['request', 'cancelled'];
  const result =
    statusBeforeBlock === 'pending'
      ? 'They go back to awaiting your approval.'
      : `They can ${action} services again.`;
  return `${result} Services that the block ${effect} are not restored.`;
}

/**
 * Names the consequences of unblocking, and unblocks the contact.
 *
 * Props: contact, onClose.
 */
const UnblockSheet = ({contact, onClose}) => {
  const unblock = useUnblockContact();
  const name = getContactName(contact);
  return (
    <ConfirmSheet
      title={`Unblock ${name}?`}
      message={describeUnblock(contact)}
      confirmLabel="Unblock"
      isPending={unblock.isPending}
      onClose={onClose}
      onConfirm={() =>
        unblock.submit(contact, {
          successMessage: `${name} is unblocked.`,
          onSuccess: onClose,
        })
      }
    />
  );
};

export default UnblockSheet;
