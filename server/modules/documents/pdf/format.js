import {formatDate} from '../../../../domain/dates.js';
import {formatHundredths, formatMoney} from '../../../../domain/money.js';

export function formatCents(cents) {
  return formatMoney(formatHundredths(cents));
}

export function formatFullDate(date) {
  return formatDate(date, 'd LLL yyyy');
}

export function getDocumentTitle(invoice) {
  return invoice.creditedInvoiceNumber ? 'Credit invoice' : 'Invoice';
}
