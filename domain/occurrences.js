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
import {getEndDate, getLocalDate, HOUR_MS, resolveInstant} from './time.js';

/** Returns `{date, startsAt, endsAt}` for wall-clock times in `timeZone`. */
export function resolveOccurrence({date, start, end}, timeZone) {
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

function assertDateRange({date, repeat}, today) {
  if (date < addDays(today, -LIMITS.daysBack)) {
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
  const latestDate = addToDate(today, {years: LIMITS.yearsAhead});
  if ((repeat?.until ?? date) > latestDate) {
    throw new RuleError(
      `You can request up to ${LIMITS.yearsAhead} years ahead.`,
      {field: date > latestDate ? 'date' : 'repeat.until'},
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
