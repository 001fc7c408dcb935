import { randomUUID } from 'node:crypto';
import { withTransaction } from '../../infrastructure/database/transaction.js';
import { AppError, assertNoError, requireRecord } from '../../infrastructure/errors.js';
import { assertUnchanged } from '../../infrastructure/stale-edits.js';
import { getTechnicianNames } from '../accounts/list-queries.js';
import { recordAuditEvents } from '../audit/queries.js';
import { insertPlannedDevices } from '../devices/planning-queries.js';
import { findInstallSummary, listInstallIds } from '../installs/list-queries.js';
import { publishInstallStatus } from '../installs/notifications.js';
import { findInstall } from '../installs/queries.js';
import { insertInstalls, listIdsSharingSite } from '../installs/schedule-queries.js';
import { changeInstall } from '../installs/write.js';
import { lockSite } from '../sites/queries.js';
import { findLatestTemplate } from '../templates/queries.js';
import {
  addCancellations,
  changeDates,
  changeTechnicians,
  removeCancellations,
} from './changes.js';
import {
  addDevices,
  assertDeviceCount,
  assertSurveyed,
  findLabelError,
} from './planned-devices.js';
import { assertPlausibleDate, mayHaveUnsyncedEdits } from './rules.js';

/**
 * @typedef {{ id?: string, siteId: string, technicianId: string | null, scheduledDate: string,
 *   followUpOfId?: string,
 *   devices: { equipmentType: string, label: string }[] }} InstallPlan
 */

/**
 * Creates installs in the caller's transaction.
 * @param {InstallPlan[]} plans
 * @param {string | null} actorId
 * @param {{ version: number, steps: object[] }} [template] defaults to the newest version
 * @returns {Promise<InstallPlan[]>} the plans, with the ids of each install and device
 */
export async function createInstalls(client, plans, actorId, template) {
  plans.forEach(({ devices }) => assertDeviceCount(devices.length));
  const namesById = await getTechnicianNames(
    client,
    plans.map(({ technicianId }) => technicianId),
  );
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
    type: technicianId ? 'assigned' : 'created',
    installId,
    actorId,
    detail: { text: namesById.get(technicianId) },
  }));
  template ??= await findLatestTemplate(client);
  if (!template) throw new AppError('template_missing');
  assertSurveyed(
    plans.flatMap(({ devices }) => devices),
    template.steps,
  );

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
 * @param {InstallPlan & { actorId: string, isDuplicateConfirmed?: boolean }} request
 * @returns {Promise<{ id: string }>}
 */
export async function assignInstall(context, { isDuplicateConfirmed, ...plan }) {
  assertPlausibleDate(plan.scheduledDate);
  assertNoError(findLabelError(plan.devices));
  const { id } = await withTransaction(context.pool, async (client) => {
    requireRecord(await lockSite(client, plan.siteId));
    const existingInstall = await findInstall(client, plan.id);
    if (existingInstall) return existingInstall;

    const activeIds = await listInstallIds(client, { view: 'active', siteId: plan.siteId }, 1);
    // Created first, so that an error in the plan is reported before the question is asked.
    const install = await createInstall(client, plan);
    if (activeIds.length > 0 && !isDuplicateConfirmed) throw new AppError('site_has_open_install');
    return install;
  });
  await publishInstallStatus(context, id);
  return { id };
}

/** @returns {Promise<boolean>} whether the date changed */
export function rescheduleInstall(context, { scheduledDate, shownValues, ...target }) {
  return changeInstall(context, target, (client, install) => {
    assertUnchanged(install, { scheduledDate }, shownValues);
    assertPlausibleDate(scheduledDate, install.scheduledDate);
    return changeDates(client, [{ install, scheduledDate }]);
  });
}

/**
 * @param {{ requiresWarning?: boolean }} change `requiresWarning` rejects the change if the assignee's
 *   phone may have unsynced edits, for a form that has not warned of that
 * @returns {Promise<boolean>} whether the assignee changed
 */
export function reassignInstall(
  context,
  { technicianId, shownValues, requiresWarning, ...target },
) {
  return changeInstall(context, target, async (client, install) => {
    if (requiresWarning && mayHaveUnsyncedEdits(await findInstallSummary(client, install.id))) {
      throw new AppError('unsynced_edits_possible');
    }
    assertUnchanged(install, { technicianId }, shownValues);
    return changeTechnicians(client, [{ install, technicianId }]);
  });
}

export function cancelInstall(context, { reason, ...target }) {
  return changeInstall(context, target, (client, install) =>
    addCancellations(client, [{ install, reason }]),
  );
}

export function undoCancellation(context, { isDuplicateConfirmed, ...target }) {
  return changeInstall(context, target, async (client, install) => {
    const isDuplicate = (await listIdsSharingSite(client, [install.id])).length > 0;
    if (install.cancelledAt && isDuplicate && !isDuplicateConfirmed) {
      throw new AppError('site_has_open_install');
    }
    return removeCancellations(client, [{ install }]);
  });
}

export function addPlannedDevice(context, { equipmentType, label, ...target }) {
  const devices = [{ equipmentType, label }];
  return changeInstall(context, target, (client, install) =>
    addDevices(client, [{ install, devices }]),
  );
}
