import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import { assertServerPackages } from './prerequisites.js';

const PHONE_REDIRECT_URI = 'lineset://auth';

export const createSecrets = () => ({
  TOKEN_SECRET: randomBytes(32).toString('hex'),
  SESSION_SECRET: randomBytes(32).toString('hex'),
});

/** Builds the environment of a server that accepts the phone app and the browser preview. */
export function createServerEnvironment({
  databaseUrl,
  mediaDirectory,
  serverUrl,
  previewOrigins = [],
  secrets = createSecrets(),
}) {
  const previewRedirectUris = previewOrigins.map((origin) => `${origin}/auth.html`);
  return {
    ...secrets,
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    PUBLIC_URL: serverUrl,
    PORT: new URL(serverUrl).port,
    REDIRECT_URIS: [PHONE_REDIRECT_URI, ...previewRedirectUris].join(','),
    CORS_ORIGINS: previewOrigins.join(','),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
  };
}

/**
 * Migrates the database that `environment` names, and adds the sample data if it has none.
 * @param {{ rolloutCsvPath?: string }} [options] with a path, also adds the sample rollout, and
 *   writes its spreadsheet there
 */
export async function prepareSampleDatabase(environment, { rolloutCsvPath } = {}) {
  // Imported after the check, so that missing packages give its message and not a resolution error.
  assertServerPackages();
  const { readConfig } = await import('../../server/src/config.js');
  const { createContext } = await import('../../server/src/context.js');
  const { migrateDatabase } = await import('../../server/src/infrastructure/database/migrate.js');
  const { seedDatabase } = await import('../seed/index.js');
  const { seedRollout } = await import('../seed/rollout/index.js');
  const { formatRolloutCsv } = await import('../seed/rollout/plan.js');

  await migrateDatabase(environment.DATABASE_URL);
  const context = createContext(readConfig(environment));
  try {
    await context.mediaStore.createDirectories();
    await seedDatabase(context);
    const visits = rolloutCsvPath && (await seedRollout(context));
    if (visits) await writeFile(rolloutCsvPath, formatRolloutCsv(visits));
  } finally {
    await context.pool.end();
  }
}
