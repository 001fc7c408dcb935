import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import { waitForever } from '../../dev/fakes/faults.js';
import { SAMPLE_SIGNATURE } from '../../dev/fakes/images.js';
import { saveManagerName } from '../../dev/thunks.js';
import { launchSampleApp, SERIAL } from '../support/sampleApp.js';

async function launchCompletedApp() {
  const app = await launchSampleApp();
  await app.completeInstall();
  return app;
}

const expectRejection = (promise, code) => expect(promise).rejects.toMatchObject({ code });

describe('an answer', () => {
  test('shows only after it is written', async () => {
    const app = await launchSampleApp();
    app.adapters.keyValueStorage.setItems = waitForever;

    app.saveAnswer('note', 'A');
    await app.clock.advanceTime(0);

    expect(app.getEvaluation().steps[3].value).toBeNull();
  });

  test('that is invalid saves, and counts as blank', async () => {
    const app = await launchSampleApp();

    await app.saveAnswer('setpoint', { text: '99', unit: '°C' });

    expect(app.getEvaluation().steps[1]).toMatchObject({ value: { text: '99' }, isBlank: true });
  });

  test('past the length limit is refused', async () => {
    const app = await launchSampleApp();

    await expectRejection(app.saveAnswer('note', 'x'.repeat(4001)), 'answer_too_long');
  });

  test('re-evaluates its own device only', async () => {
    const app = await launchSampleApp();
    const [, otherEvaluation] = app.select(selectors.selectEvaluation).devices;

    await app.saveAnswer('serial', SERIAL);

    expect(app.select(selectors.selectEvaluation).devices[1]).toBe(otherEvaluation);
  });

  test("that repeats another device's serial is invalid", async () => {
    const app = await launchSampleApp();
    await app.saveAnswer('serial', SERIAL, { deviceId: app.deviceIds[1] });

    await app.saveAnswer('serial', SERIAL);

    expect(app.getEvaluation().steps[0].problem).toEqual({
      code: 'serial_duplicate',
      otherDeviceLabel: 'Thermostat 2',
    });
  });

  test("leaves another install's view identical", async () => {
    const app = await launchSampleApp({ installCount: 2 });
    const getOtherView = () =>
      selectors.selectInstall(app.store.getState(), app.bundles[1].install.id);
    const otherView = getOtherView();

    await app.saveAnswer('note', 'A');

    expect(getOtherView()).toBe(otherView);
  });
});

test('a step takes at most 20 photos', async () => {
  const app = await launchSampleApp();
  for (let count = 0; count < 20; count += 1) await app.addPhoto();

  await expectRejection(app.addPhoto(), 'too_many_photos');
});

describe('a device', () => {
  test('from the office cannot be deleted', async () => {
    const app = await launchSampleApp();

    await expectRejection(app.run(thunks.deleteDevice), 'device_not_deletable');
  });

  test('past the limit of 500 cannot be added', async () => {
    const app = await launchSampleApp({ deviceCount: 500 });

    await expectRejection(app.addDevice(), 'too_many_devices');
  });

  test('with a blank serial cannot be commissioned', async () => {
    const app = await launchSampleApp();

    await expectRejection(app.run(thunks.commissionDevice), 'device_incomplete');
  });

  test('is no longer commissioned once its serial changes', async () => {
    const app = await launchCompletedApp();

    await app.saveAnswer('serial', SERIAL);

    expect(app.getEvaluation().device.commissionState).toBe('not_started');
  });

  test('stays commissioned when its serial is retyped in lower case', async () => {
    const app = await launchCompletedApp();

    await app.saveAnswer('serial', app.getEvaluation().serial.toLowerCase());

    expect(app.getEvaluation().device.commissionState).toBe('commissioned');
  });
});

describe('the signature', () => {
  test('stays after a setpoint changes, and the change is listed', async () => {
    const app = await launchCompletedApp();

    await app.saveAnswer('setpoint', { text: '4', unit: '°C' });

    expect(app.select(selectors.selectSignature)).not.toBeNull();
    expect(app.select(selectors.selectChangesSinceSigning)).toMatchObject([
      { type: 'value_changed', before: '3 °C', after: '4 °C' },
    ]);
  });

  test('takes a name that is typed after signing in one more upload', async () => {
    const app = await launchSampleApp();
    await app.run(thunks.saveSignature, SAMPLE_SIGNATURE);
    await app.setOnline(true);
    await app.setOnline(false);

    for (const managerName of ['A', 'Al']) await app.run(saveManagerName, { managerName });

    expect(app.getOutboxItems()).toMatchObject([{ kind: 'signature' }]);
    expect(app.select(selectors.selectSignature).managerName).toBe('Al');
  });

  test('when deleted before it uploads, does not bring the earlier one back', async () => {
    const app = await launchCompletedApp();
    await app.run(thunks.saveSignature, SAMPLE_SIGNATURE);

    await app.run(thunks.deleteSignature);
    await app.setOnline(true);

    expect(app.select(selectors.selectSignature)).toBeNull();
    expect(app.api.server.bundles[0].signature).toBeNull();
  });

  test("when deleted, keeps the manager's name", async () => {
    const app = await launchCompletedApp();

    await app.run(thunks.deleteSignature);

    expect(app.select(selectors.selectManagerName)).toBe('Dana Ortiz');
  });
});

describe('a submit', () => {
  test('is refused while a condition is unmet', async () => {
    const app = await launchSampleApp();

    await expectRejection(app.run(thunks.submitInstall), 'submit_conditions_unmet');
  });

  test('that is queued makes the install read-only', async () => {
    const app = await launchCompletedApp();

    await app.run(thunks.submitInstall);

    await expectRejection(app.saveAnswer('note', 'A'), 'install_read_only');
  });

  test('can be cancelled while it is queued', async () => {
    const app = await launchCompletedApp();
    await app.run(thunks.submitInstall);

    await app.run(thunks.cancelSubmit);

    expect(app.select(selectors.selectInstall)).toMatchObject({ isOpen: true });
    expect(app.select(selectors.selectInstallUnsentCount)).toBe(0);
  });

  test('cannot be cancelled once its first attempt has started', async () => {
    const app = await launchCompletedApp();
    app.api.submitInstall = waitForever;
    await app.run(thunks.submitInstall);

    await app.setOnline(true);

    await expectRejection(app.run(thunks.cancelSubmit), 'submit_started');
  });
});

test('the upload summary counts the media and the bytes that remain', async () => {
  const app = await launchCompletedApp();

  await app.addPhoto();

  const [, { bytes }] = app.select(selectors.selectStepPhotos, app.deviceId, 'photo');
  expect(app.select(selectors.selectUploadSummary)).toEqual({
    queuedCount: 1,
    uploadingCount: 0,
    failedCount: 0,
    uploadedMediaCount: 3,
    totalMediaCount: 4,
    remainingBytes: bytes,
  });
});

test('an install’s deviceCount leaves out a device that is not installed', async () => {
  const app = await launchSampleApp();
  const { deviceCount } = app.select(selectors.selectInstall);

  await app.run(thunks.saveIncident, { kind: 'not_installed', reason: 'damaged' });

  expect(app.select(selectors.selectInstall).deviceCount).toBe(deviceCount - 1);
});
