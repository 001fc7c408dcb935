import { ConfigError, readConfig } from './config.js';
import { startServer } from './server.js';

try {
  const { url, context, close } = await startServer(readConfig(process.env));
  context.logger.info({ url }, 'server listening');
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      context.logger.info({ signal }, 'server stopping');
      await close();
      process.exit(0);
    });
  }
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
