import { getValue, putValue } from './tables.js';

/** Edits that are this close keep their order, a millisecond apart, if the clock steps back. */
const MAX_ADJUSTMENT_MS = 60_000;

/** Returns the change that records the server's time, as received at `clock.now()`. */
export function putServerTime(clock, serverTime) {
  const serverTimeMs = Date.parse(serverTime);
  return putValue('serverClock', { serverTimeMs, offsetMs: serverTimeMs - clock.now() });
}

/** Returns the server's time at the last pull. Retention ends by it, so a wrong clock deletes nothing. */
export function getLastPullTimeMs(tables, clock) {
  return getValue(tables, 'serverClock')?.serverTimeMs ?? clock.now();
}

/**
 * Returns the phone's time, corrected by its last known offset from the server, and never earlier
 * than the last contact.
 */
export function getCorrectedTimeMs(tables, clock) {
  const { serverTimeMs, offsetMs } = getValue(tables, 'serverClock') ?? {};
  return Math.max(clock.now() + (offsetMs ?? 0), serverTimeMs ?? 0);
}

/** Returns the time to record for an edit. Edits are ordered by `sequence`, not by this. */
export function getEvidenceTime(tables, clock) {
  const timeMs = getCorrectedTimeMs(tables, clock);
  const adjustmentMs = Date.parse(getValue(tables, 'lastEdit')?.createdAt) + 1 - timeMs;
  const isAdjusted = adjustmentMs > 0 && adjustmentMs <= MAX_ADJUSTMENT_MS;
  return new Date(isAdjusted ? timeMs + adjustmentMs : timeMs).toISOString();
}
