import Notice from '~components/Common/Notice';

function describeCredit({paidOn, replacementInvoiceId}) {
  return [
    paidOn
      ? 'It had been paid, so the credit invoice shows the refund.'
      : 'It does not have to be paid.',
    replacementInvoiceId && 'A corrected invoice replaces it.',
  ]
    .filter(Boolean)
    .join(' ');
}

/**
 * Explains a hold, a credit and a planner's partial view.
 *
 * Props: invoice.
 */
const InvoiceNotices = ({invoice}) => (
  <>
    {invoice.holdReasons.length > 0 && (
      <Notice
        tone="warning"
        icon="pause-circle-outline"
        title="This invoice is on hold"
        message={`${invoice.holdReasons.join(' ')} Once that is resolved, the next run issues it.`}
      />
    )}
    {invoice.isPartial && (
      <Notice
        title="You see part of this invoice"
        message="These are the lines of your locations and departments, and their sum without VAT."
      />
    )}
    {invoice.isCredited && (
      <Notice
        tone="neutral"
        icon="file-undo-outline"
        title="This invoice has been credited"
        message={describeCredit(invoice)}
      />
    )}
    {invoice.creditReason ? (
      <Notice
        tone="neutral"
        icon="file-undo-outline"
        title="Reason for this credit"
        message={invoice.creditReason}
      />
    ) : null}
  </>
);

export default InvoiceNotices;
