import {useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {
  getService,
  listOtherPositions,
  listServiceHistory,
  listServices,
  sendServiceAction,
} from '~api/services';
import {useApiMutation} from './useApiMutation';
import {createListOptions, useApiQuery, useListQuery} from './useApiQuery';

/** The two lists of the Open services tab before any filter is set. */
export const OPEN_SERVICE_FILTER = {status: 'open', groupIdentical: true};
export const OFFER_FILTER = {status: 'offered'};

export const createServiceListOptions = filter =>
  createListOptions(['services', 'list'], listServices, filter);

export const useServices = (filter, options) =>
  useListQuery({...createServiceListOptions(filter), ...options});

/** Returns `{data, dataUpdatedAt}` of the service `id` from the most recently fetched list that holds it, or undefined. */
function findListedService(queryClient, id) {
  return queryClient
    .getQueryCache()
    .findAll({queryKey: ['services']})
    .map(({state: {data, dataUpdatedAt}}) => ({
      dataUpdatedAt,
      data: (data?.pages ?? [data])
        .flatMap(page => page?.items ?? page?.services ?? [])
        .find(item => item.id === id),
    }))
    .filter(({data}) => data)
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt)[0];
}

/**
 * Loads one service. Until the response arrives, and offline, `data` and
 * `dataUpdatedAt` come from a cached list if that is newer than the cached detail.
 */
export function useService(id) {
  const queryClient = useQueryClient();
  const listed = useMemo(
    () => findListedService(queryClient, id),
    [id, queryClient],
  );
  const query = useApiQuery({
    queryKey: ['services', 'detail', id],
    queryFn: () => getService(id),
    staleTime: 0,
  });
  if (!listed || listed.dataUpdatedAt <= query.dataUpdatedAt) {
    return query;
  }
  // A 404 from before the list was fetched no longer holds: the service has reopened since.
  const isErrorStale = query.errorUpdatedAt < listed.dataUpdatedAt;
  return {
    ...query,
    ...listed,
    ...(isErrorStale && {error: null, isError: false}),
  };
}

export const useOtherPositions = id =>
  useApiQuery({
    queryKey: ['services', 'otherPositions', id],
    queryFn: () => listOtherPositions(id),
    staleTime: 0,
  });

export const useServiceHistory = id =>
  useListQuery(
    createListOptions(['services', 'history'], listServiceHistory, {id}),
  );

const useServiceAction = action =>
  useApiMutation(
    variables => sendServiceAction(action, variables),
    ['services', 'timesheets', 'crm'],
  );

export const useClaimService = () => useServiceAction('claim');
export const useAcceptOffer = () => useServiceAction('accept');
export const useDeclineOffer = () => useServiceAction('decline');
export const useWithdrawFromService = () => useServiceAction('withdraw');
export const useOfferService = () => useServiceAction('offer');
export const useReopenService = () => useServiceAction('reopen');
export const useAllocateService = () => useServiceAction('allocate');
export const useCancelService = () => useServiceAction('cancel');
export const useRestoreService = () => useServiceAction('restore');
