import assert from 'node:assert/strict';

import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import { createUniquePicture, createUniqueSignature } from '../support/TestPhone.js';
import { isSameValue, KEYS } from './Model.js';
import { getPhoneSnapshot, listValues } from './snapshots.js';

// Each step takes `{ context, phone, model }` and a random number, and updates the model if the app
// saved the edit.

export const pickElement = (elements, choice) => elements[choice % elements.length];

export const select = ({ phone, model }, selector, ...ids) =>
  phone.select(selector, model.installId, ...ids);
const getInstall = ({ phone, model }) => phone.getInstall(model.installId);
const getSignature = (scope) => select(scope, selectors.selectSignature);
const getDevice = (scope, deviceId) =>
  select(scope, selectors.selectDeviceEvaluation, deviceId)?.device;
export const getShownValues = ({ phone, model }, key) =>
  listValues(getPhoneSnapshot(phone, model.installId), key);
const isSubmitQueued = (scope) => getInstall(scope).submit.state !== 'none';

function listDeviceIds(scope) {
  return select(scope, selectors.selectEvaluation).devices.map(({ device }) => device.id);
}

function listPhotoIds(scope, deviceId) {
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

/** Saves an answer or a label. */
async function saveValue(scope, { key, deviceId, value }, createThunk, input) {
  const shownValues = getShownValues(scope, key);
  if (isSameValue(shownValues[0] ?? null, value)) return;
  const isShown = () => isSameValue(getShownValues(scope, key)[0], value);
  if (await saveEdit(scope, createThunk, { deviceId, ...input }, isShown)) {
    scope.model.addEdit({ phone: scope.phone, key, deviceId, value, shownValues });
  }
}

function saveAnswer(scope, deviceId, stepId, value) {
  const edit = { key: KEYS.answer(deviceId, stepId), deviceId, value };
  return saveValue(scope, edit, thunks.saveAnswer, { stepId, value });
}

const createWiring = ({ context }) => [{ terminal: 'R', color: context.createUniqueText() }];

function createSetpoint({ context }, degrees) {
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

async function addPhoto(scope, deviceId) {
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

async function deleteDevice(scope) {
  const deviceId = listDeviceIds(scope).findLast(
    (id) => !scope.model.plannedDeviceIds.includes(id),
  );
  const isShown = () => !listDeviceIds(scope).includes(deviceId);
  if (deviceId && (await saveEdit(scope, thunks.deleteDevice, { deviceId }, isShown))) {
    scope.model.deletions.push({ phone: scope.phone, deviceId });
  }
}

function commissionDevice(scope, deviceId) {
  return saveEdit(scope, thunks.commissionDevice, { deviceId }, () => true);
}

/** Records a name that the shown signature has gained. A named one must keep its name. */
function recordSignatureName(scope, previous) {
  const { phone, model } = scope;
  const signature = getSignature(scope);
  if (!previous || signature?.id !== previous.id || signature.managerName === previous.managerName)
    return;
  assert.equal(previous.managerName, '', 'A named signature was given another name');
  model.signatureNames.get(signature.id).push(signature.managerName);
  // Naming a signature also prefers it to this phone's own earlier ones.
  for (const edit of model.listEdits(KEYS.signature)) {
    edit.isReplaced ||= edit.phone === phone && edit.value !== signature.id;
  }
}

async function typeManagerName(scope) {
  const previous = getSignature(scope);
  const managerName = scope.context.createUniqueText();
  await saveEdit(scope, thunks.saveManagerName, { managerName }, () => true);
  recordSignatureName(scope, previous);
}

async function signInstall(scope) {
  const { phone, model } = scope;
  const key = KEYS.signature;
  const base64 = createUniqueSignature();
  const shownValues = getShownValues(scope, key);
  const managerName = select(scope, selectors.selectManagerName);
  const findNewId = () => getShownValues(scope, key).find((id) => !model.findEdit(key, id));
  if (await saveEdit(scope, thunks.saveSignature, { base64Png: base64 }, findNewId)) {
    model.signatureNames.set(findNewId(), [managerName]);
    model.addEdit({ phone, key, deviceId: null, value: findNewId(), base64, shownValues });
  }
}

/** A termination can leave some of the signatures deleted, so each one is checked. */
async function deleteSignature(scope) {
  const earlierIds = getShownValues(scope, KEYS.signature);
  await saveEdit(scope, thunks.deleteSignature, {}, () => true);
  const remainingIds = getShownValues(scope, KEYS.signature);
  for (const mediaId of earlierIds.filter((id) => !remainingIds.includes(id))) {
    scope.model.deletions.push({ phone: scope.phone, deviceId: null, mediaId });
  }
}

async function submitInstall(scope, input) {
  if (isSubmitQueued(scope)) return;
  const { phone, model } = scope;
  const previous = getSignature(scope);
  const { reviewedAt } = getInstall(scope);
  const photoIds = listDeviceIds(scope).flatMap((deviceId) => listPhotoIds(scope, deviceId));
  await saveEdit(scope, thunks.submitInstall, input, () => true);
  recordSignatureName(scope, previous);
  const item = phone.getOutboxItems(model.installId).find(({ kind }) => kind === 'submit');
  if (item) model.submits.set(item.id, { photoIds, reviewedAt });
}

function cancelSubmit(scope) {
  return saveEdit(scope, thunks.cancelSubmit, {}, () => true);
}

async function escalateQuestion(scope) {
  const text = scope.context.createUniqueText();
  const isShown = () => select(scope, selectors.selectQuestions).some((each) => each.text === text);
  if (await saveEdit(scope, thunks.escalateQuestion, { text }, isShown)) {
    scope.model.questions.push({ phone: scope.phone, text });
  }
}

async function sendMessage(scope, choice) {
  const listQuestions = () => select(scope, selectors.selectQuestions);
  const questionId = pickElement(listQuestions(), choice)?.id;
  if (!questionId) return;
  const text = scope.context.createUniqueText();
  const isShown = () =>
    listQuestions().some(({ messages }) => messages.some((each) => each.text === text));
  if (await saveEdit(scope, thunks.sendMessage, { questionId, text }, isShown)) {
    scope.model.questions.push({ phone: scope.phone, text });
  }
}

async function discardItem(scope, choice) {
  const { phone, model } = scope;
  const item = pickElement(phone.getOutboxItems(model.installId), choice);
  if (!item) return;
  model.markDiscarded(phone, item.deviceId);
  await saveEdit(scope, thunks.discardOutboxItem, { itemId: item.id }, () => true);
}

/**
 * Random edits rarely meet every submit condition, so this step meets them, and submits. With
 * `isAfterCommissioning`, it does not wait for the commissioning requests to be sent.
 */
async function finishInstall(scope, { isAfterCommissioning }) {
  if (!getInstall(scope).isOpen) return;
  for (const deviceId of listDeviceIds(scope)) {
    if (getDevice(scope, deviceId).commissionState === 'commissioned') continue;
    await saveAnswer(scope, deviceId, 'serial', await scope.context.backend.registerSerial());
    await saveAnswer(scope, deviceId, 'wiring', createWiring(scope));
    await commissionDevice(scope, deviceId);
  }
  if (!isAfterCommissioning) await scope.phone.deliverAll();
  if (!getInstall(scope)?.isOpen) return;

  for (const deviceId of listDeviceIds(scope)) {
    await saveAnswer(scope, deviceId, 'wiring', createWiring(scope));
    await saveAnswer(scope, deviceId, 'setpoint', createSetpoint(scope, 21));
    await addPhoto(scope, deviceId);
  }
  await typeManagerName(scope);
  await signInstall(scope);
  await submitInstall(scope, { isAfterCommissioning });
}

async function finishWithNoSignal(scope) {
  await scope.phone.setOnline(false);
  await finishInstall(scope, { isAfterCommissioning: true });
}

/** By name: `[weight, step]`. */
export const TECHNICIAN_STEPS = {
  editAnswer: [18, onDevice(editAnswer)],
  addPhoto: [6, onDevice(addPhoto)],
  deletePhoto: [4, onDevice(deletePhoto)],
  addDevice: [3, onInstall(addDevice)],
  renameDevice: [3, onDevice(renameDevice)],
  deleteDevice: [2, onInstall(deleteDevice)],
  commissionDevice: [4, onDevice(commissionDevice)],
  typeManagerName: [3, onInstall(typeManagerName)],
  signInstall: [4, onInstall(signInstall)],
  deleteSignature: [2, onInstall(deleteSignature)],
  submitInstall: [3, onInstall((scope) => submitInstall(scope, {}))],
  cancelSubmit: [1, onInstall(cancelSubmit)],
  escalateQuestion: [2, onInstall(escalateQuestion)],
  sendMessage: [2, onInstall(sendMessage)],
  discardItem: [1, onInstall(discardItem)],
  finishInstall: [3, onInstall((scope) => finishInstall(scope, { isAfterCommissioning: false }))],
  finishWithNoSignal: [2, onInstall(finishWithNoSignal)],
  openInstalls: [5, ({ phone }) => phone.openInstalls()],
};
