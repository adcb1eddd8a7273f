import {listSchedule} from '~api/schedule';
import {LIMITS} from '~domain/constants';
import {getPeriod} from '~domain/dates';
import {DAY_MS} from '~domain/time';
import {getServerTime} from '~utils/clock';
import {createListOptions, useListQuery} from './useApiQuery';

const NEARBY_DAYS_BACK = 21;

/** The default `from` is computed at each fetch, which keeps the date out of the query key. */
async function listSchedulePage(filter) {
  const earliestTime = new Date(getServerTime() - NEARBY_DAYS_BACK * DAY_MS);
  const {from = getPeriod(earliestTime.toISOString(), 'week').from} = filter;
  const page = await listSchedule({...filter, from, limit: LIMITS.maxPageSize});
  return {...page, from};
}

/** `filter` is `{needsHours: true}`, `{from}`, or absent for the services from three weeks ago onwards. */
export const createScheduleOptions = (filter = {}) => ({
  ...createListOptions(
    ['services', 'schedule'],
    filter.needsHours ? listSchedule : listSchedulePage,
    filter,
  ),
  meta: {isEssential: !filter.from},
});

function coversPeriod({data, hasNextPage}, {from, to}) {
  return from >= data.from && (!hasNextPage || data.items.at(-1).date > to);
}

/** Returns a query whose items include the provider's services in `period`. Nearby weeks share one cached query. */
export function useSchedule(period) {
  const nearbyQuery = useListQuery(createScheduleOptions());
  const isDistant =
    Boolean(nearbyQuery.data) && !coversPeriod(nearbyQuery, period);
  return useListQuery(
    createScheduleOptions(isDistant ? {from: period.from} : {}),
  );
}

/** The provider's services whose hours are missing or rejected. */
export const useServicesNeedingHours = () =>
  useListQuery(createScheduleOptions({needsHours: true}));
