import {
  findSaveIncidentError,
  INCIDENT_DEFAULTS,
  isIncidentEditable,
  listDuplicateIncidents,
  mergeIncident,
} from '../../../domain/incidents.js';
import { INSTALL_STATUS } from '../../../domain/install-status.js';
import { clampToReceipt, listEdits, mergeEdit } from '../../../domain/versions.js';
import { AppError, assertNoError } from '../../infrastructure/errors.js';
import { recordAuditEvent } from '../audit/queries.js';
import { recordDeviceChanges } from '../change-feed/recording-queries.js';
import { resetCommissioning } from '../devices/commission-queries.js';
import { findDevice, findDeviceState } from '../devices/queries.js';
import { getEditingState } from '../installs/access.js';
import { getEditFields } from '../installs/edits.js';
import { listIncidents } from '../installs/incident-queries.js';
import { publishInstallStatus } from '../installs/notifications.js';
import { withInstallWrite } from '../installs/write.js';
import { markSerialFaulty } from '../registry/fault-queries.js';
import { describeIncidentEvent } from './events.js';
import { hasAnswerByAuthor, setCurrentIncident, upsertIncident } from './queries.js';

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
  await recordDeviceChanges(client, device.installId, [device.id]);
}

/** A former assignee can add to the record, but cannot undo the new assignee's work. */
async function assertOwnWork({ client, install, accountId }, stored, received) {
  const { kind, deviceId, isWithdrawn } = received;
  const assigneeWork = { installId: install.id, deviceId, authorId: install.technicianId };
  const isOtherWork = stored
    ? isWithdrawn && listEdits(stored).some(({ authorId }) => authorId !== accountId)
    : kind !== 'finding' && (await hasAnswerByAuthor(client, assigneeWork));
  if (isOtherWork) throw new AppError('install_reassigned');
}

/** Gives a request's edit, and any conflicts that it resends, the time, version and author to store. */
function toReceivedIncident(write, stored, fields) {
  const recordedAt = clampToReceipt(fields.recordedAt, write.receivedAt);
  const sent = { ...INCIDENT_DEFAULTS, updatedAt: recordedAt, ...fields, recordedAt };
  const [current, ...conflicts] = listEdits(sent).map((edit) => ({
    ...edit,
    ...getEditFields(write, listEdits(stored), edit),
  }));
  return { ...current, conflicts };
}

/** Decides between an incident and its duplicates, as between the edits of one value. */
async function rankDuplicates({ client, install }, incidents, incident) {
  const duplicates = listDuplicateIncidents(incidents, incident);
  if (incident.isWithdrawn || duplicates.length === 0) return;
  const candidates = [incident, ...duplicates];
  const [current] = candidates.reduce(
    (merged, candidate) => mergeEdit(merged, candidate, install.technicianId),
    [],
  );
  const ids = candidates.map(({ id }) => id);
  await setCurrentIncident(client, install.id, { ids, currentId: current.id });
}

/**
 * Stores an incident within a technician's write. One of a device that the office removed is stored
 * in any status, and one of a deleted device is dropped.
 * @param {import('../installs/write.js').InstallWrite} write
 * @param {object} fields the API's IncidentRequest, with the incident's `id`
 */
async function applyIncident(context, write, fields) {
  const { client, install, accountId } = write;
  const installId = install.id;
  const { deviceId = null } = fields;
  const deviceState = deviceId && (await findDeviceState(client, installId, deviceId));
  if (deviceState?.isDeleted) return;

  const incidents = await listIncidents(client, installId);
  const stored = incidents.find(({ id }) => id === fields.id);
  const received = toReceivedIncident(write, stored, fields);
  if (stored && IDENTITY_FIELDS.some((field) => stored[field] !== received[field])) {
    throw new AppError('id_conflict', { field: 'incidentId' });
  }
  const incident = mergeIncident(stored, received, install.technicianId, write.isAssignee);
  if (!incident) return;

  if (!write.isAssignee) await assertOwnWork(write, stored, received);
  const editingState = { ...(await getEditingState(context, client, install)), incidents };
  if (deviceState?.isRemoved) editingState.status = INSTALL_STATUS.IN_PROGRESS;
  for (const edit of listEdits(incident)) {
    assertNoError(findSaveIncidentError(editingState, deviceState, { ...incident, ...edit }));
  }

  await upsertIncident(client, installId, incident);
  await rankDuplicates(write, incidents, incident);
  // A technician who could not get in has not started the install.
  await (incident.kind === 'early_departure' ? write.markChanged() : write.markEdited());
  if (deviceState?.isRemoved) return;

  const device = deviceId && (await findDevice(client, installId, deviceId));
  if (!stored && device) await applyToDevice(client, device, incident);
  const event = describeIncidentEvent({ stored, incident, device });
  if (event) await recordAuditEvent(client, { ...event, installId, actorId: accountId });
}

/**
 * Gives effect to a "Can't install this device" question, which a release 1 phone sends or has left
 * in its outbox. Where the device could not be left out, it stays only a question.
 */
export async function applyRemovalRequest(context, write, { id, deviceId, text, createdAt }) {
  const { client, install, isAssignee, isReplay } = write;
  const device = deviceId && (await findDevice(client, install.id, deviceId));
  if (isReplay || !isAssignee || !device) return;

  const incident = { id, kind: 'not_installed', deviceId, reason: 'other', note: text };
  if (isIncidentEditable(await getEditingState(context, client, install), incident)) {
    await applyIncident(context, write, { ...incident, recordedAt: createdAt });
  }
}

/** Also makes the assignee's other phones pull, because an incident can undo a commissioning. */
export async function saveIncident(context, requestContext, fields) {
  const applyWrite = async (write) => {
    if (!write.isReplay) await applyIncident(context, write, fields);
    return {};
  };
  const options = { allowFormerAssignee: true };
  const result = await withInstallWrite(context, requestContext, applyWrite, options);
  const { installId, chainId } = requestContext;
  await publishInstallStatus(context, installId, { excludedChainId: chainId });
  return result;
}
