import MutationSheet from '~components/Form/MutationSheet';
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
    <MutationSheet
      title={`Unblock ${name}?`}
      message={describeUnblock(contact)}
      confirmLabel="Unblock"
      mutation={unblock}
      variables={contact}
      successMessage={`${name} is unblocked.`}
      onClose={onClose}
    />
  );
};

export default UnblockSheet;
