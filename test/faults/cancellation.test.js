import * as thunks from '@store/thunks/index.js';

import { startBackend } from '../support/backend.js';
import { startVisit } from '../support/visit.js';

let backend;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());

/** Runs `doWork` on an offline phone, while the office cancels the install, and then reconnects. */
async function cancelDuringOfflineWork(doWork) {
  const visit = await startVisit(backend, { deviceCount: 1 });
  await visit.phone.setOnline(false);
  const result = await doWork(visit);
  await backend.cancelInstall({ installId: visit.installId, reason: 'Store closed' });
  await visit.phone.setOnline(true);
  await visit.waitForSync();
  return { visit, result };
}

test('a cancelled install is read-only, and has the reason', async () => {
  const { visit } = await cancelDuringOfflineWork(() => {});

  expect(visit.getInstall()).toMatchObject({
    isOpen: false,
    cancellation: { reason: 'Store closed' },
  });
});

test('unsent answers and photos of a cancelled install reach the server', async () => {
  const { visit, result: photo } = await cancelDuringOfflineWork(async (offlineVisit) => {
    await offlineVisit.saveAnswer('note', 'Unsent');
    return offlineVisit.addPhoto();
  });

  expect(await visit.getServerValue('note')).toBe('Unsent');
  expect(await visit.readServerMedia(photo.id)).toBe(photo.base64);
  expect(visit.getOutboxItems()).toHaveLength(0);
});

test('a queued commissioning succeeds on Retry after the cancellation is undone', async () => {
  const { visit } = await cancelDuringOfflineWork(async (offlineVisit) => {
    await offlineVisit.identifyDevice();
    await offlineVisit.run(thunks.commissionDevice);
  });
  await backend.undoCancellation({ installId: visit.installId });
  await visit.phone.dispatch(thunks.refreshAll());

  await visit.run(thunks.retryOutboxItems);
  await visit.waitForSync();

  const { devices } = await backend.getBundle(visit.installId);
  expect(devices[0].commissionState).toBe('commissioned');
});
