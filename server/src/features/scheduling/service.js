import { randomUUID } from 'node:crypto';
import { canChangeAssignment, canChangeDevices } from '../../../domain/install-status.js';
import { LIMITS } from '../../../domain/limits.js';
import { withTransaction } from '../../infrastructure/database/transaction.js';
import { AppError, requireRecord } from '../../infrastructure/errors.js';
import { listActiveTechnicians } from '../accounts/list-queries.js';
import { recordAuditEvents } from '../audit/queries.js';
import { countDevices, insertPlannedDevices } from '../devices/queries.js';
import { assertStatus } from '../installs/access.js';
import { publishInstallStatus } from '../installs/notifications.js';
import { findInstall } from '../installs/queries.js';
import {
  insertInstalls,
  updateScheduledDate,
  updateTechnician,
} from '../installs/schedule-queries.js';
import { changeInstall } from '../installs/write.js';
import { lockSite } from '../sites/queries.js';
import { findLatestTemplate } from '../templates/queries.js';

/**
 * @typedef {{ id?: string, siteId: string, technicianId: string, scheduledDate: string,
 *   importKey?: string, devices: { equipmentType: string, label: string }[] }} InstallPlan
 */

/** Returns a function from an account id to its name, which throws unless it is an active technician. */
async function loadTechnicianNames(client) {
  const technicians = await listActiveTechnicians(client);
  const namesById = new Map(technicians.map(({ id, displayName }) => [id, displayName]));
  return (technicianId) => {
    if (!namesById.has(technicianId)) throw new AppError('technician_unavailable');
    return namesById.get(technicianId);
  };
}

function assertDeviceCount(deviceCount) {
  if (deviceCount > LIMITS.devicesPerInstall) {
    throw new AppError('too_many_devices', { limit: LIMITS.devicesPerInstall });
  }
}

/**
 * Creates installs on the newest template version, in the caller's transaction.
 * @param {InstallPlan[]} plans
 * @param {string | null} actorId
 * @returns {Promise<InstallPlan[]>} the plans, with the ids of each install and device
 */
export async function createInstalls(client, plans, actorId) {
  plans.forEach(({ devices }) => assertDeviceCount(devices.length));
  const getTechnicianName = await loadTechnicianNames(client);
  const installs = plans.map(({ id = randomUUID(), devices, ...plan }) => ({
    ...plan,
    id,
    devices: devices.map(({ equipmentType, label }) => ({
      id: randomUUID(),
      equipmentType,
      label,
    })),
  }));
  const events = installs.map(({ id: installId, technicianId }) => ({
    type: 'assigned',
    installId,
    actorId,
    detail: { text: getTechnicianName(technicianId) },
  }));
  const template = await findLatestTemplate(client);
  if (!template) throw new AppError('template_missing');

  await insertInstalls(client, installs, template.version);
  await insertPlannedDevices(client, installs);
  await recordAuditEvents(client, events);
  return installs;
}

/** @param {InstallPlan & { actorId?: string }} plan */
export async function createInstall(client, { actorId, ...plan }) {
  const [install] = await createInstalls(client, [plan], actorId);
  return install;
}

/**
 * Runs `createInstall` in its own transaction, and notifies the technician. A plan whose `id`
 * already exists is a repeated request, and creates nothing.
 * @returns {Promise<{ id: string }>}
 */
export async function assignInstall(context, plan) {
  const { id } = await withTransaction(context.pool, async (client) => {
    requireRecord(await lockSite(client, plan.siteId));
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

/** Changes the assignee. The answers and media that the server has are kept. */
export function reassignInstall(context, { technicianId, ...target }) {
  return changeInstall(context, target, async (client, install) => {
    assertStatus(install, canChangeAssignment, 'reassign it');
    if (install.technicianId === technicianId) return null;
    const getTechnicianName = await loadTechnicianNames(client);
    const detail = { text: getTechnicianName(technicianId), from: install.technicianId };
    await updateTechnician(client, install.id, technicianId);
    return { type: 'reassigned', detail };
  });
}

export function addPlannedDevice(context, { equipmentType, label, ...target }) {
  return changeInstall(context, target, async (client, install) => {
    assertStatus(install, canChangeDevices, 'add a device');
    assertDeviceCount((await countDevices(client, install.id)) + 1);
    await insertPlannedDevices(client, [{ id: install.id, devices: [{ equipmentType, label }] }]);
    return { type: 'device_added', detail: { text: label } };
  });
}
