import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import { saveManagerName } from '../../dev/thunks.js';
import { dropRequest } from '../fakes/faultyNetwork.js';
import { startBackend } from '../support/backend.js';
import { MINUTE_MS, startSecondPhone, startVisit } from '../support/visit.js';

let backend;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());

describe('when the office removes a device', () => {
  test('its unsent items drain, and the server stores them with the removed device', async () => {
    const visit = await startVisit(backend, { deviceCount: 2 });
    const { installId, deviceId, phone } = visit;
    await phone.setOnline(false);
    await visit.identifyDevice();
    await visit.run(thunks.commissionDevice);
    const photo = await visit.addPhoto();
    await backend.removeDevice({ installId, deviceId, reason: 'Not on site' });

    await phone.setOnline(true);

    expect(visit.getInstall()).toMatchObject({ deviceCount: 1 });
    expect(visit.getOutboxItems()).toHaveLength(0);
    expect((await visit.getServerBundle()).removed).toMatchObject({
      answers: [{ stepId: 'serial' }, { stepId: 'wiring' }],
      photos: [{ id: photo.id }],
    });
  });

  test('a submit that the server then refuses reopens the install, with the reason', async () => {
    const visit = await startVisit(backend);
    const { installId, deviceId, phone } = visit;
    await visit.completeInstall();
    await phone.setOnline(false);
    await visit.run(thunks.submitInstall);
    await backend.removeDevice({ installId, deviceId, reason: 'Not on site' });

    await phone.setOnline(true);

    expect(visit.getInstall()).toMatchObject({
      isOpen: true,
      submit: { state: 'none', error: { code: 'submit_conditions_unmet' } },
    });
  });
});

describe('review', () => {
  const isEditable = ({ phone, installId, deviceId }, stepId) =>
    phone.select(selectors.selectIsStepEditable, installId, deviceId, stepId);

  async function submitAndReturn(visit, stepId) {
    const { installId, deviceId } = visit;
    await visit.run(thunks.submitInstall);
    await visit.waitForSync();
    const flags = [{ deviceId, stepId, comment: 'Check this' }];
    await backend.returnInstall({ installId, comment: 'One fix', flags });
    await visit.phone.socket.emitChange();
  }

  test('a return is announced', async () => {
    const visit = await startVisit(backend);
    await visit.completeInstall();

    await submitAndReturn(visit, 'wiring');

    expect(visit.getNoticeTypes()).toContain('status_changed');
  });

  test('a return reopens only the flagged step', async () => {
    const visit = await startVisit(backend);
    await visit.completeInstall();

    await submitAndReturn(visit, 'wiring');

    expect([isEditable(visit, 'wiring'), isEditable(visit, 'setpoint')]).toEqual([true, false]);
  });

  test("a second return does not reopen the first one's steps while its bundle is late", async () => {
    const visit = await startVisit(backend);
    await visit.completeInstall();
    await submitAndReturn(visit, 'wiring');
    visit.phone.network.addRule(/bundle/, dropRequest);

    await submitAndReturn(visit, 'setpoint');

    expect(visit.getInstall().status).toBe('returned');
    expect(isEditable(visit, 'wiring')).toBe(false);
  });

  test('advice on a step is announced once', async () => {
    const visit = await startVisit(backend);
    const { installId, deviceId } = visit;
    await visit.completeInstall();
    await backend.flagStep({ installId, deviceId, stepId: 'wiring', comment: 'Check R' });

    await visit.refreshAll();
    await visit.refreshAll();

    expect(visit.getNoticeTypes().filter((type) => type === 'flag_added')).toHaveLength(1);
  });

  test('a serial that the registry rejects fails the device and leaves the outbox', async () => {
    const visit = await startVisit(backend);
    await visit.identifyDevice();
    await visit.saveAnswer('serial', '000000000000');

    await visit.run(thunks.commissionDevice);
    await visit.waitForSync();

    expect(visit.getEvaluation().device).toMatchObject({
      commissionState: 'failed',
      commissionErrorCode: 'serial_unknown',
    });
    expect(visit.getOutboxItems()).toEqual([]);
  });
});

describe("when the technician's other phone has edited too", () => {
  test('its newer answer wins, and the technician is told', async () => {
    const visit = await startVisit(backend);
    const otherVisit = await startSecondPhone(backend, visit);
    await visit.phone.setOnline(false);
    await visit.saveAnswer('note', 'older');
    await otherVisit.phone.advanceTime(MINUTE_MS);
    await otherVisit.saveAnswer('note', 'newer');
    await otherVisit.waitForSync();

    await visit.phone.setOnline(true);

    expect(visit.getValue('note')).toBe('newer');
    expect(visit.getNoticeTypes()).toEqual(['answer_superseded']);
  });

  test('its unnamed signature can be named here', async () => {
    const visit = await startVisit(backend);
    await visit.signWithoutName();
    await visit.waitForSync();
    const otherVisit = await startSecondPhone(backend, visit);

    await otherVisit.run(saveManagerName, { managerName: 'Dana Ortiz-Lee' });
    await otherVisit.waitForSync();

    expect((await visit.getServerBundle()).signature.managerName).toBe('Dana Ortiz-Lee');
  });

  describe('when this phone names its signature without having the file', () => {
    async function startVisits() {
      const visit = await startVisit(backend);
      await visit.signWithoutName();
      await visit.waitForSync();
      const otherVisit = await startSecondPhone(backend, visit);
      const { id, imageUri } = otherVisit.phone.select(selectors.selectSignature, visit.installId);
      otherVisit.phone.disk.contents.delete(imageUri);
      return { visit, otherVisit, mediaId: id };
    }

    async function saveName(visit) {
      await visit.run(saveManagerName, { managerName: 'Dana Ortiz-Lee' });
      await visit.waitForSync();
    }

    test('a deleted signature leaves nothing in the outbox, and the name as a draft', async () => {
      const { visit, otherVisit } = await startVisits();
      await visit.run(thunks.deleteSignature);
      await visit.waitForSync();

      await saveName(otherVisit);

      const select = (selector) => otherVisit.phone.select(selector, visit.installId);
      expect(otherVisit.getOutboxItems()).toEqual([]);
      expect(select(selectors.selectSignature)).toBeNull();
      expect(select(selectors.selectManagerName)).toBe('Dana Ortiz-Lee');
    });

    test('a signature whose image is damaged takes the name', async () => {
      const { visit, otherVisit, mediaId } = await startVisits();
      await backend.damageMedia({ installId: visit.installId, mediaId });

      await saveName(otherVisit);

      expect((await visit.getServerBundle()).signature.managerName).toBe('Dana Ortiz-Lee');
    });
  });
});

describe('a pull', () => {
  async function recordRequests({ phone }, act) {
    const earlierCount = phone.network.requestNames.length;
    await act();
    return phone.network.requestNames.slice(earlierCount);
  }

  test('with nothing new transfers no bundle and no guide', async () => {
    const visit = await startVisit(backend);

    const requestNames = await recordRequests(visit, async () => {
      await visit.refreshAll();
      await visit.run(thunks.downloadInstall);
    });

    expect(requestNames.filter((name) => /bundle|guide/.test(name))).toEqual([]);
  });

  test('of a second site transfers only its bundle', async () => {
    const visit = await startVisit(backend);
    const { installId } = await backend.createInstall({ technicianId: visit.technician.id });

    const requestNames = await recordRequests(visit, () =>
      visit.run(thunks.downloadInstall, { installId }),
    );

    expect(requestNames).toEqual([`POST /installs/${installId}/bundle-difference`]);
  });
});
