import {SERVICE_STATUSES} from '~domain/constants';
import {formatDate, getWeekNumber} from '~domain/dates';
import {groupBy} from '~domain/groupBy';
import {sumDecimals} from '~domain/money';
import {formatCount} from '~domain/text';
import {formatRelativeDate} from '~utils/format';

const isInPeriod = (date, {from, to}) => date >= from && date <= to;

/** Returns "24 hours this week". Submitted and approved hours replace the planned ones. */
export function describePeriodHours(services, {period, periodUnit}, today) {
  const hours = services
    .filter(service => isInPeriod(service.date, period))
    .map(({timesheet, plannedHours}) =>
      timesheet && timesheet.status !== 'rejected'
        ? timesheet.hours
        : plannedHours,
    );
  const periodName =
    periodUnit === 'week'
      ? `week ${getWeekNumber(period.from)}`
      : formatDate(period.from, 'LLLL');
  const suffix = isInPeriod(today, period)
    ? `this ${periodUnit}`
    : `in ${periodName}`;
  return `${formatCount(Number(sumDecimals(hours)), 'hour')} ${suffix}`;
}

export function groupStatusesByDate(services) {
  return Object.fromEntries(
    [...groupBy(services, service => service.date)].map(([date, group]) => [
      date,
      SERVICE_STATUSES.filter(status =>
        group.some(service => service.status === status),
      ),
    ]),
  );
}

/** Returns the sections of AgendaList, with each service once. Only a date that the user picked precedes `dueServices`. */
export function buildScheduleSections({
  services,
  dueServices,
  selection,
  today,
}) {
  const {date, period, periodUnit} = selection;
  const dueIds = new Set(dueServices.map(service => service.id));
  const selectServices = predicate =>
    services.filter(service => !dueIds.has(service.id) && predicate(service));
  const isToday = date === today;
  const dueSection = {title: 'Hours to submit', services: dueServices};
  const dateSection = {
    title: formatRelativeDate(date, today),
    services: selectServices(service => service.date === date),
    emptyMessage:
      !isToday &&
      !services.some(service => service.date === date) &&
      'Nothing planned on this day.',
  };
  return [
    ...(isToday ? [dueSection, dateSection] : [dateSection, dueSection]),
    {
      title: isToday ? 'Coming up' : `Later that ${periodUnit}`,
      services: selectServices(
        service => service.date > date && service.date <= period.to,
      ),
    },
    {
      title: `Earlier ${isToday ? 'this' : 'that'} ${periodUnit}`,
      services: selectServices(
        service => service.date >= period.from && service.date < date,
      ),
    },
    {
      title: 'Waiting for approval',
      services: selectServices(
        service =>
          isToday &&
          service.date < period.from &&
          service.timesheet?.status === 'submitted',
      ),
    },
    {
      title: `After ${isToday ? 'this' : 'that'} ${periodUnit}`,
      services: selectServices(service => service.date > period.to),
    },
  ];
}
