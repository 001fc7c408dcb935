import * as thunks from '@store/thunks/index.js';

import { escalateQuestion } from '../../dev/thunks.js';
import { createDelayFault, dropResponse } from '../fakes/faultyNetwork.js';
import { startBackend } from '../support/backend.js';
import { SECOND_MS, startVisit } from '../support/visit.js';

let backend;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());

const countRequests = ({ phone }, pattern) =>
  phone.network.requestNames.filter((name) => pattern.test(name)).length;

function delayNext(visit, pattern, stage) {
  const { fault, release } = createDelayFault(stage);
  visit.phone.network.addRule(pattern, fault, 1);
  return async () => {
    release();
    await visit.waitForSync();
  };
}

describe('when the server commits and its response is lost', () => {
  /** Loses the response to the request that `act` causes, and waits for the retry. */
  async function actWithLostResponse(visit, pattern, act) {
    await visit.waitForSync();
    const earlierCount = countRequests(visit, pattern);
    visit.phone.network.addRule(pattern, dropResponse, 1);
    await act();
    await visit.phone.advanceTime(10 * SECOND_MS);
    expect(countRequests(visit, pattern) - earlierCount).toBe(2);
    expect(visit.getOutboxItems()).toEqual([]);
    return visit.getServerBundle();
  }

  const countEvents = ({ history }, type) => history.filter((event) => event.type === type).length;

  test('an answer is stored once', async () => {
    const visit = await startVisit(backend);

    const bundle = await actWithLostResponse(visit, /answers/, () => visit.saveAnswer('note', 'A'));

    expect(bundle.answers).toMatchObject([{ value: 'A' }]);
  });

  test('a device is added once', async () => {
    const visit = await startVisit(backend);

    const bundle = await actWithLostResponse(visit, /^PUT/, visit.addDevice);

    expect(bundle.devices).toHaveLength(2);
  });

  test('a photo is stored once', async () => {
    const visit = await startVisit(backend);

    const bundle = await actWithLostResponse(visit, /POST \/media/, visit.addPhoto);

    expect(bundle.photos).toHaveLength(1);
  });

  test('a signature is recorded once', async () => {
    const visit = await startVisit(backend);

    const bundle = await actWithLostResponse(visit, /POST \/media/, visit.sign);

    expect(countEvents(bundle, 'signed')).toBe(1);
  });

  test('a deletion succeeds again', async () => {
    const visit = await startVisit(backend);
    const { id: photoId } = await visit.addPhoto();

    const bundle = await actWithLostResponse(visit, /^DELETE/, () =>
      visit.run(thunks.deletePhoto, { photoId }),
    );

    expect(bundle.photos).toEqual([]);
  });

  test('a question is opened once', async () => {
    const visit = await startVisit(backend);

    await actWithLostResponse(visit, /POST \/questions/, () =>
      visit.run(escalateQuestion, { text: 'Which breaker?' }),
    );

    expect(await backend.listQuestions(visit.installId)).toHaveLength(1);
  });

  test('a repeated commissioning returns the first platformDeviceId', async () => {
    const visit = await startVisit(backend);
    await visit.identifyDevice();
    visit.phone.network.addRule(/commission/, dropResponse, 1);
    await visit.run(thunks.commissionDevice);
    await visit.waitForSync();
    const [{ platformDeviceId }] = (await visit.getServerBundle()).devices;

    await visit.phone.advanceTime(10 * SECOND_MS);

    expect(visit.getEvaluation().device).toMatchObject({
      commissionState: 'commissioned',
      platformDeviceId,
    });
  });

  test('a submit that is tapped twice starts one review', async () => {
    const visit = await startVisit(backend);
    await visit.completeInstall();

    const bundle = await actWithLostResponse(visit, /submit/, () =>
      Promise.all([visit.run(thunks.submitInstall), visit.run(thunks.submitInstall)]),
    );

    expect(countEvents(bundle, 'submitted')).toBe(1);
  });

  test('a repeated submit does not undo a return', async () => {
    const visit = await startVisit(backend);
    const { installId, deviceId, phone } = visit;
    await visit.completeInstall();
    phone.network.addRule(/submit/, dropResponse, 1);
    await visit.run(thunks.submitInstall);
    await visit.waitForSync();
    const flags = [{ deviceId, stepId: 'wiring', comment: 'Check R' }];
    await backend.returnInstall({ installId, comment: 'One fix', flags });

    await phone.advanceTime(10 * SECOND_MS);

    expect(visit.getInstall()).toMatchObject({ status: 'returned' });
    expect(visit.getOutboxItems()).toHaveLength(0);
  });

  test('an answer that is edited again offline ends with the second value', async () => {
    const visit = await startVisit(backend);
    visit.phone.network.addRule(/answers/, dropResponse, 1);
    await visit.saveAnswer('note', 'first');
    await visit.waitForSync();
    await visit.phone.setOnline(false);

    await visit.saveAnswer('note', 'second');
    await visit.phone.setOnline(true);

    expect(await visit.getServerValue('note')).toBe('second');
  });

  test('escalating an ask under its question id opens one question', async () => {
    const visit = await startVisit(backend);
    const askId = crypto.randomUUID();
    visit.phone.network.addRule(/ask/, dropResponse, 1);
    await visit.run(thunks.saveAsk, {
      id: askId,
      stepId: 'wiring',
      text: 'Where do I park the van?',
    });
    await visit.run(thunks.resolveAsk, { askId, isOnline: true });

    await visit.run(thunks.escalateAsk, { askId });
    await visit.waitForSync();

    expect(await backend.listQuestions(visit.installId)).toHaveLength(1);
  });
});

