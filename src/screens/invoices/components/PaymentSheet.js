import DateField from '~components/Form/DateField';
import FormSheet from '~components/Form/FormSheet';
import {useToday} from '~context/SessionContext';
import {formatMoney} from '~domain/money';
import {paymentSchema} from '~domain/schemas/invoices';
import {useApiForm} from '~hooks/useApiForm';
import {useRecordPayment} from '~hooks/useInvoices';

/**
 * Asks when an invoice was paid, or a credit invoice refunded.
 *
 * Props: invoice, onClose.
 */
const PaymentSheet = ({invoice, onClose}) => {
  const today = useToday();
  const isRefund = Boolean(invoice.creditedInvoiceId);
  const verb = isRefund ? 'refunded' : 'paid';
  const form = useApiForm({
    schema: paymentSchema,
    mutation: useRecordPayment(),
    defaultValues: {paidOn: today},
    buildVariables: values => ({...values, id: invoice.id}),
    successMessage: `Marked as ${verb}.`,
    onSuccess: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={`Mark as ${verb}`}
      message={`${invoice.recipientName} will see ${invoice.number} (${formatMoney(invoice.total)}) as ${verb}. You can undo this.`}
      onClose={onClose}>
      <DateField
        form={form}
        name="paidOn"
        label={isRefund ? 'Refunded on' : 'Paid on'}
        maxDate={today}
      />
    </FormSheet>
  );
};

export default PaymentSheet;
