import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import { saveManagerName } from '../../dev/thunks.js';
import { createUniquePicture, createUniqueSignature, TestPhone } from './TestPhone.js';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const VALID_WIRING = [{ terminal: 'R', color: 'red' }];

export async function signInAs(phone, account) {
  phone.accountId = account.id;
  await phone.dispatch(thunks.signIn());
  await phone.waitUntilIdle();
}

/** Returns a technician's actions on one install. They default to its first device. */
export function createVisit({ backend, phone, technician, installId, deviceIds }) {
  const [firstDeviceId] = deviceIds;
  const visit = {
    phone,
    technician,
    installId,
    deviceIds,
    deviceId: firstDeviceId,

    /** Dispatches a thunk creator with the install's and the device's id. */
    run: (createThunk, input) =>
      phone.dispatch(createThunk({ installId, deviceId: firstDeviceId, ...input })),

    saveAnswer: (stepId, value, deviceId = firstDeviceId) =>
      visit.run(thunks.saveAnswer, { deviceId, stepId, value }),

    async addPhoto(deviceId = firstDeviceId) {
      const picture = createUniquePicture();
      const id = await visit.run(thunks.addPhoto, { deviceId, stepId: 'photos', picture });
      return { id, base64: picture.base64 };
    },

    async addDevice() {
      const input = { equipmentType: 'thermostat', labels: ['Patio'] };
      return (await visit.run(thunks.addDevices, input))[0];
    },

    /** Answers what commissioning needs, and returns the serial. */
    async identifyDevice(deviceId = firstDeviceId) {
      const serial = await backend.registerSerial();
      await visit.saveAnswer('serial', serial, deviceId);
      await visit.saveAnswer('wiring', VALID_WIRING, deviceId);
      return serial;
    },

    signWithoutName: () => visit.run(thunks.saveSignature, { base64Png: createUniqueSignature() }),

    async sign() {
      await visit.run(saveManagerName, { managerName: 'Dana Ortiz' });
      await visit.signWithoutName();
    },

    /** Meets every submit condition, and waits for the server to have it all. */
    async completeInstall() {
      for (const deviceId of deviceIds) {
        await visit.identifyDevice(deviceId);
        await visit.saveAnswer('setpoint', { text: '21', unit: '°C' }, deviceId);
        await visit.addPhoto(deviceId);
        await visit.run(thunks.commissionDevice, { deviceId });
      }
      await visit.sign();
      await visit.waitForSync();
    },

    /** Saves the first device's note, and lets it sync. */
    async syncNote(text) {
      await visit.saveAnswer('note', text);
      await visit.waitForSync();
    },

    refreshAll: () => phone.dispatch(thunks.refreshAll()),

    /** Lets the typing pause pass, and the requests that follow it finish. */
    waitForSync: () => phone.advanceTime(SECOND_MS),

    getInstall: () => phone.select(selectors.selectInstall, installId),
    getOutboxItems: () => phone.select(selectors.selectOutboxItems, installId),
    getEvaluation: (deviceId = firstDeviceId) =>
      phone.select(selectors.selectDeviceEvaluation, installId, deviceId),
    getValue: (stepId) => visit.getEvaluation().steps.find(({ step }) => step.id === stepId).value,
    getPhotos: (deviceId = firstDeviceId) =>
      phone.select(selectors.selectStepPhotos, installId, deviceId, 'photos'),
    getNoticeTypes: () => phone.select(selectors.selectNotices).map(({ type }) => type),

    getServerBundle: () => backend.getBundle(installId),
    readServerMedia: (mediaId) => backend.readMedia({ installId, mediaId }),
    async getServerValue(stepId) {
      const { answers } = await visit.getServerBundle();
      const isMatch = (answer) => answer.deviceId === firstDeviceId && answer.stepId === stepId;
      return answers.find(isMatch)?.value;
    },
  };
  return visit;
}

/** A new technician is signed in on a new phone, with one install, downloaded unless told not. */
export async function startVisit(backend, { deviceCount = 1, isDownloaded = true } = {}) {
  const technician = await backend.createAccount();
  // An install that is due by tomorrow downloads by itself.
  const scheduledDate = isDownloaded ? undefined : '2099-01-01';
  const install = await backend.createInstall({
    technicianId: technician.id,
    deviceCount,
    scheduledDate,
  });
  const phone = new TestPhone(backend);
  await phone.launch();
  await signInAs(phone, technician);

  const visit = createVisit({ backend, phone, technician, ...install });
  if (isDownloaded) await visit.run(thunks.downloadInstall);
  return visit;
}

/** As `startVisit`, and the phone then goes offline. */
export async function startOfflineVisit(backend, options) {
  const visit = await startVisit(backend, options);
  await visit.phone.setOnline(false);
  return visit;
}

/** Signs the visit's technician in on another phone, and downloads the same install. */
export async function startSecondPhone(backend, visit) {
  const phone = new TestPhone(backend);
  await phone.launch();
  await signInAs(phone, visit.technician);
  const secondVisit = createVisit({ ...visit, backend, phone });
  await secondVisit.run(thunks.downloadInstall);
  return secondVisit;
}
