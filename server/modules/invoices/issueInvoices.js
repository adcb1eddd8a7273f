import {formatInvoiceNumber} from '../../../domain/billing.js';
import {createId} from '../../core/identifiers.js';
import {
  executeStatement,
  insertRow,
  selectRow,
} from '../../database/statements.js';
import {announceInvoices} from './announcements.js';
import {buildSearchText} from './search.js';

const LINE_COLUMNS = {
  timesheetId: 'timesheet_id',
  institutionId: 'institution_id',
  locationId: 'location_id',
  departmentId: 'department_id',
  clientId: 'client_id',
  groupName: 'group_name',
  costCenterCode: 'cost_center_code',
  date: 'date',
  description: 'description',
  actualStart: 'actual_start',
  actualEnd: 'actual_end',
  breakMinutes: 'break_minutes',
  hoursHundredths: 'hours_hundredths',
  rateCents: 'rate_cents',
  amountCents: 'amount_cents',
};
const LINE_KEYS = Object.keys(LINE_COLUMNS);
// One statement per invoice, because each statement with a trigger writes its own journal.
const LINE_INSERT = `INSERT INTO invoice_lines (invoice_id, agency_id, line_index, ${Object.values(LINE_COLUMNS)})
  SELECT @invoiceId, @agencyId, key, ${LINE_KEYS.map((_, index) => `value ->> '$[${index}]'`)} FROM jsonb_each(@rows)`;

/** The sequence comes from the stored invoices, so a rolled-back transaction leaves no gap. */
function allocateNumber(context, issuerId) {
  const {id, sequence} =
    selectRow(
      context,
      `SELECT id, (SELECT max(sequence) + 1 FROM invoices WHERE issuer_id = @issuerId) AS sequence
       FROM invoice_series WHERE issuer_id = @issuerId`,
      {issuerId},
    ) ??
    selectRow(
      context,
      'INSERT INTO invoice_series (issuer_id) VALUES (@issuerId) RETURNING id, 1 AS sequence',
      {issuerId},
    );
  return {sequence, number: formatInvoiceNumber(id, sequence)};
}

function insertLines(context, invoiceId, lines) {
  const rows = lines.map(line => LINE_KEYS.map(key => line[key]));
  executeStatement(context, LINE_INSERT, {
    invoiceId,
    agencyId: context.agency.id,
    rows: JSON.stringify(rows),
  });
}

function insertInvoice(context, draft) {
  const {issuerId, issuer, recipient, lines} = draft;
  const id = createId();
  const {sequence, number} = allocateNumber(context, issuerId);
  const searchText = buildSearchText([
    number,
    sequence,
    issuer.name,
    recipient.name,
  ]);
  insertRow(context, 'invoices', {
    id,
    agencyId: context.agency.id,
    agencyName: context.agency.name,
    type: draft.type,
    issuerId,
    recipientId: draft.recipientId,
    sequence,
    number,
    searchText,
    periodStart: draft.periodStart,
    periodEnd: draft.periodEnd,
    issuerJson: JSON.stringify(issuer),
    recipientJson: JSON.stringify(recipient),
    vatRateHundredths: draft.vatRateHundredths,
    vatExemptionText: draft.vatExemptionText,
    lineCount: lines.length,
    subtotalCents: draft.subtotalCents,
    vatCents: draft.vatCents,
    totalCents: draft.totalCents,
    issuedAt: context.now,
    issueDate: context.today,
    dueDate: context.dueDate,
    ...draft.references,
  });
  insertLines(context, id, lines);
  insertRow(context, 'invoice_pdfs', {invoiceId: id});
  return {...draft, id, number, searchText};
}

/**
 * The only insert of invoices. Stores each draft under its issuer's next number, queues its PDF and
 * announces it. Returns them with `id` and `number`. `context` is a billing context in a transaction.
 *
 * @param action `issue`, `credit` or `reissue`.
 * @param drafts An iterable of drafts (see loadDraft). A correction also has `references`:
 *   `{creditedInvoiceId, creditReason}` or `{replacedInvoiceId}`.
 * @param details Further details of each event.
 */
export function issueInvoices(context, action, drafts, details) {
  const invoices = Array.from(drafts, draft => insertInvoice(context, draft));
  // FTS5 flushes a segment before every statement with a trigger, so these inserts are consecutive.
  for (const {id, searchText} of invoices) {
    insertRow(context, 'invoice_search', {invoiceId: id, searchText});
  }
  announceInvoices(context, action, invoices, details);
  return invoices;
}
