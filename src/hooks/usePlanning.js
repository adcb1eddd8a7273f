import {keepPreviousData} from '@tanstack/react-query';
import {
  getPlanningCalendar,
  getPlanningGrid,
  getPlanningSummary,
  listPlanningServices,
} from '~api/planning';
import {createListOptions, useApiQuery, useListQuery} from './useApiQuery';

const ENDPOINTS = {
  calendar: getPlanningCalendar,
  summary: getPlanningSummary,
  grid: getPlanningGrid,
};

/** `resource` is a key of ENDPOINTS; `params` are `{unitId, from, to}`. */
export const createPlanningOptions = ({resource, ...params}) => ({
  queryKey: ['services', 'planning', resource, params],
  queryFn: () => ENDPOINTS[resource](params),
});

export const createPlanningServiceOptions = filter =>
  createListOptions(
    ['services', 'planning', 'list'],
    listPlanningServices,
    filter,
  );

/** While another `filter` loads, the previous data stays, with `isPlaceholderData`. */
export const usePlanning = filter =>
  useApiQuery({
    ...createPlanningOptions(filter),
    placeholderData: keepPreviousData,
  });

export const usePlanningServices = filter =>
  useListQuery(createPlanningServiceOptions(filter));
