import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import {
  respondWithServerError,
  createPageFault,
  dropRequest,
  neverRespond,
} from '../fakes/faultyNetwork.js';
import { startBackend } from '../support/backend.js';
import { MINUTE_MS, SECOND_MS, startVisit } from '../support/visit.js';

let backend;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());

/** The backoff before the fifth attempt adds up to 12 min 35 s. */
const FIVE_ATTEMPTS_MS = 13 * MINUTE_MS;

describe('when one photo always fails', () => {
  /** Queues a submit behind two photos, the first of which fails with `fault`. */
  async function submitWithFailingPhoto(fault) {
    const visit = await startVisit(backend);
    await visit.completeInstall();
    await visit.phone.setOnline(false);
    const [failingPhoto, otherPhoto] = [await visit.addPhoto(), await visit.addPhoto()];
    await visit.run(thunks.submitInstall);
    const isFailingUpload = ({ init }) => init.body?.get?.('mediaId') === failingPhoto.id;
    visit.phone.network.addRule(isFailingUpload, fault);
    await visit.phone.setOnline(true);
    await visit.phone.advanceTime(FIVE_ATTEMPTS_MS);
    return { visit, otherPhoto };
  }

  test('the other items upload', async () => {
    const { visit, otherPhoto } = await submitWithFailingPhoto(respondWithServerError);

    expect(await visit.readServerMedia(otherPhoto.id)).toBe(otherPhoto.base64);
  });

  test('review does not start', async () => {
    const { visit } = await submitWithFailingPhoto(respondWithServerError);

    expect((await visit.getServerBundle()).install.status).toBe('in_progress');
  });

  test('its failed row names the device and the step', async () => {
    const { visit } = await submitWithFailingPhoto(respondWithServerError);

    expect(visit.getOutboxItems()).toMatchObject([
      { kind: 'photo', state: 'failed', deviceLabel: 'Dining room', stepLabel: 'photos' },
      { kind: 'submit', state: 'queued' },
    ]);
  });

  test('what the reviewer sends still arrives', async () => {
    const { visit } = await submitWithFailingPhoto(respondWithServerError);
    const { installId, deviceId } = visit;
    await backend.flagStep({ installId, deviceId, stepId: 'wiring', comment: 'Check R' });

    await visit.phone.advanceTime(5 * MINUTE_MS);

    expect(visit.phone.select(selectors.selectFlags, installId)).toHaveLength(1);
  });

  test("a proxy's HTML 413 fails it in the end, with the status as the reason", async () => {
    const { visit, otherPhoto } = await submitWithFailingPhoto(createPageFault(413));

    expect(visit.getOutboxItems()[0]).toMatchObject({
      state: 'failed',
      attempts: 5,
      lastError: { code: 'server_error', details: { status: 413 } },
    });
    expect(await visit.readServerMedia(otherPhoto.id)).toBe(otherPhoto.base64);
  });

  test('a missing file fails that item alone, at once', async () => {
    const visit = await startVisit(backend);
    await visit.phone.setOnline(false);
    await visit.addPhoto();
    await visit.saveAnswer('note', 'After the photo');
    visit.phone.disk.contents.delete(visit.getPhotos()[0].localUri);

    await visit.phone.setOnline(true);

    expect(visit.getOutboxItems()).toMatchObject([
      { kind: 'photo', state: 'failed', lastError: { code: 'file_missing' } },
    ]);
  });
});

