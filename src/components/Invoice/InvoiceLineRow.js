import Column from '~components/Common/Column';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import {formatDate} from '~domain/dates';
import {formatMoney} from '~domain/money';
import {joinParts} from '~utils/format';
import {describeLineHours, describeLineTime} from './describeInvoice';

/**
 * One invoice line. A fee line shows its description, which names the provider.
 *
 * Props: line, type (of its invoice).
 */
const InvoiceLineRow = ({line, type}) => {
  const isFee = type === 'agency_to_client';
  return (
    <Row gap="md">
      <Column isFlexible>
        <Text>
          {isFee
            ? joinParts(formatDate(line.date), line.description)
            : describeLineTime(line)}
        </Text>
        <Text variant="meta">
          {joinParts(
            describeLineHours(line),
            !isFee && line.breakMinutes > 0 && `${line.breakMinutes} min break`,
          )}
        </Text>
      </Column>
      <Text variant="bodyMedium">{formatMoney(line.amount)}</Text>
    </Row>
  );
};

export default InvoiceLineRow;
