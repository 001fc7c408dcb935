import { createSelector } from '@reduxjs/toolkit';

import { listShownAttachments } from '@domain/attachments.js';
import { findActiveIncident, isIncidentEditable } from '@domain/incidents.js';
import { getAttachments } from '@repositories/readModels/attachments.js';
import { canEditInstall, getEditingState } from '@repositories/readModels/localEvaluation.js';
import { getIncidents, getSiteIncidents } from '@repositories/readModels/localView.js';
import { getBundle, getOutboxItems } from '@repositories/storage/tables.js';

import { addUploadState } from './outbox.js';

/** Lists the photos of one incident or message, each with its upload state. */
export const selectAttachments = createSelector(
  [
    ({ tables }, installId) => getAttachments(tables, installId),
    ({ tables }, installId) => getIncidents(tables, installId),
    ({ tables }, installId) => getOutboxItems(tables, installId),
    ({ activity }) => activity.sendProgress,
    (_state, _installId, ownerId) => ownerId,
  ],
  (attachments, incidents, items, sendProgress, ownerId) =>
    listShownAttachments({ attachments, incidents }, ownerId).map((attachment) =>
      addUploadState(attachment, items, sendProgress),
    ),
);

export function selectIncident({ tables }, installId, incidentId) {
  return getIncidents(tables, installId).find(({ id }) => id === incidentId);
}

/** @param {{ kind: string, deviceId?: string | null }} incident a stored one, or one to record */
export function selectIsIncidentEditable({ tables }, installId, incident) {
  return (
    canEditInstall(tables, installId) &&
    isIncidentEditable(getEditingState(tables, installId), incident)
  );
}

/** Returns the local state once the install is downloaded, and until then the server's summary. */
export function selectEarlyDeparture({ tables }, installId) {
  return getBundle(tables, installId)
    ? findActiveIncident(getSiteIncidents(tables, installId), 'early_departure')
    : (tables.installs[installId]?.summary.earlyDeparture ?? null);
}
