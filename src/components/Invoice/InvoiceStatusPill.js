import Pill from '~components/Common/Pill';

function getPillProps(invoice) {
  if (invoice.holdReasons.length > 0) {
    return {label: 'On hold', tone: 'warning'};
  }
  if (invoice.isCredited) {
    return {status: 'credited'};
  }
  if (invoice.creditedInvoiceId && invoice.paidOn) {
    return {status: 'paid', label: 'Refunded'};
  }
  if (invoice.creditedInvoiceId) {
    return invoice.isOutstanding
      ? {label: 'To refund', tone: 'warning'}
      : {label: 'Credit'};
  }
  return {status: invoice.isOverdue ? 'overdue' : invoice.status};
}

/**
 * The status of an invoice or draft, or the derived label that replaces it.
 *
 * Props: invoice.
 */
const InvoiceStatusPill = ({invoice}) => <Pill {...getPillProps(invoice)} />;

export default InvoiceStatusPill;
