import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { runMaintenance } from '../../../src/features/maintenance/service.js';
import { listUploadedFiles } from '../../support/assertions.js';
import { createTestAccount } from '../../support/factories.js';
import { JPEG } from '../../support/images.js';
import { createCompleteInstall } from '../../support/scenarios.js';
import { startTestServer } from '../../support/test-server.js';

const server = await startTestServer();
after(server.close);
const { context } = server;

async function createOrphan() {
  const { fileName } = await context.mediaStore.saveUpload([JPEG]);
  return context.mediaStore.getUploadPath(fileName);
}

async function backdateFiles() {
  for (const filePath of await listUploadedFiles(context)) {
    await fs.utimes(filePath, new Date(0), new Date(0));
  }
}

test('takes only the orphaned files out of the uploads', async () => {
  const { phone, photoId } = await createCompleteInstall(server);
  const orphanPath = await createOrphan();
  await backdateFiles();

  await runMaintenance(context);

  assert.equal(existsSync(orphanPath), false);
  await phone.downloadMedia(photoId).expect(200);
});

for (const [dayCount, isKept] of [
  [29, true],
  [31, false],
]) {
  test(`${isKept ? 'keeps' : 'removes'} an orphan after ${dayCount} days in quarantine`, async () => {
    await createCompleteInstall(server);
    const filePath = context.mediaStore.getQuarantinePath(path.basename(await createOrphan()));
    await backdateFiles();
    await runMaintenance(context);
    const quarantinedAt = new Date((await fs.stat(filePath)).mtimeMs - dayCount * 86_400_000);
    await fs.utimes(filePath, quarantinedAt, quarantinedAt);

    await runMaintenance(context);

    assert.equal(existsSync(filePath), isKept);
  });
}

async function quarantinePhoto(photoId) {
  const { rows } = await context.pool.query('SELECT file_name FROM media WHERE id = $1', [photoId]);
  await context.mediaStore.quarantineUpload(rows[0].file_name);
  return context.mediaStore.getUploadPath(rows[0].file_name);
}

test('moves a quarantined file back when a row refers to it', async () => {
  const filePath = await quarantinePhoto((await createCompleteInstall(server)).photoId);

  await runMaintenance(context);

  assert.equal(existsSync(filePath), true);
});

test('serves a quarantined file that a row refers to, before the next cleanup', async () => {
  const { phone, photoId } = await createCompleteInstall(server);
  await quarantinePhoto(photoId);

  assert.deepEqual((await phone.downloadMedia(photoId)).body, JPEG);
});

test('keeps a recent file, whose upload may still commit', async () => {
  await createCompleteInstall(server);
  const orphanPath = await createOrphan();

  await runMaintenance(context);

  assert.equal(existsSync(orphanPath), true);
});

test('keeps every file when the database has no media, as before a restore', async () => {
  await context.pool.query('DELETE FROM media');
  const orphanPath = await createOrphan();
  await backdateFiles();

  await runMaintenance(context);

  assert.equal(existsSync(orphanPath), true);
});

for (const [table, values] of Object.entries({
  authorization_codes: `label, account_id, 'challenge', 'uri', expiry`,
  refresh_tokens: 'label, account_id, gen_random_uuid(), 0, expiry',
  account_links: `label, account_id, 'invitation', NULL, now(), expiry`,
})) {
  test(`deletes only the expired rows of ${table}`, async () => {
    const accounts = [await createTestAccount(context), await createTestAccount(context)];
    await context.pool.query(
      `INSERT INTO ${table} SELECT ${values}
       FROM (VALUES ('expired', $1::uuid, now() - interval '1 second'),
         ('valid', $2, now() + interval '1 hour')) AS sample (label, account_id, expiry)`,
      accounts.map(({ id }) => id),
    );

    await runMaintenance(context);

    const { rows } = await context.pool.query(
      `SELECT expires_at > now() AS "isValid" FROM ${table}`,
    );
    assert.deepEqual(rows, [{ isValid: true }]);
  });
}
