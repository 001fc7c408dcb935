import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import { startBackend } from '../support/backend.js';
import { createUniquePicture } from '../support/TestPhone.js';
import { createVisit, MINUTE_MS, startOfflineVisit, startVisit } from '../support/visit.js';

let backend;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());

async function downloadAnotherInstall({ phone, technician }) {
  const install = await backend.createInstall({ technicianId: technician.id, deviceCount: 1 });
  const visit = createVisit({ backend, phone, technician, ...install });
  await visit.run(thunks.downloadInstall);
  return visit;
}

const listPaths = ({ phone }, directory) =>
  [...phone.disk.contents.keys()].filter((path) => path.includes(`/${directory}/`));

describe('when the OS moves or empties directories', () => {
  const mountAt = (directory) => (adapters) => ({
    files: { ...adapters.files, getUri: async (path) => `file:///${directory}/${path}` },
  });

  test('images display from the new document directory after an update', async () => {
    const visit = await startOfflineVisit(backend);
    const { phone } = visit;
    phone.overrideAdapters = mountAt('before');
    await phone.launch();
    await visit.addPhoto();

    phone.overrideAdapters = mountAt('after');
    await phone.launch();

    const [{ key }] = phone.select(selectors.selectGuide).images;
    const sources = [
      await phone.dispatch(thunks.getMediaSource(visit.getPhotos()[0])),
      await phone.dispatch(thunks.getGuideImageSource(key)),
    ];
    const paths = sources.map(({ uri }) => uri.replace('file:///after/', ''));
    expect(paths.map((path) => phone.disk.contents.has(path))).toEqual([true, true]);
  });

  test('a photo uploads after the cache directory is emptied', async () => {
    const visit = await startOfflineVisit(backend);
    const picture = createUniquePicture();
    const cache = new Map([['file:///cache/resized.jpg', picture.uri]]);
    visit.phone.overrideAdapters = ({ files }) => ({
      imageResizer: { resizePhoto: async () => ({ uri: 'file:///cache/resized.jpg' }) },
      files: { ...files, importFile: (uri, path) => files.importFile(cache.get(uri), path) },
    });
    await visit.phone.launch();
    const photoId = await visit.run(thunks.addPhoto, { stepId: 'photos', picture });

    cache.clear();
    await visit.phone.setOnline(true);

    expect(await visit.readServerMedia(photoId)).toBe(picture.base64);
  });
});

test('a photo lands on its own step when another device is edited during the resize', async () => {
  const visit = await startOfflineVisit(backend, { deviceCount: 2 });
  visit.phone.overrideAdapters = ({ clock }) => ({
    imageResizer: {
      resizePhoto: (picture) =>
        new Promise((resolve) => clock.setTimeout(() => resolve(picture), 2000)),
    },
  });
  await visit.phone.launch();

  const saving = visit.addPhoto();
  await visit.saveAnswer('note', 'Next device', visit.deviceIds[1]);
  await visit.phone.advanceTime(2000);
  await saving;

  expect(visit.deviceIds.map((deviceId) => visit.getPhotos(deviceId).length)).toEqual([1, 0]);
});

describe('when the process is terminated', () => {
  test('the last keystroke of a note is there after launch, and queued', async () => {
    const visit = await startOfflineVisit(backend);
    await visit.saveAnswer('note', 'Door seal wor');
    await visit.saveAnswer('note', 'Door seal worn');

    await visit.phone.launch();

    expect(visit.getValue('note')).toBe('Door seal worn');
    expect(visit.getOutboxItems()).toMatchObject([{ kind: 'answer', stepId: 'note' }]);
  });

  test('a record without its outbox item gets one at launch', async () => {
    const visit = await startOfflineVisit(backend);
    const getStoredKeys = () => [...visit.phone.disk.entries.keys()].join('\n');
    visit.phone.disk.writesUntilTermination = 2;
    await visit.saveAnswer('note', 'Door seal worn');
    expect(getStoredKeys()).toContain('/records/');
    expect(getStoredKeys()).not.toContain('/outbox/');

    await visit.phone.launch();
    await visit.phone.setOnline(true);

    expect(await visit.getServerValue('note')).toBe('Door seal worn');
  });

  test('a half-written bundle leaves the earlier copy and other installs intact', async () => {
    const visit = await startVisit(backend);
    const otherVisit = await downloadAnotherInstall(visit);
    const { installId, deviceId, phone } = visit;
    await backend.removeDevice({ installId, deviceId, reason: 'Not on site' });
    phone.disk.writesUntilTermination = 0;
    await visit.run(thunks.downloadInstall);

    phone.isOnline = false;
    await phone.launch();

    expect(visit.getInstall()).toMatchObject({ offlineReady: true, deviceCount: 1 });
    expect(otherVisit.getInstall().offlineReady).toBe(true);
  });

  test('a half-written photo is removed at launch', async () => {
    const visit = await startOfflineVisit(backend);
    visit.phone.disk.writesUntilTermination = 0;
    await visit.addPhoto();
    expect(listPaths(visit, 'media')).toHaveLength(1);

    await visit.phone.launch();

    expect(listPaths(visit, 'media')).toEqual([]);
  });
});

