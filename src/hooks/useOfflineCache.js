import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useIsOnline} from '~context/ConnectionContext';
import {useToday, useUser} from '~context/SessionContext';
import {getPeriod} from '~domain/dates';
import {createAgencyOptions} from './useAgency';
import {createContactListOptions} from './useContacts';
import {
  createInvoiceListOptions,
  createInvoiceSummaryOptions,
} from './useInvoices';
import {
  createPlanningOptions,
  createPlanningServiceOptions,
} from './usePlanning';
import {createRequestListOptions} from './useRequests';
import {createScheduleOptions} from './useSchedule';
import {
  createServiceListOptions,
  OFFER_FILTER,
  OPEN_SERVICE_FILTER,
} from './useServices';
import {APPROVAL_FILTER, createTimesheetListOptions} from './useTimesheets';

// Lets the visible screen load first.
const PREFETCH_DELAY_MS = 400;

function listProviderQueries({status}) {
  const serviceFilters =
    status === 'active' ? [OPEN_SERVICE_FILTER, OFFER_FILTER] : [];
  return [
    createScheduleOptions(),
    createScheduleOptions({needsHours: true}),
    ...serviceFilters.map(filter => createServiceListOptions(filter)),
  ];
}

function listRequesterQueries({role}, today) {
  const week = getPeriod(today, 'week');
  return [
    role === 'agency' ? createContactListOptions() : createRequestListOptions(),
    createPlanningOptions({resource: 'calendar', ...week}),
    createPlanningOptions({resource: 'grid', ...week}),
    createPlanningOptions({resource: 'summary', from: today, to: today}),
    createPlanningServiceOptions({from: today}),
    createTimesheetListOptions(APPROVAL_FILTER),
  ];
}

function listOfflineQueries(user, today) {
  if (user.status === 'pending') {
    return [createAgencyOptions()];
  }
  return [
    ...(user.role === 'provider'
      ? listProviderQueries(user)
      : listRequesterQueries(user, today)),
    createInvoiceListOptions(),
    createInvoiceSummaryOptions(),
    createAgencyOptions(),
  ];
}

/** Keeps the first view of every tab in the cache, so that a tab opens offline without an earlier visit. */
export function useOfflineCache() {
  const user = useUser();
  const today = useToday();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!isOnline || !user.hasMembership) {
      return undefined;
    }
    let timer = null;
    const prefetchQueries = () => {
      timer = null;
      for (const options of listOfflineQueries(user, today)) {
        const method = options.getNextPageParam
          ? 'prefetchInfiniteQuery'
          : 'prefetchQuery';
        // With an infinite staleTime, only a missing or invalidated query is fetched.
        queryClient[method]({
          ...options,
          staleTime: Infinity,
          meta: {isEssential: true},
        });
      }
    };
    const schedulePrefetch = () => {
      timer ??= setTimeout(prefetchQueries, PREFETCH_DELAY_MS);
    };
    schedulePrefetch();
    const unsubscribe = queryClient.getQueryCache().subscribe(({action}) => {
      if (action?.type === 'invalidate') {
        schedulePrefetch();
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [isOnline, queryClient, today, user]);
}
