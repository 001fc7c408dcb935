import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import { startBackend } from '../support/backend.js';
import { DAY_MS, startVisit } from '../support/visit.js';

let backend;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());

/** Submits an install whose photo is empty on the server, which has not yet detected that. */
async function submitWithDamagedPhoto({ isCopyRetained }) {
  const visit = await startVisit(backend);
  await visit.completeInstall();
  const [photo] = visit.getPhotos();
  const content = await visit.readServerMedia(photo.id);
  if (!isCopyRetained) {
    visit.phone.skipTime(8 * DAY_MS);
    await visit.phone.dispatch(thunks.refreshAll());
  }
  await backend.damageMedia({ installId: visit.installId, mediaId: photo.id, isDetected: false });

  await visit.run(thunks.submitInstall);
  await visit.waitForSync();
  return { visit, photo, content };
}

function getDamagedImages({ phone, installId }) {
  const [{ rejectedSubmit }] = phone.select(selectors.selectSyncStatus, installId).conditions;
  return rejectedSubmit.damagedImages;
}

test('one Submit repairs a damaged photo and starts the review', async () => {
  const { visit, photo, content } = await submitWithDamagedPhoto({ isCopyRetained: true });

  expect((await visit.getServerBundle()).install.status).toBe('submitted');
  expect(await visit.readServerMedia(photo.id)).toBe(content);
});

describe('a damaged photo that the phone no longer has', () => {
  test('is the reason of the rejected submit', async () => {
    const { visit } = await submitWithDamagedPhoto({ isCopyRetained: false });

    expect(getDamagedImages(visit)).toEqual([{ deviceLabel: 'Dining room', stepLabel: 'photos' }]);
  });

  test('stays the reason when a termination interrupts the next Submit', async () => {
    const { visit } = await submitWithDamagedPhoto({ isCopyRetained: false });
    visit.phone.disk.writesUntilTermination = 1;
    await visit.run(thunks.submitInstall);

    await visit.phone.launch();

    expect(visit.getInstall().submit.error).toMatchObject({ code: 'uploads_missing' });
  });

  test('stops being the reason once it is deleted', async () => {
    const { visit, photo } = await submitWithDamagedPhoto({ isCopyRetained: false });

    await visit.run(thunks.deletePhoto, { photoId: photo.id });

    await visit.waitForSync();
    expect(getDamagedImages(visit)).toEqual([]);
  });
});
