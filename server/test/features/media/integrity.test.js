import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { runMaintenance } from '../../../src/features/maintenance/service.js';
import { assertErrorResponse } from '../../support/assertions.js';
import { JPEG, PNG } from '../../support/images.js';
import { collectNotifications, startOfficeServer } from '../../support/office-client.js';
import { createAssignedInstall, createCompleteInstall } from '../../support/scenarios.js';

const server = await startOfficeServer();
after(server.close);
const { context, office } = server;

const noise = { type: 'gaussian', mean: 128, sigma: 30 };
const createNoise = () => sharp({ create: { width: 160, height: 120, channels: 3, noise } });
const PHOTO = await createNoise().jpeg().toBuffer();
const PROGRESSIVE_PHOTO = await createNoise().jpeg({ progressive: true }).toBuffer();

const getFirstHalf = (content) => content.subarray(0, Math.floor(content.length / 2));
const corruptContent = (content) => Buffer.from(content).fill(0, 2000, 2100);

/** Inserts an APP1 segment that holds a whole JPEG, as a camera's thumbnail does. */
function addThumbnail(photo) {
  const header = Buffer.from([0xff, 0xe1, 0, 0]);
  header.writeUInt16BE(JPEG.length + 2, 2);
  return Buffer.concat([photo.subarray(0, 2), header, JPEG, photo.subarray(2)]);
}

async function getFilePath(mediaId) {
  const { rows } = await context.pool.query('SELECT file_name FROM media WHERE id = $1', [mediaId]);
  return context.mediaStore.getUploadPath(rows[0].file_name);
}

/** A complete install with one more photo, `mediaId`, whose file `damage` has changed. */
async function createDamagedInstall(damage = fs.rm, { isSubmitted = false } = {}) {
  const scenario = await createCompleteInstall(server);
  const mediaId = randomUUID();
  const upload = { mediaId, file: PHOTO, itemId: randomUUID() };
  await scenario.phone.uploadPhoto(upload).expect(200);
  if (isSubmitted) await scenario.phone.submit(scenario.uploads).expect(200);
  await damage(await getFilePath(mediaId));
  const readPhoto = async () =>
    (await scenario.phone.readBundle()).photos.find(({ id }) => id === mediaId);
  return { ...scenario, mediaId, upload, readPhoto };
}

for (const [description, file] of [
  ['half a JPEG', getFirstHalf(PHOTO)],
  ['a JPEG without its last 100 bytes', PHOTO.subarray(0, -100)],
  ['half a progressive JPEG', getFirstHalf(PROGRESSIVE_PHOTO)],
  ['half a JPEG that holds a whole thumbnail', getFirstHalf(addThumbnail(PHOTO))],
  ['half a PNG', getFirstHalf(PNG)],
]) {
  test(`rejects the upload of ${description}`, async () => {
    const { phone } = await createAssignedInstall(server);

    assertErrorResponse(await phone.uploadPhoto({ file }), 422, 'image_incomplete');
  });
}

test('shows an uploaded JPEG that lacks only its end marker', async () => {
  const { phone, installId } = await createAssignedInstall(server);
  const mediaId = randomUUID();

  await phone.uploadPhoto({ mediaId, file: PHOTO.subarray(0, -2) }).expect(200);

  await office.getPage(`/installs/${installId}/media/${mediaId}/thumbnail`).expect(200);
});

test('serves a stored JPEG that has lost only its end marker', async () => {
  const { phone, mediaId } = await createDamagedInstall((path) =>
    fs.truncate(path, PHOTO.length - 2),
  );

  await phone.downloadMedia(mediaId).expect(200);
});

for (const [state, damage] of Object.entries({
  missing: fs.rm,
  empty: (path) => fs.truncate(path, 0),
  truncated: (path) => fs.truncate(path, 2000),
  corrupt: (path) => fs.writeFile(path, corruptContent(PHOTO)),
})) {
  test(`does not serve a ${state} file`, async () => {
    const { phone, installId, mediaId } = await createDamagedInstall(damage);

    assertErrorResponse(await phone.downloadMedia(mediaId), 404, 'media_not_found');
    await office.getPage(`/installs/${installId}/media/${mediaId}/thumbnail`).expect(404);
  });

  test(`repairs a ${state} file from a repeated upload, also after the submit`, async () => {
    const { phone, mediaId, upload } = await createDamagedInstall(damage, { isSubmitted: true });

    await phone.uploadPhoto(upload).expect(200);

    assert.deepEqual((await phone.downloadMedia(mediaId)).body, PHOTO);
  });
}

