/** Calendar dates as YYYY-MM-DD strings. They have no time zone, so they read the same on any device. */
import {DateTime} from 'luxon';

function parseDate(date) {
  return DateTime.fromMillis(Date.parse(date.slice(0, 10)), {
    zone: 'utc',
    locale: 'en-US',
  });
}

/** `duration` is a Luxon duration object, such as `{weeks: 6, days: -1}`. */
export function addToDate(date, duration) {
  return parseDate(date).plus(duration).toISODate();
}

export function addDays(date, dayCount) {
  const result = new Date(date.slice(0, 10));
  result.setUTCDate(result.getUTCDate() + dayCount);
  return result.toISOString().slice(0, 10);
}

/** Returns the ISO weekday: Monday is 1, Sunday is 7. */
export function getWeekday(date) {
  return new Date(date.slice(0, 10)).getUTCDay() || 7;
}

export function getWeekNumber(date) {
  return parseDate(date).weekNumber;
}

/** Returns the first and last date of the ISO `week`, `month`, `quarter` or `year` that contains `date`. */
export function getPeriod(date, periodUnit) {
  const parsed = parseDate(date);
  return {
    from: parsed.startOf(periodUnit).toISODate(),
    to: parsed.endOf(periodUnit).toISODate(),
  };
}

/** Lists the dates from `from` to `to`, both included. */
export function listDates(from, to) {
  const length = parseDate(to).diff(parseDate(from), 'days').days + 1;
  return Array.from({length}, (_, index) => addDays(from, index));
}

/** Formats a date, or the date part of a datetime, with a Luxon `pattern`. The default gives "Tue 12 Jan". */
export function formatDate(date, pattern = 'ccc d LLL') {
  return parseDate(date).toFormat(pattern);
}

/** Returns "11–17 Jan", or "28 Dec–3 Jan" across months. */
export function formatDateRange(from, to) {
  const isSameMonth = from.slice(0, 7) === to.slice(0, 7);
  return `${formatDate(from, isSameMonth ? 'd' : 'd LLL')}–${formatDate(to, 'd LLL')}`;
}
