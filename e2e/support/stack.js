import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/support/database.js';
import { probePort } from '../../dev/support/ports.js';
import { createServerEnvironment } from '../../dev/support/serverEnvironment.js';
import { readConfig } from '../../server/src/config.js';
import { startServer } from '../../server/src/server.js';
import { shareWorkerPool } from '../../server/test/support/worker-pool.js';
import { servePreview } from './previewBuild.js';

/**
 * Starts the real server on a database and media directory of its own, and serves the preview.
 * @param {{ isSeeded: boolean }} options without the sample data, the database has only its schema
 */
export async function startStack({ isSeeded }) {
  const databaseName = `lineset_e2e_${randomUUID().slice(0, 8)}`;
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'lineset-e2e-'));
  await createDatabase(databaseName, isSeeded ? process.env.E2E_TEMPLATE_DATABASE : undefined);
  if (isSeeded) {
    await cp(process.env.E2E_TEMPLATE_MEDIA_DIRECTORY, mediaDirectory, { recursive: true });
  }

  const url = `http://127.0.0.1:${await probePort(0)}`;
  const previewServer = await servePreview({ apiUrl: url });
  const env = createServerEnvironment({
    databaseUrl: getDatabaseUrl(databaseName),
    mediaDirectory,
    serverUrl: url,
    previewOrigins: [previewServer.url],
  });
  const server = await startServer(readConfig(env));
  shareWorkerPool(server.context);

  return {
    url,
    env,
    previewUrl: previewServer.url,
    /** The server's `{ config, pool, ... }`, for calling its services and queries. */
    context: server.context,

    async dispose() {
      await previewServer.close();
      await server.close();
      await dropDatabase(databaseName);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
