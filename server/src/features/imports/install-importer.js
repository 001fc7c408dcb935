import { createHash, randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { EQUIPMENT_TYPES } from '../../../domain/equipment.js';
import { LIMITS } from '../../../domain/limits.js';
import { getDefaultDeviceLabel } from '../../infrastructure/labels.js';
import { listActiveTechnicians } from '../accounts/list-queries.js';
import { linkImportKeys } from '../installs/schedule-queries.js';
import { createInstalls } from '../scheduling/service.js';
import { insertSites, lockSiteIdentities } from '../sites/queries.js';
import { getBatches } from './batches.js';
import { createInstallColumns } from './install-columns.js';
import { findExistingRecords } from './install-queries.js';
import { createProblem } from './problem-list.js';
import { readTable, UnreadableFileError } from './table.js';

function getSiteKey({ name, addressLine, city }) {
  return [name, addressLine, city].join('\n').toLowerCase();
}

/** Identifies a row by its site and date in the file. Later edits in the office do not change it. */
function getImportKey({ site, scheduledDate }) {
  return createHash('sha256')
    .update(`${getSiteKey(site)}\n${scheduledDate}`)
    .digest('base64url');
}

function toValues(row) {
  const { name, addressLine, city, contactName, contactPhone = null, accessNotes = null } = row;
  return {
    site: { name, addressLine, city, contactName, contactPhone, accessNotes },
    scheduledDate: row.scheduledDate,
    technicianEmail: row.technicianEmail,
    deviceCounts: Object.fromEntries(EQUIPMENT_TYPES.map((type) => [type, row[type] ?? 0])),
  };
}

/** Returns one row for each site and date. */
function getDistinctRows(table) {
  const rowsByImportKey = new Map();
  for (const tableRow of table.rows) {
    const values = toValues(tableRow);
    const importKey = getImportKey(values);
    const firstRow = rowsByImportKey.get(importKey);
    if (!firstRow) {
      rowsByImportKey.set(importKey, { rowNumber: tableRow.rowNumber, values, importKey });
    } else if (isDeepStrictEqual(firstRow.values, values)) {
      const message = `This repeats row ${firstRow.rowNumber}, and is imported once.`;
      table.warnings.add(createProblem(table, tableRow, null, message));
    } else {
      const message = `Row ${firstRow.rowNumber} has the same site and date, with other details. Merge the two rows, or change one date.`;
      table.errors.add(createProblem(table, tableRow, 'scheduledDate', message));
    }
  }
  return [...rowsByImportKey.values()];
}

function checkDeviceCounts(row, table, template) {
  const { deviceCounts } = row.values;
  const deviceCount = Object.values(deviceCounts).reduce((sum, count) => sum + count);
  if (deviceCount > LIMITS.devicesPerInstall) {
    const message = `This install has ${deviceCount} devices. The limit is ${LIMITS.devicesPerInstall}.`;
    table.errors.add(createProblem(table, row, null, message));
  }
  if (deviceCount === 0) {
    const message = 'This install has no devices. The technician can add them on site.';
    table.warnings.add(createProblem(table, row, null, message));
  }
  for (const type of EQUIPMENT_TYPES.filter((each) => deviceCounts[each] > 0)) {
    if (!template.steps.some((step) => step.equipmentType === type)) {
      const message = 'The published templates have no steps for this equipment type.';
      table.errors.add(createProblem(table, row, type, message));
    }
  }
}

function assignTechnician(row, table, techniciansByEmail) {
  const { technicianEmail } = row.values;
  row.technician = techniciansByEmail.get(technicianEmail);
  if (!row.technician) {
    const message = `No active technician has the address ${technicianEmail}. Correct it, or invite them first.`;
    table.errors.add(createProblem(table, row, 'technicianEmail', message));
  }
}

/** The first row of a new site creates it. An import never edits a site. */
function assignSite(row, table, newSitesByKey) {
  const { site } = row.values;
  const knownSite = row.existingSite ?? newSitesByKey.get(getSiteKey(site));
  row.siteId = knownSite?.id ?? randomUUID();
  row.isNewSite = !knownSite;
  if (!knownSite) {
    newSitesByKey.set(getSiteKey(site), { ...site, id: row.siteId });
    return;
  }
  const changedKey = ['contactName', 'contactPhone', 'accessNotes'].find(
    (key) => site[key] !== null && site[key] !== knownSite[key],
  );
  if (changedKey) {
    const message = `${site.name} already has other details, which stay. To change them, edit the site.`;
    table.warnings.add(createProblem(table, row, changedKey, message));
  }
}

function toInstallPlan({ siteId, importKey, technician, values: { scheduledDate, deviceCounts } }) {
  const devices = Object.entries(deviceCounts).flatMap(([equipmentType, length]) =>
    Array.from({ length }, (_, index) => ({
      equipmentType,
      label: getDefaultDeviceLabel(equipmentType, index + 1),
    })),
  );
  return { siteId, importKey, technicianId: technician.id, scheduledDate, devices };
}

/** @type {import('./service.js').Importer} */
export const installImporter = {
  auditEventType: 'installs_imported',
  acquireLock: lockSiteIdentities,

  async planImport(client, content, template) {
    const table = await readTable(content, createInstallColumns(new Date()));
    if (!EQUIPMENT_TYPES.some((type) => type in table.columnNames)) {
      throw new UnreadableFileError(
        'The header row has no device column, such as “Thermostats”. Compare it with the sample file.',
      );
    }
    const rows = getDistinctRows(table);
    const technicians = await listActiveTechnicians(client);
    const techniciansByEmail = new Map(technicians.map((account) => [account.email, account]));
    const newSitesByKey = new Map();

    for (const batch of getBatches(rows)) {
      const existingRecords = await findExistingRecords(client, batch);
      batch.forEach((row, index) => {
        Object.assign(row, existingRecords[index]);
        row.action = row.existingInstallId ? 'skip' : 'add';
        // The technician of an imported row may have left since, so only new rows are checked.
        if (row.action === 'skip') return;
        checkDeviceCounts(row, table, template);
        assignTechnician(row, table, techniciansByEmail);
        assignSite(row, table, newSitesByKey);
      });
    }
    return { ...table, rows };
  },

  async applyImport(client, rows, { actorId }) {
    const notifiedInstallIds = new Map();
    for (const batch of getBatches(rows)) {
      const newRows = batch.filter((row) => row.action === 'add');
      const links = batch
        .filter((row) => row.action === 'skip')
        .map((row) => ({ installId: row.existingInstallId, importKey: row.importKey }));
      const sites = newRows
        .filter((row) => row.isNewSite)
        .map((row) => ({ ...row.values.site, id: row.siteId }));
      await linkImportKeys(client, links);
      await insertSites(client, sites);
      const installs = await createInstalls(client, newRows.map(toInstallPlan), actorId);
      for (const { technicianId, id } of installs) notifiedInstallIds.set(technicianId, id);
    }
    // One event makes a phone pull its whole list, so each technician gets one.
    return [...notifiedInstallIds.values()];
  },
};
