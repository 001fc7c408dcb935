import { isDeepStrictEqual } from 'node:util';
import { EQUIPMENT_TYPES, listSurveyedTypes } from '../../../domain/equipment.js';
import { isInstallActive } from '../../../domain/install-status.js';
import { LIMITS } from '../../../domain/limits.js';
import { STATUS_LABELS } from '../../infrastructure/labels.js';
import { listActiveTechnicians } from '../accounts/list-queries.js';
import { findLabelError } from '../scheduling/planned-devices.js';
import { isPlausibleDate, mayHaveUnsyncedEdits } from '../scheduling/rules.js';
import { lockSiteIdentities } from '../sites/queries.js';
import { findTemplate } from '../templates/queries.js';
import { getPatternWarning } from '../templates/unsafe-patterns.js';
import { getBatches } from './batches.js';
import { applyInstallRows, planRowDevices } from './install-apply.js';
import { planInstallChanges } from './install-changes.js';
import { INSTALL_COLUMNS } from './install-columns.js';
import { isChangeable, matchInstalls } from './install-matching.js';
import { listInstallsOfSites, lockInstallsOfSites } from './install-queries.js';
import { readInstallTable } from './install-rows.js';
import { createProblem } from './problem-list.js';
import { matchSites, planSiteChanges } from './site-matching.js';

/** Returns one row of a site for each date. */
function getDistinctRows(site, table) {
  const getVisit = ({ values, deviceLists }) => [values.technicianEmail, deviceLists];
  const rowsByDate = new Map();
  for (const row of site.rows) {
    const firstRow = rowsByDate.get(row.values.scheduledDate);
    if (!firstRow) {
      rowsByDate.set(row.values.scheduledDate, row);
    } else if (isDeepStrictEqual(getVisit(firstRow), getVisit(row))) {
      const message = `This repeats row ${firstRow.rowNumber}, and is imported once.`;
      table.warnings.add(createProblem(table, row, null, message));
    } else {
      const message = `Row ${firstRow.rowNumber} has the same site and date, with other details. Merge the two rows, or change one date.`;
      table.errors.add(createProblem(table, row, 'scheduledDate', message));
    }
  }
  return [...rowsByDate.values()];
}

function countListedDevices({ deviceCounts }) {
  return Object.values(deviceCounts).reduce((sum, count) => sum + count);
}

function describeDeviceExcess(deviceCount) {
  return `This install has ${deviceCount} devices. The limit is ${LIMITS.devicesPerInstall}.`;
}

function countResultingDevices({ install, installChanges, values }) {
  if (!install) return countListedDevices(values);
  return installChanges.devices.reduce(
    (sum, { added, removed }) => sum + added.length - removed.length,
    install.devices.length,
  );
}

function listAddedTypes({ install, installChanges, values }) {
  return install
    ? installChanges.devices.flatMap(({ added }) => added[0]?.equipmentType ?? [])
    : EQUIPMENT_TYPES.filter((type) => values.deviceCounts[type] > 0);
}

function findRowLabelError(row) {
  if (!row.install) return findLabelError(planRowDevices(row));
  const changes = row.installChanges.devices;
  const replacedIds = changes
    .flatMap(({ removed, renamed }) => [...removed, ...renamed])
    .map(({ id }) => id);
  return findLabelError(
    changes.flatMap(({ renamed, added }) => [...renamed, ...added]),
    row.install.devices.filter(({ id }) => !replacedIds.includes(id)),
  );
}

/** Yields `[column key, message]` for each reason why a row cannot be added or applied. */
function* findRowErrors(row, template) {
  const { technicianEmail, scheduledDate } = row.installChanges ?? row.values;
  // The technician of an earlier import may have left since, so only a new assignment is checked.
  if (technicianEmail && !row.technician) {
    const message = `No active technician has the address ${technicianEmail}. Correct it, or invite them first.`;
    yield ['technicianEmail', message];
  }
  if (row.install && scheduledDate && !isPlausibleDate(scheduledDate, row.install.scheduledDate)) {
    yield ['scheduledDate', `${scheduledDate} is far from the present date. Check its year.`];
  }
  const deviceCount = countResultingDevices(row);
  if (deviceCount > LIMITS.devicesPerInstall) {
    yield [null, describeDeviceExcess(deviceCount)];
  }
  const labelError = findRowLabelError(row);
  if (labelError) yield [null, labelError.message];
  const surveyedTypes = listSurveyedTypes(template.steps);
  for (const type of listAddedTypes(row).filter((each) => !surveyedTypes.includes(each))) {
    yield [type, 'This equipment type has no published survey. Publish one, or clear the cell.'];
  }
}

function takesWorkFromPhone({ install, installChanges: { technicianEmail, devices } }) {
  const hasRemoval = devices.some(({ removed }) => removed.length > 0);
  return mayHaveUnsyncedEdits(install) && (technicianEmail !== undefined || hasRemoval);
}

