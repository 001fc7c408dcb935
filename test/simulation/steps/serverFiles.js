import assert from 'node:assert/strict';

import { onBundle } from './office.js';
import { pickElement } from './scope.js';

const FILE_DAMAGES = ['missing', 'empty', 'truncated'];

async function damageImage({ context, backend, model, installId, bundle }, choice) {
  const listImages = ({ photos, signature }) => [...photos, signature];
  const mediaId = pickElement(listImages(bundle), choice)?.id;
  if (!mediaId) return;
  context.counts.faultCount += 1;
  model.wasDamaged = true;
  const damage = pickElement(FILE_DAMAGES, Math.floor(choice / 7));
  const isDetected = choice % 4 === 0;
  await backend.damageMedia({ installId, mediaId, damage, isDetected });
  if (!isDetected) return;

  const image = listImages(await backend.getBundle(installId)).find(({ id }) => id === mediaId);
  assert.ok(image.isDamaged, `Image ${mediaId} is ${damage}, and is not marked as damaged`);
}

/** A file whose row a restore has lost can be an image's last copy, so the cleanup deletes none. */
async function cleanUpFiles({ context }) {
  const { backend } = context;
  const fileNames = await context.recordFileNames();
  const earlierContents = await backend.readStoredFiles(fileNames);
  await backend.cleanUpAgedFiles(fileNames);
  const contents = await backend.readStoredFiles(fileNames);
  const lostFileName = fileNames.find((_name, index) => contents[index] !== earlierContents[index]);
  assert.ok(!lostFileName, `The cleanup destroyed file ${lostFileName}`);
}

/** By name: `[weight, step]`. */
export const SERVER_FILE_STEPS = {
  damageImage: [1, onBundle(damageImage)],
  cleanUpFiles: [1, cleanUpFiles],
};
