import { createServer } from 'node:http';
import { readConfig } from '../config.js';
import { createContext } from '../context.js';
import { migrateDatabase } from '../infrastructure/database/migrate.js';
import { attachEventRelay } from '../infrastructure/events/relay.js';

/** Runs a command's `callback` against the migrated database, and then closes the connections. */
export async function withContext(callback) {
  const config = readConfig(process.env);
  await migrateDatabase(config.databaseUrl);
  const context = createContext(config);
  // This HTTP server never listens: the command's events reach phones through the running instances.
  const relay = await attachEventRelay(context, createServer());
  try {
    return await callback(context);
  } finally {
    await relay.close();
    await context.pool.end();
  }
}
