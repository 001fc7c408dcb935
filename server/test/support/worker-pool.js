import { createWorkerPool } from '../../src/infrastructure/workers/worker-pool.js';

const workerPool = createWorkerPool();

/**
 * Gives `context` this process's one worker pool. A new pool's threads would load the guide's
 * converter and the report's fonts again, which takes longer than most tests.
 */
export function shareWorkerPool(context) {
  context.workerPool = workerPool;
}
