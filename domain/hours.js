import {LIMITS} from './constants.js';
import {divideHalfUp, formatHundredths} from './money.js';
import {RuleError} from './RuleError.js';
import {HOUR_MS, MINUTE_MS, parseDateTime} from './time.js';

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
