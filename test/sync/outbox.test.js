import { ApiError } from '@services/api/errors.js';
import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import { createClientError } from '../../dev/fakes/api.js';
import { waitForever } from '../../dev/fakes/faults.js';
import { SAMPLE_SIGNATURE } from '../../dev/fakes/images.js';
import { escalateQuestion } from '../../dev/thunks.js';
import { launchSampleApp, SERIAL } from '../support/sampleApp.js';

const SERVER_ERROR = new ApiError('server_error', 'Server error');
const CLIENT_ERROR = createClientError(409, 'install_read_only', 'This install can’t be changed.');

const listOutboxKinds = (app) => app.getOutboxItems().map(({ kind }) => kind);
const getLastCallInput = (spy) => spy.mock.lastCall[0];

describe('queueing', () => {
  test('keystrokes in one field leave one item', async () => {
    const app = await launchSampleApp();

    for (const text of ['D', 'Do', 'Door']) await app.saveAnswer('note', text);

    expect(app.getOutboxItems()).toHaveLength(1);
  });

  test('an edit does not replace an item that another item follows', async () => {
    const app = await launchSampleApp();
    await app.saveAnswer('serial', SERIAL);
    await app.run(thunks.commissionDevice);

    await app.saveAnswer('serial', 'A4C1380F72BA');

    expect(listOutboxKinds(app)).toEqual(['answer', 'commission', 'answer']);
  });

  test('an edit does not replace an item that is in flight', async () => {
    const app = await launchSampleApp();
    app.api.sendAnswers = waitForever;
    await app.saveAnswer('note', 'first');
    await app.setOnline(true);

    await app.saveAnswer('note', 'second');

    expect(app.getOutboxItems()).toMatchObject([{ state: 'uploading' }, { state: 'queued' }]);
  });
});

