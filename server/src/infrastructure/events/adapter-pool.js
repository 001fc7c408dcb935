import { setTimeout as sleep } from 'node:timers/promises';
import { createPool } from '../database/pool.js';

const DRAIN_POLL_INTERVAL_MS = 10;

/**
 * Creates the pool of Socket.IO's PostgreSQL adapter, which holds one client for LISTEN.
 * @returns {{ pool: import('pg').Pool, listening: Promise<void>, endPool: () => Promise<void> }}
 *   `listening` resolves once the adapter receives other instances' events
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

  const listening = new Promise((resolve) => {
    pool.on('connect', (client) => {
      client.once('drain', () => client.listenerCount('notification') > 0 && resolve());
    });
  });

  // `pool.end()` drops the queries that still wait for a client, and with them their events.
  async function endPool() {
    while (pool.waitingCount > 0) {
      await sleep(DRAIN_POLL_INTERVAL_MS);
    }
    await pool.end();
  }

  return { pool, listening, endPool };
}
