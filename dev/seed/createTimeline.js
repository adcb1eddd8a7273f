/** Runs actions in time order with the clock of `instance` set to each one's time. An action after `now` is dropped. */
export function createTimeline(instance, now) {
  const actions = [];
  return {
    /** A running action may add later ones. */
    addAction(time, run) {
      if (time <= now) {
        actions.push({time, run});
        actions.sort((first, second) => first.time - second.time);
      }
    },
    async runActions() {
      while (actions.length > 0) {
        const {time, run} = actions.shift();
        instance.setClock(time);
        await run();
      }
    },
  };
}
