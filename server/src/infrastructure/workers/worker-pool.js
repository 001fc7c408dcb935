import { MessageChannel } from 'node:worker_threads';
import { Piscina } from 'piscina';

const POOL_OPTIONS = {
  filename: new URL('worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 30_000,
  // An idle worker must be able to finish its streams and timers.
  atomics: 'disabled',
  // Node's --max-old-space-size takes precedence.
  resourceLimits: { maxOldGenerationSizeMb: 1024 },
};

/**
 * Runs CPU-bound work off the request thread. Workers start on demand and stop when idle, and they
 * do not keep the process alive.
 * @param {{ maxThreads?: number, idleTimeout?: number }} [options]
 */
export function createWorkerPool(options) {
  const piscina = new Piscina({ ...POOL_OPTIONS, ...options });
  return {
    /**
     * Calls a module's export as `(input, onProgress)`. The input and the result are cloned, so a
     * Buffer arrives as a Uint8Array, and an error loses its class.
     * @param {{ moduleUrl: URL, exportName: string }} task
     * @param {{ onProgress?: (progress: unknown) => void, signal?: AbortSignal }} [options]
     */
    async run({ moduleUrl, exportName }, input, { onProgress, signal } = {}) {
      const { port1, port2: progressPort } = new MessageChannel();
      if (onProgress) port1.on('message', onProgress);
      const message = { moduleUrl: moduleUrl.href, exportName, input, progressPort };
      try {
        return await piscina.run(message, { transferList: [progressPort], signal });
      } finally {
        port1.close();
      }
    },
  };
}
