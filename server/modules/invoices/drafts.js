/** A draft is computed from the unbilled_timesheets rows that share its key, `{periodStart, issuerId, recipientId}`. */
import {calculateInvoiceTotals} from '../../../domain/billing.js';
import {selectRows} from '../../database/statements.js';
import {
  calculateLineValues,
  formatGroupName,
  WORK_COLUMNS,
  WORK_JOINS,
} from './lines.js';

export const DRAFT_KEY_COLUMNS = 'b.period_start, b.issuer_id, b.recipient_id';
export const DRAFT_KEY_CONDITION = `b.agency_id = @agencyId AND b.period_start = @periodStart
  AND b.issuer_id = @issuerId AND b.recipient_id = @recipientId`;

const DRAFT_LINE_SELECT = `
  SELECT ${WORK_COLUMNS}, b.rate_cents, b.unit_id, s.date, s.institution_id, s.location_id,
    s.department_id, s.client_id, location.name AS location_name, department.name AS department_name,
    coalesce(nullif(department.cost_center_code, ''), nullif(location.cost_center_code, ''),
      nullif(institution.cost_center_code, '')) AS cost_center_code
  FROM unbilled_timesheets b
  CROSS JOIN timesheets t ON t.id = b.timesheet_id
  ${WORK_JOINS}
  LEFT JOIN units institution ON institution.id = s.institution_id
  LEFT JOIN units location ON location.id = s.location_id
  LEFT JOIN units department ON department.id = s.department_id`;

/** Returns the parties, period and VAT terms that an invoice for `key` gets if it is issued now. */
export function buildDraftHeader(
  context,
  {periodStart, issuerId, recipientId},
) {
  const {agency} = context;
  const {details, isVatLiable} = context.getIssuer(issuerId);
  return {
    agencyId: agency.id,
    agencyName: agency.name,
    type: issuerId === agency.id ? 'agency_to_client' : 'provider_to_client',
    periodStart,
    periodEnd: context.getWeek(periodStart).periodEnd,
    issuerId,
    recipientId,
    issuer: details,
    recipient: context.getRecipient(recipientId).details,
    vatRateHundredths: isVatLiable ? agency.vatRateHundredths : null,
    vatExemptionText: isVatLiable ? null : agency.vatExemptionText,
  };
}

/** Returns buildDraftHeader with `lines` and totals. `predicate` is an SQL condition on the rows `b`. */
export function loadDraft(context, key, predicate = 'TRUE') {
  const header = buildDraftHeader(context, key);
  const lines = selectRows(
    context,
    `${DRAFT_LINE_SELECT} WHERE ${DRAFT_KEY_CONDITION} AND ${predicate}
     ORDER BY location.search_text, s.location_id, department.search_text, s.department_id,
       s.date, t.actual_start, t.id`,
    {...key, agencyId: header.agencyId},
  ).map(row =>
    Object.assign(
      row,
      {groupName: formatGroupName(row)},
      calculateLineValues(context, header.type, row, row.rateCents),
    ),
  );
  return {
    ...header,
    ...calculateInvoiceTotals(lines, header.vatRateHundredths),
    lines,
  };
}
