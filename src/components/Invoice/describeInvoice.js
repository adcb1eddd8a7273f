import {formatDate} from '~domain/dates';
import {formatMoney} from '~domain/money';
import {formatTimeRange, getClockTime} from '~domain/time';
import {formatCalendarDate, joinParts} from '~utils/format';

export function getInvoiceTitle({status, type, creditedInvoiceId}) {
  const isFee = type === 'agency_to_client';
  if (status === 'draft') {
    return isFee ? 'Draft fee invoice' : 'Draft invoice';
  }
  if (creditedInvoiceId) {
    return 'Credit invoice';
  }
  return isFee ? 'Fee invoice' : 'Invoice';
}

/** Returns the date that matters for the invoice's status, such as "Due Thu 11 Feb". */
export function describeInvoiceDate(invoice, today) {
  const {issueDate, dueDate, paidOn, creditedInvoiceId, isOutstanding} =
    invoice;
  if (!issueDate) {
    return 'Not yet issued';
  }
  if (paidOn) {
    return `${creditedInvoiceId ? 'Refunded' : 'Paid'} ${formatCalendarDate(paidOn, today)}`;
  }
  return isOutstanding && !creditedInvoiceId
    ? `Due ${formatCalendarDate(dueDate, today)}`
    : `Issued ${formatCalendarDate(issueDate, today)}`;
}

/** Returns "Mon 4 Jan · 15:00–23:00". */
export function describeLineTime({date, actualStart, actualEnd}) {
  return joinParts(
    formatDate(date),
    formatTimeRange({
      start: getClockTime(actualStart),
      end: getClockTime(actualEnd),
    }),
  );
}

/** Returns "7.50 h × €46.00". */
export function describeLineHours({hours, rate}) {
  return `${hours.replace('-', '−')} h × ${formatMoney(rate)}`;
}
