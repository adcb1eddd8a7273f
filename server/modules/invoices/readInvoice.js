import {selectRows} from '../../database/statements.js';
import {createBillingContext} from './billingContext.js';
import {presentInvoiceDetail} from './presentInvoice.js';
import {buildInvoicePredicate, getVisibleInvoice} from './queries.js';
import {isDraftId, readDraft} from './readDrafts.js';

/** Lists the other invoices, visible to the actor, of the correction that produced `invoice` and of its own correction. */
function listRelatedInvoices(context, invoice) {
  const rows = selectRows(
    context,
    `SELECT i.id, i.number, i.issue_date, i.credit_reason,
       CASE WHEN i.id = @originalId THEN 'original'
         WHEN i.credited_invoice_id IS NOT NULL THEN 'credit' ELSE 'replacement' END AS relation
     FROM invoices i
     WHERE (i.id = @originalId OR i.credited_invoice_id IN (@id, @originalId)
         OR i.replaced_invoice_id IN (@id, @originalId))
       AND i.id <> @id AND ${buildInvoicePredicate(context.actor, 'i')}
     ORDER BY i.sequence`,
    {
      id: invoice.id,
      originalId: invoice.creditedInvoiceId ?? invoice.replacedInvoiceId,
    },
  );
  // A reason is free text that can describe lines outside a planner's scope.
  return context.actor.role === 'planner'
    ? rows.map(row => ({...row, creditReason: null}))
    : rows;
}

export function readInvoice(baseContext, {id}) {
  const context = createBillingContext(baseContext);
  if (isDraftId(id)) {
    return {...readDraft(context, id), creditReason: null, relatedInvoices: []};
  }
  const invoice = getVisibleInvoice(context, id);
  return {
    ...presentInvoiceDetail(context, invoice),
    creditReason: invoice.isPartial ? null : invoice.creditReason,
    relatedInvoices: listRelatedInvoices(context, invoice),
  };
}
