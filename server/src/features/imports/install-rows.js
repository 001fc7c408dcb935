import { EQUIPMENT_TYPES } from '../../../domain/equipment.js';
import { getFieldKey } from '../sites/identity.js';
import { isDialable, SITE_LIMITS } from '../sites/service.js';
import { quoteCell } from './cell.js';
import { parseDateColumn } from './date-order.js';
import { UnreadableFileError } from './file-error.js';
import { getNamesKey, INSTALL_COLUMNS } from './install-columns.js';
import { createProblem } from './problem-list.js';
import { readTable } from './table.js';

const PLACEHOLDER = /^(n\/?a|none|unknown|tb[acd]|[\p{Pd}?.0]+)$/iu;
/** The US states and territories whose ZIP codes can start with 0. */
const LEADING_ZERO_STATES = ['ct', 'ma', 'me', 'nh', 'nj', 'ny', 'pr', 'ri', 'vi', 'vt'];

/**
 * @typedef {object} InstallValues
 * @property {object} site
 * @property {string} scheduledDate
 * @property {string | null} technicianEmail
 * @property {Record<string, number>} deviceCounts by equipment type
 * @property {Record<string, string[]>} [deviceNames] of the types that the row names devices of
 */

function getPhone(table, row) {
  const { contactPhone = null } = row;
  if (contactPhone === null || isDialable(contactPhone)) return contactPhone;
  if (!PLACEHOLDER.test(contactPhone)) {
    const message = `${quoteCell(contactPhone)} can’t be dialled, and is left out.`;
    table.warnings.add(createProblem(table, row, 'contactPhone', message));
  }
  return null;
}

/** Restores the leading zeros that a spreadsheet drops from a ZIP code. */
function getPostalCode(row) {
  const isShortZipCode =
    /^\d{3,4}$/.test(row.postalCode) && LEADING_ZERO_STATES.includes(getFieldKey(row, 'state'));
  return isShortZipCode ? row.postalCode.padStart(5, '0') : row.postalCode;
}

/** Returns `{ count, names }` for each equipment type that the row says something about. */
function getDeviceLists(row) {
  const entries = EQUIPMENT_TYPES.flatMap((type) => {
    const names = row[getNamesKey(type)] ?? [];
    const isListed = type in row || names.length > 0;
    return isListed ? [[type, { count: Math.max(row[type] ?? 0, names.length), names }]] : [];
  });
  return Object.fromEntries(entries);
}

function createRow(table, row) {
  const siteEntries = Object.keys(SITE_LIMITS).flatMap((key) =>
    key in row ? [[key, row[key]]] : [],
  );
  const deviceLists = getDeviceLists(row);
  const nameEntries = Object.entries(deviceLists).flatMap(([type, { names }]) =>
    names.length > 0 ? [[type, names]] : [],
  );
  const values = {
    site: {
      ...Object.fromEntries(siteEntries),
      ...('postalCode' in row && { postalCode: getPostalCode(row) }),
      contactPhone: getPhone(table, row),
      accessNotes: row.accessNotes ?? null,
    },
    scheduledDate: row.scheduledDate,
    technicianEmail: row.technicianEmail,
    deviceCounts: Object.fromEntries(
      EQUIPMENT_TYPES.map((type) => [type, deviceLists[type]?.count ?? 0]),
    ),
    ...(nameEntries.length > 0 && { deviceNames: Object.fromEntries(nameEntries) }),
  };
  return { rowNumber: row.rowNumber, values, deviceLists, changes: [], keptValues: [] };
}

/** Reads a schedule. Each row of the table has its `values`, which are `InstallValues`. */
export async function readInstallTable(content, options) {
  const table = await readTable(content, INSTALL_COLUMNS, options);
  const deviceKeys = EQUIPMENT_TYPES.flatMap((type) => [type, getNamesKey(type)]);
  if (!deviceKeys.some((key) => key in table.columnNames)) {
    const message = 'The header row has no device column, such as “Thermostats”.';
    throw new UnreadableFileError(message, table.headers);
  }
  parseDateColumn(table, 'scheduledDate', { today: new Date(), dateOrder: options.dateOrder });
  return { ...table, rows: table.rows.map((row) => createRow(table, row)) };
}
