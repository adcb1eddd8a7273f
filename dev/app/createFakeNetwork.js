import {apiClient} from '~api/client';
import {createStore} from './createStore';

const STORAGE_KEY = 'curashift.dev.isOffline';

/** Adds an offline switch to the adapter `network`. While it is on, API calls fail as they do without a connection. */
export function createFakeNetwork(network) {
  // The switch survives a reload, so that the app can be started offline.
  const store = createStore({
    isOffline: sessionStorage.getItem(STORAGE_KEY) === 'true',
  });
  store.subscribe(() =>
    sessionStorage.setItem(STORAGE_KEY, store.getState().isOffline),
  );

  apiClient.interceptors.request.use(config => {
    if (store.getState().isOffline) {
      throw new Error(
        `Request blocked by the offline switch: url=${config.url}`,
      );
    }
    return config;
  });

  return {
    store,
    subscribe(listener) {
      const reportStatus = () =>
        listener(navigator.onLine && !store.getState().isOffline);
      const unsubscribers = [
        network.subscribe(reportStatus),
        store.subscribe(reportStatus),
      ];
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
  };
}
