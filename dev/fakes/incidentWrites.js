import {
  findAddAttachmentError,
  findDeleteAttachmentError,
  listAttachmentsOf,
} from '@domain/attachments.js';
import { NOT_COMMISSIONED } from '@domain/commissioning.js';
import {
  findActiveIncident,
  findSaveIncidentError,
  INCIDENT_DEFAULTS,
  listActiveIncidents,
  mergeIncident,
} from '@domain/incidents.js';
import { getMediaKey } from '@domain/media-key.js';

import { findDevice, getEditingState, markEdited, omitId, throwIfError } from './bundleEdits.js';

const getOwner = ({ install, incidents }, ownerId) => ({
  status: install.status,
  isIncident: incidents.some(({ id }) => id === ownerId),
});

export function saveIncident(bundle, request) {
  const stored = bundle.incidents.find(({ id }) => id === request.incident.id);
  const incident = mergeIncident(stored, { ...INCIDENT_DEFAULTS, ...request.incident });
  if (!incident) return;
  const device = findDevice(bundle, incident.deviceId);
  throwIfError(findSaveIncidentError(getEditingState(bundle), device, incident));

  if (stored) Object.assign(stored, incident);
  else bundle.incidents.push(incident);
  if (!stored && ['not_installed', 'replacement'].includes(incident.kind)) {
    Object.assign(device, NOT_COMMISSIONED);
  }
  bundle.install.earlyDeparture = findActiveIncident(bundle.incidents, 'early_departure');
  if (incident.kind === 'early_departure') bundle.install.revision += 1;
  else markEdited(bundle);
}

export function uploadAttachment(bundle, { installId, mediaId: id, ownerId, bytes, takenAt }) {
  const remoteKey = getMediaKey(installId, id);
  const attachment = { id, ownerId, remoteKey, bytes, takenAt };
  const attachments = [...omitId(bundle.attachments, id), attachment];
  const { length } = listAttachmentsOf(attachments, ownerId);
  throwIfError(findAddAttachmentError(getOwner(bundle, ownerId), length));
  bundle.attachments = attachments;
  bundle.install.revision += 1;
  return { remoteKey, outcome: 'applied' };
}

export function deleteAttachment(bundle, { id, ownerId }) {
  throwIfError(findDeleteAttachmentError(getOwner(bundle, ownerId)));
  bundle.attachments = omitId(bundle.attachments, id);
  bundle.install.revision += 1;
}

export function withdrawEarlyDepartures({ install, incidents }) {
  for (const incident of listActiveIncidents(incidents, 'early_departure'))
    incident.isWithdrawn = true;
  install.earlyDeparture = null;
}
