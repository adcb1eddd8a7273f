import {calculateInvoiceTotals} from '../../../domain/billing.js';
import {formatHundredths} from '../../../domain/money.js';

function presentLine(line) {
  return {
    timesheetId: line.timesheetId,
    unitId: line.unitId,
    groupName: line.groupName,
    costCenterCode: line.costCenterCode,
    date: line.date,
    description: line.description,
    actualStart: line.actualStart,
    actualEnd: line.actualEnd,
    breakMinutes: line.breakMinutes,
    hours: formatHundredths(line.hoursHundredths),
    rate: formatHundredths(line.rateCents),
    amount: formatHundredths(line.amountCents),
  };
}

/**
 * Converts a stored invoice or a draft to a list item. `context` is a billing context.
 *
 * @param partialCents The sum of the actor's lines if they do not read all lines, else null. It replaces the totals.
 */
export function presentInvoice(context, invoice, partialCents = null) {
  const {
    id,
    number = null,
    state = 'draft',
    paidOn = null,
    dueDate = null,
  } = invoice;
  const isPartial = partialCents !== null;
  const issuedStatus = paidOn ? 'paid' : 'issued';
  return {
    id,
    number,
    type: invoice.type,
    status: number ? issuedStatus : 'draft',
    isOutstanding: state === 'outstanding' || state === 'refundable',
    isOverdue: state === 'outstanding' && dueDate < context.today,
    isCredited: Boolean(invoice.creditInvoiceId),
    isPartial,
    issuerId: invoice.issuerId,
    issuerName: invoice.issuer.name,
    recipientId: invoice.recipientId,
    recipientName: invoice.recipient.name,
    periodStart: invoice.periodStart,
    periodEnd: invoice.periodEnd,
    subtotal: formatHundredths(partialCents ?? invoice.subtotalCents),
    vat: isPartial ? null : formatHundredths(invoice.vatCents),
    total: formatHundredths(partialCents ?? invoice.totalCents),
    issuedAt: context.formatLocalInstant(invoice.issuedAt),
    issueDate: invoice.issueDate ?? null,
    dueDate,
    paidOn,
    pdfKey: number && !isPartial ? `${number}.pdf` : null,
    creditedInvoiceId: invoice.creditedInvoiceId ?? null,
    creditInvoiceId: invoice.creditInvoiceId ?? null,
    replacedInvoiceId: invoice.replacedInvoiceId ?? null,
    replacementInvoiceId: invoice.replacementInvoiceId ?? null,
    holdReasons: invoice.holdReasons ?? [],
  };
}

/** presentInvoice with the parties, the VAT terms and `invoice.lines`, which must be those that the actor reads. */
export function presentInvoiceDetail(context, invoice) {
  const {lines, isPartial} = invoice;
  const partialCents = isPartial
    ? calculateInvoiceTotals(lines, null).subtotalCents
    : null;
  return {
    ...presentInvoice(context, invoice, partialCents),
    issuer: invoice.issuer,
    recipient: invoice.recipient,
    agencyName: invoice.agencyName,
    vatRate: formatHundredths(invoice.vatRateHundredths),
    vatExemptionText: invoice.vatExemptionText,
    lines: lines.map(presentLine),
  };
}
