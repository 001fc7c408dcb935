import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import { startBackend } from '../support/backend.js';
import { startOfflineVisit, startVisit } from '../support/visit.js';

let backend;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());

describe('a write that fails on a full disk, when a later write succeeds', () => {
  /** Fails `thunk` after `writeCount` writes, saves something else, and relaunches. */
  async function failAndRelaunch(visit, thunk, writeCount = 0) {
    const { phone } = visit;
    phone.disk.writesUntilFull = writeCount;
    await expect(phone.dispatch(thunk)).rejects.toMatchObject({ code: 'storage_full' });
    phone.disk.writesUntilFull = Infinity;
    await visit.saveAnswer('setpoint', { text: '21', unit: '°C' });
    await phone.launch();
  }

  test.each([0, 1])('deletes no photo, after %i successful writes', async (writeCount) => {
    const visit = await startOfflineVisit(backend);
    const photo = await visit.addPhoto();
    const deletion = thunks.deletePhoto({ installId: visit.installId, photoId: photo.id });

    await failAndRelaunch(visit, deletion, writeCount);
    await visit.phone.setOnline(true);

    expect(await visit.readServerMedia(photo.id)).toBe(photo.base64);
  });

  test('adds no answer', async () => {
    const visit = await startOfflineVisit(backend);
    const { installId, deviceId } = visit;

    await failAndRelaunch(
      visit,
      thunks.saveAnswer({ installId, deviceId, stepId: 'note', value: 'Lost' }),
    );

    expect(visit.getValue('note')).toBeNull();
  });

  test('changes no preference', async () => {
    const visit = await startOfflineVisit(backend);

    await failAndRelaunch(visit, thunks.setPreference({ name: 'theme', value: 'dark' }));

    expect(visit.phone.select(selectors.selectPreferences).theme).toBe('system');
  });

  test('does not sign out', async () => {
    const visit = await startOfflineVisit(backend);

    await failAndRelaunch(visit, thunks.signOut());

    expect(visit.phone.select(selectors.selectSession).status).toBe('signed_in');
  });
});

test('a deletion counts as saved when the disk fills after its record is written', async () => {
  const visit = await startVisit(backend);
  const photo = await visit.addPhoto();
  await visit.waitForSync();
  await visit.phone.setOnline(false);
  visit.phone.disk.writesUntilFull = 1;

  await visit.run(thunks.deletePhoto, { photoId: photo.id });

  await visit.phone.launch();
  expect(visit.getPhotos()).toEqual([]);
});

