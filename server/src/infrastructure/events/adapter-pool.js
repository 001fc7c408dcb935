import { setTimeout as sleep } from 'node:timers/promises';
import { createPool } from '../database/pool.js';

const POLL_INTERVAL_MS = 20;

/**
 * Creates the pool of Socket.IO's PostgreSQL adapter, which holds one client for LISTEN.
 * @returns {{ pool: import('pg').Pool, endPool: () => Promise<void>,
 *   waitUntilListening: (publishProbe: () => void) => Promise<void> }} The adapter has no ready
 *   event, so `waitUntilListening` calls `publishProbe` until pg reports a notification.
 */
export function createAdapterPool({ config, logger }) {
  const pool = createPool(config.databaseUrl, logger);

  // When it loses its connection, the adapter takes a new client and never releases the old one.
  // Each database restart would otherwise use up a slot, and `pool.end()` would never resolve.
  const acquiredClients = new Set();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) => {
    client.once('end', () => acquiredClients.has(client) && client.release(true));
  });

  let isListening = false;
  pool.on('connect', (client) => {
    client.once('notification', () => {
      isListening = true;
    });
  });

  async function waitUntilListening(publishProbe) {
    while (!isListening) {
      publishProbe();
      await sleep(POLL_INTERVAL_MS);
    }
  }

  // `pool.end()` drops the queries that still wait for a client, and with them their events.
  async function endPool() {
    while (pool.waitingCount > 0) {
      await sleep(POLL_INTERVAL_MS);
    }
    await pool.end();
  }

  return { pool, waitUntilListening, endPool };
}
