import { putRow, removeRow } from './tables.js';

/**
 * Input that the technician has not sent or saved yet, stored so that it survives a termination.
 * It has no outbox item, and stays on this phone.
 * @typedef {{ id: string, installId: string, values: object }} Draft
 */

/** The id of each kind of draft, from what it is written for. */
export const DRAFT_IDS = {
  question: ({ installId, deviceId, stepId }) => `question:${installId}:${deviceId}:${stepId}`,
  message: (questionId) => `message:${questionId}`,
  flagReply: (flagId) => `flagReply:${flagId}`,
  incident: ({ installId, kind, deviceId }) => `incident:${installId}:${kind}:${deviceId}`,
  incidentEdit: (incidentId) => `incidentEdit:${incidentId}`,
  deviceLabel: (deviceId) => `deviceLabel:${deviceId}`,
  wireColor: ({ deviceId, stepId }, terminalId) => `wireColor:${deviceId}:${stepId}:${terminalId}`,
};

export function saveDraft(account, { installId, draftId, values }) {
  return account.database.update(() => [putRow('drafts', { id: draftId, installId, values })]);
}

export function deleteDraft(account, { draftId }) {
  return account.database.update(({ drafts }) =>
    drafts[draftId] ? [removeRow('drafts', drafts[draftId])] : [],
  );
}

export function getDraftRemovals(tables, installId) {
  return Object.values(tables.drafts)
    .filter((draft) => draft.installId === installId)
    .map((draft) => removeRow('drafts', draft));
}
