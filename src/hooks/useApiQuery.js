import {useIsFocused} from '@react-navigation/native';
import {useInfiniteQuery, useQuery} from '@tanstack/react-query';

/**
 * useQuery for a screen. A hidden screen does not refetch; it catches up when it regains focus.
 * The first element of `queryKey` is the topic that mutations and server signals invalidate.
 */
export function useApiQuery(options) {
  return useQuery({subscribed: useIsFocused(), ...options});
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
  return useInfiniteQuery({
    subscribed: useIsFocused(),
    select: mergePages,
    ...options,
  });
}
