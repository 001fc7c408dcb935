import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import { createClientError, FAKE_TECHNICIAN } from '../../dev/fakes/api.js';
import { launchFakeApp } from '../../dev/fakes/app.js';
import { failWithServerError } from '../../dev/fakes/faults.js';
import { escalateQuestion } from '../../dev/thunks.js';
import { launchSampleApp } from '../support/sampleApp.js';
import { SAMPLE_GUIDE } from '../support/sampleData.js';

const NEW_GUIDE = { ...SAMPLE_GUIDE, version: 2, images: [{ key: 'new.png', bytes: 1 }] };

const getInstall = (app) => app.select(selectors.selectInstall);

test('a pull does not overwrite an unsent edit', async () => {
  const app = await launchSampleApp();
  app.api.sendAnswers = failWithServerError;
  await app.saveAnswer('note', 'Unsent');
  app.api.updateBundle(app.installId, (bundle) => {
    const updatedAt = new Date(0).toISOString();
    bundle.answers.push({ deviceId: app.deviceId, stepId: 'note', value: 'Pulled', updatedAt });
  });

  await app.setOnline(true);

  expect(app.getEvaluation().steps[3].value).toBe('Unsent');
});

describe('lastSyncedAt', () => {
  test('is set by the pull that follows a drain', async () => {
    const app = await launchSampleApp();
    await app.saveAnswer('note', 'A');
    await app.clock.advanceTime(60_000);

    await app.setOnline(true);

    expect(getInstall(app).lastSyncedAt).toBe(new Date(app.clock.now()).toISOString());
  });

  test('stays while the install has an item in the outbox', async () => {
    const app = await launchSampleApp();
    const { lastSyncedAt } = getInstall(app);
    app.api.sendAnswers = () =>
      Promise.reject(createClientError(409, 'install_read_only', 'Locked'));
    await app.saveAnswer('note', 'A');
    await app.clock.advanceTime(60_000);

    await app.setOnline(true);

    expect(getInstall(app).lastSyncedAt).toBe(lastSyncedAt);
  });
});

test('a failed refresh leaves the earlier copy usable', async () => {
  const app = await launchSampleApp();
  app.api.getBundle = failWithServerError;
  app.api.updateBundle(app.installId, () => {});

  await app.setOnline(true);

  expect(getInstall(app)).toMatchObject({ offlineReady: true, isOpen: true });
});

test('a failed download stops showing once a later pull has brought the install', async () => {
  const app = await launchSampleApp();
  await expect(app.run(thunks.downloadInstall)).rejects.toMatchObject({ code: 'offline' });

  await app.setOnline(true);

  expect(getInstall(app).download.state).toBe('idle');
});

test('a first pull that fails is reported, and tried again by itself', async () => {
  const getInstalls = jest
    .fn(async () => ({ installs: [], guideVersion: null }))
    .mockImplementationOnce(failWithServerError);
  const { store, adapters } = await launchFakeApp({ apiOverrides: { getInstalls } });
  await adapters.clock.advanceTime(0);
  expect(selectors.selectSiteListState(store.getState())).toBe('failed');

  await adapters.clock.advanceTime(30_000);

  expect(selectors.selectSiteListState(store.getState())).toBe('loaded');
});

test("launch picks up the technician's changed name", async () => {
  const getTechnician = async () => ({ ...FAKE_TECHNICIAN, displayName: 'Dana Reyes' });

  const { store } = await launchFakeApp({ apiOverrides: { getTechnician } });

  expect(selectors.selectSession(store.getState()).technician.displayName).toBe('Dana Reyes');
});

test('downloads a first guide that is published after an install was downloaded', async () => {
  const app = await launchSampleApp({ guide: null });
  app.api.server.guide = SAMPLE_GUIDE;

  await app.setOnline(true);

  expect(app.select(selectors.selectGuide)?.version).toBe(1);
});

describe('a new guide version', () => {
  test('replaces the stored one', async () => {
    const app = await launchSampleApp();
    app.api.server.guide = NEW_GUIDE;

    await app.setOnline(true);

    expect(app.select(selectors.selectGuide).version).toBe(2);
  });

  test('leaves the stored one while an image is missing', async () => {
    const app = await launchSampleApp();
    app.api.server.guide = NEW_GUIDE;
    app.api.downloadGuideImage = failWithServerError;

    await app.setOnline(true);

    expect(app.select(selectors.selectGuide).version).toBe(1);
  });
});

describe('the guide after a restore', () => {
  /** Launches with version 2, and then restores the server, whose latest version is `guide`. */
  async function launchAndRestore(guide) {
    const app = await launchSampleApp({ guide: { ...SAMPLE_GUIDE, version: 2 } });
    const { getInstalls } = app.api;
    const restoredAt = new Date(app.clock.now()).toISOString();
    app.api.getInstalls = async () => ({ ...(await getInstalls()), restoredAt });
    app.api.server.guide = guide;
    await app.setOnline(true);
    return app;
  }

  test("returns to the backup's version", async () => {
    const app = await launchAndRestore(SAMPLE_GUIDE);

    expect(app.select(selectors.selectGuide).version).toBe(1);
  });

  test("is replaced by a publication that reuses the lost version's number", async () => {
    const app = await launchAndRestore(NEW_GUIDE);

    expect(app.select(selectors.selectGuide)).toEqual(NEW_GUIDE);
  });

  test('is downloaded only once', async () => {
    const app = await launchAndRestore(NEW_GUIDE);
    const getGuide = jest.spyOn(app.api, 'getGuide');

    await app.socket.emitChange();

    expect(getGuide).not.toHaveBeenCalled();
  });
});

describe('questions', () => {
  async function launchWithReply() {
    const app = await launchSampleApp();
    await app.run(escalateQuestion, { text: 'Which breaker?' });
    await app.setOnline(true);
    const repliedAt = new Date(app.clock.now()).toISOString();
    Object.assign(app.api.server.questions[0], { status: 'replied', reply: 'No. 4', repliedAt });
    await app.socket.emitChange();
    return app;
  }

  test('one that is asked offline is pending until it is sent', async () => {
    const app = await launchSampleApp();
    await app.run(escalateQuestion, { text: 'Which breaker?' });
    expect(app.select(selectors.selectQuestions)).toMatchObject([{ status: 'pending_send' }]);

    await app.setOnline(true);

    expect(app.select(selectors.selectQuestions)).toMatchObject([{ status: 'open' }]);
  });

  test('a reply is announced', async () => {
    const app = await launchWithReply();

    expect(app.select(selectors.selectNotices)).toMatchObject([{ type: 'question_replied' }]);
  });

  test('a reply is unread', async () => {
    const app = await launchWithReply();

    expect(app.select(selectors.selectUnreadReplyCount)).toBe(1);
  });

  test('a read reply stays read after the next pull', async () => {
    const app = await launchWithReply();

    const [{ id: questionId, repliedAt }] = app.api.server.questions;
    await app.run(thunks.markReplyRead, { questionId, repliedAt });
    await app.socket.emitChange();

    expect(app.select(selectors.selectUnreadReplyCount)).toBe(0);
  });
});

test('closing the account leaves no timer and no socket', async () => {
  const app = await launchSampleApp();
  app.api.sendAnswers = failWithServerError;
  await app.saveAnswer('note', 'A');
  await app.setOnline(true);

  await app.store.dispatch(thunks.closeAccount());

  expect([app.clock.getTimerCount(), app.socket.isConnected()]).toEqual([0, false]);
});
