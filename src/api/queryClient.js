import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {QueryClient} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import {LIMITS} from '~domain/constants';
import {DAY_MS} from '~domain/time';

const STORAGE_KEY = 'curashift.queryCache';
// Android cannot read a stored value over 2 MB.
const MAX_STORED_LENGTH = 1_500_000;
const SAVE_DELAY_MS = 1000;

export const STALE_TIME_MS = 10_000;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // With networkMode `always` an offline call fails at once, and no write is queued for later.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: false,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

/** A restored query has no error, and is refetched on its first use. */
function serializeQuery({state, ...query}) {
  return JSON.stringify({
    ...query,
    state: {
      ...state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  });
}

/** Keeps the queries with `meta.isEssential`, then the most recent others, up to MAX_STORED_LENGTH. */
function serializeCache({buster, timestamp, clientState}) {
  const getPriority = query => (query.meta?.isEssential ? 1 : 0);
  let remainingLength = MAX_STORED_LENGTH;
  const serializedQueries = [...clientState.queries]
    .sort(
      (first, second) =>
        getPriority(second) - getPriority(first) ||
        second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    .map(serializeQuery)
    .filter(({length}) => {
      const isStored = length <= remainingLength;
      remainingLength -= isStored ? length : 0;
      return isStored;
    });
  // A template, so that each query is serialized once.
  return `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":{"queries":[${serializedQueries.join()}]}}`;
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
  // persistQueryClientSubscribe would also save when a fetch starts, which delays the paint of the tap that started it.
  let timer = null;
  const saveCache = () => {
    timer = null;
    // With full storage the app continues on the cache in memory.
    return Promise.allSettled([persistQueryClientSave(options)]);
  };
  const unsubscribe = queryClient.getQueryCache().subscribe(({action}) => {
    if (action?.type === 'success') {
      timer ??= setTimeout(saveCache, SAVE_DELAY_MS);
    }
  });
  return () => {
    isActive = false;
    clearTimeout(timer);
    unsubscribe();
  };
}
