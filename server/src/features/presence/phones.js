import { randomUUID } from 'node:crypto';
import { PHONE_PRESENCE_SECONDS, upsertPhonePresence } from './queries.js';

const REFRESH_INTERVAL_MS = (PHONE_PRESENCE_SECONDS * 1000) / 3;
/** Collects a burst of connections into one write. */
const WRITE_DELAY_MS = 250;

/**
 * Keeps this instance's row of `phone_presences` current. The row of a crashed instance expires.
 * @param {() => string[]} listAccountIds the accounts of the sockets that this instance holds
 * @returns {{ notifyChange: () => void, stop: () => Promise<void> }} `stop` empties the row
 */
export function startPhonePresence({ pool, logger }, listAccountIds) {
  const instanceId = randomUUID();
  let lastWrite = Promise.resolve();
  let writeTimer = null;
  let isStopped = false;

  // Writes run in order, so an older list never replaces a newer one.
  function writeAccountIds(accountIds) {
    lastWrite = lastWrite
      .then(() => upsertPhonePresence(pool, instanceId, [...new Set(accountIds)]))
      .catch((error) => logger.warn({ err: error }, 'phone presence not stored'));
    return lastWrite;
  }

  function notifyChange() {
    if (isStopped) return;
    writeTimer ??= setTimeout(() => {
      writeTimer = null;
      writeAccountIds(listAccountIds());
    }, WRITE_DELAY_MS);
  }

  const refreshTimer = setInterval(notifyChange, REFRESH_INTERVAL_MS);

  function stop() {
    isStopped = true;
    clearTimeout(writeTimer);
    clearInterval(refreshTimer);
    return writeAccountIds([]);
  }

  return { notifyChange, stop };
}
