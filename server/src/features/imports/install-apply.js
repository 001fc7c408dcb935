import { applyInstallChange } from '../installs/write.js';
import { changeDate, changeTechnician } from '../scheduling/changes.js';
import {
  addDevices,
  planDevices,
  removePlannedDevice,
  renamePlannedDevice,
} from '../scheduling/planned-devices.js';
import { createInstalls } from '../scheduling/service.js';
import { applySiteChange } from '../scheduling/site-changes.js';
import { getAddressKey } from '../sites/identity.js';
import { insertSites, lockSite } from '../sites/queries.js';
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

/** Removals come first, so that the install never exceeds its device limit. */
function listInstallChanges({ installChanges, technician }) {
  const { scheduledDate, technicianEmail, devices } = installChanges;
  const addedDevices = devices.flatMap(({ added }) => added);
  return [
    scheduledDate && changeDate(scheduledDate),
    technicianEmail !== undefined && changeTechnician(technician?.id ?? null),
    ...devices
      .flatMap(({ removed }) => removed)
      .map(({ id }) => removePlannedDevice(id, REMOVAL_REASON)),
    ...devices.flatMap(({ renamed }) => renamed).map(renamePlannedDevice),
    addedDevices.length > 0 && addDevices(addedDevices),
  ].filter(Boolean);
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
  for (const row of rows.filter(({ action }) => action === 'update')) {
    const { id: installId, technicianEmail } = row.install;
    await applyInstallChange(client, { installId, actorId }, ...listInstallChanges(row));
    installIdsByRecipient.set(technicianEmail, installId);
    const { technicianEmail: newEmail } = row.installChanges;
    if (newEmail) installIdsByRecipient.set(newEmail, installId);
  }
  for (const { site, siteChanges } of rows.filter((row) => row.siteChanges)) {
    const fields = { ...(await lockSite(client, site.id)), ...siteChanges };
    const installIds = await applySiteChange(client, { siteId: site.id, actorId, fields });
    installIds.forEach((installId) => installIdsByRecipient.set(installId, installId));
  }
  for (const batch of getBatches(rows)) await recordImportedValues(client, batch);
  return { installIds: [...new Set(installIdsByRecipient.values())] };
}
