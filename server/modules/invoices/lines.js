import {formatUnitPath, LEVEL_LABELS} from '../../../domain/labels.js';
import {calculateAmountCents} from '../../../domain/money.js';
import {getClockTime} from '../../../domain/time.js';

/** The columns that calculateLineValues reads, of a timesheet `t` with WORK_JOINS. */
export const WORK_COLUMNS = `t.id AS timesheet_id, t.actual_start, t.actual_end, t.break_minutes,
  t.hours_hundredths, s.qualification, profile.business_name`;
export const WORK_JOINS = `CROSS JOIN services s ON s.id = t.service_id
  LEFT JOIN provider_profiles profile ON profile.user_id = t.provider_id`;

export function formatGroupName(row) {
  if (row.departmentId) {
    return formatUnitPath(row);
  }
  if (row.locationId) {
    return `${row.locationName}, general`;
  }
  return row.clientId ? LEVEL_LABELS.home : 'Institution-wide';
}

/** Returns the columns of an invoice line of `type` that follow from `work` (WORK_COLUMNS) and `rateCents`. */
export function calculateLineValues(context, type, work, rateCents) {
  const {breakMinutes, hoursHundredths} = work;
  const actualStart = context.formatLocalInstant(work.actualStart);
  const actualEnd = context.formatLocalInstant(work.actualEnd);
  const descriptionParts = [
    ...(type === 'agency_to_client'
      ? ['Mediation fee', work.businessName]
      : [work.qualification]),
    `${getClockTime(actualStart)}–${getClockTime(actualEnd)}`,
    breakMinutes > 0 && `${breakMinutes} min break`,
  ];
  return {
    description: descriptionParts.filter(Boolean).join(', '),
    actualStart,
    actualEnd,
    breakMinutes,
    hoursHundredths,
    rateCents,
    amountCents: calculateAmountCents(hoursHundredths, rateCents),
  };
}
