/** A clock that stands at the `Date` object `now`, or follows real time. */
export function createFakeClock(now = null) {
  let fixedTime = now;
  return {
    getCurrentTime: () => new Date(fixedTime ?? Date.now()),
    /** `null` returns the clock to real time. */
    setCurrentTime(time) {
      fixedTime = time;
    },
  };
}
