import {formatInvoiceNumber} from '../../../domain/billing.js';
import {createId} from '../../core/identifiers.js';
import {insertRow, selectRow} from '../../database/statements.js';
import {buildSearchText} from './search.js';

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

function insertLine(context, invoiceId, line, lineIndex) {
  insertRow(context, 'invoice_lines', {
    invoiceId,
    lineIndex,
    timesheetId: line.timesheetId,
    agencyId: context.agency.id,
    institutionId: line.institutionId,
    locationId: line.locationId,
    departmentId: line.departmentId,
    clientId: line.clientId,
    groupName: line.groupName,
    costCenterCode: line.costCenterCode,
    date: line.date,
    description: line.description,
    actualStart: line.actualStart,
    actualEnd: line.actualEnd,
    breakMinutes: line.breakMinutes,
    hoursHundredths: line.hoursHundredths,
    rateCents: line.rateCents,
    amountCents: line.amountCents,
  });
}

/**
 * The only insert of an invoice. Stores `draft` (see loadDraft) under its issuer's next number,
 * queues its PDF, and returns it with `id` and `number`. `context` is a billing context in a transaction.
 *
 * @param references `{creditedInvoiceId, creditReason}` or `{replacedInvoiceId}`.
 */
export function issueInvoice(context, draft, references) {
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
    ...references,
  });
  lines.forEach((line, index) => insertLine(context, id, line, index));
  insertRow(context, 'invoice_pdfs', {invoiceId: id});
  insertRow(context, 'invoice_search', {invoiceId: id, searchText});
  return {...draft, id, number};
}
