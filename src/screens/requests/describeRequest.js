import {getServiceNoun} from '~components/Service/getServiceNoun';
import {formatDateRange} from '~domain/dates';
import {LEVEL_LABELS} from '~domain/labels';
import {countWeeks} from '~domain/occurrences';
import {formatCount} from '~domain/text';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '~domain/time';
import {formatRelativeDate, joinParts} from '~utils/format';

/** By ISO weekday minus one. */
export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

/** Returns "3 services", or "3 visits" for a client. */
export const formatServiceCount = (count, role) =>
  formatCount(count, getServiceNoun({role}));

/** Names the requested unit or client as a user with `role` knows it. */
export function formatRequestTitle(request, role) {
  const isCoordinator = role === 'agency';
  const titles = {
    department: request.departmentName,
    location: request.locationName,
    institution: isCoordinator ? request.institutionName : 'Institution-wide',
    home: (isCoordinator && request.clientName) || 'Care at home',
  };
  return titles[request.level];
}

export function formatRequestSubtitle(request) {
  const {level, locationCount, requestedCount} = request;
  const details = {
    department: request.locationName,
    location: request.city,
    home: requestedCount > 0 && formatCount(requestedCount, 'visit'),
  };
  return locationCount > 1
    ? `Any of ${locationCount} locations`
    : joinParts(LEVEL_LABELS[level], details[level]);
}

/** Returns "Fri, Sat", "Mon–Fri" or "Every day". */
function formatWeekdays(weekdays) {
  const names = WEEKDAY_NAMES.filter((_, index) =>
    weekdays.includes(index + 1),
  ).map(name => name.slice(0, 3));
  if (names.length === WEEKDAY_NAMES.length) {
    return 'Every day';
  }
  const isRange =
    names.length > 2 &&
    Math.max(...weekdays) - Math.min(...weekdays) < names.length;
  return isRange ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}

/** Returns the `icon` and `label` of a request's date tag, and the `period` of a series. */
export function describeDates({firstDate, lastDate, repeat}, today) {
  return firstDate === lastDate
    ? {icon: 'calendar', label: formatRelativeDate(firstDate, today)}
    : {
        icon: 'repeat',
        label: joinParts(
          formatWeekdays(repeat.weekdays),
          formatCount(countWeeks(firstDate, lastDate), 'week'),
        ),
        period: formatDateRange(firstDate, lastDate),
      };
}

/** Returns "Starts in 3 h" if an unfilled service starts within 24 hours, and null otherwise. */
export function formatUrgency({nextUnfilledStartsAt}, now) {
  const remainingMs = Date.parse(nextUnfilledStartsAt) - now;
  if (!nextUnfilledStartsAt || remainingMs > DAY_MS) {
    return null;
  }
  if (remainingMs <= 0) {
    return 'Has started';
  }
  const minuteCount = Math.ceil(remainingMs / MINUTE_MS);
  return minuteCount < 60
    ? `Starts in ${minuteCount} min`
    : `Starts in ${Math.round(remainingMs / HOUR_MS)} h`;
}
