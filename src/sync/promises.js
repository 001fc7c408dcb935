/**
 * Wraps `task` so that runs never overlap. Calls made during a run share one more run after it,
 * because the current one may have started too early to see what they were made for.
 * @param {() => Promise<void>} task
 * @returns {() => Promise<void>}
 */
export function coalesceRuns(task) {
  let currentRun = null;
  let nextRun = null;

  function requestRun() {
    if (!currentRun) {
      currentRun = task().finally(() => {
        currentRun = null;
      });
      return currentRun;
    }
    const startNextRun = () => {
      nextRun = null;
      return requestRun();
    };
    nextRun ??= currentRun.then(startNextRun, startNextRun);
    return nextRun;
  }

  return requestRun;
}

/** Like `coalesceRuns`, for a task that takes a key. Runs with different keys can overlap. */
export function coalesceRunsByKey(task) {
  const requestRunByKey = new Map();
  return (key) => {
    if (!requestRunByKey.has(key)) {
      requestRunByKey.set(
        key,
        coalesceRuns(() => task(key)),
      );
    }
    return requestRunByKey.get(key)();
  };
}

/** Waits for every promise, so that one failure stops no other work, and then rethrows the first. */
export async function waitForAll(promises) {
  const failure = (await Promise.allSettled(promises)).find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}
