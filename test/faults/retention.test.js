import * as thunks from '@store/thunks/index.js';

import { saveManagerName } from '../../dev/thunks.js';
import { startBackend } from '../support/backend.js';
import { DAY_MS, MINUTE_MS, startVisit } from '../support/visit.js';

let backend;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());

const listPaths = ({ phone }, directory) =>
  [...phone.disk.contents.keys()].filter((path) => path.includes(`/${directory}/`));

async function relaunchAfter(visit, durationMs) {
  visit.phone.skipTime(durationMs);
  await visit.phone.launch();
}

test('keeps an uploaded photo for 7 days', async () => {
  const visit = await startVisit(backend);
  await visit.addPhoto();
  await visit.waitForSync();

  await relaunchAfter(visit, 7 * DAY_MS - MINUTE_MS);

  expect(listPaths(visit, 'media')).toEqual([visit.getPhotos()[0].localUri]);
});

test('keeps an older photo while its install is open and still changing', async () => {
  const visit = await startVisit(backend);
  await visit.addPhoto();
  await visit.waitForSync();
  await relaunchAfter(visit, 6 * DAY_MS);
  await visit.saveAnswer('note', 'Second visit');
  await visit.waitForSync();
  await visit.phone.setOnline(false);
  await visit.phone.setOnline(true);

  await relaunchAfter(visit, 2 * DAY_MS);

  expect(listPaths(visit, 'media')).toHaveLength(1);
});

test('displays a photo from the server once its file has expired', async () => {
  const visit = await startVisit(backend);
  const photo = await visit.addPhoto();
  await visit.waitForSync();

  await relaunchAfter(visit, 7 * DAY_MS + MINUTE_MS);

  const source = await visit.phone.dispatch(thunks.getMediaSource(visit.getPhotos()[0]));
  const response = await fetch(source.uri, { headers: source.headers });
  expect(listPaths(visit, 'media')).toEqual([]);
  expect(Buffer.from(await response.arrayBuffer()).toString('base64')).toBe(photo.base64);
});

test('keeps the file of an old signature whose name is unsent', async () => {
  const visit = await startVisit(backend);
  await visit.signWithoutName();
  await visit.waitForSync();
  await visit.phone.setOnline(false);
  await visit.run(saveManagerName, { managerName: 'Dana Ortiz-Lee' });

  await relaunchAfter(visit, 8 * DAY_MS);

  expect(listPaths(visit, 'media')).toHaveLength(1);
});

test('keeps unsent photos past 7 days, and review starts only after they upload', async () => {
  const visit = await startVisit(backend);
  await visit.completeInstall();
  await visit.phone.setOnline(false);
  const unsentPhotos = [await visit.addPhoto(), await visit.addPhoto()];
  await visit.run(thunks.submitInstall);
  await relaunchAfter(visit, 8 * DAY_MS);
  expect(visit.getInstall()).toMatchObject({
    status: 'in_progress',
    submit: { state: 'queued' },
  });

  await visit.phone.setOnline(true);

  for (const { id, base64 } of unsentPhotos) expect(await visit.readServerMedia(id)).toBe(base64);
  expect(visit.getInstall().status).toBe('submitted');
});
