import {assertState} from '../../core/errors.js';
import {createBillingContext} from './billingContext.js';
import {issueInvoices} from './issueInvoices.js';
import {getVisibleInvoice} from './queries.js';
import {readInvoice} from './readInvoice.js';
import {updateLedgerStates} from './states.js';

/** Issues a copy of the stored invoice `original` with its hours and amounts negated. Nothing is recalculated. */
export function issueCredit(context, original, reason) {
  const draft = {
    ...original,
    subtotalCents: -original.subtotalCents,
    vatCents: -original.vatCents,
    totalCents: -original.totalCents,
    lines: original.lines.map(line => ({
      ...line,
      hoursHundredths: -line.hoursHundredths,
      amountCents: -line.amountCents,
    })),
    references: {creditedInvoiceId: original.id, creditReason: reason},
  };
  const [credit] = issueInvoices(context, 'credit', [draft], {reason});
  updateLedgerStates(context, original.id);
  return credit;
}

export function creditInvoice(context, {id, reason}) {
  const original = getVisibleInvoice(context, id);
  assertState(
    !original.creditedInvoiceId,
    'A credit invoice cannot be credited.',
  );
  assertState(
    !original.creditInvoiceId,
    'This invoice has already been credited.',
  );
  return readInvoice(
    context,
    issueCredit(createBillingContext(context), original, reason),
  );
}
