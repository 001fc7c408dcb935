import { applyInstallChanges } from '../installs/write.js';
import { changeDates, changeTechnicians } from '../scheduling/changes.js';
import {
  addDevices,
  planDevices,
  removePlannedDevices,
  renamePlannedDevices,
} from '../scheduling/planned-devices.js';
import { createInstalls } from '../scheduling/service.js';
import { applySiteChanges } from '../scheduling/site-changes.js';
import { getAddressKey } from '../sites/identity.js';
import { insertSites, lockSites } from '../sites/queries.js';
import { getBatches } from './batches.js';
import { upsertImportedInstalls, upsertImportedSites } from './install-queries.js';

const REMOVAL_REASON = 'No longer in the imported schedule';

/** Returns the devices of a new install's row. */
export function planRowDevices({ deviceLists }) {
  return Object.entries(deviceLists).flatMap(([equipmentType, { count, names }]) =>
    planDevices(equipmentType, count, names),
  );
}

function toInstallPlan(row) {
  const { site, technician, values } = row;
  return {
    siteId: site.id,
    technicianId: technician?.id ?? null,
    scheduledDate: values.scheduledDate,
    devices: planRowDevices(row),
  };
}

/**
 * Returns the arguments of each kind of change.
 * @param {object[]} installs the locked installs of `rows`
 */
function groupInstallChanges(rows, installs) {
  const installsById = new Map(installs.map((install) => [install.id, install]));
  const changes = { dates: [], technicians: [], removals: [], labels: [], additions: [] };
  for (const {
    install: { id: installId },
    installChanges,
    technician,
  } of rows) {
    const install = installsById.get(installId);
    const { scheduledDate, technicianEmail, devices } = installChanges;
    if (scheduledDate) changes.dates.push({ install, scheduledDate });
    if (technicianEmail !== undefined) {
      changes.technicians.push({ install, technicianId: technician?.id ?? null });
    }
    for (const { id: deviceId } of devices.flatMap(({ removed }) => removed)) {
      changes.removals.push({ installId, deviceId, reason: REMOVAL_REASON });
    }
    for (const { id: deviceId, label } of devices.flatMap(({ renamed }) => renamed)) {
      changes.labels.push({ installId, deviceId, label });
    }
    const addedDevices = devices.flatMap(({ added }) => added);
    if (addedDevices.length > 0) changes.additions.push({ install, devices: addedDevices });
  }
  return changes;
}

function updateInstalls(client, rows, actorId) {
  const installIds = rows.map(({ install }) => install.id);
  return applyInstallChanges(client, { installIds, actorId }, async (_client, installs) => {
    const changes = groupInstallChanges(rows, installs);
    // Removals come before additions, so that no install exceeds its device limit.
    return [
      ...(await changeDates(client, changes.dates)),
      ...(await changeTechnicians(client, changes.technicians)),
      ...(await removePlannedDevices(client, changes.removals)),
      ...(await renamePlannedDevices(client, changes.labels)),
      ...(await addDevices(client, changes.additions)),
    ];
  });
}

/** @returns {Promise<string[]>} the ids of the sites' installs */
async function updateSites(client, rows, actorId) {
  const changesById = new Map(rows.map(({ site, siteChanges }) => [site.id, siteChanges]));
  const storedSites = await lockSites(client, [...changesById.keys()]);
  const sites = storedSites.map((site) => ({ ...site, ...changesById.get(site.id) }));
  return applySiteChanges(client, sites, actorId);
}

/** Stores what the file says, against which the next import finds its changes. */
async function recordImportedValues(client, rows) {
  const sites = rows.filter((row) => row.hasSiteDetails).map((row) => row.site);
  await upsertImportedSites(
    client,
    sites.map(({ id, imported, fields }) => ({
      siteId: id,
      addressKey: getAddressKey(fields),
      fields: { ...imported, ...fields },
    })),
  );
  await upsertImportedInstalls(
    client,
    rows.map(({ install, values, deviceLists }) => ({
      installId: install.id,
      scheduledDate: values.scheduledDate,
      technicianEmail: values.technicianEmail,
      deviceLists: { ...install.known?.deviceLists, ...deviceLists },
    })),
  );
}

/**
 * Applies the planned rows in the caller's transaction.
 * @returns {Promise<{ installIds: string[] }>} the installs to announce to phones
 */
export async function applyInstallRows(client, plannedRows, { actorId }) {
  const rows = plannedRows.filter((row) => row.action !== 'refuse');
  const newSites = new Set(rows.map((row) => row.site).filter((site) => !site.stored));
  for (const batch of getBatches([...newSites])) {
    await insertSites(
      client,
      batch.map(({ id, fields }) => ({ id, ...fields })),
    );
  }

  // One event makes a phone pull its whole list, so one install stands for each technician's.
  const installIdsByRecipient = new Map();
  for (const batch of getBatches(rows.filter((row) => row.action === 'add'))) {
    const installs = await createInstalls(client, batch.map(toInstallPlan), actorId);
    for (const [index, install] of installs.entries()) {
      batch[index].install = install;
      installIdsByRecipient.set(install.technicianId, install.id);
    }
  }
  for (const batch of getBatches(rows.filter(({ action }) => action === 'update'))) {
    await updateInstalls(client, batch, actorId);
    for (const { install, installChanges } of batch) {
      installIdsByRecipient.set(install.technicianEmail, install.id);
      const { technicianEmail: newEmail } = installChanges;
      if (newEmail) installIdsByRecipient.set(newEmail, install.id);
    }
  }
  for (const batch of getBatches(rows.filter((row) => row.siteChanges))) {
    const installIds = await updateSites(client, batch, actorId);
    installIds.forEach((installId) => installIdsByRecipient.set(installId, installId));
  }
  for (const batch of getBatches(rows)) await recordImportedValues(client, batch);
  return { installIds: [...new Set(installIdsByRecipient.values())] };
}
