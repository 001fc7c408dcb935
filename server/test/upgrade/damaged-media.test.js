import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { after, test } from 'node:test';
import { getBundle } from '../../src/features/installs/bundle.js';
import { runMaintenance } from '../../src/features/maintenance/service.js';
import { findMedia } from '../../src/features/media/queries.js';
import { assertErrorResponse } from '../support/assertions.js';
import { createPhone } from '../support/phone.js';
import { RELEASE_1_RESPONSES, startUpgradedServer } from '../support/release-1.js';
import { exchangeCode, requestAuthorizationCode } from '../support/sign-in.js';

// Release 1 stored no checksums.

const server = await startUpgradedServer();
after(server.close);
const { context, url } = server;

const bundle = Object.values(RELEASE_1_RESPONSES.bundles).find(
  ({ install }) => install.status === 'submitted',
);
const installId = bundle.install.id;
const code = await requestAuthorizationCode(url, 'technician@example.com');
const { accessToken } = (await exchangeCode(url, code)).body;
const phone = createPhone({ url, accessToken, installId });

const IMAGES = {
  photo: {
    getImage: ({ photos }) => photos[0],
    upload: ({ id, deviceId, stepId, takenAt }, file) =>
      phone.uploadPhoto({ mediaId: id, deviceId, stepId, takenAt, file }),
  },
  signature: {
    getImage: ({ signature }) => signature,
    upload: ({ id, managerName, signedAt, updatedAt }, file) =>
      phone.uploadSignature({ mediaId: id, managerName, signedAt, updatedAt, file }),
  },
};

const DAMAGES = {
  missing: (filePath) => fs.rm(filePath),
  empty: (filePath) => fs.truncate(filePath, 0),
  truncated: (filePath, content) => fs.truncate(filePath, content.length - 20),
};

/** Damages an image's file, and puts its file and its row back as release 1 left them after the test. */
async function damageImage(testContext, mediaId, damage) {
  const { fileName } = await findMedia(context.pool, installId, mediaId);
  const filePath = context.mediaStore.getUploadPath(fileName);
  const content = await fs.readFile(filePath);
  testContext.after(async () => {
    await fs.writeFile(filePath, content);
    await context.pool.query('UPDATE media SET checksum = NULL, is_damaged = false');
  });
  await damage(filePath, content);
  return content;
}

for (const [kind, { getImage, upload }] of Object.entries(IMAGES)) {
  const image = getImage(bundle);

  for (const [state, damage] of Object.entries(DAMAGES)) {
    test(`does not serve the ${state} file of a ${kind}`, async (testContext) => {
      await damageImage(testContext, image.id, damage);

      assertErrorResponse(await phone.downloadMedia(image.id), 404, 'media_not_found');
    });

    test(`marks the ${state} file of a ${kind} during maintenance`, async (testContext) => {
      await damageImage(testContext, image.id, damage);

      await runMaintenance(context);

      assert.equal(getImage(await getBundle(context.pool, installId)).isDamaged, true);
    });

    test(`repairs the ${state} file of a ${kind} from a repeated upload`, async (testContext) => {
      const content = await damageImage(testContext, image.id, damage);

      await upload(image, content).expect(200);

      assert.deepEqual((await phone.downloadMedia(image.id)).body, content);
    });
  }
}
