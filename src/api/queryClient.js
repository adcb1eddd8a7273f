import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {QueryClient} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import {LIMITS} from '~domain/constants';
import {DAY_MS} from '~domain/time';

const STORAGE_KEY = 'curashift.queryCache';
// Android cannot read a stored value over 2 MB.
const MAX_STORED_LENGTH = 1_500_000;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // With networkMode `always` an offline call fails at once, and no write is queued for later.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        staleTime: 10_000,
        gcTime: Infinity,
        retry: false,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

/** Keeps the queries with `meta.isEssential`, then the most recent others, up to MAX_STORED_LENGTH. */
function serializeCache({clientState, ...cache}) {
  const getPriority = query => (query.meta?.isEssential ? 1 : 0);
  let remainingLength = MAX_STORED_LENGTH;
  const queries = [...clientState.queries]
    .sort(
      (first, second) =>
        getPriority(second) - getPriority(first) ||
        second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    .map(query => ({
      ...query,
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }))
    .filter(query => {
      const {length} = JSON.stringify(query);
      const isStored = length <= remainingLength;
      remainingLength -= isStored ? length : 0;
      return isStored;
    });
  return JSON.stringify({...cache, clientState: {queries, mutations: []}});
}

export function clearStoredCache() {
  return AsyncStorage.removeItem(STORAGE_KEY);
}

/** Restores the cache stored for the session `token` and stores later changes. Resolves to a function that stops storing. */
export async function persistCache(queryClient, token) {
  let isActive = true;
  const options = {
    queryClient,
    // A short suffix tells sessions apart without putting the token outside the keychain.
    buster: token.slice(-6),
    maxAge: LIMITS.sessionIdleDays * DAY_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: query => query.state.data !== undefined,
    },
    persister: createAsyncStoragePersister({
      key: STORAGE_KEY,
      serialize: serializeCache,
      storage: {
        getItem: key => AsyncStorage.getItem(key),
        removeItem: key => AsyncStorage.removeItem(key),
        // A throttled write can be due after sign-out.
        setItem: (key, value) => isActive && AsyncStorage.setItem(key, value),
      },
    }),
  };
  // The library discards an unreadable cache and then rethrows; the app starts with an empty one.
  await Promise.allSettled([persistQueryClientRestore(options)]);
  const unsubscribe = persistQueryClientSubscribe(options);
  return () => {
    isActive = false;
    unsubscribe();
  };
}
