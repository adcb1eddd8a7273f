import {resolveWorkedTime} from '../../../domain/hours.js';
import {formatHundredths} from '../../../domain/money.js';
import {evaluateRule, RuleError} from '../../../domain/RuleError.js';
import {selectRow, updateRows} from '../../database/statements.js';
import {findService} from '../services/queries.js';
import {recordServiceEvent} from '../services/transitionService.js';
import {signalTimesheetChange} from '../timesheets/announceTimesheet.js';
import {assertNoTimesheetOverlap} from '../timesheets/assertNoTimesheetOverlap.js';

/** Runs `callback`, and moves the field of its RuleError under `lines.<index>`. */
function validateLine(index, callback) {
  const {value, error} = evaluateRule(callback);
  if (error) {
    throw new RuleError(error.message, {
      code: error.code,
      field: `lines.${index}.${error.field}`,
    });
  }
  return value;
}

/** Returns the updated timesheet, or null if `correction` changes none of its times. */
function correctTimesheet(context, correction) {
  const {timesheetId: id} = correction;
  const timesheet = selectRow(
    context,
    'SELECT * FROM timesheets WHERE id = @id',
    {id},
  );
  const service = findService(context, timesheet.serviceId);
  const workedTime = resolveWorkedTime(
    {
      actualStart:
        correction.actualStart ??
        context.formatLocalInstant(timesheet.actualStart),
      actualEnd:
        correction.actualEnd ?? context.formatLocalInstant(timesheet.actualEnd),
      breakMinutes: correction.breakMinutes ?? timesheet.breakMinutes,
    },
    {plannedStartsAt: service.startsAt, timeZone: context.agency.timeZone},
  );
  if (
    Object.keys(workedTime).every(key => workedTime[key] === timesheet[key])
  ) {
    return null;
  }
  updateRows(
    context,
    'timesheets',
    {id},
    {...workedTime, version: timesheet.version + 1},
  );
  recordServiceEvent(context, 'timesheet.correct', service, {
    hours: formatHundredths(workedTime.hoursHundredths),
  });
  signalTimesheetChange(context, service);
  return {...timesheet, ...workedTime};
}

/** Applies the times in `corrections` (see reissueSchema) to their timesheets, under the rules for submitted hours. */
export function correctTimesheets(context, corrections) {
  const timesheets = corrections.map(
    (correction, index) =>
      !correction.excluded &&
      validateLine(index, () => correctTimesheet(context, correction)),
  );
  // Checked after all updates, so that the boundary between two adjacent timesheets can move.
  timesheets.forEach((timesheet, index) => {
    if (timesheet) {
      validateLine(index, () => assertNoTimesheetOverlap(context, timesheet));
    }
  });
}