describe('when a request or a response is late', () => {
  test('a timed-out answer does not replace a newer value', async () => {
    const visit = await startVisit(backend);
    const deliverOldRequest = delayNext(visit, /answers/, 'request');
    await visit.saveAnswer('note', 'older');
    await visit.phone.advanceTime(31 * SECOND_MS);
    await visit.saveAnswer('note', 'newer');
    await visit.waitForSync();

    await deliverOldRequest();

    expect(await visit.getServerValue('note')).toBe('newer');
  });

  test('a pull does not undo an edit that was acknowledged after the server answered', async () => {
    const visit = await startVisit(backend);
    const deliverOldBundle = delayNext(visit, /bundle/, 'response');
    await visit.saveAnswer('note', 'before the pull');
    await visit.waitForSync();
    await visit.saveAnswer('note', 'after the pull');
    await visit.waitForSync();
    const shownValues = new Set();
    visit.phone.store.subscribe(() => shownValues.add(visit.getValue('note')));

    await deliverOldBundle();

    expect([...shownValues]).toEqual(['after the pull']);
  });

  test('a photo that is deleted during its upload is gone on both sides', async () => {
    const visit = await startVisit(backend);
    const deliverUpload = delayNext(visit, /POST \/media/, 'request');
    const { id: photoId } = await visit.addPhoto();
    await visit.waitForSync();
    await visit.run(thunks.deletePhoto, { photoId });
    await visit.waitForSync();

    await deliverUpload();

    expect(visit.getPhotos()).toEqual([]);
    expect(await visit.readServerMedia(photoId)).toBeNull();
  });

  test('a device that is deleted during its photo upload is gone on both sides', async () => {
    const visit = await startVisit(backend);
    const deliverUpload = delayNext(visit, /POST \/media/, 'request');
    const deviceId = await visit.addDevice();
    const photo = await visit.addPhoto(deviceId);
    await visit.waitForSync();
    await visit.run(thunks.deleteDevice, { deviceId });
    await visit.waitForSync();

    await deliverUpload();

    expect(visit.getEvaluation(deviceId)).toBeNull();
    expect([...visit.phone.disk.contents.keys()].join()).not.toContain(photo.id);
    expect((await visit.getServerBundle()).devices).toHaveLength(1);
    expect(await visit.readServerMedia(photo.id)).toBeNull();
  });

  test('a commissioning result is ignored once the serial has been corrected', async () => {
    const visit = await startVisit(backend);
    await visit.identifyDevice();
    const deliverResult = delayNext(visit, /commission/, 'response');
    await visit.run(thunks.commissionDevice);
    await visit.waitForSync();
    await visit.saveAnswer('serial', await backend.registerSerial());
    const shownStates = new Set();
    visit.phone.store.subscribe(() =>
      shownStates.add(visit.getEvaluation().device.commissionState),
    );

    await deliverResult();

    expect([...shownStates]).toEqual(['not_started']);
    expect(visit.getNoticeTypes()).toEqual([]);
  });
});

test('two commissioned devices can swap serials', async () => {
  const visit = await startVisit(backend, { deviceCount: 2 });
  await visit.completeInstall();
  const serials = visit.deviceIds.map((deviceId) => visit.getEvaluation(deviceId).serial);
  await visit.phone.setOnline(false);
  await visit.saveAnswer('serial', serials[1], visit.deviceIds[0]);
  await visit.saveAnswer('serial', serials[0], visit.deviceIds[1]);
  for (const deviceId of visit.deviceIds) await visit.run(thunks.commissionDevice, { deviceId });

  await visit.phone.setOnline(true);

  expect(visit.deviceIds.map((deviceId) => visit.getEvaluation(deviceId).device)).toMatchObject([
    { commissionState: 'commissioned', serial: serials[1] },
    { commissionState: 'commissioned', serial: serials[0] },
  ]);
});
