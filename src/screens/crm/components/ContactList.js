import Column from '~components/Common/Column';
import Section from '~components/Common/Section';
import Text from '~components/Common/Text';
import PagedList from '~components/Layout/PagedList';
import AgencyChecklist from '~components/Team/AgencyChecklist';
import {CONTACT_TYPES} from '~domain/schemas/crm';
import {formatCount} from '~domain/text';
import {TYPE_LABELS} from '../contactLabels';
import ContactCard from './ContactCard';

function buildEmptyState({filter, counts, ...handlers}) {
  const {type, ...conditions} = filter;
  if (!Object.values(conditions).some(Boolean)) {
    return {
      icon: 'account-group-outline',
      title: `No ${type}s yet`,
      message: 'They appear here when they register. You can also add one.',
      action: {
        label: `Add ${type}`,
        onPress: handlers.onAddContact,
      },
    };
  }
  const otherType = CONTACT_TYPES.find(
    other => filter.search && other !== type && counts?.[other].totalCount > 0,
  );
  const action = otherType
    ? {
        label: `Show ${formatCount(counts[otherType].totalCount, `matching ${otherType}`)}`,
        onPress: () => handlers.onSelectType(otherType),
      }
    : {label: 'Clear filters', onPress: handlers.onClearFilters};
  return {
    icon: 'account-search-outline',
    title: `No matching ${type}s`,
    message: 'Check the spelling, or try fewer filters.',
    action,
  };
}

function getGroupCount({type, status, needsConfirmation}, counts, isPending) {
  const typeCounts = counts[type];
  if (isPending || status) {
    return typeCounts[`${status ?? 'pending'}Count`];
  }
  return needsConfirmation
    ? typeCounts.needsConfirmationCount
    : typeCounts.totalCount - typeCounts.pendingCount;
}

/**
 * The contacts of one type, with the pending ones under their own heading.
 *
 * Props:
 * - query (useContacts), its filter, counts (the data of useContactCounts), selectedId
 * - controls: scroll with the list, above it
 * - onOpenContact(contact), onAddContact, onSelectType(type), onClearFilters
 */
const ContactList = props => {
  const {query, filter, counts, selectedId, controls, onOpenContact} = props;
  const contacts = query.data?.items ?? [];
  const firstContactsOfGroups = [
    contacts[0],
    contacts.find(contact => contact.status !== 'pending'),
  ];

  const renderContact = contact => {
    const isPending = contact.status === 'pending';
    return (
      <Column gap="md">
        {firstContactsOfGroups.includes(contact) && (
          <Section
            title={
              isPending ? 'Awaiting approval' : `${TYPE_LABELS[filter.type]}s`
            }
            action={
              counts && (
                <Text variant="meta">
                  {formatCount(
                    getGroupCount(filter, counts, isPending),
                    'contact',
                  )}
                </Text>
              )
            }
          />
        )}
        <ContactCard
          contact={contact}
          isSelected={contact.id === selectedId}
          onPress={() => onOpenContact(contact)}
        />
      </Column>
    );
  };

  return (
    <PagedList
      query={query}
      header={
        <>
          <AgencyChecklist />
          {controls}
        </>
      }
      renderItem={renderContact}
      empty={buildEmptyState(props)}
    />
  );
};

export default ContactList;
