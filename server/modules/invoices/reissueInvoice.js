import {calculateInvoiceTotals} from '../../../domain/billing.js';
import {parseHundredths} from '../../../domain/money.js';
import {RuleError} from '../../../domain/RuleError.js';
import {assertState, requireFound} from '../../core/errors.js';
import {
  executeStatement,
  selectRow,
  selectValues,
} from '../../database/statements.js';
import {createBillingContext} from './billingContext.js';
import {correctTimesheets} from './correctTimesheets.js';
import {issueCredit} from './creditInvoice.js';
import {buildDraftHeader, DRAFT_KEY_CONDITION} from './drafts.js';
import {issueInvoices} from './issueInvoices.js';
import {calculateLineValues, WORK_COLUMNS, WORK_JOINS} from './lines.js';
import {findInvoice, getVisibleInvoice} from './queries.js';
import {readInvoice} from './readInvoice.js';

function getWork(context, {timesheetId}) {
  return selectRow(
    context,
    `SELECT ${WORK_COLUMNS}, t.provider_id FROM timesheets t ${WORK_JOINS} WHERE t.id = @timesheetId`,
    {timesheetId},
  );
}

/** Returns `line` at `rateCents` with the current times of its timesheet; `line` itself if neither differs. */
function rebuildLine(context, type, line, rateCents = line.rateCents) {
  const values = calculateLineValues(
    context,
    type,
    getWork(context, line),
    rateCents,
  );
  const isUnchanged = Object.keys(values).every(
    key => key === 'description' || values[key] === line[key],
  );
  return isUnchanged ? line : {...line, ...values};
}

/** Returns the current header for `original`. A deleted account's details come from `original`. */
function rebuildHeader(context, original) {
  const {issuer, recipient, vatRateHundredths, vatExemptionText} = original;
  return {
    ...buildDraftHeader(context, original),
    ...(context.getIssuer(original.issuerId).isDeleted && {
      issuer,
      vatRateHundredths,
      vatExemptionText,
    }),
    ...(context.getRecipient(original.recipientId).isDeleted && {recipient}),
  };
}

function indexByTimesheetId(rows) {
  return new Map(rows.map(row => [row.timesheetId, row]));
}

/** Issues the replacement of the credited `original`. Returns null if `corrections` exclude every line. */
function issueReplacement(context, original, corrections) {
  const correctionsById = indexByTimesheetId(corrections);
  const lines = original.lines.flatMap(line => {
    const {excluded, rate} = correctionsById.get(line.timesheetId) ?? {};
    return excluded
      ? []
      : rebuildLine(context, original.type, line, parseHundredths(rate));
  });
  if (lines.length === 0) {
    return null;
  }
  const header = rebuildHeader(context, original);
  const draft = {
    ...header,
    ...calculateInvoiceTotals(lines, header.vatRateHundredths),
    lines,
    references: {replacedInvoiceId: original.id},
  };
  return issueInvoices(context, 'reissue', [draft])[0];
}

/**
 * Lists the corrections that invoices of the other type must follow: changed hours, and
 * hours that the provider no longer bills. A waived fee leaves the provider's invoice as it is.
 */
function listCounterpartCorrections(original, replacement) {
  const linesById = indexByTimesheetId(replacement.lines);
  return original.lines.flatMap(({timesheetId, hoursHundredths}) => {
    const line = linesById.get(timesheetId);
    if (!line) {
      return original.type === 'provider_to_client'
        ? {timesheetId, excluded: true}
        : [];
    }
    return line.hoursHundredths === hoursHundredths ? [] : {timesheetId};
  });
}

/** Applies `correction` to its timesheet's unbilled row of the other type, if any, and lists the ids of the uncredited invoices that bill other hours for it. */
function resolveCounterpart(context, original, correction) {
  const {agencyId, periodStart, recipientId} = original;
  const {timesheetId, providerId, hoursHundredths} = getWork(
    context,
    correction,
  );
  const issuerId =
    original.type === 'provider_to_client' ? agencyId : providerId;
  const parameters = {
    agencyId,
    periodStart,
    issuerId,
    recipientId,
    timesheetId,
    hoursHundredths,
  };
  const write = correction.excluded
    ? 'DELETE FROM unbilled_timesheets AS b'
    : 'UPDATE unbilled_timesheets AS b SET hours_hundredths = @hoursHundredths';
  executeStatement(
    context,
    `${write} WHERE ${DRAFT_KEY_CONDITION} AND b.timesheet_id = @timesheetId`,
    parameters,
  );
  return selectValues(
    context,
    `SELECT i.id FROM invoices i INDEXED BY invoices_period_start_index
     WHERE i.period_start = @periodStart AND i.issuer_id = @issuerId AND i.recipient_id = @recipientId
       AND i.credited_invoice_id IS NULL
       AND NOT EXISTS (SELECT 1 FROM invoices WHERE credited_invoice_id = i.id)
       AND EXISTS (SELECT 1 FROM invoice_lines WHERE invoice_id = i.id AND timesheet_id = @timesheetId
         AND (@isExcluded OR hours_hundredths <> @hoursHundredths))`,
    {...parameters, isExcluded: correction.excluded ? 1 : 0},
  );
}

/** Keeps the provider's invoice and the fee invoice of a timesheet at the same hours. */
function correctCounterparts(context, original, replacement) {
  const corrections = listCounterpartCorrections(original, replacement);
  const invoiceIds = corrections.flatMap(correction =>
    resolveCounterpart(context, original, correction),
  );
  for (const id of new Set(invoiceIds)) {
    const counterpart = findInvoice(context, id);
    issueCredit(
      context,
      counterpart,
      `Hours were corrected on invoice ${replacement.number}.`,
    );
    issueReplacement(context, counterpart, corrections);
  }
}

export function reissueInvoice(baseContext, {id, lines: corrections}) {
  const context = createBillingContext(baseContext);
  const original = getVisibleInvoice(context, id);
  assertState(
    original.creditInvoiceId,
    'Only a credited invoice can be reissued.',
  );
  assertState(
    !original.replacementInvoiceId,
    'This invoice has already been reissued.',
  );
  const linesById = indexByTimesheetId(original.lines);
  corrections.forEach(({timesheetId}) =>
    requireFound(linesById.get(timesheetId), 'invoice line'),
  );
  correctTimesheets(context, corrections);
  const replacement = issueReplacement(context, original, corrections);
  if (!replacement) {
    throw new RuleError(
      'Keep at least one line. If nothing is to be billed, the credit invoice is enough.',
      {field: 'lines'},
    );
  }
  correctCounterparts(context, original, replacement);
  return readInvoice(context, replacement);
}
