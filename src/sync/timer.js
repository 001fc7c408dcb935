/** Creates a timer with at most one pending call: starting it again replaces the earlier one. */
export function createTimer(clock, callback) {
  let timerId = null;
  let isDisposed = false;

  function cancel() {
    clock.clearTimeout(timerId);
  }

  return {
    cancel,

    start(delayMs) {
      cancel();
      if (!isDisposed) timerId = clock.setTimeout(callback, delayMs);
    },

    /** Cancels the timer permanently, so that work still in flight cannot start it again. */
    dispose() {
      isDisposed = true;
      cancel();
    },
  };
}
