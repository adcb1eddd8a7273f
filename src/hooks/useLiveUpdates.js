import {focusManager, useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';
import {openSocket} from '~api/socket';
import {invalidateTopics} from '~api/topics';
import {useIsOnline} from '~context/ConnectionContext';
import {useSession} from '~context/SessionContext';
import {useNotificationToast} from './useNotifications';

const DEBOUNCE_MS = 80;
const MAX_WAIT_MS = 2000;

/** Collects topics, and calls `onFlush(topics)` once none has arrived for DEBOUNCE_MS, or after MAX_WAIT_MS. */
function createTopicBuffer(onFlush) {
  const topics = new Set();
  let timer;
  let deadline;
  return {
    addTopics(newTopics) {
      if (topics.size === 0) {
        deadline = Date.now() + MAX_WAIT_MS;
      }
      newTopics.forEach(topic => topics.add(topic));
      clearTimeout(timer);
      timer = setTimeout(
        () => {
          onFlush([...topics]);
          topics.clear();
        },
        Math.min(DEBOUNCE_MS, deadline - Date.now()),
      );
    },
    cancelFlush: () => clearTimeout(timer),
  };
}

/** Refetches what the server signals, everything after a connect, and stale queries when the app returns to the foreground. */
export function useLiveUpdates() {
  const {token} = useSession();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const showNotificationToast = useNotificationToast();

  const refetchTopics = useEffectEvent(topics =>
    Promise.allSettled([
      invalidateTopics(queryClient, topics),
      topics.includes('notifications') && showNotificationToast(),
    ]),
  );

  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    const buffer = createTopicBuffer(topics => refetchTopics(topics));
    const socket = openSocket(token);
    // An inactive socket was refused by the server; GET /me then gets the 401 that ends the session.
    const checkSession = () => socket.active || buffer.addTopics(['account']);
    socket.on('refetch', buffer.addTopics);
    // Changes made before the socket was connected were not signalled.
    socket.on('connect', () => invalidateTopics(queryClient));
    socket.on('connect_error', checkSession);
    socket.on('disconnect', checkSession);
    return () => {
      socket.off().disconnect();
      buffer.cancelFlush();
    };
  }, [isOnline, queryClient, token]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
