/** A clock that follows the system time until `setTime` freezes it. `setTime(null)` resumes. */
export function createFakeClock() {
  let frozenTime = null;
  return {
    getTime: () => frozenTime ?? Date.now(),
    setTime(time) {
      frozenTime = time;
    },
  };
}
