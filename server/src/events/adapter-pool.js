import { createPool } from '../database/pool.js';

/**
 * Creates the pool of Socket.IO's PostgreSQL adapter, which holds one client for LISTEN.
 * @returns {{ pool: import('pg').Pool, listening: Promise<void> }} `listening` resolves once the
 *   adapter receives other instances' events
 */
export function createAdapterPool({ config, logger }) {
  const pool = createPool(config.databaseUrl, logger);

  // When it loses its connection, the adapter takes a new client and never releases the old one.
  // Each database restart would otherwise use up a slot, and `pool.end()` would never resolve.
  const acquiredClients = new Set();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) => {
    client.once('end', () => acquiredClients.has(client) && client.release(true));
  });

  const listening = new Promise((resolve) => {
    pool.on('connect', (client) => {
      client.once('drain', () => client.listenerCount('notification') > 0 && resolve());
    });
  });
  return { pool, listening };
}
