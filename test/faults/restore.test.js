import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import { escalateQuestion } from '../../dev/thunks.js';
import { createDelayFault, dropRequest } from '../fakes/faultyNetwork.js';
import { startBackend } from '../support/backend.js';
import { createVisit, DAY_MS, startSecondPhone, startVisit } from '../support/visit.js';

let backend;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());

async function pullAll(visit) {
  await visit.phone.dispatch(thunks.refreshAll());
  await visit.waitForSync();
}

/** Returns a function that restores the install's present state, and loses any in `laterIds`. */
async function backUp({ installId }) {
  const backupId = await backend.backUpInstalls([installId]);
  return ({ laterIds = [], ...options } = {}) =>
    backend.restoreInstalls({ backupId, installIds: [installId, ...laterIds], ...options });
}

const hasFile = ({ phone }, mediaId) => [...phone.disk.contents.keys()].join().includes(mediaId);

describe('after a restore', () => {
  test('the phone says what it has sent again', async () => {
    const visit = await startVisit(backend);
    const restore = await backUp(visit);
    await visit.syncNote('After the backup');
    await restore();

    await pullAll(visit);

    expect(visit.getNoticeTypes()).toEqual(['work_lost']);
    expect(visit.getInstall().resend).toEqual({ itemCount: 1, missingImageCount: 0 });
  });

  test("the work is resent when release 1's procedure has raised the revision", async () => {
    const visit = await startVisit(backend);
    const restore = await backUp(visit);
    await visit.completeInstall();
    await visit.run(thunks.submitInstall);
    await visit.waitForSync();
    await restore({ isRevisionRaised: true });

    await pullAll(visit);

    expect((await visit.getServerBundle()).install.status).toBe('submitted');
  });

  test('the work is resent when another phone has brought the revision back to the same number', async () => {
    const visit = await startVisit(backend);
    const otherVisit = await startSecondPhone(backend, visit);
    const restore = await backUp(visit);
    await visit.syncNote('Lost');
    await restore();
    await otherVisit.saveAnswer('setpoint', { text: '20', unit: '°C' });
    await otherVisit.waitForSync();

    await pullAll(visit);

    expect(await visit.getServerValue('note')).toBe('Lost');
  });

  test('a second restore of the same backup is repaired too', async () => {
    const visit = await startVisit(backend);
    const restore = await backUp(visit);
    await visit.syncNote('First');
    await restore();
    await pullAll(visit);
    await visit.syncNote('Second');
    await restore();

    await pullAll(visit);

    expect(await visit.getServerValue('note')).toBe('Second');
  });

  test('a deleted photo is deleted again', async () => {
    const visit = await startVisit(backend);
    const { id: photoId } = await visit.addPhoto();
    await visit.waitForSync();
    const restore = await backUp(visit);
    await visit.run(thunks.deletePhoto, { photoId });
    await visit.waitForSync();
    await restore();

    await pullAll(visit);

    expect(await visit.readServerMedia(photoId)).toBeNull();
  });

  test('a question is sent again', async () => {
    const visit = await startVisit(backend);
    const restore = await backUp(visit);
    await visit.run(escalateQuestion, { text: 'Which breaker?' });
    await visit.waitForSync();
    await restore();

    await pullAll(visit);

    expect(await backend.listQuestions(visit.installId)).toMatchObject([
      { text: 'Which breaker?' },
    ]);
  });

  test('a message that arrives before its lost question is sent without Retry', async () => {
    const visit = await startVisit(backend);
    const restore = await backUp(visit);
    const questionId = await visit.run(escalateQuestion, { text: 'Which breaker?' });
    await visit.waitForSync();
    await restore();
    await visit.run(thunks.sendMessage, { questionId, text: 'Found it' });
    await visit.waitForSync();

    await pullAll(visit);

    expect(visit.getOutboxItems()).toEqual([]);
  });

  test('a lost message is sent again when its missing install is back', async () => {
    const visit = await startVisit(backend);
    const { phone, installId } = visit;
    const questionId = await visit.run(escalateQuestion, { text: 'Which breaker?' });
    await visit.waitForSync();
    const restore = await backUp(visit);
    await visit.run(thunks.sendMessage, { questionId, text: 'Found it' });
    await visit.waitForSync();
    const emptyBackupId = await backend.backUpInstalls([]);
    await backend.restoreInstalls({ backupId: emptyBackupId, installIds: [installId] });
    await pullAll(visit);
    await restore();
    const { fault, release } = createDelayFault('response');
    phone.network.addRule(/^GET \/installs$/, fault, 1);

    const pull = pullAll(visit);
    await phone.waitUntilIdle();
    release();
    await pull;

    expect(await backend.listTechnicianTexts(installId)).toContain('Found it');
  });

  test('a queued submit waits for the lost work', async () => {
    const visit = await startVisit(backend);
    await visit.completeInstall();
    const restore = await backUp(visit);
    await visit.syncNote('Lost');
    await visit.phone.setOnline(false);
    await visit.run(thunks.submitInstall);
    await restore();

    await visit.phone.setOnline(true);

    expect(await visit.getServerValue('note')).toBe('Lost');
    expect(visit.getInstall()).toMatchObject({ status: 'submitted' });
    expect(visit.getOutboxItems()).toHaveLength(0);
  });

  test('a resent submit that a commissioning rejection cancels shows as not submitted', async () => {
    const visit = await startVisit(backend);
    const otherVisit = await startSecondPhone(backend, visit);
    const restore = await backUp(visit);
    await visit.completeInstall();
    await visit.run(thunks.submitInstall);
    await visit.waitForSync();
    await restore();
    otherVisit.phone.clock.shiftWallClock(DAY_MS);
    await otherVisit.saveAnswer('serial', '000000000000');
    await otherVisit.waitForSync();

    await pullAll(visit);

    expect(visit.getInstall().submit).toMatchObject({
      state: 'none',
      error: { code: 'submit_conditions_unmet' },
    });
  });

  test('an image that the phone no longer has is counted', async () => {
    const visit = await startVisit(backend);
    const restore = await backUp(visit);
    await visit.addPhoto();
    await visit.waitForSync();
    await pullAll(visit);
    visit.phone.skipTime(8 * DAY_MS);
    await pullAll(visit);
    await restore();

    await pullAll(visit);

    expect(visit.getInstall().resend).toEqual({ itemCount: 0, missingImageCount: 1 });
  });

  test("an image is resent although the phone's clock has jumped past its retention", async () => {
    const visit = await startVisit(backend);
    const restore = await backUp(visit);
    const photo = await visit.addPhoto();
    await visit.waitForSync();
    await pullAll(visit);
    visit.phone.clock.shiftWallClock(365 * DAY_MS);
    await pullAll(visit);
    await restore();

    await pullAll(visit);

    expect(await visit.readServerMedia(photo.id)).toBe(photo.base64);
  });

  test('a retained image outlasts its 7 days until the phone has pulled', async () => {
    const visit = await startVisit(backend);
    const restore = await backUp(visit);
    const photo = await visit.addPhoto();
    await visit.waitForSync();
    await restore();
    visit.phone.skipTime(8 * DAY_MS);

    await visit.phone.launch();

    expect(await visit.readServerMedia(photo.id)).toBe(photo.base64);
  });
});

