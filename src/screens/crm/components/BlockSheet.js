import {View} from 'react-native';
import ListRow from '~components/Common/ListRow';
import MutationSheet from '~components/Form/MutationSheet';
import {formatCount} from '~domain/text';
import {useBlockContact, useContact} from '~hooks/useContacts';
import {getContactName} from '../contactLabels';

const BLOCKED_ACTIONS = {
  provider: 'They cannot see, claim or accept services.',
  client: 'They cannot request care.',
  institution: 'Its staff cannot request, offer or invite.',
};

function describeServiceEffect({type, upcoming}) {
  const {openCount, offeredCount, assignedCount} = upcoming;
  const serviceCount = openCount + offeredCount + assignedCount;
  if (serviceCount === 0) {
    return {title: 'No upcoming services are affected'};
  }
  if (type === 'provider') {
    const parts = [
      assignedCount && formatCount(assignedCount, 'upcoming service'),
      offeredCount && formatCount(offeredCount, 'offer'),
    ];
    return {
      tone: 'danger',
      title: `${parts.filter(Boolean).join(' and ')} will reopen`,
      subtitle: 'The requesters are notified. Unblocking does not undo this.',
    };
  }
  return {
    tone: 'danger',
    title: `${formatCount(serviceCount, 'upcoming service')} will be cancelled`,
    subtitle: `${openCount < serviceCount ? 'Their providers are notified. ' : ''}Unblocking does not undo this.`,
  };
}

/**
 * Names the consequences of a block, and blocks the contact.
 *
 * Props: contact, onClose.
 */
const BlockSheet = ({contact, onClose}) => {
  // Mounting the query refetches it, so the counts are current.
  const {data: currentContact} = useContact(contact.id);
  const block = useBlockContact();
  const name = getContactName(contact);
  return (
    <MutationSheet
      title={`Block ${name}?`}
      confirmLabel="Block"
      isDestructive
      mutation={block}
      variables={contact}
      successMessage={`${name} is blocked.`}
      onClose={onClose}>
      <View>
        <ListRow
          icon="calendar-remove-outline"
          {...describeServiceEffect(currentContact ?? contact)}
        />
        <ListRow
          icon="cancel"
          title="New work stops"
          subtitle={BLOCKED_ACTIONS[contact.type]}
        />
        <ListRow
          icon="file-document-outline"
          title="Past work can be settled"
          subtitle={
            contact.hasLogin
              ? 'They are notified, and can still sign in for their hours and invoices.'
              : 'Hours can still be submitted, approved and invoiced.'
          }
        />
      </View>
    </MutationSheet>
  );
};

export default BlockSheet;
