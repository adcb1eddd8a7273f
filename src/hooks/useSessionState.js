import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {apiClient, setApiSession} from '~api/client';
import {
  clearStoredCache,
  createQueryClient,
  persistCache,
} from '~api/queryClient';
import {useAdapters} from '~context/AdaptersContext';
import {useToast} from '~context/ToastContext';
import {restoreClock} from '~utils/clock';
import {ACCOUNT_QUERY_KEY} from './useAccount';

/**
 * Restores the stored session and returns the value of SessionContext with its
 * `queryClient`; null until restored. Each session has its own query client, so
 * a late response cannot reach the next user's cache.
 */
export function useSessionState(apiBaseUrl) {
  const {tokenStorage, files} = useAdapters();
  const showToast = useToast();
  const [session, setSession] = useState(null);
  const stopPersistenceRef = useRef(null);

  const clearUserData = useCallback(() => {
    stopPersistenceRef.current?.();
    return Promise.all([clearStoredCache(), files.clearFiles()]);
  }, [files]);

  const endSession = useCallback(async () => {
    setApiSession(null);
    showToast(null);
    await Promise.allSettled([tokenStorage.clearToken(), clearUserData()]);
    setSession({token: null, queryClient: createQueryClient()});
  }, [clearUserData, showToast, tokenStorage]);

  const resumeSession = useCallback(
    async (token, user) => {
      const queryClient = createQueryClient();
      stopPersistenceRef.current = await persistCache(queryClient, token);
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, user);
      const onExpire = async () => {
        await endSession();
        showToast({
          tone: 'info',
          message: 'Your session has ended. Sign in again.',
        });
      };
      setApiSession({token, onExpire});
      setSession({token, queryClient});
    },
    [endSession, showToast],
  );

  const startSession = useCallback(
    async ({token, user}) => {
      await Promise.all([tokenStorage.writeToken(token), clearUserData()]);
      await resumeSession(token, user);
    },
    [clearUserData, resumeSession, tokenStorage],
  );

  useEffect(() => {
    apiClient.defaults.baseURL = apiBaseUrl;
    Promise.all([tokenStorage.readToken(), restoreClock()]).then(
      ([token]) => (token ? resumeSession(token) : endSession()),
      endSession,
    );
  }, [apiBaseUrl, endSession, resumeSession, tokenStorage]);

  return useMemo(
    () => session && {...session, startSession, endSession},
    [endSession, session, startSession],
  );
}
