/**
 * A draft is the value of the New request form. It differs from the body of POST /services in that
 * a null `date` follows the start time, and `repeat.weekCount`, when set, replaces `repeat.until`.
 * `clock` is `{now, timeZone}` throughout.
 */
import {addDays} from './dates.js';
import {
  countWeeks,
  findFirstRepeatDate,
  findNextStartDate,
  listOccurrences,
  validateEndedOccurrences,
} from './occurrences.js';
import {evaluateRule, RuleError} from './RuleError.js';
import {serviceRequestSchema} from './schemas/requests.js';
import {normalizeTime} from './time.js';

export const WEEK_COUNTS = [2, 4, 6];

export const EMPTY_DRAFT = {
  unitId: '',
  date: null,
  repeat: {weekdays: [], weekCount: WEEK_COUNTS[0], until: null},
  qualification: '',
  workerCount: 1,
  rate: null,
  preferredProviderId: null,
  preferredProviderName: null,
  notes: '',
};

/** Returns a typed time as HH:mm, or undefined while it is not valid. */
export function readTime(text) {
  return evaluateRule(() => normalizeTime(text)).value;
}

/** Returns the chosen date, or else the next occurrence of the start time on a chosen weekday. */
export function resolveDraftDate({date, start, repeat}, clock) {
  const startTime = readTime(start) ?? '00:00';
  return (
    date ??
    findFirstRepeatDate(findNextStartDate(startTime, clock), repeat.weekdays)
  );
}

/** Returns the last date of the repeat period that starts on `date`. */
export function resolveRepeatEnd(date, {weekCount, until}) {
  return weekCount ? addDays(date, weekCount * 7 - 1) : until;
}

/** Converts a draft to the input of serviceRequestSchema. */
export function buildRequestBody(draft, clock) {
  const date = resolveDraftDate(draft, clock);
  const {weekdays} = draft.repeat;
  return {
    ...draft,
    date,
    repeat:
      weekdays.length > 0
        ? {weekdays, until: resolveRepeatEnd(date, draft.repeat)}
        : null,
  };
}

/** Returns `body` parsed, or throws a RuleError for the first cause that needs no server to find. */
export function validateRequestBody(body, clock) {
  const {data, error} = serviceRequestSchema.safeParse(body);
  if (error) {
    const [{message, path}] = error.issues;
    throw new RuleError(message, {field: path.join('.')});
  }
  validateEndedOccurrences(data, listOccurrences(data, clock), clock.now);
  return data;
}

/** Returns the draft values that repeat `request`. They leave the date and the weekdays as they are. */
export function buildPresetValues(request) {
  const {level, unitId, start, end, qualification, workerCount, notes} =
    request;
  return {
    ...{level, unitId, start, end, qualification, workerCount, notes},
    // An inherited rate is resolved again, because it may have changed.
    rate: request.rateSource === 'request' ? request.rate : null,
    preferredProviderId: request.preferredProvider?.id ?? null,
    preferredProviderName: request.preferredProvider?.name ?? null,
  };
}

/** Returns the draft values that copy `request`. Dates that are still ahead stay; a past period restarts with the same length. */
export function buildCopyValues(request, clock) {
  const {firstDate, lastDate, start, repeat} = request;
  const nextDate = resolveDraftDate(
    {start, repeat: repeat ?? EMPTY_DRAFT.repeat},
    clock,
  );
  const values = {
    ...buildPresetValues(request),
    date: firstDate >= nextDate ? firstDate : null,
  };
  if (!repeat) {
    return values;
  }
  const date = values.date ?? nextDate;
  const until =
    lastDate >= date
      ? repeat.until
      : resolveRepeatEnd(date, {weekCount: countWeeks(firstDate, lastDate)});
  const weekCount =
    WEEK_COUNTS.find(
      count => resolveRepeatEnd(date, {weekCount: count}) === until,
    ) ?? null;
  return {...values, repeat: {weekdays: repeat.weekdays, weekCount, until}};
}
