import { isDeepStrictEqual } from 'node:util';

import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import { createUniquePicture, createUniqueSignature } from '../support/TestPhone.js';
import { VALID_WIRING } from '../support/visit.js';

// Each step takes the world and a random number, and updates the model if the app saved the edit.

export const pickElement = (elements, choice) => elements[choice % elements.length];

const select = ({ phone, visit }, selector) => phone.select(selector, visit.installId);
const getSignature = (world) => select(world, selectors.selectSignature);
const isSubmitQueued = ({ visit }) => (visit.getInstall()?.submit.state ?? 'none') !== 'none';

function listDeviceIds(world) {
  return select(world, selectors.selectEvaluation)?.devices.map(({ device }) => device.id) ?? [];
}

/** Runs `step` on one of the devices that the phone shows, with the rest of the random number. */
const onDevice = (step) => async (world, choice) => {
  const deviceId = pickElement(listDeviceIds(world), choice);
  if (deviceId) await step(world, deviceId, Math.floor(choice / 7));
};

async function saveAnswer(world, deviceId, stepId, value) {
  const isShown = () => {
    const { steps } = world.visit.getEvaluation(deviceId);
    return isDeepStrictEqual(steps.find(({ step }) => step.id === stepId).value, value);
  };
  if (await world.saveEdit(thunks.saveAnswer, { deviceId, stepId, value }, isShown)) {
    world.model.setAnswer(deviceId, stepId, value);
  }
}

function editAnswer(world, deviceId, choice) {
  const answers = [
    ['note', world.createUniqueText()],
    ['note', null],
    ['setpoint', { text: String(5 + (choice % 29)), unit: '°C' }],
    ['wiring', choice % 4 === 0 ? [] : VALID_WIRING],
    ['serial', pickElement([...world.serials, '000000000000', 'ABC', null], choice)],
  ];
  return saveAnswer(world, deviceId, ...pickElement(answers, choice));
}

async function addPhoto(world, deviceId) {
  const { photos } = world.model.devices.get(deviceId);
  const picture = createUniquePicture();
  const findNewPhoto = () => world.visit.getPhotos(deviceId).find(({ id }) => !photos.has(id));
  if (
    await world.saveEdit(thunks.addPhoto, { deviceId, stepId: 'photos', picture }, findNewPhoto)
  ) {
    photos.set(findNewPhoto().id, picture.base64);
  }
}

async function deletePhoto(world, deviceId, choice) {
  const photoId = pickElement(world.visit.getPhotos(deviceId), choice)?.id;
  const isShown = () => world.visit.getPhotos(deviceId).every(({ id }) => id !== photoId);
  if (photoId && (await world.saveEdit(thunks.deletePhoto, { photoId }, isShown))) {
    world.model.deletePhoto(deviceId, photoId);
  }
}

async function addDevice(world) {
  const label = world.createUniqueText();
  const findNewId = () => listDeviceIds(world).find((id) => !world.model.devices.has(id));
  const input = { equipmentType: 'thermostat', labels: [label] };
  if (await world.saveEdit(thunks.addDevices, input, findNewId)) {
    world.model.addDevice(findNewId(), label);
  }
}

async function renameDevice(world, deviceId) {
  const label = world.createUniqueText();
  const isShown = () => world.visit.getEvaluation(deviceId).device.label === label;
  if (await world.saveEdit(thunks.renameDevice, { deviceId, label }, isShown)) {
    world.model.devices.get(deviceId).label = label;
  }
}

async function deleteDevice(world) {
  const deviceId = listDeviceIds(world).findLast((id) => !world.visit.deviceIds.includes(id));
  const isShown = () => !listDeviceIds(world).includes(deviceId);
  if (deviceId && (await world.saveEdit(thunks.deleteDevice, { deviceId }, isShown))) {
    world.model.deleteDevice(deviceId);
  }
}

async function commissionDevice(world, deviceId) {
  const isShown = () => world.visit.getEvaluation(deviceId).device.commissionState === 'queued';
  if (await world.saveEdit(thunks.commissionDevice, { deviceId }, isShown)) {
    world.model.devices.get(deviceId).isCommissionRequested = true;
  }
}

async function typeManagerName(world) {
  const managerName = world.createUniqueText();
  const isShown = () => select(world, selectors.selectManagerName) === managerName;
  const isSaved = await world.saveEdit(thunks.saveManagerName, { managerName }, isShown);
  if (isSaved && world.model.signature) world.model.signature.managerName = managerName;
}

async function signInstall(world) {
  const base64 = createUniqueSignature();
  const managerName = select(world, selectors.selectManagerName);
  const isShown = () => getSignature(world)?.id !== world.model.signature?.id;
  if (await world.saveEdit(thunks.saveSignature, { base64Png: base64 }, isShown)) {
    world.model.replaceSignature({ id: getSignature(world).id, base64, managerName });
  }
}

async function deleteSignature(world) {
  if (await world.saveEdit(thunks.deleteSignature, {}, () => getSignature(world) === null)) {
    world.model.replaceSignature(null);
  }
}

async function submitInstall(world) {
  if (isSubmitQueued(world)) return;
  if (await world.saveEdit(thunks.submitInstall, {}, () => isSubmitQueued(world))) {
    world.model.submitCount += 1;
  }
}

async function cancelSubmit(world) {
  if (!isSubmitQueued(world)) return;
  if (await world.saveEdit(thunks.cancelSubmit, {}, () => !isSubmitQueued(world))) {
    world.model.submitCount -= 1;
  }
}

async function escalateQuestion(world) {
  const text = world.createUniqueText();
  const isShown = () => select(world, selectors.selectQuestions).some((each) => each.text === text);
  if (await world.saveEdit(thunks.escalateQuestion, { text }, isShown)) {
    world.model.questionTexts.push(text);
  }
}

/** Random edits rarely meet every submit condition, so this step meets them, and submits. */
async function finishInstall(world) {
  if (!world.visit.getInstall()?.isOpen) return;
  for (const deviceId of listDeviceIds(world)) {
    if (world.visit.getEvaluation(deviceId).device.commissionState === 'commissioned') continue;
    await saveAnswer(world, deviceId, 'serial', await world.backend.registerSerial());
    await saveAnswer(world, deviceId, 'wiring', VALID_WIRING);
    await commissionDevice(world, deviceId);
  }
  await world.deliverAll();

  for (const deviceId of listDeviceIds(world)) {
    await saveAnswer(world, deviceId, 'wiring', VALID_WIRING);
    await saveAnswer(world, deviceId, 'setpoint', { text: '21', unit: '°C' });
    await addPhoto(world, deviceId);
  }
  await typeManagerName(world);
  await signInstall(world);
  await submitInstall(world);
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
  reopenInstall: [3, (world) => world.reopenInstall()],
};
