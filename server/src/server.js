import { once } from 'node:events';
import { isIPv6 } from 'node:net';
import { attachSocketServer } from './api/socket-server.js';
import { createApp } from './app.js';
import { createContext } from './context.js';
import { raiseRevisionsAfterRestore } from './features/installs/restore.js';
import { scheduleMaintenance } from './features/maintenance/service.js';
import { migrateDatabase } from './infrastructure/database/migrate.js';
import { createHttpServer } from './infrastructure/http/http-server.js';

/**
 * Migrates the database and starts listening.
 * @param {ReturnType<import('./config.js').readConfig> & { validateResponses?: boolean }} config
 * @returns {Promise<{ url: string, context: object, close: () => Promise<void> }>} `close` stops
 *   accepting connections and lets the requests in progress finish
 */
export async function startServer(config) {
  await migrateDatabase(config.databaseUrl);
  const context = createContext(config);
  await context.mediaStore.createDirectories();
  await raiseRevisionsAfterRestore(context.pool);

  const { httpServer, drainConnections } = createHttpServer(createApp(context));
  const socketServer = await attachSocketServer(context, httpServer);
  const stopMaintenance = scheduleMaintenance(context);

  async function close() {
    stopMaintenance();
    await Promise.all([socketServer.close(), drainConnections()]);
    await context.pool.end();
  }

  try {
    await once(httpServer.listen(config.port, config.host), 'listening');
  } catch (error) {
    await close();
    throw error;
  }
  const hostname = isIPv6(config.host) ? `[${config.host}]` : config.host;
  return { url: `http://${hostname}:${httpServer.address().port}`, context, close };
}
