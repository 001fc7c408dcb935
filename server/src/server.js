import { once } from 'node:events';
import { createApp } from './app.js';
import { createContext } from './context.js';
import { migrateDatabase } from './database/migrate.js';

export async function startServer(config) {
  await migrateDatabase(config.databaseUrl);
  const context = createContext(config);
  await context.mediaStore.createDirectories();
  const httpServer = createApp(context).listen(config.port, config.host);
  await once(httpServer, 'listening');
  return {
    url: `http://${config.host}:${httpServer.address().port}`,
    context,
    async close() {
      await new Promise((resolve) => httpServer.close(resolve));
      await context.pool.end();
    },
  };
}
