/**
 * Creates a clock whose time moves only when a test moves it. Timers count elapsed time, as a
 * phone's do, so `shiftWallClock` neither fires nor postpones them.
 * @param {number} [startMs] the initial wall-clock time, in epoch milliseconds
 */
export function createManualClock(startMs = Date.now()) {
  const timers = new Map();
  let nextTimerId = 1;
  let elapsedMs = 0;
  let originMs = startMs;

  const findNextTimer = (limitMs) =>
    [...timers.values()]
      .filter((timer) => timer.dueMs <= limitMs)
      .sort((first, second) => first.dueMs - second.dueMs)[0];

  const flushPromises = () => new Promise((resolve) => setTimeout(resolve, 0));

  return {
    now: () => originMs + elapsedMs,

    setTimeout(callback, delayMs = 0) {
      const id = nextTimerId++;
      timers.set(id, { id, callback, dueMs: elapsedMs + delayMs });
      return id;
    },

    clearTimeout(id) {
      timers.delete(id);
    },

    /** Runs the timers due within `durationMs` in order, and awaits `waitUntilIdle` around each. */
    async advanceTime(durationMs, waitUntilIdle = flushPromises) {
      const limitMs = elapsedMs + durationMs;
      await waitUntilIdle();
      for (let timer = findNextTimer(limitMs); timer; timer = findNextTimer(limitMs)) {
        timers.delete(timer.id);
        elapsedMs = Math.max(elapsedMs, timer.dueMs);
        timer.callback();
        await waitUntilIdle();
      }
      elapsedMs = limitMs;
    },

    /** Lets time pass with no timer running, as while the system suspends the app. */
    suspend(durationMs) {
      elapsedMs += durationMs;
    },

    shiftWallClock(offsetMs) {
      originMs += offsetMs;
    },

    getTimerCount: () => timers.size,
  };
}