describe('when the server is slow', () => {
  test('a request that is never answered times out and is retried', async () => {
    const visit = await startVisit(backend);
    visit.phone.network.addRule(/answers/, neverRespond, 1);
    await visit.saveAnswer('note', 'A');
    await visit.phone.advanceTime(31 * SECOND_MS);
    expect(visit.getOutboxItems()).toMatchObject([{ attempts: 1, lastError: { code: 'timeout' } }]);

    await visit.phone.advanceTime(5 * SECOND_MS);

    expect(await visit.getServerValue('note')).toBe('A');
  });

  test('an upload that keeps advancing finishes, however long it takes', async () => {
    const visit = await startVisit(backend);
    let uploadCount = 0;
    visit.phone.overrideAdapters = ({ transfer, clock }) => ({
      transfer: {
        ...transfer,
        async upload(options) {
          uploadCount += 1;
          for (let sentBytes = 1; sentBytes <= 20; sentBytes += 1) {
            await new Promise((resolve) => clock.setTimeout(resolve, 30 * SECOND_MS));
            options.onProgress({ sentBytes, totalBytes: 20 });
          }
          return transfer.upload(options);
        },
      },
    });
    await visit.phone.launch();
    const photo = await visit.addPhoto();

    await visit.phone.advanceTime(10 * MINUTE_MS);

    expect(await visit.readServerMedia(photo.id)).toBe(photo.base64);
    expect(uploadCount).toBe(1);
  });
});

describe('when the server recovers', () => {
  test('an item that failed five times is sent without Retry', async () => {
    const visit = await startVisit(backend);
    visit.phone.network.addRule(/answers/, neverRespond, 5);
    await visit.saveAnswer('note', 'A');
    await visit.phone.advanceTime(FIVE_ATTEMPTS_MS + 5 * 30 * SECOND_MS);
    expect(visit.getOutboxItems()).toMatchObject([{ state: 'failed', attempts: 5 }]);

    await visit.phone.advanceTime(10 * MINUTE_MS);

    expect(visit.getOutboxItems()).toEqual([]);
  });

  test('the outbox drains although the OS still reports offline', async () => {
    const visit = await startVisit(backend);
    await visit.phone.setOnline(false);
    await visit.saveAnswer('note', 'A');

    await visit.phone.setOnline(true, { isSilent: true });
    await visit.phone.advanceTime(15 * SECOND_MS);

    expect(await visit.getServerValue('note')).toBe('A');
  });
});

test('losing coverage that the OS does not report does not increment attempts', async () => {
  const visit = await startVisit(backend);
  visit.phone.network.addRule(/./, dropRequest);

  await visit.saveAnswer('note', 'A');
  await visit.phone.advanceTime(FIVE_ATTEMPTS_MS);

  expect(visit.getOutboxItems()).toMatchObject([{ state: 'queued', attempts: 0 }]);
});

describe.each([200, 302, 401, 403])('behind a captive portal that answers %i', (status) => {
  test('items stay queued, and the session stays', async () => {
    const visit = await startVisit(backend);
    const { phone } = visit;
    phone.network.addRule(/./, createPageFault(status));

    await visit.saveAnswer('note', 'A');
    await visit.addPhoto();
    await phone.advanceTime(30 * MINUTE_MS);

    const queuedItem = { state: 'queued', attempts: 0 };
    expect(visit.getOutboxItems()).toMatchObject([queuedItem, queuedItem]);
    expect(phone.select(selectors.selectSession).status).toBe('signed_in');
    expect(phone.select(selectors.selectIsOnline)).toBe(false);
  });

  test('a portal that starts at the guide images leaves the install not ready', async () => {
    const visit = await startVisit(backend, { isDownloaded: false });
    visit.phone.network.addRule(/images|health/, createPageFault(status));

    await expect(visit.run(thunks.downloadInstall)).rejects.toMatchObject({ code: 'offline' });

    expect(visit.getInstall().offlineReady).toBe(false);
  });

  test('sign-in reports offline, not a lack of access', async () => {
    const { phone } = await startVisit(backend);
    await phone.dispatch(thunks.signOut());
    phone.network.addRule(/session/, (request) => {
      phone.network.addRule(/./, createPageFault(status));
      return createPageFault(status)(request);
    });

    await phone.dispatch(thunks.signIn());

    expect(phone.select(selectors.selectSession).signInState).toBe('offline');
  });
});
