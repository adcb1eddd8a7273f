import {LIMITS} from './constants.js';
import {addDays} from './dates.js';
import {divideHalfUp, formatHundredths} from './money.js';
import {RuleError} from './RuleError.js';
import {
  getClockTime,
  getEndDate,
  HOUR_MS,
  MINUTE_MS,
  parseDateTime,
} from './time.js';

// A plan has no break, so a break up to this share of the planned time (1 hour in 8) is not a deviation.
const MAX_REGULAR_BREAK_RATIO = 1 / 8;

/** Returns the time between two instants, minus the break, in hundredths of an hour. */
export function calculateHours(startsAt, endsAt, breakMinutes = 0) {
  return divideHalfUp(
    (endsAt - startsAt - breakMinutes * MINUTE_MS) * 100,
    HOUR_MS,
  );
}

/**
 * Validates worked times against `plannedStartsAt` and returns them as instants
 * with `hoursHundredths`. `actualStart` and `actualEnd` are ISO 8601 datetimes.
 */
export function resolveWorkedTime(input, {plannedStartsAt, timeZone}) {
  const {breakMinutes} = input;
  const actualStart = parseDateTime(input.actualStart, timeZone, 'actualStart');
  const actualEnd = parseDateTime(input.actualEnd, timeZone, 'actualEnd');
  if (actualEnd <= actualStart) {
    throw new RuleError('The end must be after the start.', {
      field: 'actualEnd',
    });
  }
  const hoursHundredths = calculateHours(actualStart, actualEnd, breakMinutes);
  if (hoursHundredths <= 0) {
    throw new RuleError('The break must be shorter than the time worked.', {
      field: 'breakMinutes',
    });
  }
  if (hoursHundredths > LIMITS.serviceHours * 100) {
    throw new RuleError(
      `That is ${formatHundredths(hoursHundredths)} hours. You can submit at most ${LIMITS.serviceHours}.`,
      {field: 'actualEnd'},
    );
  }
  if (
    Math.abs(actualStart - plannedStartsAt) >
    LIMITS.startDeviationHours * HOUR_MS
  ) {
    throw new RuleError(
      `The start must be within ${LIMITS.startDeviationHours} hours of the planned start.`,
      {field: 'actualStart'},
    );
  }
  return {actualStart, actualEnd, breakMinutes, hoursHundredths};
}

/**
 * Lists what an approver should check: `deviation` and `submitted_early`.
 * `startsAt` and `endsAt` are the planned times. All times are instants.
 */
export function listTimesheetFlags({
  startsAt,
  endsAt,
  actualStart,
  actualEnd,
  breakMinutes,
  submittedAt,
}) {
  const hasDeviation =
    actualStart !== startsAt ||
    actualEnd !== endsAt ||
    breakMinutes * MINUTE_MS > (endsAt - startsAt) * MAX_REGULAR_BREAK_RATIO;
  return [
    hasDeviation && 'deviation',
    submittedAt < actualEnd && 'submitted_early',
  ].filter(Boolean);
}

function convertToMinutes(time) {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Returns the date on which the HH:mm `time` is nearest to the planned start. */
function findNearestDate(time, {date, start}) {
  const offsetMinutes = convertToMinutes(time) - convertToMinutes(start);
  return Math.abs(offsetMinutes) > 12 * 60
    ? addDays(date, -Math.sign(offsetMinutes))
    : date;
}

/**
 * Converts the values of workedTimeFormSchema to the datetimes that the API takes.
 *
 * @param plan `{date, start}` of the service.
 * @param stored The timesheet that is being corrected, if any. An unchanged time keeps
 *   its stored offset, so it stays the same instant in a repeated hour.
 */
export function buildWorkedTime(values, plan, stored) {
  const {actualStart: start, actualEnd: end, breakMinutes} = values;
  const date = findNearestDate(start, plan);
  const preserveOffset = (field, dateTime) =>
    stored?.[field].startsWith(dateTime) ? stored[field] : dateTime;
  return {
    actualStart: preserveOffset('actualStart', `${date}T${start}`),
    actualEnd: preserveOffset(
      'actualEnd',
      `${getEndDate({date, start, end})}T${end}`,
    ),
    breakMinutes,
  };
}

/** Converts a timesheet to the values of workedTimeFormSchema. */
export function getWorkedTimeValues({actualStart, actualEnd, breakMinutes}) {
  return {
    actualStart: getClockTime(actualStart),
    actualEnd: getClockTime(actualEnd),
    breakMinutes: String(breakMinutes),
  };
}
