import {addDays, formatDate, formatDateRange, getPeriod} from '~domain/dates';

/** Lists the one-tap date ranges as `{label, from, to}`. */
export function listDatePresets(today) {
  const tomorrow = addDays(today, 1);
  return [
    {label: 'Today', from: today, to: today},
    {label: 'Tomorrow', from: tomorrow, to: tomorrow},
    {label: 'This week', ...getPeriod(today, 'week')},
    {label: 'Next week', ...getPeriod(addDays(today, 7), 'week')},
    {label: 'This month', ...getPeriod(today, 'month')},
  ];
}

/** Returns the name of a range, of which either end can be absent; undefined without both. */
export function formatDateFilter({from, to}, today) {
  if (!from) {
    return to && `Until ${formatDate(to)}`;
  }
  if (!to) {
    return `From ${formatDate(from)}`;
  }
  const preset = listDatePresets(today).find(
    range => range.from === from && range.to === to,
  );
  return (
    preset?.label ??
    (from === to ? formatDate(from) : formatDateRange(from, to))
  );
}
