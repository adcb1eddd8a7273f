/** Holds the state of a fake, in the form that useSyncExternalStore reads. */
export function createStore(initialState) {
  const listeners = new Set();
  let state = initialState;
  return {
    getState: () => state,
    updateState(changes) {
      state = {...state, ...changes};
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
