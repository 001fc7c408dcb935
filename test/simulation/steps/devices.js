import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import { createUniquePicture } from '../../support/TestPhone.js';
import { isSameValue, KEYS } from '../Model.js';
import {
  getDevice,
  getShownValues,
  listDeviceIds,
  listPhotoIds,
  onDevice,
  onInstall,
  pickElement,
  saveEdit,
  select,
} from './scope.js';

/** Saves an answer or a label. */
async function saveValue(scope, { key, deviceId, value }, createThunk, input) {
  const shownValues = getShownValues(scope, key);
  if (isSameValue(shownValues[0] ?? null, value)) return;
  const isShown = () => isSameValue(getShownValues(scope, key)[0], value);
  if (await saveEdit(scope, createThunk, { deviceId, ...input }, isShown)) {
    scope.model.addEdit({ phone: scope.phone, key, deviceId, value, shownValues });
  }
}

export function saveAnswer(scope, deviceId, stepId, value) {
  const edit = { key: KEYS.answer(deviceId, stepId), deviceId, value };
  return saveValue(scope, edit, thunks.saveAnswer, { stepId, value });
}

export const createWiring = ({ context }) => [{ terminal: 'R', color: context.createUniqueText() }];

export function createSetpoint({ context }, degrees) {
  return { text: `${degrees}.${context.createUniqueNumber()}`, unit: '°C' };
}

/** By step id. Each value is unique, and some are invalid. */
const VALUE_CREATORS = {
  note: ({ context }) => context.createUniqueText(),
  setpoint: (scope, choice) => createSetpoint(scope, 5 + (choice % 29)),
  wiring: createWiring,
  serial: ({ context }, choice) =>
    choice % 3 > 0
      ? context.backend.registerSerial()
      : String(context.createUniqueNumber()).padStart(choice % 2 ? 12 : 5, '0'),
};

async function editAnswer(scope, deviceId, choice) {
  const stepId = pickElement(['note', 'note', 'setpoint', 'wiring', 'serial'], choice);
  const value = choice % 11 === 0 ? null : await VALUE_CREATORS[stepId](scope, choice);
  await saveAnswer(scope, deviceId, stepId, value);
}

export async function addPhoto(scope, deviceId) {
  const { base64, ...picture } = createUniquePicture();
  const earlierIds = listPhotoIds(scope, deviceId);
  const findNewId = () => listPhotoIds(scope, deviceId).find((id) => !earlierIds.includes(id));
  if (await saveEdit(scope, thunks.addPhoto, { deviceId, stepId: 'photos', picture }, findNewId)) {
    const value = findNewId();
    scope.model.addEdit({ phone: scope.phone, key: KEYS.photo(value), deviceId, value, base64 });
  }
}

async function deletePhoto(scope, deviceId, choice) {
  const photoId = pickElement(listPhotoIds(scope, deviceId), choice);
  const isShown = () => !listPhotoIds(scope, deviceId).includes(photoId);
  if (photoId && (await saveEdit(scope, thunks.deletePhoto, { photoId }, isShown))) {
    scope.model.deletions.push({ phone: scope.phone, deviceId, mediaId: photoId });
  }
}

async function fixFlaggedStep(scope, choice) {
  const { deviceId, stepId } = pickElement(select(scope, selectors.selectFlags), choice) ?? {};
  if (!listDeviceIds(scope).includes(deviceId)) return;
  if (stepId !== 'photos') {
    await saveAnswer(scope, deviceId, stepId, await VALUE_CREATORS[stepId](scope, choice));
  } else if (listPhotoIds(scope, deviceId).length > 1) {
    await deletePhoto(scope, deviceId, choice);
  } else {
    await addPhoto(scope, deviceId);
  }
}

async function addDevice(scope) {
  const value = scope.context.createUniqueText();
  const findNewId = () => listDeviceIds(scope).find((id) => getDevice(scope, id).label === value);
  const input = { equipmentType: 'thermostat', labels: [value] };
  if (await saveEdit(scope, thunks.addDevices, input, findNewId)) {
    const deviceId = findNewId();
    scope.model.addEdit({ phone: scope.phone, key: KEYS.label(deviceId), deviceId, value });
  }
}

function renameDevice(scope, deviceId) {
  const label = scope.context.createUniqueText();
  const edit = { key: KEYS.label(deviceId), deviceId, value: label };
  return saveValue(scope, edit, thunks.renameDevice, { label });
}

function findLastAddedDeviceId(scope) {
  return listDeviceIds(scope).findLast((id) => !scope.model.plannedDeviceIds.includes(id));
}

async function editAddedDevice(scope, choice) {
  const deviceId = findLastAddedDeviceId(scope);
  if (deviceId) await (choice % 2 ? addPhoto : editAnswer)(scope, deviceId, choice);
}

async function deleteDevice(scope) {
  const deviceId = findLastAddedDeviceId(scope);
  const isShown = () => !listDeviceIds(scope).includes(deviceId);
  if (deviceId && (await saveEdit(scope, thunks.deleteDevice, { deviceId }, isShown))) {
    scope.model.deletions.push({ phone: scope.phone, deviceId });
  }
}

export function commissionDevice(scope, deviceId) {
  return saveEdit(scope, thunks.commissionDevice, { deviceId }, () => true);
}

/** By name: `[weight, step]`. */
export const DEVICE_STEPS = {
  editAnswer: [18, onDevice(editAnswer)],
  addPhoto: [6, onDevice(addPhoto)],
  deletePhoto: [4, onDevice(deletePhoto)],
  fixFlaggedStep: [2, onInstall(fixFlaggedStep)],
  editAddedDevice: [1, onInstall(editAddedDevice)],
  addDevice: [3, onInstall(addDevice)],
  renameDevice: [3, onDevice(renameDevice)],
  deleteDevice: [2, onInstall(deleteDevice)],
  commissionDevice: [4, onDevice(commissionDevice)],
};
