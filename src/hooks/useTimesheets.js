import {
  approveTimesheet,
  approveTimesheets,
  getTimesheet,
  listTimesheets,
  rejectTimesheet,
  submitTimesheet,
} from '~api/timesheets';
import {useApiMutation} from './useApiMutation';
import {createListOptions, useApiQuery, useListQuery} from './useApiQuery';

const TOPICS = ['timesheets', 'services', 'invoices', 'crm'];

export const APPROVAL_FILTER = {status: 'submitted'};

export const createTimesheetListOptions = filter => ({
  ...createListOptions(['timesheets', 'list'], listTimesheets, filter),
  meta: {isEssential: filter === APPROVAL_FILTER},
});

export const useTimesheets = filter =>
  useListQuery(createTimesheetListOptions(filter));

export const useTimesheet = id =>
  useApiQuery({
    queryKey: ['timesheets', 'detail', id],
    queryFn: () => getTimesheet(id),
    enabled: Boolean(id),
    staleTime: 0,
  });

export const useSubmitTimesheet = () => useApiMutation(submitTimesheet, TOPICS);

export const useApproveTimesheet = () =>
  useApiMutation(approveTimesheet, TOPICS);

export const useApproveTimesheets = () =>
  useApiMutation(approveTimesheets, TOPICS);

export const useRejectTimesheet = () => useApiMutation(rejectTimesheet, TOPICS);
