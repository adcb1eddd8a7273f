import ListCard from '~components/Common/ListCard';
import ListRow from '~components/Common/ListRow';
import Notice from '~components/Common/Notice';
import Text from '~components/Common/Text';
import FormScreen from '~components/Form/FormScreen';
import TextField from '~components/Form/TextField';
import {formatInvoicePeriod} from '~domain/billing';
import {formatMoney} from '~domain/money';
import {creditSchema} from '~domain/schemas/invoices';
import {useApiForm} from '~hooks/useApiForm';
import {useCreditInvoice} from '~hooks/useInvoices';
import CorrectionHeading from './CorrectionHeading';

/**
 * The first step of a correction: the reason, and the credit invoice.
 *
 * Props: invoice, onCredit.
 */
const CreditStep = ({invoice, onCredit}) => {
  const form = useApiForm({
    schema: creditSchema,
    mutation: useCreditInvoice(),
    defaultValues: {reason: ''},
    buildVariables: ({reason}) => ({id: invoice.id, reason}),
    successMessage: credit => `Credit invoice ${credit.number} issued.`,
    onSuccess: onCredit,
  });
  const refundText = invoice.paidOn
    ? ' The invoice has been paid, so that amount is to be refunded.'
    : '';
  return (
    <FormScreen
      form={form}
      title="Correct invoice"
      subtitle={invoice.number}
      submitLabel="Issue credit invoice"
      submitVariant="danger">
      <CorrectionHeading
        step={1}
        title="Credit"
        description="An issued invoice cannot be edited. Credit it in full, then reissue it with the right times or rates."
      />
      <ListCard>
        <ListRow
          title={formatInvoicePeriod(invoice)}
          subtitle={`${invoice.issuerName} to ${invoice.recipientName}`}
          trailing={
            <Text variant="cardTitle">{formatMoney(invoice.total)}</Text>
          }
        />
      </ListCard>
      <TextField
        form={form}
        name="reason"
        label="Reason"
        type="multiline"
        hint="Printed on the credit invoice, so leave out medical details."
      />
      <Notice
        tone="warning"
        icon="alert-outline"
        title="This cannot be undone"
        message={`Both parties get a credit invoice of ${formatMoney(`-${invoice.total}`)}.${refundText}`}
      />
    </FormScreen>
  );
};

export default CreditStep;
