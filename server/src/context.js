import { EventEmitter } from 'node:events';
import { createPool } from './infrastructure/database/pool.js';
import { createLogger } from './infrastructure/logger.js';
import { createMediaStore } from './infrastructure/media-store.js';
import { createWorkerPool } from './infrastructure/workers/worker-pool.js';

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
    events: new EventEmitter(),
    // Published versions are immutable, so these caches are never stale.
    templatesByVersion: new Map(),
    guideIndexesByVersion: new Map(),
  };
}
