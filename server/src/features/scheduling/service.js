import { canChangeDevices } from '../../../domain/editing.js';
import { LIMITS } from '../../../domain/limits.js';
import { withTransaction } from '../../infrastructure/database/transaction.js';
import { AppError, requireRecord } from '../../infrastructure/errors.js';
import { findActiveTechnician } from '../accounts/list-queries.js';
import { recordAuditEvent } from '../audit/queries.js';
import { countDevices, insertPlannedDevices } from '../devices/queries.js';
import { assertStatus } from '../installs/access.js';
import { publishInstallStatus } from '../installs/notifications.js';
import { findInstall } from '../installs/queries.js';
import {
  insertInstall,
  updateScheduledDate,
  updateTechnician,
} from '../installs/schedule-queries.js';
import { changeInstall } from '../installs/write.js';
import { findSite, lockSite } from '../sites/queries.js';
import { canChangeAssignment } from './rules.js';

async function requireTechnician(client, technicianId) {
  const technician = await findActiveTechnician(client, technicianId);
  if (!technician) throw new AppError('technician_unavailable');
  return technician;
}

function assertDeviceCount(deviceCount) {
  if (deviceCount > LIMITS.devicesPerInstall) {
    throw new AppError('too_many_devices', { limit: LIMITS.devicesPerInstall });
  }
}

/**
 * Creates an install on the newest template version, in the caller's transaction.
 * @param {{ siteId: string, technicianId: string, scheduledDate: string, actorId?: string,
 *   id?: string, devices: { equipmentType: string, label: string }[] }} plan
 * @returns {Promise<{ id: string, devices: { id: string, equipmentType: string, label: string }[] }>}
 */
export async function createInstall(client, { devices, actorId, ...assignment }) {
  assertDeviceCount(devices.length);
  requireRecord(await findSite(client, assignment.siteId));
  const technician = await requireTechnician(client, assignment.technicianId);
  const installId = await insertInstall(client, assignment);
  if (!installId) throw new AppError('template_missing');

  const detail = { text: technician.displayName };
  await recordAuditEvent(client, { type: 'assigned', installId, actorId, detail });
  return { id: installId, devices: await insertPlannedDevices(client, installId, devices) };
}

/**
 * Runs `createInstall` in its own transaction, and notifies the technician. A plan whose `id`
 * already exists is a repeated request, and creates nothing.
 * @returns {Promise<{ id: string }>}
 */
export async function assignInstall(context, plan) {
  const { id } = await withTransaction(context.pool, async (client) => {
    await lockSite(client, plan.siteId);
    return (await findInstall(client, plan.id)) ?? createInstall(client, plan);
  });
  await publishInstallStatus(context, id);
  return { id };
}

export function rescheduleInstall(context, { scheduledDate, ...target }) {
  return changeInstall(context, target, async (client, install) => {
    assertStatus(install, canChangeAssignment, 'reschedule it');
    if (install.scheduledDate === scheduledDate) return null;
    await updateScheduledDate(client, install.id, scheduledDate);
    return { type: 'rescheduled', detail: { text: scheduledDate, from: install.scheduledDate } };
  });
}

/** Work that has reached the server stays with the install. */
export function reassignInstall(context, { technicianId, ...target }) {
  return changeInstall(context, target, async (client, install) => {
    assertStatus(install, canChangeAssignment, 'reassign it');
    if (install.technicianId === technicianId) return null;
    const technician = await requireTechnician(client, technicianId);
    await updateTechnician(client, install.id, technicianId);
    const detail = { text: technician.displayName, from: install.technicianId };
    return { type: 'reassigned', detail };
  });
}

export function addPlannedDevice(context, { equipmentType, label, ...target }) {
  return changeInstall(context, target, async (client, install) => {
    assertStatus(install, canChangeDevices, 'add a device');
    assertDeviceCount((await countDevices(client, install.id)) + 1);
    await insertPlannedDevices(client, install.id, [{ equipmentType, label }]);
    return { type: 'device_added', detail: { text: label } };
  });
}
