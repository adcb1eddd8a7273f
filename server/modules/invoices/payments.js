import {assertState} from '../../core/errors.js';
import {executeStatement} from '../../database/statements.js';
import {announceInvoices} from './announcements.js';
import {createBillingContext} from './billingContext.js';
import {findInvoiceHeader, getVisibleInvoice} from './queries.js';
import {readInvoice} from './readInvoice.js';
import {updateLedgerStates} from './states.js';

/** Records that the invoice was paid on `paidOn`; for a credit invoice, that it was refunded. A repeat changes nothing. */
export function recordPayment(context, {id, paidOn}) {
  const invoice = getVisibleInvoice(context, id);
  assertState(
    invoice.state !== 'credit',
    'The original invoice was not paid, so there is nothing to refund.',
  );
  if (invoice.paidOn !== paidOn) {
    executeStatement(
      context,
      'INSERT INTO invoice_payments VALUES (@id, @paidOn) ON CONFLICT DO UPDATE SET paid_on = @paidOn',
      {id, paidOn},
    );
    updateLedgerStates(context, id);
    announceInvoices(createBillingContext(context), 'pay', [invoice], {paidOn});
  }
  return readInvoice(context, {id});
}

export function removePayment(context, {id}) {
  const invoice = getVisibleInvoice(context, id);
  if (invoice.paidOn) {
    assertState(
      !findInvoiceHeader(context, invoice.creditInvoiceId)?.paidOn,
      'This payment has been refunded. Undo the refund on the credit invoice first.',
    );
    executeStatement(
      context,
      'DELETE FROM invoice_payments WHERE invoice_id = @id',
      {id},
    );
    updateLedgerStates(context, id);
    announceInvoices(createBillingContext(context), 'unpay', [invoice]);
  }
  return readInvoice(context, {id});
}
