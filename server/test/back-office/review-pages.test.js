import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { DEVICES_PER_PAGE } from '../../src/back-office/review-pages.js';
import { getBundle } from '../../src/features/installs/bundle.js';
import { createOfficeDevice } from '../support/factories.js';
import { createImage } from '../support/images.js';
import { readFieldValue, startOfficeServer } from '../support/office-client.js';
import { createAssignedInstall, createSubmittedInstall } from '../support/scenarios.js';

const server = await startOfficeServer();
after(server.close);

const getDeviceIds = (html) => html.match(/(?<=id="device-)[^"]+/g);

/** A submitted install whose last device is alone on the second page. */
async function createTwoPageReview() {
  const scenario = await createSubmittedInstall(server);
  for (let index = 0; index < DEVICES_PER_PAGE; index += 1) {
    await createOfficeDevice(server.context, scenario.installId);
  }
  // Devices created within one millisecond are ordered by id, not by insertion.
  const { devices } = await getBundle(server.context.pool, scenario.installId);
  const lastDeviceId = devices.at(-1).id;
  const path = `/installs/${scenario.installId}/review`;
  return { ...scenario, lastDeviceId, path, secondPagePath: `${path}?device=${lastDeviceId}` };
}

test('shows the first page of devices', async () => {
  const { path } = await createTwoPageReview();

  assert.equal(getDeviceIds(await server.office.readPage(path)).length, DEVICES_PER_PAGE);
});

test('opens the page that holds a device', async () => {
  const { secondPagePath, lastDeviceId } = await createTwoPageReview();

  assert.deepEqual(getDeviceIds(await server.office.readPage(secondPagePath)), [lastDeviceId]);
});

test('carries a typed flag to the next page', async () => {
  const { secondPagePath, deviceId } = await createTwoPageReview();

  const { text } = await server.office.postForm(secondPagePath, {
    _isPageChange: 'true',
    [`flag:${deviceId}:wiring`]: 'Redo this',
  });

  assert.match(text, /Dining room · wiring<\/label>\s*<textarea[^>]*>Redo this</);
});

test('keeps the next page tied to the submission that the review began on', async () => {
  const { secondPagePath } = await createTwoPageReview();
  const submittedAt = '2026-01-01T00:00:00.000Z';

  const { text } = await server.office.postForm(secondPagePath, {
    _isPageChange: 'true',
    submittedAt,
  });

  assert.equal(readFieldValue(text, 'submittedAt'), submittedAt);
});

test('serves a small, upright thumbnail of a rotated photo', async () => {
  const { installId, phone } = await createAssignedInstall(server);
  const mediaId = randomUUID();
  const file = await createImage(2048, 1536).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  await phone.uploadPhoto({ mediaId, file }).expect(200);

  const { body } = await server.office.getPage(`/installs/${installId}/media/${mediaId}/thumbnail`);

  const { width, height } = await sharp(body).metadata();
  assert.deepEqual([width, height], [600, 800]);
});
