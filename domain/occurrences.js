/** Expands a service request into the dated time ranges of its services. */
import {LIMITS} from './constants.js';
import {
  addDays,
  addToDate,
  formatDate,
  getWeekday,
  listDates,
} from './dates.js';
import {RuleError} from './RuleError.js';
import {
  DAY_MS,
  formatInstant,
  getClockTime,
  getEndDate,
  getLocalDate,
  HOUR_MS,
  resolveInstant,
} from './time.js';

/** Returns `{date, startsAt, endsAt}` for wall-clock times in `timeZone`. */
function resolveOccurrence({date, start, end}, timeZone) {
  if (start === end) {
    throw new RuleError('The start and end cannot be the same time.', {
      field: 'end',
    });
  }
  const startsAt = resolveInstant(date, start, timeZone, 'start');
  const endDate = getEndDate({date, start, end});
  const endsAt = resolveInstant(endDate, end, timeZone, 'end');
  if (endsAt - startsAt > LIMITS.serviceHours * HOUR_MS) {
    throw new RuleError(
      `A service can last at most ${LIMITS.serviceHours} hours. The one on ${formatDate(date)} is longer.`,
      {field: 'end'},
    );
  }
  return {date, startsAt, endsAt};
}

/** Returns the first and last date that a service can be requested for. */
export function getDateLimits(today) {
  return {
    minDate: addDays(today, -LIMITS.daysBack),
    maxDate: addToDate(today, {years: LIMITS.yearsAhead}),
  };
}

function assertDateRange({date, repeat}, today) {
  const {minDate, maxDate} = getDateLimits(today);
  if (date < minDate) {
    throw new RuleError(
      `You can record a service up to ${LIMITS.daysBack} days back.`,
      {field: 'date'},
    );
  }
  if (repeat && repeat.until < date) {
    throw new RuleError('The last date cannot be before the first date.', {
      field: 'repeat.until',
    });
  }
  if ((repeat?.until ?? date) > maxDate) {
    throw new RuleError(
      `You can request up to ${LIMITS.yearsAhead} years ahead.`,
      {field: date > maxDate ? 'date' : 'repeat.until'},
    );
  }
}

/** Returns one occurrence per date of `request`; throws a RuleError past a limit. */
export function listOccurrences(request, {now, timeZone}) {
  const {date, start, end, repeat, workerCount} = request;
  assertDateRange(request, getLocalDate(now, timeZone));
  const dates = repeat
    ? listDates(date, repeat.until).filter(candidate =>
        repeat.weekdays.includes(getWeekday(candidate)),
      )
    : [date];
  if (dates.length === 0) {
    throw new RuleError('None of the chosen weekdays falls in this period.', {
      field: 'repeat.weekdays',
    });
  }
  const serviceCount = dates.length * workerCount;
  if (serviceCount > LIMITS.servicesPerRequest) {
    throw new RuleError(
      `That makes ${serviceCount} services. One request can have at most ${LIMITS.servicesPerRequest}.`,
      {field: 'repeat.until'},
    );
  }
  return dates.map(occurrenceDate =>
    resolveOccurrence({date: occurrenceDate, start, end}, timeZone),
  );
}

/**
 * Returns the occurrences that have ended. They record past work, so `request`
 * must name one worker and a preferred provider; otherwise a RuleError is thrown.
 */
export function validateEndedOccurrences(request, occurrences, now) {
  const endedOccurrences = occurrences.filter(({endsAt}) => endsAt <= now);
  if (endedOccurrences.length === 0) {
    return endedOccurrences;
  }
  const cause = `The service on ${formatDate(endedOccurrences[0].date)} has already ended.`;
  if (request.workerCount > 1) {
    throw new RuleError(`${cause} Record it for one worker at a time.`, {
      code: 'service_ended',
      field: 'workerCount',
    });
  }
  if (!request.preferredProviderId) {
    throw new RuleError(`${cause} Choose who worked it, or a later date.`, {
      code: 'service_ended',
      field: 'preferredProviderId',
    });
  }
  return endedOccurrences;
}

/** Returns the first date on which the wall-clock time `start` is after `now`. */
export function findNextStartDate(start, {now, timeZone}) {
  const dateTime = formatInstant(now, timeZone);
  const today = dateTime.slice(0, 10);
  return start > getClockTime(dateTime) ? today : addDays(today, 1);
}

/** Returns the first date from `date` on that falls on one of `weekdays`, or `date` if there are none. */
export function findFirstRepeatDate(date, weekdays) {
  const weekday = getWeekday(date);
  const offsets = weekdays.map(other => (other - weekday + 7) % 7);
  return offsets.length > 0 ? addDays(date, Math.min(...offsets)) : date;
}

/** Counts the weeks from `firstDate` to `lastDate`, both included; a part of a week counts as one. */
export function countWeeks(firstDate, lastDate) {
  return (
    Math.floor((Date.parse(lastDate) - Date.parse(firstDate)) / (7 * DAY_MS)) +
    1
  );
}