/** Yields `[column key, message]` for each thing to check in a row that is added or applied. */
function* findRowWarnings(row, medianDate) {
  const { scheduledDate } = row.values;
  if (!row.install && !isPlausibleDate(scheduledDate, medianDate)) {
    yield ['scheduledDate', `${scheduledDate} is far from the file’s other dates. Check its year.`];
  }
  if (row.install && takesWorkFromPhone(row)) {
    const message = `This install is already on the phone of ${row.install.technicianEmail}, and work may be under way. The phone shows the change at its next sync.`;
    yield [null, message];
  }
  if (countResultingDevices(row) === 0) {
    yield [null, 'This install has no devices. The technician can add them on site.'];
  }
}

function getMedianDate(rows) {
  const dates = rows.map(({ values }) => values.scheduledDate).sort();
  return dates[Math.floor(dates.length / 2)];
}

function describeLockedInstall({ status, isCancelled, scheduledDate }) {
  const state = isCancelled ? 'cancelled' : STATUS_LABELS[status].toLowerCase();
  const advice =
    isInstallActive(status) && !isCancelled
      ? 'Change it on its own page.'
      : 'For a further visit, keep a row with its date and add another.';
  return `The install of ${scheduledDate} is ${state}, so it stays as it is. ${advice}`;
}

function planRow(row, table, { template, medianDate }) {
  // Planning creates an object for each device, and a count can be a misplaced phone number.
  const listedCount = countListedDevices(row.values);
  if (listedCount > LIMITS.devicesPerInstall) {
    table.errors.add(createProblem(table, row, null, describeDeviceExcess(listedCount)));
    return { action: 'refuse' };
  }
  if (row.install) planInstallChanges(row);
  if (row.install && row.changes.length === 0) return { action: 'skip' };
  if (row.install && !isChangeable(row.install)) {
    return { action: 'refuse', reason: describeLockedInstall(row.install) };
  }
  for (const [key, message] of findRowErrors(row, template)) {
    table.errors.add(createProblem(table, row, key, message));
  }
  for (const [key, message] of findRowWarnings(row, medianDate)) {
    table.warnings.add(createProblem(table, row, key, message));
  }
  return { action: row.install ? 'update' : 'add' };
}

/** The first row of a site that is not refused carries the changes to the site's own details. */
function planSiteDetails(site, rows, table) {
  const row = rows.find(({ action }) => action !== 'refuse');
  if (!row) return;
  row.hasSiteDetails = true;
  if (site.stored) planSiteChanges(site, row, table);
  if (row.action === 'skip' && row.changes.length > 0) row.action = 'update';
}

async function loadInstallsBySiteId(client, sites, isLocking) {
  const installsBySiteId = new Map(sites.map(({ id }) => [id, []]));
  const storedIds = sites.filter((site) => site.stored).map(({ id }) => id);
  if (isLocking) await lockInstallsOfSites(client, storedIds);
  for (const install of await listInstallsOfSites(client, storedIds)) {
    installsBySiteId.get(install.siteId).push(install);
  }
  return installsBySiteId;
}

/** @type {import('./service.js').Importer} */
export const installImporter = {
  columns: INSTALL_COLUMNS,
  auditEventType: 'installs_imported',
  needsTemplate: true,
  acquireLock: lockSiteIdentities,
  applyImport: applyInstallRows,

  async planImport(client, content, options) {
    const table = await readInstallTable(content, options);
    const technicians = await listActiveTechnicians(client);
    const techniciansByEmail = new Map(technicians.map((account) => [account.email, account]));
    const templatesByVersion = { [options.template.version]: options.template };
    const medianDate = getMedianDate(table.rows);
    const plannedRows = [];
    const message = getPatternWarning(options.template.steps);
    if (message) table.warnings.add({ rowNumber: null, column: null, message });

    for (const sites of getBatches(await matchSites(client, table))) {
      const installsBySiteId = await loadInstallsBySiteId(client, sites, options.isLocking);
      for (const site of sites) {
        const rows = getDistinctRows(site, table);
        matchInstalls(rows, installsBySiteId.get(site.id));
        for (const row of rows) {
          row.technician = techniciansByEmail.get(row.values.technicianEmail);
          row.isNewSite = !site.stored;
          const version = row.install?.templateVersion ?? options.template.version;
          templatesByVersion[version] ??= await findTemplate(client, version);
          Object.assign(
            row,
            planRow(row, table, { template: templatesByVersion[version], medianDate }),
          );
          plannedRows.push(row);
        }
        planSiteDetails(site, rows, table);
      }
    }
    plannedRows.sort((first, second) => first.rowNumber - second.rowNumber);
    return { ...table, rows: plannedRows };
  },
};
