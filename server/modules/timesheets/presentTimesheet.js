import {listTimesheetFlags} from '../../../domain/hours.js';
import {calculateAmountCents, formatHundredths} from '../../../domain/money.js';
import {formatInstant} from '../../../domain/time.js';
import {presentService} from '../services/presentService.js';

/** Converts a row of getTimesheetService to the API's timesheet, with its `service`. */
export function presentTimesheet(context, row) {
  const {timeZone} = context.actor;
  return {
    id: row.timesheetId,
    serviceId: row.id,
    providerId: row.providerId,
    actualStart: formatInstant(row.actualStart, timeZone),
    actualEnd: formatInstant(row.actualEnd, timeZone),
    breakMinutes: row.breakMinutes,
    hours: formatHundredths(row.timesheetHoursHundredths),
    amount: formatHundredths(
      calculateAmountCents(row.timesheetHoursHundredths, row.rateCents),
    ),
    note: row.note,
    flags: listTimesheetFlags(row),
    status: row.timesheetStatus,
    rejectReason: row.timesheetRejectReason,
    submittedAt: formatInstant(row.submittedAt, timeZone),
    approvedById: row.approvedById,
    approvedAt: formatInstant(row.approvedAt, timeZone),
    version: row.timesheetVersion,
    service: presentService(context, row),
  };
}
