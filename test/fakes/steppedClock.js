/**
 * Creates a clock that runs one timer at a time, so that a test can let real requests finish
 * between timers. Timers count elapsed time, and `shiftWallClock` does not move them.
 */
export function createSteppedClock(startMs) {
  const timers = new Set();
  let elapsedMs = 0;
  let originMs = startMs;

  return {
    now: () => originMs + elapsedMs,

    setTimeout(callback, delayMs) {
      const timer = { callback, dueMs: elapsedMs + delayMs };
      timers.add(timer);
      return timer;
    },

    clearTimeout(timer) {
      timers.delete(timer);
    },

    shiftWallClock(offsetMs) {
      originMs += offsetMs;
    },

    /** Runs the timers that are due within `durationMs`, and awaits `settle` after each. */
    async advanceTime(durationMs, settle) {
      const endMs = elapsedMs + durationMs;
      const findDueTimer = () =>
        [...timers].filter(({ dueMs }) => dueMs <= endMs).sort((a, b) => a.dueMs - b.dueMs)[0];

      for (let timer = findDueTimer(); timer; timer = findDueTimer()) {
        timers.delete(timer);
        elapsedMs = timer.dueMs;
        timer.callback();
        await settle();
      }
      elapsedMs = endMs;
    },
  };
}
