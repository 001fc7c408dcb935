import { ApiError } from './errors.js';

const TICK_MS = 5000;

/**
 * Runs `send`, and aborts it after `timeoutMs` without progress. A slow transfer that keeps
 * reporting progress never times out. Idle time is counted in ticks, because a timer includes the
 * time that the app spends suspended, while iOS continues an upload: a suspension counts as one tick.
 * @template T
 * @param {(controls: { signal: AbortSignal, restartTimeout: () => void }) => Promise<T>} send
 * @param {{ clock: object, timeoutMs: number, signal?: AbortSignal }} options
 * @returns {Promise<T>} rejects with code `timeout`, or `aborted` when `signal` aborts
 */
export function runWithIdleTimeout(send, { clock, timeoutMs, signal }) {
  const controller = new AbortController();
  let timerId = null;
  let isSettled = false;

  return new Promise((resolve, reject) => {
    const abortWith = (code, message) => {
      reject(new ApiError(code, message));
      controller.abort();
    };
    const startTick = (remainingMs) => {
      const tickMs = Math.min(remainingMs, TICK_MS);
      timerId = clock.setTimeout(() => {
        if (remainingMs > tickMs) startTick(remainingMs - tickMs);
        else abortWith('timeout', `The request made no progress for ${timeoutMs} ms`);
      }, tickMs);
    };
    const restartTimeout = () => {
      if (isSettled) return;
      clock.clearTimeout(timerId);
      startTick(timeoutMs);
    };

    const handleAbort = () => abortWith('aborted', 'The request was aborted');
    if (signal?.aborted) return handleAbort();
    signal?.addEventListener('abort', handleAbort);
    restartTimeout();
    send({ signal: controller.signal, restartTimeout }).then(resolve, reject);
  }).finally(() => {
    isSettled = true;
    clock.clearTimeout(timerId);
  });
}