describe('an install that was created after the backup', () => {
  async function startMissingVisit() {
    const firstVisit = await startVisit(backend);
    const { phone, technician } = firstVisit;
    const restore = await backUp(firstVisit);
    const install = await backend.createInstall({ technicianId: technician.id, deviceCount: 1 });
    const visit = createVisit({ backend, phone, technician, ...install });
    await visit.run(thunks.downloadInstall);
    const photo = await visit.addPhoto();
    await visit.run(escalateQuestion, { text: 'Which breaker?' });
    await visit.syncNote('Only here');
    await restore({ laterIds: [install.installId] });
    await pullAll(visit);
    return { visit, photo };
  }

  test('stays readable, and is marked as missing', async () => {
    const { visit } = await startMissingVisit();

    expect(visit.getInstall()).toMatchObject({ isMissing: true, isOpen: false });
    expect(visit.getValue('note')).toBe('Only here');
  });

  test('keeps its files past 7 days', async () => {
    const { visit, photo } = await startMissingVisit();
    visit.phone.skipTime(30 * DAY_MS);

    await pullAll(visit);

    expect(hasFile(visit, photo.id)).toBe(true);
  });

  test('keeps its questions', async () => {
    const { visit } = await startMissingVisit();

    await pullAll(visit);

    expect(visit.phone.select(selectors.selectQuestions, visit.installId)).toHaveLength(1);
  });

  test('blocks sign-out', async () => {
    const { visit } = await startMissingVisit();

    await expect(visit.phone.dispatch(thunks.signOut())).rejects.toMatchObject({
      code: 'only_copy',
    });
  });

  test('leaves the phone with its files when the technician removes it', async () => {
    const { visit, photo } = await startMissingVisit();

    await visit.run(thunks.removeUnlistedInstall);

    expect([visit.getInstall(), hasFile(visit, photo.id)]).toEqual([undefined, false]);
  });
});

describe('without a restore', () => {
  test('a damaged photo of a submitted install is repaired from the phone', async () => {
    const visit = await startVisit(backend);
    const photo = await visit.addPhoto();
    await visit.completeInstall();
    await visit.run(thunks.submitInstall);
    await visit.waitForSync();
    await backend.damageMedia({ installId: visit.installId, mediaId: photo.id });

    await pullAll(visit);

    expect(await visit.readServerMedia(photo.id)).toBe(photo.base64);
  });

  test("a device that another phone's serial change has reset is not commissioned again", async () => {
    const visit = await startVisit(backend);
    await visit.completeInstall();
    const otherVisit = await startSecondPhone(backend, visit);
    await otherVisit.identifyDevice();
    await otherVisit.waitForSync();

    await pullAll(visit);

    expect(visit.getEvaluation().device.commissionState).toBe('not_started');
  });

  test('a return that arrives before the submit has been pulled is not submitted again', async () => {
    const visit = await startVisit(backend);
    const { installId, deviceId, phone } = visit;
    await visit.completeInstall();
    const removeFault = phone.network.addRule(/bundle/, dropRequest);
    await visit.run(thunks.submitInstall);
    await visit.waitForSync();
    const flags = [{ deviceId, stepId: 'wiring', comment: 'Check R' }];
    await backend.returnInstall({ installId, comment: 'One fix', flags });
    removeFault();

    await pullAll(visit);

    expect(visit.getInstall()).toMatchObject({ status: 'returned', resend: null });
  });

  test('work on a device that another phone deleted is reported as dropped', async () => {
    const visit = await startVisit(backend);
    const deviceId = await visit.addDevice();
    await visit.waitForSync();
    const otherVisit = await startSecondPhone(backend, visit);
    await visit.phone.setOnline(false);
    await visit.saveAnswer('note', 'Unsent', deviceId);
    await visit.addPhoto(deviceId);
    await otherVisit.run(thunks.deleteDevice, { deviceId });
    await otherVisit.waitForSync();

    await visit.phone.setOnline(true);

    const { conditions } = visit.phone.select(selectors.selectSyncStatus, visit.installId);
    expect(conditions).toMatchObject([{ type: 'device_deleted', count: 2 }]);
  });
});
