import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import Card from '~components/Common/Card';
import Column from '~components/Common/Column';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import {useToday, useUser} from '~context/SessionContext';
import {formatInvoicePeriod} from '~domain/billing';
import {formatMoney} from '~domain/money';
import {tones} from '~theme';
import {joinParts} from '~utils/format';
import {describeInvoiceDate, getInvoiceTitle} from './describeInvoice';
import InvoiceStatusPill from './InvoiceStatusPill';

function listPartyLabels({issuerName, recipientName}, role) {
  if (role === 'agency') {
    return [issuerName, `to ${recipientName}`];
  }
  return [role === 'provider' ? recipientName : issuerName];
}

/**
 * One invoice or draft in a list; opens its detail.
 *
 * Props: invoice, and those of Card.
 */
const InvoiceCard = ({invoice, ...props}) => {
  const navigation = useNavigation();
  const today = useToday();
  const {role} = useUser();
  const {id, number, type, isPartial, holdReasons} = invoice;
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('InvoiceDetail', {id})}
      {...props}>
      <Column gap="xs">
        <Row justify="space-between" isWrapping>
          <Text variant="cardTitle">{number ?? getInvoiceTitle(invoice)}</Text>
          <Text variant="cardTitle">{formatMoney(invoice.total)}</Text>
        </Row>
        <Row align="flex-start">
          <Column isFlexible>
            {listPartyLabels(invoice, role).map(label => (
              <Text key={label} numberOfLines={1}>
                {label}
              </Text>
            ))}
          </Column>
          <InvoiceStatusPill invoice={invoice} />
        </Row>
        <Text variant="meta">
          {joinParts(
            formatInvoicePeriod(invoice),
            number && describeInvoiceDate(invoice, today),
            number && type === 'agency_to_client' && 'Fee',
            isPartial && 'Your units only',
          )}
        </Text>
        {holdReasons.length > 0 && (
          <Text variant="meta" color={tones.warning.text}>
            {holdReasons.join(' ')}
          </Text>
        )}
      </Column>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexGrow: 1},
});

export default InvoiceCard;
