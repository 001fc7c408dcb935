import * as selectors from '@store/selectors/index.js';

import { getPhoneSnapshot, listValues } from '../snapshots.js';

// Each step takes a scope, `{ context, phone, model }`, and a random number. It updates the model if
// the app saved the edit.

export const pickElement = (elements, choice) => elements[choice % elements.length];

export const select = ({ phone, model }, selector, ...ids) =>
  phone.select(selector, model.installId, ...ids);
export const getInstall = ({ phone, model }) => phone.getInstall(model.installId);
export const getDevice = (scope, deviceId) =>
  select(scope, selectors.selectDeviceEvaluation, deviceId)?.device;
export const getShownValues = ({ phone, model }, key) =>
  listValues(getPhoneSnapshot(phone, model.installId), key);

export function listDeviceIds(scope) {
  return select(scope, selectors.selectEvaluation).devices.map(({ device }) => device.id);
}

export function listPhotoIds(scope, deviceId) {
  return select(scope, selectors.selectStepPhotos, deviceId, 'photos').map(({ id }) => id);
}

export function saveEdit({ phone, model }, createThunk, input, isShown) {
  return phone.saveEdit(createThunk({ installId: model.installId, ...input }), isShown);
}

/** Runs `step` if the phone has downloaded the install. */
export const onInstall = (step) => async (scope, choice) => {
  if (getInstall(scope)?.offlineReady) await step(scope, choice);
};

/** Runs `step` on one of the devices that the phone shows, with the rest of the random number. */
export const onDevice = (step) =>
  onInstall(async (scope, choice) => {
    const deviceId = pickElement(listDeviceIds(scope), choice);
    if (deviceId) await step(scope, deviceId, Math.floor(choice / 7));
  });
