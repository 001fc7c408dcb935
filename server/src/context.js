import { EventEmitter } from 'node:events';
import { createPool } from './infrastructure/database/pool.js';
import { createLogger } from './infrastructure/logger.js';
import { createMediaStore } from './infrastructure/media-store.js';
import { createWorkerPool } from './infrastructure/workers/worker-pool.js';

const SEARCH_IDLE_TIMEOUT_MS = 60 * 60 * 1000;
const DRAFT_SEARCH_IDLE_TIMEOUT_MS = 10 * 60 * 1000;

/**
 * Builds the dependencies that every service takes as its first argument.
 * Release them with `context.pool.end()`.
 * @param {ReturnType<import('./config.js').readConfig>} config
 */
export function createContext(config) {
  const logger = createLogger(config.logLevel);
  return {
    config,
    logger,
    pool: createPool(config.databaseUrl, logger),
    mediaStore: createMediaStore(config.mediaDirectory),
    workerPool: createWorkerPool(),
    // One thread, because it keeps the guide's search index between questions.
    searchWorker: createWorkerPool({ maxThreads: 1, idleTimeout: SEARCH_IDLE_TIMEOUT_MS }),
    // The draft has its own, so that indexing it never delays a technician's question.
    draftSearchWorker: createWorkerPool({
      maxThreads: 1,
      idleTimeout: DRAFT_SEARCH_IDLE_TIMEOUT_MS,
    }),
    events: new EventEmitter(),
    // Published versions are immutable, so this cache is never stale.
    templatesByVersion: new Map(),
  };
}
