import { readConfig } from '../../src/config.js';
import { startServer } from '../../src/server.js';
import { createMigratedEnvironment } from './environment.js';
import { shareWorkerPool } from './worker-pool.js';

/** Starts the real server in a test environment. A response that breaks openapi.yaml becomes a 500. */
export async function startTestServerIn({ env, remove }) {
  const server = await startServer({ ...readConfig(env), validateResponses: true });
  shareWorkerPool(server.context);
  return {
    url: server.url,
    context: server.context,
    env,
    async close() {
      await server.close();
      await remove();
    },
  };
}

/**
 * Starts the real server on a temporary database.
 * @param {Record<string, string>} [overrides] environment variables
 */
export async function startTestServer(overrides) {
  return startTestServerIn(await createMigratedEnvironment(overrides));
}
