import { getDeviceEvaluation } from '@repositories/readModels/localEvaluation.js';

import { selectDraftValues } from './drafts.js';
import { selectAttachments, selectIncident, selectIsIncidentEditable } from './incidents.js';

/**
 * The values of an incident's form, which are also its stored draft.
 * @typedef {object} IncidentValues
 * @property {string} id
 * @property {string} kind no other type of draft has this field
 * @property {string | null} deviceId
 * @property {string | null} reason
 * @property {string} note
 * @property {string | null} serial of a replacement, as typed
 * @property {{ reason: string | null, note: string } | null} original the stored incident when the
 *   edit began, or null for a new incident
 */

export function hasSameDetails(first, second) {
  return first.reason === second.reason && first.note.trim() === second.note.trim();
}

/**
 * Whether `values` has input that no stored incident has. A termination just after a save can
 * leave a draft that has none.
 * @param {IncidentValues} values
 */
export function selectIsIncidentUnsaved(state, installId, values) {
  const { id, kind, reason, note, serial, original } = values;
  const stored = selectIncident(state, installId, id);
  if (original) {
    return !hasSameDetails(values, original) && !(stored && hasSameDetails(values, stored));
  }
  // An early departure's form opens with its reason.
  const hasChosenReason = reason !== null && kind !== 'early_departure';
  const hasPhotos = selectAttachments(state, installId, id).length > 0;
  return !stored && (hasChosenReason || Boolean(note || serial) || hasPhotos);
}

/** @returns {IncidentValues | undefined} */
export function selectIncidentDraft(state, draftId) {
  const values = selectDraftValues(state, draftId);
  if (!values?.kind) return undefined;
  const { installId } = state.tables.drafts[draftId];
  return selectIsIncidentUnsaved(state, installId, values) ? values : undefined;
}

function selectCanSaveDraft(state, installId, values, evaluation) {
  if (values.deviceId && !evaluation) return false;
  const canReplaceUnit = Boolean(evaluation?.serial) && !evaluation.notInstalled;
  if (values.kind === 'replacement' && !canReplaceUnit) return false;
  return selectIsIncidentEditable(state, installId, values);
}

/**
 * Lists an install's incident forms that were closed with input that is neither saved nor discarded.
 * @returns {{ draftId: string, values: IncidentValues, deviceLabel?: string, canSave: boolean }[]}
 *   `deviceLabel` is undefined for the site and for a deleted device
 */
export function selectIncidentDrafts(state, installId) {
  return Object.values(state.tables.drafts)
    .filter((draft) => draft.installId === installId && selectIncidentDraft(state, draft.id))
    .map(({ id: draftId, values }) => {
      const { deviceId } = values;
      const evaluation = deviceId && getDeviceEvaluation(state.tables, installId, deviceId);
      const canSave = selectCanSaveDraft(state, installId, values, evaluation);
      return { draftId, values, deviceLabel: evaluation?.device.label, canSave };
    });
}
