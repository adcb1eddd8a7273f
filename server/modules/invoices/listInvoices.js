import {selectPage} from '../../database/pagination.js';
import {selectRow} from '../../database/statements.js';
import {createBillingContext} from './billingContext.js';
import {presentInvoice} from './presentInvoice.js';
import {
  buildLinePredicate,
  buildOwnerPredicate,
  findInvoiceHeader,
} from './queries.js';
import {listDrafts} from './readDrafts.js';
import {findMatches, listSearchTerms} from './search.js';
import {buildStatusCondition} from './states.js';

/**
 * Returns a page of the ids of the issued invoices that the actor sees, newest first.
 * SQLite reads at most one page from the index range of each owner and state.
 *
 * @param filter `{limit, cursor, from, to, search, status}`; the status `overdue` also needs `today`.
 */
export function selectInvoiceIdPage(context, filter) {
  const {actor} = context;
  const terms = listSearchTerms(filter.search);
  // Scanning one party's ledger entries takes less time than reading the whole agency's matches.
  const {ids: matchIds, ...matchDates} =
    terms.length > 0 && actor.role === 'agency'
      ? findMatches(context, terms)
      : {};
  const from = [filter.from, matchDates.from].filter(Boolean).sort().at(-1);
  const to = [filter.to, matchDates.to].filter(Boolean).sort().at(0);
  const source = matchIds
    ? 'json_each(@matchIds) hit CROSS JOIN invoice_ledger e ON e.invoice_id = hit.value'
    : 'invoice_ledger e';
  const query = {
    select: `SELECT e.issue_date, e.invoice_id FROM ${source}`,
    conditions: [
      // The unary plus keeps SQLite on the primary key when it looks up matches.
      buildOwnerPredicate(actor, matchIds ? '+e.owner_id' : 'e.owner_id'),
      buildStatusCondition(filter.status, 'e'),
      from && 'e.issue_date >= @from',
      // SQLite uses one upper bound, and a cursor is the narrower one.
      to && `${filter.cursor ? '+' : ''}e.issue_date <= @to`,
      // The first term rejects most entries before the subquery runs.
      terms.length > 0 &&
        `instr(e.search_text, @terms ->> 0)
           AND NOT EXISTS (SELECT 1 FROM json_each(@terms) term WHERE NOT instr(e.search_text, term.value))`,
      // A planner can own several rows of one invoice; the first stands for it.
      actor.role === 'planner' &&
        `NOT EXISTS (SELECT 1 FROM invoice_ledger other WHERE other.invoice_id = e.invoice_id
           AND other.owner_id < e.owner_id AND ${buildOwnerPredicate(actor, '+other.owner_id')})`,
    ],
    orderBy: {issueDate: 'e.issue_date', invoiceId: 'e.invoice_id'},
    isDescending: true,
    presentRow: (_, row) => row.invoiceId,
  };
  return selectPage(context, query, {
    ...filter,
    from,
    to,
    terms: JSON.stringify(terms),
    matchIds: JSON.stringify(matchIds),
  });
}

/** Returns the sum of a planner's lines if they do not read all lines of `invoice`, else null. */
function findPartialCents(context, {id, lineCount}) {
  if (context.actor.role !== 'planner') {
    return null;
  }
  const visible = selectRow(
    context,
    `SELECT count(*) AS line_count, sum(l.amount_cents) AS amount_cents FROM invoice_lines l
     WHERE l.invoice_id = @id AND ${buildLinePredicate(context.actor, 'l')}`,
    {id},
  );
  return visible.lineCount < lineCount ? visible.amountCents : null;
}

export function listInvoices(baseContext, filter) {
  const context = createBillingContext(baseContext);
  if (filter.status === 'draft') {
    return listDrafts(context, filter);
  }
  const page = selectInvoiceIdPage(context, {...filter, today: context.today});
  const items = page.items.map(id => {
    const invoice = findInvoiceHeader(context, id);
    return presentInvoice(context, invoice, findPartialCents(context, invoice));
  });
  return {...page, items};
}
