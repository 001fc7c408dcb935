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

test('keeps the next page tied to the submission that the review began on', async () => {
  const { path, installId } = await createTwoPageReview();
  const html = await server.office.readPage(path);
  const nextPath = /rel="next" href="\/office([^"]+)"/.exec(html)[1].replaceAll('&amp;', '&');
  await server.context.pool.query('UPDATE installs SET submitted_at = now() WHERE id = $1', [
    installId,
  ]);

  const nextHtml = await server.office.readPage(nextPath);

  assert.equal(readFieldValue(nextHtml, 'submittedAt'), readFieldValue(html, 'submittedAt'));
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
