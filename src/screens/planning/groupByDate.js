import {groupBy} from '~domain/groupBy';
import {formatRelativeDate} from '~utils/format';

/** Returns `{title, services}` for each date of `allServices`, which are in date order. */
export function groupByDate(allServices, today) {
  return [...groupBy(allServices, service => service.date)].map(
    ([date, services]) => ({
      title: formatRelativeDate(date, today),
      services,
    }),
  );
}
