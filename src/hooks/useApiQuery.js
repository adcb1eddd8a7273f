import {useNavigation} from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';
import {STALE_TIME_MS} from '~api/queryClient';

/**
 * Returns `options` for a query that fetches only while its screen has focus, and refetches it on focus if it is stale.
 * It reads the focus on demand, because useIsFocused would re-render two whole screens at each navigation.
 */
function useScreenOptions({enabled = true, ...options}) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const {queryKey, staleTime = STALE_TIME_MS} = options;
  const refetchStaleQuery = useEffectEvent(() =>
    queryClient.refetchQueries(
      {
        queryKey,
        exact: true,
        predicate: query => query.isStaleByTime(staleTime),
      },
      {cancelRefetch: false},
    ),
  );
  useEffect(
    () => navigation.addListener('focus', () => refetchStaleQuery()),
    [navigation],
  );
  return {...options, enabled: () => enabled && navigation.isFocused()};
}

/**
 * useQuery for a screen. A hidden screen does not refetch; it catches up when it regains focus.
 * The first element of `queryKey` is the topic that mutations and server signals invalidate.
 */
export function useApiQuery(options) {
  return useQuery(useScreenOptions(options));
}

/** Returns infinite-query options for a list endpoint, `listPage({...params, cursor})`. */
export function createListOptions(queryKey, listPage, params) {
  return {
    queryKey: [...queryKey, params ?? {}],
    queryFn: ({pageParam}) => listPage({...params, cursor: pageParam}),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
  };
}

const mergePages = ({pages}) => ({
  ...pages[0],
  items: pages.flatMap(page => page.items),
});

/** useApiQuery for createListOptions. `data` is the first page with the `items` of all loaded pages. */
export function useListQuery(options) {
  return useInfiniteQuery(useScreenOptions({select: mergePages, ...options}));
}
