import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { after, test } from 'node:test';
import { updateDraft } from '../../../src/features/drafts/queries.js';
import { insertGuide } from '../../../src/features/guide/queries.js';
import { runMaintenance } from '../../../src/features/maintenance/service.js';
import { insertTemplate } from '../../../src/features/templates/queries.js';
import { createTestContext } from '../../support/environment.js';
import { PNG } from '../../support/images.js';

const { context, close } = await createTestContext();
after(close);
const { pool, mediaStore } = context;
await insertGuide(pool, { version: 1, sections: [], images: [] });

const isStored = (key) => existsSync(mediaStore.getGuideImagePath(key));
const backdateFile = (filePath) => fs.utimes(filePath, new Date(0), new Date(0));

async function storeImage() {
  const key = `${randomBytes(32).toString('hex')}.png`;
  await mediaStore.saveGuideImage(key, PNG);
  return key;
}

async function storeOldImage() {
  const key = await storeImage();
  await backdateFile(mediaStore.getGuideImagePath(key));
  return key;
}

test('removes an unused image after its quarantine', async () => {
  const key = await storeOldImage();
  await runMaintenance(context);
  await backdateFile(mediaStore.getQuarantinePath(key));

  await runMaintenance(context);

  assert.deepEqual([isStored(key), existsSync(mediaStore.getQuarantinePath(key))], [false, false]);
});

test('keeps an image that an open editor may be about to save', async () => {
  const key = await storeImage();

  await runMaintenance(context);

  assert.equal(isStored(key), true);
});

for (const [description, addReference] of Object.entries({
  'a guide version': (key) => insertGuide(pool, { version: 2, sections: [], images: [{ key }] }),
  'a template version': (key) =>
    insertTemplate(pool, { version: 1, steps: [{ examplePhoto: { key } }] }),
  'the guide’s draft': (key) => updateDraft(pool, 'guide', { content: { images: [{ key }] } }),
  'the surveys’ draft': (key) =>
    updateDraft(pool, 'surveys', { content: { steps: [{ examplePhoto: { key } }] } }),
})) {
  test(`keeps an image of ${description}`, async () => {
    const key = await storeOldImage();
    await addReference(key);

    await runMaintenance(context);

    assert.equal(isStored(key), true);
  });
}

test('moves an image back when a restored database refers to it', async () => {
  const key = await storeOldImage();
  await runMaintenance(context);
  await insertGuide(pool, { version: 3, sections: [], images: [{ key }] });

  await runMaintenance(context);

  assert.equal(isStored(key), true);
});