describe('sending', () => {
  test('typing sends nothing until it pauses', async () => {
    const app = await launchSampleApp();
    await app.setOnline(true);
    const sendAnswers = jest.spyOn(app.api, 'sendAnswers');

    for (const text of ['D', 'Do', 'Door']) {
      await app.saveAnswer('note', text);
      await app.clock.advanceTime(300);
    }
    await app.clock.advanceTime(300);

    expect(sendAnswers.mock.calls).toMatchObject([[{ items: [{ value: 'Door' }] }]]);
  });

  test('consecutive answers go in requests of at most 500', async () => {
    const app = await launchSampleApp({ deviceCount: 251 });
    const sendAnswers = jest.spyOn(app.api, 'sendAnswers');
    for (const deviceId of app.deviceIds) {
      await app.saveAnswer('note', 'A', { deviceId });
      await app.saveAnswer('serial', 'B', { deviceId });
    }

    await app.setOnline(true);

    expect(sendAnswers.mock.calls.map(([{ items }]) => items.length)).toEqual([500, 2]);
  });

  test('long answers are split to stay within the body limit', async () => {
    const app = await launchSampleApp({ deviceCount: 100 });
    const sendAnswers = jest.spyOn(app.api, 'sendAnswers');
    for (const deviceId of app.deviceIds) {
      await app.saveAnswer('note', '冷'.repeat(4000), { deviceId });
    }

    await app.setOnline(true);

    const sizes = sendAnswers.mock.calls.map(([body]) => Buffer.byteLength(JSON.stringify(body)));
    expect(sizes).toHaveLength(2);
    expect(Math.max(...sizes)).toBeLessThan(1024 * 1024);
  });

  test('two uploads run beside one JSON request', async () => {
    const app = await launchSampleApp();
    Object.assign(app.api, { uploadPhoto: waitForever, sendAnswers: waitForever });
    for (let count = 0; count < 3; count += 1) await app.addPhoto();
    await app.saveAnswer('note', 'A');
    await app.addDevice();

    await app.setOnline(true);

    const states = app.getOutboxItems().map(({ state }) => state);
    expect(states).toEqual(['uploading', 'uploading', 'queued', 'uploading', 'queued']);
  });

  test("a device's items wait for its creation", async () => {
    const app = await launchSampleApp();
    app.api.saveDevice = () => Promise.reject(CLIENT_ERROR);
    const deviceId = await app.addDevice();
    await app.saveAnswer('note', 'A', { deviceId });
    await app.addPhoto({ deviceId });

    await app.setOnline(true);

    expect(app.getOutboxItems().map(({ attempts }) => attempts)).toEqual([1, 0, 0]);
  });

  test('a submit does not wait for a refused question', async () => {
    const app = await launchSampleApp();
    await app.completeInstall();
    app.api.escalateQuestion = () => Promise.reject(CLIENT_ERROR);
    await app.run(escalateQuestion, { text: 'Which breaker?' });
    await app.run(thunks.submitInstall);

    await app.setOnline(true);

    expect(app.select(selectors.selectInstall).status).toBe('submitted');
  });

  test('a burst of progress callbacks makes one store update', async () => {
    const app = await launchSampleApp();
    const uploadPhoto = jest.spyOn(app.api, 'uploadPhoto').mockImplementation(waitForever);
    await app.addPhoto();
    await app.setOnline(true);
    await app.clock.advanceTime(500);
    const listener = jest.fn();
    app.store.subscribe(listener);

    for (let sentBytes = 1; sentBytes <= 100; sentBytes += 1) {
      getLastCallInput(uploadPhoto).onProgress({ sentBytes, totalBytes: 100 });
    }

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('retrying', () => {
  async function launchWithFailingAnswer(error, options) {
    const app = await launchSampleApp(options);
    await app.saveAnswer('note', 'A');
    await app.clock.advanceTime(1000);
    return { app, sendAnswers: jest.spyOn(app.api, 'sendAnswers').mockRejectedValueOnce(error) };
  }

  test('backoff runs at 5 s, 30 s, 2 min, and then every 10 min', async () => {
    const { app, sendAnswers } = await launchWithFailingAnswer(SERVER_ERROR);
    const startMs = app.clock.now();
    const attemptSeconds = [];
    sendAnswers.mockImplementation(async () => {
      attemptSeconds.push((app.clock.now() - startMs) / 1000);
      throw SERVER_ERROR;
    });

    await app.setOnline(true);
    await app.clock.advanceTime(25 * 60_000);

    expect(attemptSeconds).toEqual([5, 35, 155, 755, 1355]);
  });

  test('an item in backoff blocks its own install only', async () => {
    const { app } = await launchWithFailingAnswer(SERVER_ERROR, { installCount: 2 });
    await app.addDevice();
    const { install, devices } = app.bundles[1];
    await app.saveAnswer('note', 'B', { installId: install.id, deviceId: devices[0].id });

    await app.setOnline(true);

    expect(app.getOutboxItems().map(({ installId }) => installId)).toEqual([
      app.installId,
      app.installId,
    ]);
  });

  test('returning to the foreground ends the backoff', async () => {
    const { app } = await launchWithFailingAnswer(SERVER_ERROR);
    await app.setOnline(true);

    app.adapters.appLifecycle.setActive(true);
    await app.clock.advanceTime(0);

    expect(app.getOutboxItems()).toEqual([]);
  });

  test("the background task's flush ends the backoff, and waits for the drain", async () => {
    const { app } = await launchWithFailingAnswer(SERVER_ERROR);
    await app.setOnline(true);

    await app.store.dispatch(thunks.launchApp());
    await app.store.dispatch(thunks.flushOutbox());

    expect(app.getOutboxItems()).toEqual([]);
  });

  test("a client error fails the item at once with the server's message, until Retry", async () => {
    const { app } = await launchWithFailingAnswer(CLIENT_ERROR);

    await app.setOnline(true);
    await app.clock.advanceTime(60 * 60_000);

    expect(app.getOutboxItems()).toMatchObject([
      { state: 'failed', attempts: 1, lastError: { message: CLIENT_ERROR.message } },
    ]);
  });

  test('a refused item is dropped once a newer value is acknowledged', async () => {
    const { app } = await launchWithFailingAnswer(CLIENT_ERROR);
    await app.setOnline(true);
    await app.addPhoto();

    await app.saveAnswer('note', 'B');
    await app.clock.advanceTime(1000);

    expect(app.getOutboxItems()).toEqual([]);
  });
});

test('a refused signature is dropped once a newer one is acknowledged', async () => {
  const app = await launchSampleApp();
  jest.spyOn(app.api, 'uploadSignature').mockRejectedValueOnce(CLIENT_ERROR);
  await app.run(thunks.saveSignature, SAMPLE_SIGNATURE);
  await app.setOnline(true);

  await app.run(thunks.saveSignature, SAMPLE_SIGNATURE);
  await app.clock.advanceTime(0);

  expect(app.getOutboxItems()).toEqual([]);
});

describe('discarding', () => {
  const discardFirstItem = (app) =>
    app.run(thunks.discardOutboxItem, { itemId: app.getOutboxItems()[0].id });

  test("restores the server's value", async () => {
    const app = await launchSampleApp();
    await app.completeInstall();
    await app.saveAnswer('setpoint', { text: '9', unit: '°C' });

    await discardFirstItem(app);

    expect(app.getEvaluation().steps[1].value.text).toBe('3');
  });

  test("a device's creation drops its items and files", async () => {
    const app = await launchSampleApp();
    const deviceId = await app.addDevice();
    await app.saveAnswer('note', 'A', { deviceId });
    const photoId = await app.addPhoto({ deviceId });

    await discardFirstItem(app);

    expect(app.getOutboxItems()).toEqual([]);
    expect([...app.adapters.files.contents.keys()].join()).not.toContain(photoId);
  });

  test('a serial drops the commissioning that needs it', async () => {
    const app = await launchSampleApp();
    await app.saveAnswer('serial', SERIAL);
    await app.run(thunks.commissionDevice);

    await discardFirstItem(app);

    expect(app.getOutboxItems()).toEqual([]);
  });

  test('a photo cancels the submit that waits for it', async () => {
    const app = await launchSampleApp();
    await app.completeInstall();
    await app.addPhoto();
    await app.run(thunks.submitInstall);

    await discardFirstItem(app);

    expect(app.select(selectors.selectInstall)).toMatchObject({ isOpen: true });
    expect(app.select(selectors.selectInstallUnsentCount)).toBe(0);
  });
});