describe('a row that cannot be parsed', () => {
  /** Cuts short every entry whose key matches, relaunches, and returns the damaged texts. */
  async function damageRows({ phone }, keyPattern) {
    const entries = [...phone.disk.entries].filter(([key]) => keyPattern.test(key));
    expect(entries).not.toEqual([]);
    for (const [key, text] of entries) phone.disk.entries.set(key, text.slice(0, -1));
    await phone.launch();
    return entries.map(([, text]) => text.slice(0, -1));
  }

  test.each([
    ['a record', /\/records\//],
    ['an outbox item', /\/outbox\//],
    ['an install', /\/installs\//],
    ['a single value', /\/values\//],
  ])('loses no work when it is %s', async (_name, keyPattern) => {
    const visit = await startOfflineVisit(backend);
    await visit.saveAnswer('note', 'Door seal worn');
    const photo = await visit.addPhoto();

    await damageRows(visit, keyPattern);
    await visit.phone.launch();

    expect(visit.getInstall().offlineReady).toBe(true);
    expect(visit.getValue('note')).toBe('Door seal worn');
    await visit.phone.setOnline(true);
    expect(await visit.readServerMedia(photo.id)).toBe(photo.base64);
  });

  test('keeps later edits after earlier ones when it is the edit counter', async () => {
    const visit = await startOfflineVisit(backend);
    await visit.addPhoto();
    await visit.addPhoto();
    await damageRows(visit, /\/values\/lastEdit$/);

    await visit.saveAnswer('note', 'Door seal worn');

    expect(visit.getOutboxItems().map(({ kind }) => kind)).toEqual(['photo', 'photo', 'answer']);
  });

  test('is stored again when it is a record that launch has rebuilt', async () => {
    const visit = await startOfflineVisit(backend);
    await visit.saveAnswer('note', 'Door seal worn');
    await damageRows(visit, /\/records\//);

    await damageRows(visit, /\/outbox\//);

    expect(visit.getValue('note')).toBe('Door seal worn');
  });

  test('is reported once', async () => {
    const visit = await startOfflineVisit(backend);
    await damageRows(visit, /\/installs\//);
    expect(visit.getNoticeTypes()).toEqual(['rows_unreadable']);

    await visit.phone.launch();

    expect(visit.getNoticeTypes()).toEqual([]);
  });

  test('is kept when its key is written again', async () => {
    const visit = await startOfflineVisit(backend);
    await visit.saveAnswer('note', 'Door seal worn');
    const [text] = await damageRows(visit, /\/records\//);

    await visit.saveAnswer('note', 'Another note');
    await visit.phone.launch();

    const rows = Object.values(visit.phone.store.getState().tables.unreadableRows);
    expect(rows).toMatchObject([{ text }]);
  });

  test('shows in the sync status when its work cannot be rebuilt', async () => {
    const visit = await startOfflineVisit(backend);
    await visit.saveAnswer('note', 'Door seal worn');

    await damageRows(visit, /\/(records|outbox)\//);

    expect(visit.phone.select(selectors.selectSyncStatus).conditions).toMatchObject([
      { type: 'unreadable', count: 1 },
    ]);
  });

  test("keeps its photo's file", async () => {
    const visit = await startOfflineVisit(backend);
    await visit.addPhoto();
    const [{ localUri }] = visit.getPhotos();

    await damageRows(visit, /\/(records|outbox)\//);

    expect(visit.phone.disk.contents.has(localUri)).toBe(true);
  });

  test("keeps an uploaded photo's file", async () => {
    const visit = await startVisit(backend);
    await visit.addPhoto();
    await visit.waitForSync();
    const [{ localUri }] = visit.getPhotos();
    await visit.phone.setOnline(false);

    await damageRows(visit, /\/uploads\//);

    expect(visit.phone.disk.contents.has(localUri)).toBe(true);
  });

  test('asks for sign-in, and keeps the work, when it is the session', async () => {
    const visit = await startOfflineVisit(backend);
    await visit.saveAnswer('note', 'Door seal worn');

    await damageRows(visit, /^lineset\/session$/);

    expect(visit.phone.select(selectors.selectSession)).toMatchObject({
      status: 'signed_out',
      expiredUnsentCount: 1,
    });
  });

  async function shareLog({ phone }) {
    await phone.dispatch(thunks.shareDiagnosticLog());
    return phone.system.sharedTexts[0];
  }

  test('is named in the diagnostic log', async () => {
    const visit = await startOfflineVisit(backend);
    await damageRows(visit, /\/installs\//);

    expect(await shareLog(visit)).toContain(`installs/${visit.installId}: not a valid row`);
  });

  test('puts no answer, serial or token in the diagnostic log', async () => {
    const visit = await startVisit(backend);
    await visit.saveAnswer('note', 'Door seal worn');
    await damageRows(visit, /\/records\//);
    await visit.identifyDevice();
    await visit.saveAnswer('serial', 'FFFFFFFFFFFF');
    await visit.run(thunks.commissionDevice);
    await visit.waitForSync();

    const log = await shareLog(visit);

    expect(log).toContain('commission_failed');
    // Every JWT starts with "eyJ".
    expect(log).not.toMatch(/Door seal|FFFFFFFFFFFF|eyJ/);
  });
});
