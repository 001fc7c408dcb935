import { RateLimiterPostgres } from 'rate-limiter-flexible';

/** Returns a limiter whose counts all instances share. `runMaintenance` deletes the expired ones. */
export function createRateLimiter(pool, { keyPrefix, maxCount, windowSeconds }) {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix,
    duration: windowSeconds,
    points: maxCount,
  });
}
