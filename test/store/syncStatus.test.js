import { selectInstall, selectIsSubmitBlocked, selectSendFailure } from '@store/selectors/index.js';
import { flushOutbox, refreshAll, submitInstall } from '@store/thunks/index.js';

import { createClientError } from '../../dev/fakes/api.js';
import { failWithServerError } from '../../dev/fakes/faults.js';
import { escalateQuestion } from '../../dev/thunks.js';
import { launchSampleApp } from '../support/sampleApp.js';

const isQuestion = ({ kind }) => kind === 'question';
const isPhoto = ({ kind }) => kind === 'photo';

/** Launches a complete install with one rejected photo, offline. */
async function launchWithRejectedPhoto() {
  const app = await launchSampleApp({ deviceCount: 1 });
  await app.completeInstall();
  app.api.uploadPhoto = () => Promise.reject(createClientError(415, 'unsupported_image', 'No'));
  await app.addPhoto();
  await app.setOnline(true);
  await app.setOnline(false);
  return app;
}

test('a rejection is the failure of its own item', async () => {
  const app = await launchWithRejectedPhoto();

  expect(app.select(selectSendFailure, isPhoto)).toMatchObject({ type: 'rejected', count: 1 });
});

test('a rejection is not the failure of another queued item', async () => {
  const app = await launchWithRejectedPhoto();

  await app.run(escalateQuestion, { text: 'Which wire?' });

  expect(app.select(selectSendFailure, isQuestion)).toBeNull();
});

test("another item's rejection does not hide a failing server", async () => {
  const app = await launchWithRejectedPhoto();
  app.api.escalateQuestion = failWithServerError;
  await app.run(escalateQuestion, { text: 'Which wire?' });

  await app.setOnline(true);
  await app.store.dispatch(flushOutbox());

  expect(app.select(selectSendFailure, isQuestion)).toMatchObject({ type: 'server_failing' });
});

test('a rejected photo blocks a queued submit', async () => {
  const app = await launchWithRejectedPhoto();

  await app.run(submitInstall);

  expect(app.select(selectIsSubmitBlocked)).toBe(true);
});

test("a blocked submit does not hide the approval of another phone's", async () => {
  const app = await launchWithRejectedPhoto();
  await app.run(submitInstall);
  app.api.updateBundle(app.installId, ({ install }) => (install.status = 'approved'));

  await app.setOnline(true);
  await app.store.dispatch(refreshAll());

  expect(app.select(selectInstall)).toMatchObject({
    status: 'approved',
    submit: { state: 'none' },
  });
});
