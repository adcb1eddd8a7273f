/** The view invoice_states derives an invoice's state; invoice_ledger and invoice_totals hold copies of it. */
import {executeStatement} from '../../database/statements.js';

const STATES_BY_STATUS = {
  issued: ['outstanding', 'refundable', 'credited', 'credit'],
  paid: ['paid', 'credited_paid'],
  outstanding: ['outstanding', 'refundable'],
  overdue: ['outstanding'],
  credited: ['credited', 'credited_paid'],
};
const ALL_STATES = [...STATES_BY_STATUS.issued, ...STATES_BY_STATUS.paid];

/** Returns the SQL condition that the ledger or totals row `alias` has the optional list `status`. `overdue` binds @today. */
export function buildStatusCondition(status, alias) {
  const states = status ? STATES_BY_STATUS[status] : ALL_STATES;
  const condition = `${alias}.state IN ('${states.join("', '")}')`;
  return status === 'overdue'
    ? `${condition} AND ${alias}.due_date < @today`
    : condition;
}

/** Copies the states of the invoice `id` and of its credit invoice to the ledger, after a credit or a payment change. */
export function updateLedgerStates(context, id) {
  executeStatement(
    context,
    `UPDATE invoice_ledger AS e SET state = (SELECT state FROM invoice_states WHERE invoice_id = e.invoice_id)
     WHERE e.invoice_id IN (@id, (SELECT id FROM invoices WHERE credited_invoice_id = @id))`,
    {id},
  );
}
