import { readConfig } from '../config.js';
import { createContext } from '../context.js';
import { migrateDatabase } from '../database/migrate.js';

/** Runs a command's `callback` against the migrated database, and then closes the connections. */
export async function withContext(callback) {
  const config = readConfig(process.env);
  await migrateDatabase(config.databaseUrl);
  const context = createContext(config);
  try {
    return await callback(context);
  } finally {
    await context.pool.end();
  }
}
