import {
  findActiveIncident,
  findSaveIncidentError,
  INCIDENT_DEFAULTS,
  listActiveIncidents,
  listDuplicateIncidents,
} from '@domain/incidents.js';
import { listEdits } from '@domain/versions.js';

import { getEditingState } from '../readModels/localEvaluation.js';
import { getDeviceView, getIncidents, getSiteIncidents } from '../readModels/localView.js';
import { getEvidenceTime } from '../storage/evidenceTime.js';
import {
  findRecord,
  getEditChanges,
  getNextSequence,
  getRecordRemovals,
  isUnsent,
  RECORD_IDS,
} from '../storage/records.js';
import { createAnswerEdit } from './answers.js';
import { deleteAttachmentsOf } from './attachments.js';
import { assertInstallEditable, assertWriteAllowed } from './guards.js';

const EDITABLE_FIELDS = ['reason', 'note', 'isWithdrawn'];
const RELEASING_KINDS = ['not_installed', 'replacement'];

/** Omits the fields that belong to a stored edit, which a form's values can have too. */
function getContent({ authorId: _authorId, conflicts: _conflicts, ...content }) {
  return content;
}

/** Returns the edit that applies `fields` to the incident `fields.id`, or null for no change. */
function createIncidentEdit(account, tables, { installId, ...fields }) {
  assertInstallEditable(tables, installId);
  const editingState = getEditingState(tables, installId);
  const stored = editingState.incidents.find(({ id }) => id === fields.id);
  const createdAt = getEvidenceTime(tables, account.clock);
  const incident = getContent({
    ...(stored ?? { ...INCIDENT_DEFAULTS, recordedAt: createdAt }),
    ...fields,
    updatedAt: createdAt,
  });
  const isUnchanged = EDITABLE_FIELDS.every((field) => incident[field] === stored?.[field]);
  if (isUnchanged || stored?.isWithdrawn) return null;

  const { deviceId, kind } = incident;
  const device = deviceId && getDeviceView(tables, installId, deviceId)?.device;
  assertWriteAllowed(findSaveIncidentError(editingState, device, incident));

  const id = RECORD_IDS.incident(incident.id);
  const serialChangeSequence =
    !stored && RELEASING_KINDS.includes(kind)
      ? getNextSequence(tables)
      : findRecord(tables, { installId, deviceId }, id)?.serialChangeSequence;
  const duplicates = listDuplicateIncidents(editingState.incidents, incident);
  return {
    id,
    installId,
    deviceId,
    kind: 'incident',
    payload: incident,
    createdAt,
    seenEdits: [stored, ...duplicates].flatMap(listEdits),
    serialChangeSequence,
  };
}

/** A unit that is left out or replaced must not be commissioned by a request that is still queued. */
function cancelCommissioning(tables, { installId, deviceId, serialChangeSequence }) {
  const request = findRecord(tables, { installId, deviceId }, RECORD_IDS.commission(deviceId));
  const isObsolete = request && isUnsent(request) && request.sequence < serialChangeSequence;
  return isObsolete ? getRecordRemovals(tables, installId, [request]) : [];
}

/**
 * Records an incident, or edits its reason and note.
 * @param {{ installId: string, id: string } & Partial<import('@domain/incidents.js').Incident>} fields
 */
export function saveIncident(account, fields) {
  return account.database.update((tables) => {
    const edit = createIncidentEdit(account, tables, fields);
    if (!edit) return [];
    return [...getEditChanges(account, tables, [edit]), ...cancelCommissioning(tables, edit)];
  });
}

/** Records the replacement and the new serial together. Every other answer stays. */
export function replaceUnit(account, fields) {
  const { installId, deviceId, serial } = fields;
  return account.database.update((tables) => {
    const edit = createIncidentEdit(account, tables, { ...fields, kind: 'replacement' });
    if (!edit) return [];
    const { steps } = getEditingState(tables, installId);
    const { device } = getDeviceView(tables, installId, deviceId);
    const step = steps.find(
      ({ isSerial, equipmentType }) => isSerial && equipmentType === device.equipmentType,
    );
    const answerEdit = createAnswerEdit(account, tables, {
      installId,
      deviceId,
      step,
      value: serial,
    });
    return [
      ...getEditChanges(account, tables, [edit, answerEdit].filter(Boolean)),
      ...cancelCommissioning(tables, edit),
    ];
  });
}

function withdrawAll(account, installId, listIncidents) {
  return account.database.update((tables) => {
    const edits = listIncidents(tables)
      .map(({ id }) => createIncidentEdit(account, tables, { installId, id, isWithdrawn: true }))
      .filter(Boolean);
    return edits.length > 0 ? getEditChanges(account, tables, edits) : [];
  });
}

/** Removes a reported problem, or undoes Not installed, and deletes the photos. */
export async function withdrawIncident(account, { installId, incidentId }) {
  await withdrawAll(account, installId, (tables) => {
    const incidents = getIncidents(tables, installId);
    const incident = incidents.find(({ id }) => id === incidentId);
    return incident ? [...listDuplicateIncidents(incidents, incident), incident] : [];
  });
  await deleteAttachmentsOf(account, { installId, ownerId: incidentId });
}

export function hasLeftEarly(tables, installId) {
  return findActiveIncident(getSiteIncidents(tables, installId), 'early_departure') !== null;
}

export function resumeVisit(account, { installId }) {
  return withdrawAll(account, installId, (tables) =>
    listActiveIncidents(getSiteIncidents(tables, installId), 'early_departure'),
  );
}