test('the newer of two overlapping writes to one answer wins', async () => {
  const visit = await startOfflineVisit(backend);

  await Promise.all([visit.saveAnswer('note', 'older'), visit.saveAnswer('note', 'newer')]);
  await visit.phone.launch();

  expect(visit.getValue('note')).toBe('newer');
});

describe('when loading', () => {
  test('20 installs and 1,000 edits fit within the Android storage limits', async () => {
    const visits = [await startVisit(backend)];
    while (visits.length < 20) visits.push(await downloadAnotherInstall(visits[0]));
    const [{ phone }] = visits;
    await phone.setOnline(false);
    for (let index = 0; index < 25; index += 1) {
      for (const visit of visits) {
        await visit.saveAnswer('note', `${index} ${'long note '.repeat(100)}`);
        await visit.saveAnswer('serial', `${index}`);
      }
    }

    await phone.launch();

    expect(phone.select(selectors.selectUnsentCount)).toBe(1000);
    expect(visits.filter((visit) => visit.getInstall().offlineReady)).toHaveLength(20);
  });

  test('a failed read is reported, and overwrites nothing', async () => {
    const visit = await startOfflineVisit(backend);
    const { phone } = visit;
    await visit.saveAnswer('note', 'Door seal worn');
    const storedEntries = new Map(phone.disk.entries);
    phone.disk.failingReadCount = 1;

    await phone.launch();

    expect(phone.select(selectors.selectSession).status).toBe('load_failed');
    expect(phone.disk.entries).toEqual(storedEntries);
  });

  test('trying again after a failed read loads everything', async () => {
    const visit = await startOfflineVisit(backend);
    await visit.saveAnswer('note', 'Door seal worn');
    visit.phone.disk.failingReadCount = 1;
    await visit.phone.launch();

    await visit.phone.dispatch(thunks.launchApp());

    expect(visit.getValue('note')).toBe('Door seal worn');
  });

  test('an unreadable bundle shows as a failed download', async () => {
    const visit = await startOfflineVisit(backend);
    visit.phone.disk.contents.set(listPaths(visit, 'bundles')[0], new Uint8Array());

    await visit.phone.launch();

    expect(visit.getInstall()).toMatchObject({
      offlineReady: false,
      download: { state: 'failed', error: { code: 'storage_failed' } },
    });
  });

  test('an unreadable bundle is downloaded again, under the unsent edits', async () => {
    const visit = await startOfflineVisit(backend);
    await visit.saveAnswer('note', 'Door seal worn');
    visit.phone.disk.contents.set(listPaths(visit, 'bundles')[0], new Uint8Array());
    await visit.phone.launch();

    await visit.phone.setOnline(true);

    expect(visit.getValue('note')).toBe('Door seal worn');
  });
});

describe('when the disk is full', () => {
  test('a photo is refused, and leaves no partial file', async () => {
    const visit = await startOfflineVisit(backend);
    visit.phone.disk.writesUntilFull = 0;

    await expect(visit.addPhoto()).rejects.toMatchObject({ code: 'storage_full' });

    expect(visit.getPhotos()).toEqual([]);
    expect(listPaths(visit, 'media')).toEqual([]);
  });

  test('an edit is refused, and the earlier value stays queued', async () => {
    const visit = await startOfflineVisit(backend);
    await visit.saveAnswer('note', 'Saved');
    visit.phone.disk.writesUntilFull = 0;

    await expect(visit.saveAnswer('note', 'Lost')).rejects.toMatchObject({ code: 'storage_full' });
    await visit.phone.launch();

    expect(visit.getValue('note')).toBe('Saved');
    expect(visit.getOutboxItems()).toHaveLength(1);
  });

  test('a download fails with the reason, and the install is not ready', async () => {
    const visit = await startVisit(backend, { isDownloaded: false });
    visit.phone.disk.writesUntilFull = 0;

    await expect(visit.run(thunks.downloadInstall)).rejects.toThrow();

    expect(visit.getInstall()).toMatchObject({
      offlineReady: false,
      download: { state: 'failed', error: { code: 'storage_full' } },
    });
  });

  test('an acknowledgement that cannot be stored is repeated once there is space', async () => {
    const visit = await startOfflineVisit(backend);
    await visit.saveAnswer('note', 'Saved');
    visit.phone.disk.writesUntilFull = 0;
    await visit.phone.setOnline(true);
    expect(visit.getNoticeTypes()).toEqual(['storage_full']);

    visit.phone.disk.writesUntilFull = Infinity;
    await visit.phone.advanceTime(MINUTE_MS);

    expect(visit.getOutboxItems()).toEqual([]);
  });
});
