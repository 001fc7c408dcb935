import assert from 'node:assert/strict';

import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import { saveManagerName } from '../../../dev/thunks.js';
import { createUniqueSignature } from '../../support/TestPhone.js';
import { KEYS } from '../Model.js';
import { getPhoneSnapshot } from '../snapshots.js';
import { addPhoto, commissionDevice, createSetpoint, createWiring, saveAnswer } from './devices.js';
import {
  getDevice,
  getInstall,
  getShownValues,
  listDeviceIds,
  listPhotoIds,
  onInstall,
  saveEdit,
  select,
} from './scope.js';

const getSignature = (scope) => select(scope, selectors.selectSignature);
const isSubmitQueued = (scope) => getInstall(scope).submit.state !== 'none';

/** Records a name that the shown signature has gained. A named one must keep its name. */
function recordSignatureName(scope, previous) {
  const { phone, model } = scope;
  const signature = getSignature(scope);
  if (!previous || signature?.id !== previous.id || signature.managerName === previous.managerName)
    return;
  assert.equal(previous.managerName, '', 'A named signature was given another name');
  model.signatureNames.get(signature.id).push(signature.managerName);
  model.findEdit(KEYS.signature, signature.id).namings.push({ phone, name: signature.managerName });
  // Naming a signature also prefers it to this phone's own earlier ones.
  for (const edit of model.listEdits(KEYS.signature)) {
    edit.isReplaced ||= edit.phone === phone && edit.value !== signature.id;
  }
}

async function typeManagerName(scope) {
  const previous = getSignature(scope);
  const managerName = scope.context.createUniqueText();
  await saveEdit(scope, saveManagerName, { managerName }, () => true);
  recordSignatureName(scope, previous);
}

/** Both phones can give one signature the same name, which then shows only this phone's naming. */
function listShownNamings({ phone, model }) {
  const entries = getPhoneSnapshot(phone, model.installId).get(KEYS.signature) ?? [];
  return entries.flatMap(({ value, managerName }) => {
    const { namings } = model.findEdit(KEYS.signature, value);
    const shownNamings = namings.filter(({ name }) => name === managerName);
    return shownNamings.find((naming) => naming.phone === phone) ?? shownNamings;
  });
}

async function signInstall(scope) {
  const { phone, model } = scope;
  const key = KEYS.signature;
  const base64 = createUniqueSignature();
  const shownValues = getShownValues(scope, key);
  const shownNamings = listShownNamings(scope);
  const managerName = select(scope, selectors.selectManagerName);
  const findNewId = () => getShownValues(scope, key).find((id) => !model.findEdit(key, id));
  if (await saveEdit(scope, thunks.saveSignature, { base64Png: base64 }, findNewId)) {
    model.signatureNames.set(findNewId(), [managerName]);
    model.addEdit({
      phone,
      key,
      deviceId: null,
      value: findNewId(),
      base64,
      shownValues,
      shownNamings,
    });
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
  // An earlier submit can still be queued on an install that another phone has submitted.
  if (item && !model.submits.has(item.id)) model.submits.set(item.id, { photoIds, reviewedAt });
}

function cancelSubmit(scope) {
  return saveEdit(scope, thunks.cancelSubmit, {}, () => true);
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
export const SIGN_OFF_STEPS = {
  typeManagerName: [3, onInstall(typeManagerName)],
  signInstall: [4, onInstall(signInstall)],
  deleteSignature: [2, onInstall(deleteSignature)],
  submitInstall: [3, onInstall((scope) => submitInstall(scope, {}))],
  cancelSubmit: [1, onInstall(cancelSubmit)],
  finishInstall: [2, onInstall((scope) => finishInstall(scope, { isAfterCommissioning: false }))],
  finishWithNoSignal: [2, onInstall(finishWithNoSignal)],
};
