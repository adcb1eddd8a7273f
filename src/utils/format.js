import {addDays, formatDate} from '~domain/dates';
import {formatMoney} from '~domain/money';
import {getClockTime} from '~domain/time';

export const capitalizeText = text =>
  text.charAt(0).toUpperCase() + text.slice(1);

/** Joins the truthy `parts` with a middle dot. */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

export const formatRate = rate => `${formatMoney(rate)}/h`;

/** Returns "Lindenlaan 12, 3581 CD Utrecht", without the parts that are absent. */
export function formatAddress({address, postalCode, city}) {
  const locality = [postalCode, city].filter(Boolean).join(' ');
  return [address, locality].filter(Boolean).join(', ');
}

/** Returns "Tue 12 Jan", with the year when that is not today's. */
export function formatCalendarDate(date, today) {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isSameYear ? undefined : 'ccc d LLL yyyy');
}

/** Returns "Today", "Tomorrow", "Yesterday", or the result of formatCalendarDate. */
export function formatRelativeDate(date, today) {
  const labels = {
    [addDays(today, -1)]: 'Yesterday',
    [today]: 'Today',
    [addDays(today, 1)]: 'Tomorrow',
  };
  return labels[date.slice(0, 10)] ?? formatCalendarDate(date, today);
}

/** Formats a datetime that has the agency's offset: "Today 11:42", "Tue 12 Jan 11:42". */
export function formatDateTime(dateTime, today) {
  return `${formatRelativeDate(dateTime, today)} ${getClockTime(dateTime)}`;
}
