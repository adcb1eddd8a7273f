/** Conversion between wall-clock values in a time zone and instants (epoch milliseconds). */
import {DateTime} from 'luxon';
import {addDays, formatDate} from './dates.js';
import {RuleError} from './RuleError.js';
import {getZone} from './zones.js';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Converts a typed time ("7", "700", "07.00", "7 pm", "24:00") to HH:mm. */
export function normalizeTime(input) {
  const match = /^(\d{1,2})(?:[:.,hu ]?(\d{2})(?::00)?)?\s?(am|pm|h|u)?$/.exec(
    input.trim().toLowerCase(),
  );
  const [, hourText, minutes = '00', suffix] = match ?? [];
  const hour = Number(hourText);
  const isTwelveHour = suffix === 'am' || suffix === 'pm';
  const isValidHour = isTwelveHour
    ? hour >= 1 && hour <= 12
    : hour < 24 || (hour === 24 && minutes === '00');
  if (!isValidHour || Number(minutes) > 59) {
    throw new RuleError('Enter a time such as 07:00.');
  }
  const hourOfDay = isTwelveHour
    ? (hour % 12) + (suffix === 'pm' ? 12 : 0)
    : hour % 24;
  return `${String(hourOfDay).padStart(2, '0')}:${minutes}`;
}

function getFirstInstant(dateTime) {
  return Math.min(
    ...dateTime.getPossibleOffsets().map(candidate => candidate.toMillis()),
  );
}

/**
 * Returns the instant of `date` at `time` in `timeZone`. A repeated hour resolves
 * to its first occurrence; a skipped time throws a RuleError for `field`.
 */
export function resolveInstant(date, time, timeZone, field) {
  const dateTime = DateTime.fromISO(`${date}T${time}`, {
    zone: getZone(timeZone),
  });
  if (dateTime.toISOTime().slice(0, 5) !== time.slice(0, 5)) {
    throw new RuleError(
      `${time.slice(0, 5)} does not exist on ${formatDate(date)}, because the clocks go forward.`,
      {field},
    );
  }
  return getFirstInstant(dateTime);
}

/** Returns the first instant of `date` in `timeZone`, also where a clock change skips or repeats midnight. */
export function getStartOfDate(date, timeZone) {
  return getFirstInstant(DateTime.fromISO(date, {zone: getZone(timeZone)}));
}

/** Returns the instant of an ISO 8601 datetime. Without an offset it is read in `timeZone`. */
export function parseDateTime(dateTime, timeZone, field) {
  const parsed = DateTime.fromISO(dateTime, {zone: 'utc'});
  if (/T.*[Z+-]/.test(dateTime)) {
    return parsed.toMillis();
  }
  // Formatting turns 24:00 into 00:00 of the next date.
  const [date, time] = parsed.toISO({includeOffset: false}).split('T');
  return resolveInstant(date, time, timeZone, field);
}

/**
 * Formats an instant as ISO 8601 with the offset of `timeZone`, so that a client
 * reads the wall-clock date and time from the string without zone arithmetic.
 */
export function formatInstant(instant, timeZone) {
  return instant == null
    ? null
    : DateTime.fromMillis(instant, {zone: getZone(timeZone)}).toISO({
        suppressMilliseconds: true,
      });
}

export function getLocalDate(instant, timeZone) {
  return formatInstant(instant, timeZone).slice(0, 10);
}

/** Returns the HH:mm part of a datetime made by formatInstant. */
export function getClockTime(dateTime) {
  return dateTime.slice(11, 16);
}

/** An `end` before `start` is on the day after `date`. */
export function getEndDate({date, start, end}) {
  return end < start ? addDays(date, 1) : date;
}

export function formatTimeRange({start, end}) {
  return `${start}–${end}`;
}
