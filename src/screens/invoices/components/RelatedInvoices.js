import {useNavigation} from '@react-navigation/native';
import ListCard from '~components/Common/ListCard';
import ListRow from '~components/Common/ListRow';
import Section from '~components/Common/Section';
import {useToday} from '~context/SessionContext';
import {formatCalendarDate, joinParts} from '~utils/format';

const RELATIONS = {
  original: {label: 'Original invoice', icon: 'file-document-outline'},
  credit: {label: 'Credit invoice', icon: 'file-undo-outline'},
  replacement: {label: 'Corrected invoice', icon: 'file-check-outline'},
};

/**
 * Links to the other invoices of a correction.
 *
 * Props: invoices (`relatedInvoices` of an invoice).
 */
const RelatedInvoices = ({invoices}) => {
  const navigation = useNavigation();
  const today = useToday();
  if (invoices.length === 0) {
    return null;
  }
  return (
    <Section title="Related invoices">
      <ListCard>
        {invoices.map(({id, number, relation, issueDate, creditReason}) => (
          <ListRow
            key={id}
            icon={RELATIONS[relation].icon}
            title={RELATIONS[relation].label}
            subtitle={joinParts(
              number,
              formatCalendarDate(issueDate, today),
              creditReason,
            )}
            onPress={() => navigation.push('InvoiceDetail', {id})}
          />
        ))}
      </ListCard>
    </Section>
  );
};

export default RelatedInvoices;
