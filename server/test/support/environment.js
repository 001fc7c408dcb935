import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { readConfig } from '../../src/config.js';
import { createContext } from '../../src/context.js';
import { migrateDatabase } from '../../src/infrastructure/database/migrate.js';
import { createTemporaryDatabase } from './database.js';
import { shareWorkerPool } from './worker-pool.js';

export const REDIRECT_URI = 'lineset://auth';

let migratedTemplate;

async function createMigratedTemplate() {
  const database = await createTemporaryDatabase();
  process.once('beforeExit', database.drop);
  await migrateDatabase(database.url);
  return database;
}

/** Creates an empty database and media directory, and the variables that point a server at them. */
export async function createTestEnvironment(overrides = {}, templateName) {
  const database = await createTemporaryDatabase(templateName);
  const mediaDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'lineset-media-'));
  return {
    env: {
      DATABASE_URL: database.url,
      TOKEN_SECRET: 'token-secret-for-tests-0123456789',
      SESSION_SECRET: 'session-secret-for-tests-0123456789',
      MEDIA_DIRECTORY: mediaDirectory,
      PUBLIC_URL: 'http://127.0.0.1',
      REDIRECT_URIS: REDIRECT_URI,
      PORT: '0',
      LOG_LEVEL: 'error',
      ...overrides,
    },
    async remove() {
      await database.drop();
      await fs.rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}

/** Like `createTestEnvironment`, with a copy of the schema that this process has migrated once. */
export async function createMigratedEnvironment(overrides) {
  migratedTemplate ??= createMigratedTemplate();
  return createTestEnvironment(overrides, (await migratedTemplate).name);
}

/** Returns a context on a migrated temporary database, for tests that need no HTTP server. */
export async function createTestContext(overrides) {
  const { env, remove } = await createMigratedEnvironment(overrides);
  const context = createContext(readConfig(env));
  shareWorkerPool(context);
  await context.mediaStore.createDirectories();
  return {
    context,
    env,
    async close() {
      await context.pool.end();
      await remove();
    },
  };
}