test('repairs a file that was already truncated when it was stored', async () => {
  const { phone, mediaId, upload } = await createDamagedInstall((path) => fs.truncate(path, 2000));
  await context.pool.query('UPDATE media SET bytes = 2000, checksum = NULL WHERE id = $1', [
    mediaId,
  ]);

  await phone.uploadPhoto(upload).expect(200);

  assert.deepEqual((await phone.downloadMedia(mediaId)).body, PHOTO);
});

test('does not put another picture in the place of a damaged one', async () => {
  const { phone, mediaId } = await createDamagedInstall(fs.rm, { isSubmitted: true });

  await phone.uploadPhoto({ mediaId, file: corruptContent(PHOTO) });

  await phone.downloadMedia(mediaId).expect(404);
});

test('finds a corrupt file in the cleanup, and a submit does not clear that', async () => {
  const { phone, uploads } = await createDamagedInstall((path) =>
    fs.writeFile(path, corruptContent(PHOTO)),
  );

  await runMaintenance(context);

  assertErrorResponse(await phone.submit(uploads), 422, 'uploads_missing');
});

test('rejects a repair with another picture, so that the phone stops sending it', async () => {
  const { phone, mediaId } = await createDamagedInstall(fs.rm);

  assertErrorResponse(await phone.uploadPhoto({ mediaId, file: JPEG }), 409, 'id_conflict');
});

test('clears the damage mark at a repeated upload, when the file was put back', async () => {
  const { phone, mediaId, upload, readPhoto } = await createDamagedInstall(fs.rm);
  await phone.downloadMedia(mediaId).expect(404);
  await fs.writeFile(await getFilePath(mediaId), PHOTO);

  await phone.uploadPhoto(upload).expect(200);

  assert.equal((await readPhoto()).isDamaged, false);
});

test('rejects a submit until its damaged photo is repaired', async () => {
  const { phone, uploads, upload } = await createDamagedInstall();

  assertErrorResponse(await phone.submit(uploads), 422, 'uploads_missing');
  await phone.uploadPhoto(upload);
  await phone.submit(uploads).expect(200);
});

test('starts no review from a delayed copy of a submit that a damaged photo stopped', async () => {
  const { phone, uploads, upload } = await createDamagedInstall();
  const itemId = randomUUID();
  const submit = () =>
    phone.submit({ ...uploads, reviewedAt: null }).set('Idempotency-Key', itemId);
  await submit().expect(422);
  await phone.uploadPhoto(upload);

  assertErrorResponse(await submit(), 409, 'submit_already_rejected');
});

test('shows the reviewer that a photo is damaged', async () => {
  const { installId, mediaId } = await createDamagedInstall(fs.rm, { isSubmitted: true });

  const html = await office.readPage(`/installs/${installId}/review`);

  assert.match(html, /This photo is damaged/);
  assert.ok(!html.includes(`${mediaId}/thumbnail`));
});

test('shows the reviewer that the signature is damaged', async () => {
  const { installId, signatureId } = await createCompleteInstall(server);
  await fs.rm(await getFilePath(signatureId));

  assert.match(await office.readPage(`/installs/${installId}/review`), /signature is damaged/);
});

test('marks a damaged photo in the bundle during maintenance', async () => {
  const { readPhoto } = await createDamagedInstall();

  await runMaintenance(context);

  assert.equal((await readPhoto()).isDamaged, true);
});

test('notifies the technician’s phone of damage', async () => {
  const { phone, technician, mediaId } = await createDamagedInstall();
  const notifications = collectNotifications(server, technician.id);

  await phone.downloadMedia(mediaId);

  assert.equal(notifications[0].name, 'install:status');
});

test('clears the mark when the photo is repaired', async () => {
  const { phone, mediaId, upload, readPhoto } = await createDamagedInstall();
  await phone.downloadMedia(mediaId);

  await phone.uploadPhoto(upload);

  assert.equal((await readPhoto()).isDamaged, false);
});
