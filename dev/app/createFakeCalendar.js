import {createStore} from './createStore';

/** A device calendar in memory, with a permission switch. Opening its settings grants the permission. */
export function createFakeCalendar() {
  const store = createStore({isPermitted: true, events: []});
  return {
    store,
    async addEvent(event) {
      const {isPermitted, events} = store.getState();
      if (!isPermitted) {
        return 'denied';
      }
      if (events.some(({id}) => id === event.id)) {
        return 'exists';
      }
      store.updateState({events: [...events, event]});
      return 'added';
    },
    openSettings: async () => store.updateState({isPermitted: true}),
  };
}
