import { once } from 'node:events';
import { isIPv6 } from 'node:net';
import { createApp } from './app.js';
import { createContext } from './context.js';
import { migrateDatabase } from './database/migrate.js';
import { attachSocketServer } from './events/socket-server.js';
import { createHttpServer } from './http/http-server.js';
import { scheduleMaintenance } from './maintenance/service.js';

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
