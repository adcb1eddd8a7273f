import {requireFound} from '../../core/errors.js';
import {buildScopePredicate} from '../../core/scope.js';
import {selectRow, selectRows} from '../../database/statements.js';

const OWNER_PARAMETERS = {
  agency: '@actorAgencyId',
  institution_admin: '@actorInstitutionId',
  provider: '@actorId',
  client: '@actorId',
};

/** Returns the SQL condition that `column` is an invoice_ledger owner whose rows `actor` reads: for a planner, each unit in scope. */
export function buildOwnerPredicate(actor, column) {
  return actor.role === 'planner'
    ? `${column} IN (SELECT unit.id FROM units unit WHERE ${buildScopePredicate(actor, 'unit')})`
    : `${column} = ${OWNER_PARAMETERS[actor.role]}`;
}

/** Returns the SQL condition that `actor` reads at least one line of the invoice named `alias`. */
export function buildInvoicePredicate(actor, alias) {
  return `EXISTS (SELECT 1 FROM invoice_ledger entry
    WHERE entry.invoice_id = ${alias}.id AND ${buildOwnerPredicate(actor, '+entry.owner_id')})`;
}

/** Returns the SQL condition that `actor` reads the line named `alias` of an invoice that they see. */
export function buildLinePredicate(actor, alias) {
  return actor.role === 'planner' ? buildScopePredicate(actor, alias) : 'TRUE';
}

/** Returns the invoice row without its lines, with `issuer` and `recipient` parsed; undefined unless it satisfies `predicate`. */
export function findInvoiceHeader(context, id, predicate = 'TRUE') {
  const row = selectRow(
    context,
    `SELECT i.*, s.state, s.paid_on, s.credit_invoice_id,
       (SELECT number FROM invoices WHERE id = i.credited_invoice_id) AS credited_invoice_number,
       (SELECT number FROM invoices WHERE id = i.replaced_invoice_id) AS replaced_invoice_number,
       (SELECT id FROM invoices WHERE replaced_invoice_id = i.id) AS replacement_invoice_id
     FROM invoices i, invoice_states s
     WHERE i.id = @id AND s.invoice_id = @id AND ${predicate}`,
    {id},
  );
  return (
    row &&
    Object.assign(row, {
      issuer: JSON.parse(row.issuerJson),
      recipient: JSON.parse(row.recipientJson),
    })
  );
}

function selectLines(context, id, predicate = 'TRUE') {
  return selectRows(
    context,
    `SELECT l.* FROM invoice_lines l WHERE l.invoice_id = @id AND ${predicate} ORDER BY l.line_index`,
    {id},
  );
}

/** Returns findInvoiceHeader with all `lines`, without any access check; undefined if unknown. */
export function findInvoice(context, id) {
  const invoice = findInvoiceHeader(context, id);
  return invoice && {...invoice, lines: selectLines(context, id)};
}

/**
 * Returns the invoice with the `lines` that the actor reads; throws 404 if there are none.
 * `isPartial` is true if lines are left out. The stored totals still cover all lines.
 */
export function getVisibleInvoice(context, id) {
  const {actor} = context;
  const invoice = requireFound(
    findInvoiceHeader(context, id, buildInvoicePredicate(actor, 'i')),
    'invoice',
  );
  const lines = selectLines(context, id, buildLinePredicate(actor, 'l'));
  return {...invoice, lines, isPartial: lines.length < invoice.lineCount};
}
