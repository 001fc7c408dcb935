import { isDeepStrictEqual } from 'node:util';

import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import { createUniquePicture, createUniqueSignature } from '../support/TestPhone.js';
import { VALID_WIRING } from '../support/visit.js';

// Each step takes the context and a random number, and updates the model if the app saved the edit.

export const pickElement = (elements, choice) => elements[choice % elements.length];

const select = ({ phone, visit }, selector) => phone.select(selector, visit.installId);
const getSignature = (context) => select(context, selectors.selectSignature);
const isSubmitQueued = ({ visit }) => (visit.getInstall()?.submit.state ?? 'none') !== 'none';

function listDeviceIds(context) {
  return select(context, selectors.selectEvaluation)?.devices.map(({ device }) => device.id) ?? [];
}

/** Runs `step` on one of the devices that the phone shows, with the rest of the random number. */
const onDevice = (step) => async (context, choice) => {
  const deviceId = pickElement(listDeviceIds(context), choice);
  if (deviceId) await step(context, deviceId, Math.floor(choice / 7));
};

async function saveAnswer(context, deviceId, stepId, value) {
  const isShown = () => {
    const { steps } = context.visit.getEvaluation(deviceId);
    return isDeepStrictEqual(steps.find(({ step }) => step.id === stepId).value, value);
  };
  if (await context.saveEdit(thunks.saveAnswer, { deviceId, stepId, value }, isShown)) {
    context.model.setAnswer(deviceId, stepId, value);
  }
}

function editAnswer(context, deviceId, choice) {
  const answers = [
    ['note', context.createUniqueText()],
    ['note', null],
    ['setpoint', { text: String(5 + (choice % 29)), unit: '°C' }],
    ['wiring', choice % 4 === 0 ? [] : VALID_WIRING],
    ['serial', pickElement([...context.serials, '000000000000', 'ABC', null], choice)],
  ];
  return saveAnswer(context, deviceId, ...pickElement(answers, choice));
}

async function addPhoto(context, deviceId) {
  const { photos } = context.model.devices.get(deviceId);
  const picture = createUniquePicture();
  const findNewPhoto = () => context.visit.getPhotos(deviceId).find(({ id }) => !photos.has(id));
  if (
    await context.saveEdit(thunks.addPhoto, { deviceId, stepId: 'photos', picture }, findNewPhoto)
  ) {
    photos.set(findNewPhoto().id, picture.base64);
  }
}

async function deletePhoto(context, deviceId, choice) {
  const photoId = pickElement(context.visit.getPhotos(deviceId), choice)?.id;
  const isShown = () => context.visit.getPhotos(deviceId).every(({ id }) => id !== photoId);
  if (photoId && (await context.saveEdit(thunks.deletePhoto, { photoId }, isShown))) {
    context.model.deletePhoto(deviceId, photoId);
  }
}

async function addDevice(context) {
  const label = context.createUniqueText();
  const findNewId = () => listDeviceIds(context).find((id) => !context.model.devices.has(id));
  const input = { equipmentType: 'thermostat', labels: [label] };
  if (await context.saveEdit(thunks.addDevices, input, findNewId)) {
    context.model.addDevice(findNewId(), label);
  }
}

async function renameDevice(context, deviceId) {
  const label = context.createUniqueText();
  const isShown = () => context.visit.getEvaluation(deviceId).device.label === label;
  if (await context.saveEdit(thunks.renameDevice, { deviceId, label }, isShown)) {
    context.model.devices.get(deviceId).label = label;
  }
}

async function deleteDevice(context) {
  const deviceId = listDeviceIds(context).findLast((id) => !context.visit.deviceIds.includes(id));
  const isShown = () => !listDeviceIds(context).includes(deviceId);
  if (deviceId && (await context.saveEdit(thunks.deleteDevice, { deviceId }, isShown))) {
    context.model.deleteDevice(deviceId);
  }
}

async function commissionDevice(context, deviceId) {
  const isShown = () => context.visit.getEvaluation(deviceId).device.commissionState === 'queued';
  if (await context.saveEdit(thunks.commissionDevice, { deviceId }, isShown)) {
    context.model.devices.get(deviceId).isCommissionRequested = true;
  }
}

async function typeManagerName(context) {
  if (context.model.signature?.managerName) return;
  const managerName = context.createUniqueText();
  const isShown = () => select(context, selectors.selectManagerName) === managerName;
  const isSaved = await context.saveEdit(thunks.saveManagerName, { managerName }, isShown);
  if (isSaved && context.model.signature) context.model.signature.managerName = managerName;
}

async function signInstall(context) {
  const base64 = createUniqueSignature();
  const managerName = select(context, selectors.selectManagerName);
  const isShown = () => getSignature(context)?.id !== context.model.signature?.id;
  if (await context.saveEdit(thunks.saveSignature, { base64Png: base64 }, isShown)) {
    context.model.replaceSignature({ id: getSignature(context).id, base64, managerName });
  }
}

async function deleteSignature(context) {
  if (await context.saveEdit(thunks.deleteSignature, {}, () => getSignature(context) === null)) {
    context.model.replaceSignature(null);
  }
}

async function submitInstall(context) {
  if (isSubmitQueued(context)) return;
  if (await context.saveEdit(thunks.submitInstall, {}, () => isSubmitQueued(context))) {
    context.model.submitCount += 1;
  }
}

async function cancelSubmit(context) {
  if (!isSubmitQueued(context)) return;
  if (await context.saveEdit(thunks.cancelSubmit, {}, () => !isSubmitQueued(context))) {
    context.model.submitCount -= 1;
  }
}

async function escalateQuestion(context) {
  const text = context.createUniqueText();
  const isShown = () =>
    select(context, selectors.selectQuestions).some((each) => each.text === text);
  if (await context.saveEdit(thunks.escalateQuestion, { text }, isShown)) {
    context.model.questionTexts.push(text);
  }
}

/** Random edits rarely meet every submit condition, so this step meets them, and submits. */
async function finishInstall(context) {
  if (!context.visit.getInstall()?.isOpen) return;
  for (const deviceId of listDeviceIds(context)) {
    if (context.visit.getEvaluation(deviceId).device.commissionState === 'commissioned') continue;
    await saveAnswer(context, deviceId, 'serial', await context.backend.registerSerial());
    await saveAnswer(context, deviceId, 'wiring', VALID_WIRING);
    await commissionDevice(context, deviceId);
  }
  await context.deliverAll();

  for (const deviceId of listDeviceIds(context)) {
    await saveAnswer(context, deviceId, 'wiring', VALID_WIRING);
    await saveAnswer(context, deviceId, 'setpoint', { text: '21', unit: '°C' });
    await addPhoto(context, deviceId);
  }
  await typeManagerName(context);
  await signInstall(context);
  await submitInstall(context);
}

/** By name: `[weight, step]`. */
export const TECHNICIAN_STEPS = {
  editAnswer: [14, onDevice(editAnswer)],
  addPhoto: [6, onDevice(addPhoto)],
  deletePhoto: [4, onDevice(deletePhoto)],
  addDevice: [3, addDevice],
  renameDevice: [2, onDevice(renameDevice)],
  deleteDevice: [2, deleteDevice],
  commissionDevice: [4, onDevice(commissionDevice)],
  typeManagerName: [2, typeManagerName],
  signInstall: [3, signInstall],
  deleteSignature: [2, deleteSignature],
  submitInstall: [2, submitInstall],
  cancelSubmit: [1, cancelSubmit],
  escalateQuestion: [2, escalateQuestion],
  finishInstall: [3, finishInstall],
  reopenInstall: [3, (context) => context.reopenInstall()],
};
