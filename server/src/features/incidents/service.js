import {
  findSaveIncidentError,
  INCIDENT_DEFAULTS,
  mergeIncident,
} from '../../../domain/incidents.js';
import { AppError, assertNoError } from '../../infrastructure/errors.js';
import { recordAuditEvent } from '../audit/queries.js';
import { resetCommissioning } from '../devices/commission-queries.js';
import { findDevice, findDeviceState } from '../devices/queries.js';
import { getEditingState } from '../installs/access.js';
import { listIncidents } from '../installs/incident-queries.js';
import { withInstallWrite } from '../installs/write.js';
import { markSerialFaulty } from '../registry/faults.js';
import { describeIncidentEvent } from './events.js';
import { upsertIncident } from './queries.js';

const IDENTITY_FIELDS = ['kind', 'deviceId', 'stepId'];

/**
 * Applies what a new incident does to its device. A device that was left out releases its serial
 * even if that was undone before it arrived, because the phone has shown it as released.
 */
async function applyToDevice(client, device, { kind, reason, previousSerial }) {
  const isReplacement = kind === 'replacement';
  if (kind === 'not_installed' || (isReplacement && device.serial === previousSerial)) {
    await resetCommissioning(client, device.installId, [device.id]);
  }
  if (isReplacement) {
    const { equipmentType } = device;
    await markSerialFaulty(client, { serial: previousSerial, equipmentType, reason });
  }
}

/**
 * Stores an incident within a technician's write. One of a deleted device has no effect.
 * @param {import('../installs/write.js').InstallWrite} write
 * @param {object} fields the API's IncidentRequest, with the incident's `id`
 */
export async function applyIncident(context, write, authorId, fields) {
  const { client, install } = write;
  const received = { ...INCIDENT_DEFAULTS, ...fields };
  const { deviceId } = received;
  if (deviceId && (await findDeviceState(client, install.id, deviceId))?.isRemoved) return;

  const incidents = await listIncidents(client, install.id);
  const stored = incidents.find(({ id }) => id === received.id);
  if (stored && IDENTITY_FIELDS.some((field) => stored[field] !== received[field])) {
    throw new AppError('id_conflict', { field: 'incidentId' });
  }
  const incident = mergeIncident(stored, received);
  if (!incident) return;

  const device = deviceId && (await findDevice(client, install.id, deviceId));
  const editingState = { ...(await getEditingState(context, client, install)), incidents };
  assertNoError(findSaveIncidentError(editingState, device, incident));

  await upsertIncident(client, { installId: install.id, authorId }, incident);
  if (!stored && device) await applyToDevice(client, device, incident);
  // A technician who could not get in has not started the install.
  await (incident.kind === 'early_departure' ? write.markChanged() : write.markEdited());

  const event = describeIncidentEvent({ stored, incident, device });
  if (event) await recordAuditEvent(client, { ...event, installId: install.id, actorId: authorId });
}

export function saveIncident(context, requestContext, fields) {
  return withInstallWrite(context, requestContext, async (write) => {
    if (!write.isReplay) await applyIncident(context, write, requestContext.accountId, fields);
    return {};
  });
}
