import { getAttachments } from '@repositories/readModels/attachments.js';
import { getIncidents } from '@repositories/readModels/localView.js';
import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import { createUniquePicture } from '../../support/TestPhone.js';
import { KEYS } from '../Model.js';
import { listNotes } from '../snapshots.js';
import { getShownValues, onDevice, onInstall, pickElement, saveEdit, select } from './scope.js';

/**
 * An entry of `Model.incidents`: one edit of an incident, as its phone showed it saved.
 * @typedef {object} IncidentEdit
 * @property {string} id the incident's
 * @property {string | null} deviceId
 * @property {object} phone
 * @property {string} [note] unique; absent from a withdrawal
 * @property {boolean} [isReplaced] a later note replaces it
 * @property {boolean} [isDiscarded]
 */

const getTables = ({ phone }) => phone.store.getState().tables;
const listIncidents = (scope) => getIncidents(getTables(scope), scope.model.installId);
const findIncident = (scope, id) => listIncidents(scope).find((incident) => incident.id === id);
const listAttachmentIds = (scope) =>
  getAttachments(getTables(scope), scope.model.installId).map(({ id }) => id);

function pickIncident(scope, choice, kinds) {
  const candidates = listIncidents(scope).filter(
    ({ kind, isWithdrawn }) => !isWithdrawn && kinds.includes(kind),
  );
  return pickElement(candidates, choice);
}

async function saveIncident(scope, fields, createThunk = thunks.saveIncident) {
  const { id = crypto.randomUUID(), deviceId = null } = fields;
  const note = scope.context.createUniqueText();
  const isShown = () => findIncident(scope, id)?.note === note;
  const shownNotes = listNotes(findIncident(scope, id));
  if (!(await saveEdit(scope, createThunk, { ...fields, id, note }, isShown))) return;

  const { phone, model } = scope;
  for (const edit of model.incidents.filter((each) => each.id === id)) {
    edit.isReplaced ||= edit.phone === phone || shownNotes.includes(edit.note);
  }
  model.incidents.push({ id, deviceId, phone, note });
}

async function editNote(scope, choice) {
  const { id, deviceId } = pickIncident(scope, choice, ['finding', 'not_installed']) ?? {};
  if (id) await saveIncident(scope, { id, deviceId });
}

/** A termination can save the incident without the new serial, so each is checked. */
async function replaceUnit(scope, deviceId) {
  const previousSerial = select(scope, selectors.selectDeviceEvaluation, deviceId).serial;
  if (!previousSerial) return;
  const serial = await scope.context.backend.registerSerial();
  const key = KEYS.answer(deviceId, 'serial');
  const shownValues = getShownValues(scope, key);
  await saveIncident(
    scope,
    { deviceId, reason: 'dead', previousSerial, serial },
    thunks.replaceUnit,
  );
  if (getShownValues(scope, key)[0] === serial) {
    scope.model.addEdit({ phone: scope.phone, key, deviceId, value: serial, shownValues });
  }
}

/** Attaches to a site's incident only: the model does not follow a device's deletion to its photos. */
async function addAttachment(scope, choice) {
  const owner = pickIncident(scope, choice, ['finding', 'early_departure']);
  if (!owner || owner.deviceId) return;
  const { base64, ...picture } = createUniquePicture();
  const earlierIds = listAttachmentIds(scope);
  const findNewId = () => listAttachmentIds(scope).find((id) => !earlierIds.includes(id));
  if (await saveEdit(scope, thunks.addAttachment, { ownerId: owner.id, picture }, findNewId)) {
    const value = findNewId();
    scope.model.addEdit({
      phone: scope.phone,
      key: KEYS.photo(value),
      deviceId: null,
      value,
      base64,
    });
  }
}

async function withdrawIncident(scope, choice) {
  const { phone, model } = scope;
  const { id, deviceId } = pickIncident(scope, choice, ['finding', 'not_installed']) ?? {};
  if (!id) return;
  const earlierIds = listAttachmentIds(scope);
  await saveEdit(scope, thunks.withdrawIncident, { incidentId: id }, () => true);
  if (findIncident(scope, id)?.isWithdrawn) model.incidents.push({ id, deviceId, phone });
  const remainingIds = listAttachmentIds(scope);
  for (const mediaId of earlierIds.filter((each) => !remainingIds.includes(each))) {
    model.deletions.push({ phone, deviceId: null, mediaId });
  }
}

const reportFinding = (scope, deviceId, choice) =>
  saveIncident(scope, { kind: 'finding', deviceId: choice % 2 ? deviceId : null });
const leaveDeviceOut = (scope, deviceId) =>
  saveIncident(scope, { kind: 'not_installed', deviceId, reason: 'missing' });
const leaveEarly = (scope) =>
  saveIncident(scope, { kind: 'early_departure', reason: 'another_day' });

/** By name: `[weight, step]`. */
export const INCIDENT_STEPS = {
  reportFinding: [3, onDevice(reportFinding)],
  leaveDeviceOut: [1, onDevice(leaveDeviceOut)],
  replaceUnit: [2, onDevice(replaceUnit)],
  leaveEarly: [1, onInstall(leaveEarly)],
  editNote: [2, onInstall(editNote)],
  addAttachment: [3, onInstall(addAttachment)],
  withdrawIncident: [3, onInstall(withdrawIncident)],
};
