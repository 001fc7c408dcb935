import assert from 'node:assert/strict';

import { getIncidents } from '@repositories/readModels/localView.js';

import { KEYS } from '../Model.js';
import { listNotes } from '../snapshots.js';

const getPhoneIncidents = (phone, installId) =>
  getIncidents(phone.store.getState().tables, installId);

/** Lists the edits that nothing can have dropped: a Discard, a deleted device or an ended retention. */
function listRequiredEdits(model) {
  const mayBeDropped = (edit) =>
    edit.isDiscarded ||
    model.mayBeExpired(edit) ||
    model.isDeleted({ deviceId: edit.deviceId ?? undefined, value: edit.id }) ||
    model.listEdits(KEYS.label(edit.deviceId))[0]?.isDiscarded;
  return model.incidents.filter((edit) => !mayBeDropped(edit));
}

/** A withdrawal is final. A note stands, unless its phone wrote a later one or another phone wrote one. */
function assertIncludesEdit(model, incidents, edit, place) {
  const incident = incidents.find(({ id }) => id === edit.id);
  assert.ok(incident, `Incident ${edit.id} is not ${place}`);
  if (edit.note === undefined) {
    assert.ok(incident.isWithdrawn, `Withdrawn incident ${edit.id} is active ${place}`);
    return;
  }
  const editIndex = model.incidents.indexOf(edit);
  const allowedNotes = model.incidents
    .filter(
      (other, index) => other.id === edit.id && (index >= editIndex || other.phone !== edit.phone),
    )
    .map(({ note }) => note);
  const isCurrent = incident.isWithdrawn || allowedNotes.includes(incident.note);
  assert.ok(isCurrent, `The note of incident ${edit.id} has reverted ${place}`);
}

export function assertPhoneShowsOwnIncidents(phone, model) {
  const incidents = getPhoneIncidents(phone, model.installId);
  listRequiredEdits(model)
    .filter((edit) => edit.phone === phone && !model.removedDeviceIds.has(edit.deviceId))
    .forEach((edit) => assertIncludesEdit(model, incidents, edit, 'on its phone'));
}

export function assertIncidentsAreStored(model, { incidents, devices }, isInOutbox) {
  for (const edit of listRequiredEdits(model).filter((each) => !isInOutbox(each))) {
    assertIncludesEdit(model, incidents, edit, 'on the server');
    const incident = incidents.find(({ id }) => id === edit.id);
    const isKept =
      edit.isReplaced || incident.isWithdrawn || listNotes(incident).includes(edit.note);
    assert.ok(isKept, `Note ${edit.note} of incident ${edit.id} is lost`);
  }

  for (const { kind, deviceId, isWithdrawn } of incidents) {
    const serial = devices.find(({ id }) => id === deviceId)?.serial;
    const isLeftOut = kind === 'not_installed' && !isWithdrawn;
    assert.ok(!isLeftOut || !serial, `Device ${deviceId} is not installed, and holds ${serial}`);
  }
}

export function assertPhoneHasServerIncidents(phone, { install, incidents, devices }) {
  const toStates = (list) =>
    Object.fromEntries(
      list.map((incident) => [incident.id, [incident.isWithdrawn, listNotes(incident)]]),
    );
  const isShown = ({ deviceId }) => !deviceId || devices.some(({ id }) => id === deviceId);
  assert.deepEqual(
    toStates(getPhoneIncidents(phone, install.id)),
    toStates(incidents.filter(isShown)),
  );
}
