import {friendlyFormatIBAN} from 'ibantools';
import {StyleSheet, View} from 'react-native';
import Card from '~components/Common/Card';
import Column from '~components/Common/Column';
import Divider from '~components/Common/Divider';
import Pill from '~components/Common/Pill';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import {useToday} from '~context/SessionContext';
import {groupInvoiceLines} from '~domain/billing';
import {formatMoney, sumDecimals} from '~domain/money';
import {colors, radii, spacing} from '~theme';
import {formatAddress, formatCalendarDate} from '~utils/format';
import {describeInvoiceDate} from './describeInvoice';
import InvoiceLineRow from './InvoiceLineRow';

const Party = ({label, party}) => (
  <Column isFlexible>
    <Text variant="meta">{label}</Text>
    <Text variant="bodyStrong">{party.name}</Text>
    <Text variant="meta">{party.address}</Text>
    <Text variant="meta">{formatAddress({...party, address: null})}</Text>
  </Column>
);

const AmountRow = ({label, value, variant}) => (
  <Row>
    <Text variant={variant} color="textSecondary" isFlexible>
      {label}
    </Text>
    <Text variant={variant}>{value}</Text>
  </Row>
);

const LineGroup = ({group, type, hasSubtotal}) => (
  <Column gap="sm">
    <Row justify="space-between" isWrapping>
      <Text variant="bodyStrong" style={styles.groupName}>
        {group.groupName}
      </Text>
      {group.costCenterCode ? <Pill label={group.costCenterCode} /> : null}
    </Row>
    {group.lines.map(line => (
      <InvoiceLineRow key={line.timesheetId} line={line} type={type} />
    ))}
    {hasSubtotal && (
      <AmountRow
        variant="label"
        label="Unit subtotal"
        value={formatMoney(sumDecimals(group.lines.map(line => line.amount)))}
      />
    )}
    <Divider />
  </Column>
);

function describeIssuing(invoice, today) {
  const {agencyName, issuerName, issueDate, type} = invoice;
  const behalf =
    type === 'provider_to_client' ? ` on behalf of ${issuerName}` : '';
  return `Issued by ${agencyName}${behalf} on ${formatCalendarDate(issueDate, today)}.`;
}

/**
 * An invoice or draft as a paper card: parties, lines grouped by unit, and totals.
 *
 * Props: invoice (with `lines`).
 */
const InvoicePaper = ({invoice}) => {
  const today = useToday();
  const {number, vatRate, isPartial} = invoice;
  const groups = groupInvoiceLines(invoice.lines);
  const footnote = [
    !isPartial && invoice.vatExemptionText,
    number && describeIssuing(invoice, today),
  ]
    .filter(Boolean)
    .join('\n');
  return (
    <Card contentStyle={styles.paper}>
      <Row justify="space-between" isWrapping>
        <Text variant="section" selectable>
          {number ?? 'Draft'}
        </Text>
        <Text variant="meta" color={invoice.isOverdue ? 'danger' : undefined}>
          {describeInvoiceDate(invoice, today)}
        </Text>
      </Row>
      <View style={styles.rule} />
      <Row gap="lg" align="flex-start">
        <Party label="From" party={invoice.issuer} />
        <Party label="To" party={invoice.recipient} />
      </Row>
      <Divider />
      {groups.map(group => (
        <LineGroup
          key={group.unitId}
          group={group}
          type={invoice.type}
          hasSubtotal={groups.length > 1 && group.lines.length > 1}
        />
      ))}
      {!isPartial && (
        <Column>
          <AmountRow label="Subtotal" value={formatMoney(invoice.subtotal)} />
          <AmountRow
            label={vatRate ? `VAT ${Number(vatRate)}%` : 'VAT'}
            value={vatRate ? formatMoney(invoice.vat) : 'Exempt'}
          />
        </Column>
      )}
      <Row justify="space-between" isWrapping style={styles.total}>
        <Text variant="cardTitle">{isPartial ? 'Your units' : 'Total'}</Text>
        <Text variant="title">{formatMoney(invoice.total)}</Text>
      </Row>
      {invoice.isOutstanding &&
      !invoice.creditedInvoiceId &&
      !isPartial &&
      invoice.issuer.iban ? (
        <Text variant="meta" color="textPrimary" selectable>
          Pay to {friendlyFormatIBAN(invoice.issuer.iban)}, with the invoice
          number as reference.
        </Text>
      ) : null}
      {footnote ? <Text variant="meta">{footnote}</Text> : null}
    </Card>
  );
};

const styles = StyleSheet.create({
  paper: {gap: spacing.md, padding: spacing.xl},
  rule: {height: 3, borderRadius: radii.pill, backgroundColor: colors.accent},
  groupName: {maxWidth: '100%'},
  total: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
});

export default InvoicePaper;
