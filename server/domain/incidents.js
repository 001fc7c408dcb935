import { hasReturnFlag, isStepEditable } from './editing.js';
import { isInstallOpen, isInstallReturned } from './install-status.js';
import { LIMITS } from './limits.js';
import { findDeviceStep } from './steps.js';
import { listEdits, mergeEdit, removeRevivedEdits } from './versions.js';
import { getLockedError } from './write-guards.js';

/**
 * Something that went wrong on a visit.
 * @typedef {object} Incident
 * @property {string} id
 * @property {'finding' | 'not_installed' | 'replacement' | 'early_departure'} kind users read a
 *   finding as a "problem"
 * @property {string | null} deviceId null for an incident of the site
 * @property {string | null} stepId the check whose answer a finding describes
 * @property {string | null} reason one of the kind's `INCIDENT_REASONS`; optional for a finding
 * @property {string} note
 * @property {string | null} previousSerial of a replacement
 * @property {string | null} serial of a replacement
 * @property {boolean} isWithdrawn undone, removed or resumed; this is final
 * @property {string} recordedAt
 * @property {string} updatedAt of the current edit, like `version` and `authorId`
 * @property {import('./versions.js').Version | null} version
 * @property {string | null} [authorId]
 * @property {object[]} [conflicts] the concurrent edits that lost
 */

/** A finding's reason says whether the fault was there on arrival. */
export const INCIDENT_REASONS = Object.freeze({
  finding: ['on_arrival', 'not_on_arrival', 'unknown'],
  not_installed: ['damaged', 'missing', 'incompatible', 'unsafe', 'other'],
  replacement: ['dead', 'damaged', 'wrong_readings', 'no_connection', 'other'],
  early_departure: ['another_day', 'no_access', 'nobody_to_sign'],
});

export const INCIDENT_DEFAULTS = Object.freeze({
  deviceId: null,
  stepId: null,
  reason: null,
  note: '',
  previousSerial: null,
  serial: null,
  isWithdrawn: false,
});

export function listActiveIncidents(incidents, kind) {
  return incidents.filter((incident) => incident.kind === kind && !incident.isWithdrawn);
}

/**
 * Lists the other active incidents of the same check, device left out or early departure. There is
 * one of each, unless two phones recorded it concurrently.
 */
export function listDuplicateIncidents(incidents, { id, kind, deviceId, stepId }) {
  const isUnique = stepId || kind === 'not_installed' || kind === 'early_departure';
  if (!isUnique) return [];
  return listActiveIncidents(incidents, kind).filter(
    (other) => other.id !== id && other.deviceId === deviceId && other.stepId === stepId,
  );
}

/** Of duplicates, returns the one that won, which the server lists last. */
export function findActiveIncident(incidents, kind) {
  return listActiveIncidents(incidents, kind).at(-1) ?? null;
}

/** A note is required where the reason alone does not tell the office what to do. */
export function isNoteRequired({ kind, stepId, reason }) {
  return kind === 'early_departure' || reason === 'other' || (kind === 'finding' && !stepId);
}

/** Lists the fields that are missing, or that do not fit the incident's kind. */
export function listInvalidIncidentFields(incident) {
  const { kind, deviceId, stepId, reason, note, previousSerial, serial, isWithdrawn } = incident;
  const isFinding = kind === 'finding';
  const isReplacement = kind === 'replacement';
  const validityByField = {
    deviceId: isFinding || (kind === 'early_departure') === (deviceId === null),
    stepId: stepId === null || (isFinding && deviceId !== null),
    reason: INCIDENT_REASONS[kind].includes(reason) || (isFinding && reason === null),
    note: note.trim() !== '' || !isNoteRequired(incident),
    previousSerial: isReplacement === (previousSerial !== null),
    serial: isReplacement ? serial !== null && serial !== previousSerial : serial === null,
    isWithdrawn: !(isReplacement && isWithdrawn),
  };
  return Object.keys(validityByField).filter((field) => !validityByField[field]);
}

/**
 * In a returned install, a device can be replaced, left out or put back only if it is flagged, and
 * a check's finding can be edited only with its answer.
 * @param {import('./write-guards.js').EditingState} editingState
 */
export function isIncidentEditable(editingState, { kind, deviceId, stepId }) {
  const { status, flags } = editingState;
  if (stepId) return isStepEditable(editingState, deviceId, stepId);
  const needsFlag = isInstallReturned(status) && ['not_installed', 'replacement'].includes(kind);
  return needsFlag ? hasReturnFlag(flags, deviceId) : isInstallOpen(status);
}

/**
 * @param {import('./write-guards.js').EditingState} editingState
 * @param {import('./write-guards.js').TargetDevice} device
 * @param {Incident} incident
 * @returns {import('./write-guards.js').WriteError | null}
 */
export function findSaveIncidentError(editingState, device, incident) {
  const { id, deviceId, stepId, note } = incident;
  const { status, steps, incidents } = editingState;
  const fields = listInvalidIncidentFields(incident);
  if (fields.length > 0) return { code: 'incident_invalid', details: { fields } };
  if (note.length > LIMITS.noteLength) {
    return { code: 'note_too_long', details: { limit: LIMITS.noteLength } };
  }
  if (deviceId && !device) return { code: 'device_not_found', details: { deviceId } };
  if (stepId && !findDeviceStep(steps, device, stepId)?.isFunctionalCheck) {
    return { code: 'step_not_found', details: { stepId } };
  }
  if (!isIncidentEditable(editingState, incident)) return getLockedError(status);
  const limit = LIMITS.incidentsPerInstall;
  const isOverLimit = incidents.length >= limit && !incidents.some((other) => other.id === id);
  return isOverLimit ? { code: 'too_many_incidents', details: { limit } } : null;
}

/** Lists the edits of an incident, which can change only its reason, its note and its withdrawal. */
export function listIncidentEdits(incident) {
  return listEdits(incident).map(({ reason, note, isWithdrawn, updatedAt, version, authorId }) => ({
    reason,
    note,
    isWithdrawn,
    updatedAt,
    version,
    authorId,
  }));
}

/**
 * Returns the incident that results from receiving `incident`, or null when it changes nothing. A
 * withdrawal applies at any version and is final. A finding keeps a concurrent edit as a conflict,
 * because that can describe a fault.
 * @param {Incident | undefined} stored
 * @param {Incident} incident
 * @param {string | null} [assigneeId]
 * @param {boolean} [isFromAssignee] the assignee's phone has `incident`
 */
export function mergeIncident(stored, incident, assigneeId, isFromAssignee = true) {
  if (stored?.isWithdrawn && (incident.isWithdrawn || stored.kind !== 'finding')) return null;
  const storedEdits = listIncidentEdits(stored);
  const sentEdits = listIncidentEdits(incident);
  const mergedEdits = sentEdits.reduce(
    (merged, edit) => mergeEdit(merged, edit, assigneeId),
    storedEdits,
  );
  const edits = isFromAssignee ? removeRevivedEdits(mergedEdits, sentEdits) : mergedEdits;
  const isWithdrawn = stored?.isWithdrawn || incident.isWithdrawn;
  if (edits === storedEdits && isWithdrawn === stored.isWithdrawn) return null;

  const current = edits.find((edit) => edit.isWithdrawn) ?? edits[0];
  const conflicts = edits.filter((edit) => edit !== current);
  return { ...(stored ?? incident), ...current, isWithdrawn, conflicts };
}
