import {formatDate} from '../../../domain/dates.js';
import {RuleError} from '../../../domain/RuleError.js';
import {DAY_MS, formatInstant, getClockTime} from '../../../domain/time.js';
import {selectRow} from '../../database/statements.js';

// Exceeds the longest timesheet, 16 hours plus a 24-hour break. It bounds the index range.
const MAX_DURATION_MS = 2 * DAY_MS;

/**
 * Throws 422 if the instants `actualStart` to `actualEnd` overlap submitted or approved
 * hours of `providerId` for a service other than `serviceId`.
 */
export function assertNoTimesheetOverlap(
  context,
  {providerId, serviceId, actualStart, actualEnd},
) {
  const {actor} = context;
  const other = selectRow(
    context,
    `SELECT actual_start, actual_end FROM timesheets
     WHERE provider_id = @providerId AND status IN ('submitted', 'approved') AND service_id <> @serviceId
       AND actual_start > @actualStart - ${MAX_DURATION_MS}
       AND actual_start < @actualEnd AND actual_end > @actualStart`,
    {providerId, serviceId, actualStart, actualEnd},
  );
  if (other) {
    const start = formatInstant(other.actualStart, actor.timeZone);
    const end = formatInstant(other.actualEnd, actor.timeZone);
    const owner = providerId === actor.id ? 'your' : 'this provider’s';
    throw new RuleError(
      `This overlaps ${owner} hours of ${formatDate(start)}, ${getClockTime(start)}–${getClockTime(end)}.`,
      {
        code: 'timesheet_overlap',
        field: other.actualStart <= actualStart ? 'actualStart' : 'actualEnd',
      },
    );
  }
}
