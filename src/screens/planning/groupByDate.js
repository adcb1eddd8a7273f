import {formatRelativeDate} from '~utils/format';

/** Returns `{title, services}` for each date of `services`, which are in date order. */
export function groupByDate(services, today) {
  return [...new Set(services.map(service => service.date))].map(date => ({
    title: formatRelativeDate(date, today),
    services: services.filter(service => service.date === date),
  }));
}
