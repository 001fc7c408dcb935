import { ApiError } from './errors.js';

/**
 * Runs `send`, and aborts it after `timeoutMs` without progress. A slow transfer that keeps
 * reporting progress never times out.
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
    const restartTimeout = () => {
      if (isSettled) return;
      clock.clearTimeout(timerId);
      timerId = clock.setTimeout(
        () => abortWith('timeout', `The request made no progress for ${timeoutMs} ms`),
        timeoutMs,
      );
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
