import { hasReturnFlag, isStepEditable } from './editing.js';
import { isInstallOpen, isInstallReturned } from './install-status.js';
import { LIMITS } from './limits.js';
import { findDeviceStep } from './steps.js';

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
 * @property {number} version one more than the version that its author saw
 * @property {string} recordedAt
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

/** Returns the newest, because two phones can each record one. */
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
  if (!isIncidentEditable(editingState, incident)) {
    return { code: isInstallOpen(status) ? 'step_not_editable' : 'install_read_only' };
  }
  const limit = LIMITS.incidentsPerInstall;
  const isOverLimit = incidents.length >= limit && !incidents.some((other) => other.id === id);
  return isOverLimit ? { code: 'too_many_incidents', details: { limit } } : null;
}

/**
 * Returns the incident that results from receiving `incident`, or null when it changes nothing. Only
 * the reason, the note and the withdrawal can change, and a withdrawal applies at any version.
 * @param {Incident | undefined} stored
 * @param {Incident} incident
 */
export function mergeIncident(stored, incident) {
  if (!stored) return incident;
  if (stored.isWithdrawn) return null;
  if (incident.version < stored.version) {
    return incident.isWithdrawn ? { ...stored, isWithdrawn: true } : null;
  }
  const { reason, note, isWithdrawn, version } = incident;
  const edit = { reason, note, isWithdrawn, version };
  const isChanged = Object.keys(edit).some((field) => edit[field] !== stored[field]);
  return isChanged ? { ...stored, ...edit } : null;
}

/** Returns whether `stored` is `incident`, or a state of it that replaces it. */
export function includesIncident(stored, incident) {
  return stored.isWithdrawn || (!incident.isWithdrawn && stored.version >= incident.version);
}
