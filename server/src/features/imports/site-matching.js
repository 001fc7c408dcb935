import { createHash, randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { listSimilarSites, listSitesById } from '../sites/identity-queries.js';
import {
  findMatchingSites,
  getAddressKey,
  getFieldKey,
  hasSameAddress,
} from '../sites/identity.js';
import { getBatches } from './batches.js';
import { SITE_FIELD_LABELS } from './install-columns.js';
import { listImportedSites, listSiteIdsByImportKey } from './install-queries.js';
import { createProblem } from './problem-list.js';

const ROWS_PER_EVENT_LOOP_TURN = 500;
const FREE_TEXT_FIELDS = ['contactName', 'contactPhone', 'accessNotes'];

/**
 * @typedef {object} PlannedSite
 * @property {string} id
 * @property {object | null} stored The site as it is now; `null` for a new one.
 * @property {object} imported What the last import said about it.
 * @property {object} fields What this file says: for each field, the first cell that is not empty.
 * @property {object[]} rows
 */

/** The key under which installs that predate `imported_sites` recorded their row. */
function getImportKey({ site, scheduledDate }) {
  const text = [site.name, site.addressLine, site.city, scheduledDate].join('\n').toLowerCase();
  return createHash('sha256').update(text).digest('base64url');
}

/** Loads the sites that a row may mean, also under the name that an earlier import gave them. */
async function loadSites(client, rows) {
  const sitesById = new Map();
  for (const batch of getBatches(rows)) {
    const fileSites = batch.map((row) => row.values.site);
    const storedSites = await listSimilarSites(client, fileSites);
    const importedById = new Map();
    const importKeys = batch.map((row) => getImportKey(row.values));
    for (const { siteId, index } of await listSiteIdsByImportKey(client, importKeys)) {
      const { name, addressLine, city } = fileSites[index];
      importedById.set(siteId, { name, addressLine, city });
    }
    const siteIds = new Set(storedSites.map(({ id }) => id));
    const lookup = { siteIds: [...siteIds], addressKeys: fileSites.map(getAddressKey) };
    for (const { siteId, fields } of await listImportedSites(client, lookup)) {
      importedById.set(siteId, fields);
    }
    const renamedIds = [...importedById.keys()].filter((id) => !siteIds.has(id));
    for (const stored of [...storedSites, ...(await listSitesById(client, renamedIds))]) {
      const imported = importedById.get(stored.id) ?? {};
      sitesById.set(stored.id, { id: stored.id, stored, imported, fields: {}, rows: [] });
    }
  }
  return [...sitesById.values()];
}

/** Returns the field sets by which a site is recognized. Once a row has it, only the file's count. */
function getIdentities(site) {
  const sources = site.rows.length > 0 ? [site.fields] : [{}, site.imported];
  return sources.map((fields) => ({ ...site.stored, ...fields, site }));
}

function createSiteIndex(sites) {
  const sitesByKey = new Map();
  const getKeys = (fields) =>
    [getAddressKey(fields), getFieldKey(fields, 'storeNumber')].filter(Boolean);
  function add(site) {
    for (const key of getIdentities(site).flatMap(getKeys)) {
      sitesByKey.set(key, (sitesByKey.get(key) ?? new Set()).add(site));
    }
  }
  function findIdentities(fields) {
    const candidates = getKeys(fields).flatMap((key) => [...(sitesByKey.get(key) ?? [])]);
    return findMatchingSites(fields, [...new Set(candidates)].flatMap(getIdentities));
  }
  sites.forEach(add);
  return { add, findIdentities };
}

/** Returns the site that `fields` mean, or `null` when they fit sites that differ from each other. */
function chooseSite(fields, identities) {
  const [first] = identities;
  const isAmbiguous = identities.some(
    (other) => other.site !== first.site && !hasSameAddress(first, other),
  );
  if (isAmbiguous) return null;
  // Older data can hold one site twice, in two spellings.
  return (identities.find(({ name }) => name === fields.name) ?? first).site;
}

function isSameValue(field, first, second) {
  return FREE_TEXT_FIELDS.includes(field)
    ? first[field] === second[field]
    : getFieldKey(first, field) === getFieldKey(second, field);
}

/** Adds a row to its site. Returns false when its address contradicts an earlier row's. */
function addRow(site, row, table) {
  const fields = row.values.site;
  const filledFields = Object.keys(fields).filter((field) => fields[field] !== null);
  const differingFields = filledFields.filter(
    (field) => field in site.fields && !isSameValue(field, fields, site.fields),
  );
  if (differingFields.includes('addressLine')) {
    const message = `Row ${site.rows[0].rowNumber} has the same store number at another address.`;
    table.errors.add(createProblem(table, row, 'storeNumber', message));
    return false;
  }
  if (differingFields.length > 0) {
    const message = `Row ${site.rows[0].rowNumber} has the same site with other details, which are used.`;
    table.warnings.add(createProblem(table, row, differingFields[0], message));
  }
  for (const field of filledFields) site.fields[field] ??= fields[field];
  site.rows.push(row);
  row.site = site;
  return true;
}

/**
 * Groups the table's rows by the site that they mean, and sets each row's `site`.
 * @returns {Promise<PlannedSite[]>}
 */
export async function matchSites(client, table) {
  const index = createSiteIndex(await loadSites(client, table.rows));
  const sites = new Set();
  for (const [rowIndex, row] of table.rows.entries()) {
    if (rowIndex % ROWS_PER_EVENT_LOOP_TURN === 0) await setImmediate();
    const identities = index.findIdentities(row.values.site);
    const site =
      identities.length > 0
        ? chooseSite(row.values.site, identities)
        : { id: randomUUID(), stored: null, imported: {}, fields: {}, rows: [] };
    if (!site) {
      const message = 'Several sites fit this row. Add its state or its store number.';
      table.errors.add(createProblem(table, row, 'name', message));
    } else if (addRow(site, row, table)) {
      index.add(site);
      sites.add(site);
    }
  }
  return [...sites];
}

/**
 * Adds a stored site's changes to `row`. A cell is a change when it differs from the last import, or
 * fills an empty field. So a value that the office typed stays, and an empty cell erases nothing.
 */
export function planSiteChanges({ stored, imported, fields }, row, table) {
  for (const field of Object.keys(fields).filter((each) => !isSameValue(each, fields, stored))) {
    const label = SITE_FIELD_LABELS[field];
    const isChange = field in imported ? !isSameValue(field, fields, imported) : !stored[field];
    if (isChange) {
      row.changes.push({ label, from: stored[field], to: fields[field] });
      row.siteChanges = { ...row.siteChanges, [field]: fields[field] };
      continue;
    }
    row.keptValues.push({ label, value: stored[field] });
    if (!(field in imported)) {
      const message = `${stored.name} already has other details, which stay. To change them, edit the site.`;
      table.warnings.add(createProblem(table, row, field, message));
    }
  }
}
