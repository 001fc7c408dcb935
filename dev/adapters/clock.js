import { clock as systemClock } from '@adapters/clock';

const timers = new Map();

function runTimer(timerId) {
  const timer = timers.get(timerId);
  clock.clearTimeout(timerId);
  timer?.callback();
}

/** The system clock, with timers that `runTimersEarly` can fire. */
export const clock = {
  ...systemClock,
  setTimeout(callback, delayMs = 0) {
    const timerId = systemClock.setTimeout(() => runTimer(timerId), delayMs);
    timers.set(timerId, { callback, dueMs: systemClock.now() + delayMs });
    return timerId;
  },
  clearTimeout(timerId) {
    systemClock.clearTimeout(timerId);
    timers.delete(timerId);
  },
};

/** Fires the timers that are due within `durationMs`, so that a test need not wait for them. */
export function runTimersEarly(durationMs) {
  const limitMs = systemClock.now() + durationMs;
  for (const [timerId, { dueMs }] of [...timers]) {
    if (dueMs <= limitMs) runTimer(timerId);
  }
}
