import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { startTestServerIn } from './test-server.js';
import { createTestEnvironment } from './environment.js';

const FIXTURE_DIRECTORY = fileURLToPath(new URL('../fixtures/release-1', import.meta.url));

export function getRelease1Path(...segments) {
  return path.join(FIXTURE_DIRECTORY, ...segments);
}

/** What release 1's API returned: `{ me, guide, questions, bundles, media }`. */
export const RELEASE_1_RESPONSES = JSON.parse(
  await fs.readFile(getRelease1Path('responses.json'), 'utf8'),
);

/**
 * Restores release 1's database and media, and starts the server, which migrates them.
 * @param {string} [sql] changes the restored rows first
 */
export async function startUpgradedServer(sql = '') {
  const environment = await createTestEnvironment();
  const { DATABASE_URL, MEDIA_DIRECTORY } = environment.env;
  const client = new pg.Client({ connectionString: DATABASE_URL });
  await client.connect();
  try {
    await client.query(await fs.readFile(getRelease1Path('database.sql'), 'utf8'));
    await client.query(sql);
  } finally {
    await client.end();
  }
  await fs.cp(getRelease1Path('media'), MEDIA_DIRECTORY, { recursive: true });
  return startTestServerIn(environment);
}

/** Drops from `value`, at any depth, the object keys that `model` lacks. Arrays keep their length. */
function pickFields(value, model) {
  if (Array.isArray(value)) return value.map((item, index) => pickFields(item, model?.[index]));
  if (!value || !model || typeof model !== 'object') return value;
  return Object.fromEntries(
    Object.keys(model).map((key) => [key, pickFields(value[key], model[key])]),
  );
}

/** Asserts deep equality, ignoring the fields that later releases have added to `actual`. */
export function assertRelease1Fields(actual, expected) {
  assert.deepEqual(pickFields(actual, expected), expected);
}
