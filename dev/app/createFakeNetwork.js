import {apiClient} from '~api/client';
import {createStore} from './createStore';

/** Adds an offline switch to the adapter `network`. While it is on, API calls fail as they do without a connection. */
export function createFakeNetwork(network) {
  const store = createStore({isOffline: false});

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
