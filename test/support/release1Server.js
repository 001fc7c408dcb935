import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { dirname } from 'node:path';
import { readConfig } from '../../server/src/config.js';
import { createContext } from '../../server/src/context.js';
import { createTestEnvironment } from '../../server/test/support/environment.js';
import { getRelease1Path } from '../../server/test/support/release-1.js';
import { startTestServerIn } from '../../server/test/support/test-server.js';

// Rebuilds, in release 1's schema, the server that test/fixtures/store-version-1.json synced with.

const fixture = JSON.parse(
  await fs.readFile(new URL('../fixtures/store-version-1.json', import.meta.url), 'utf8'),
);
const storedRows = Object.values(fixture.entries);
const storedFiles = Object.entries(fixture.files);
const documents = storedFiles.map(([, { json }]) => json).filter(Boolean);
const bundles = documents.filter(({ install }) => install);
const { technician } = storedRows.find((row) => row.technician);

function readStoredFile(name) {
  const [, file] = storedFiles.find(([path]) => path.includes(name)) ?? [];
  return file && Buffer.from(file.base64, 'base64');
}

const toColumnName = (field) => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** Inserts the fields of `row` that are columns of `table`. */
async function insertRow(pool, table, row) {
  const values = Object.fromEntries(
    Object.entries(row).map(([field, value]) => [toColumnName(field), value]),
  );
  const { rows } = await pool.query(
    `SELECT string_agg(quote_ident(column_name), ', ') AS columns FROM information_schema.columns
     WHERE table_name = $1 AND column_name = ANY ($2) AND is_generated = 'NEVER'`,
    [table, Object.keys(values)],
  );
  const [{ columns }] = rows;
  await pool.query(
    `INSERT INTO ${table} (${columns})
     SELECT ${columns} FROM json_populate_record(NULL::${table}, $1)`,
    [JSON.stringify(values)],
  );
}

/** The phone has deleted one photo's file, for which any other photo stands in. */
async function insertMedia({ pool, mediaStore }, media) {
  const content = readStoredFile(media.id) ?? readStoredFile('.jpg');
  const fileName = randomUUID();
  await fs.writeFile(mediaStore.getUploadPath(fileName), content);
  await insertRow(pool, 'media', { ...media, fileName, bytes: content.length });
}

async function insertBundle(context, { install, devices, answers, photos, signature }) {
  const { pool } = context;
  const installId = install.id;
  await insertRow(pool, 'sites', install.site);
  await insertRow(pool, 'installs', { ...install, signatureUpdatedAt: signature.updatedAt });
  for (const device of devices) {
    const { serial, equipmentType } = device;
    await insertRow(pool, 'registry_serials', { serial, equipmentType });
    await insertRow(pool, 'devices', device);
  }
  for (const answer of answers) await insertRow(pool, 'answers', { ...answer, installId });
  for (const photo of photos) {
    const fields = { kind: 'photo', contentType: 'image/jpeg', capturedAt: photo.takenAt };
    await insertMedia(context, { ...photo, ...fields, installId });
  }
  const fields = { kind: 'signature', contentType: 'image/png', capturedAt: signature.signedAt };
  await insertMedia(context, { ...signature, ...fields });
}

/** Applies the edits that the server acknowledged after the phone's last pull. */
async function applyAcknowledgedAnswers(pool) {
  const records = storedRows.filter(({ kind, revision }) => kind === 'answer' && revision);
  for (const { installId, deviceId, payload, revision } of records) {
    await pool.query(
      'UPDATE answers SET value = $3, updated_at = $4 WHERE device_id = $1 AND step_id = $2',
      [deviceId, payload.stepId, JSON.stringify(payload.value), payload.updatedAt],
    );
    await pool.query('UPDATE installs SET revision = $2 WHERE id = $1', [installId, revision]);
  }
}

async function insertFixtureRows(context) {
  const { pool, mediaStore } = context;
  await pool.query(await fs.readFile(getRelease1Path('database.sql'), 'utf8'));
  await pool.query('SET search_path = public');
  await pool.query('TRUNCATE accounts, sites, answers, template_versions, guide_versions CASCADE');
  await mediaStore.createDirectories();

  await insertRow(pool, 'accounts', technician);
  await insertRow(pool, 'template_versions', { version: 1, steps: bundles[0].steps });
  const guide = documents.find(({ sections }) => sections);
  await insertRow(pool, 'guide_versions', guide);
  for (const { key } of guide.images) {
    const imagePath = mediaStore.getGuideImagePath(key);
    await fs.mkdir(dirname(imagePath), { recursive: true });
    await fs.writeFile(imagePath, readStoredFile(key));
  }
  for (const bundle of bundles) await insertBundle(context, bundle);
  await applyAcknowledgedAnswers(pool);

  const { payload } = storedRows.find(({ kind }) => kind === 'commission');
  await insertRow(pool, 'registry_serials', { ...payload, equipmentType: 'thermostat' });
  const question = storedRows.find(({ status }) => status === 'replied');
  await insertRow(pool, 'questions', { ...question, accountId: technician.id });
}

/** Stops `server`, and starts one at the same address, which migrates release 1's rows. */
export async function upgradeRelease1Server(server) {
  const environment = await createTestEnvironment({ PORT: new URL(server.url).port });
  const context = createContext(readConfig(environment.env));
  await insertFixtureRows(context).finally(() => context.pool.end());
  await server.close();
  return startTestServerIn(environment);
}
