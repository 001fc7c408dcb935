/**
 * An account's local data. The Redux store holds it in memory, and `database.js` stores each row.
 * @typedef {object} Tables
 * @property {Record<string, { id: string, value: unknown }>} values single values, by name
 * @property {Record<string, InstallRow>} installs
 * @property {Record<string, object>} questions the escalated questions that the server has
 * @property {Record<string, import('../edits/asks.js').Ask>} asks
 * @property {Record<string, import('./drafts.js').Draft>} drafts
 * @property {Record<string, { id: string, content: object }>} documents JSON files, by path
 * @property {ByInstallAndOwner<import('./records.js').LocalRecord>} records
 * @property {ByInstallAndOwner<UploadRow>} uploads
 * @property {Record<string, import('./records.js').OutboxItem[]>} outbox by install, oldest first
 * @property {Record<string, { id: string, text: string | null, reason: string, isMoved: boolean }>}
 *   unreadableRows the stored rows that could not be parsed, by key
 *
 * @typedef {object} InstallRow
 * @property {string} id
 * @property {import('@services/api/schema').components['schemas']['Install']} summary
 * @property {boolean} isListed false once the server no longer lists the install
 * @property {{ reason: 'reassigned' | 'missing' | 'expired', atMs: number,
 *   revisionToken?: string | null } | null} unlisting
 * @property {{ itemCount: number, missingImageCount: number } | null} resend what the server had
 *   lost, until the technician has read the notice
 * @property {boolean} [isResendDue] the server was restored while the install was unlisted
 * @property {string | null} bundlePath
 * @property {number} [changedAtMs] when the bundle was stored
 * @property {string | null} lastSyncedAt
 * @property {string} managerNameDraft
 * @property {object | null} submitError
 * @property {boolean} [isDownloadRequested] the site was opened offline, before its download
 *
 * @typedef {{ id: string, installId: string, deviceId: string | null, path: string,
 *   uploadedAt: string }} UploadRow the local file of an uploaded photo or signature
 *
 * @typedef {{ table: keyof Tables, row: object, isRemoval: boolean }} Change
 */

/**
 * Rows are grouped by device, so that an edit leaves every other device's rows identical.
 * @template Row
 * @typedef {Record<string, Record<string, Record<string, Row>>>} ByInstallAndOwner
 */

export const EMPTY_TABLES = Object.freeze({
  values: {},
  installs: {},
  questions: {},
  asks: {},
  drafts: {},
  documents: {},
  records: {},
  uploads: {},
  outbox: {},
  unreadableRows: {},
});

export const EMPTY_OBJECT = Object.freeze({});
export const EMPTY_ARRAY = Object.freeze([]);

/** Owns the rows that belong to no device: signatures, questions and the submit. */
export const INSTALL_OWNER_ID = 'install';

export const GROUPED_TABLES = ['records', 'uploads'];

export function getOwnerId({ deviceId }) {
  return deviceId ?? INSTALL_OWNER_ID;
}

/** Freezing the row stops Immer from walking into it, which is slow for a bundle. */
export function putRow(table, row) {
  return { table, row: Object.freeze(row), isRemoval: false };
}

export function removeRow(table, row) {
  return { table, row, isRemoval: true };
}

export function getRows(changes, table) {
  return changes.filter((change) => change.table === table).map(({ row }) => row);
}

export function putValue(name, value) {
  return putRow('values', { id: name, value });
}

export function getValue(tables, name) {
  return tables.values[name]?.value ?? null;
}

/** Returns one owner's rows of `records` or `uploads`, by id. */
export function getOwnerRows(table, installId, ownerId) {
  return table[installId]?.[ownerId] ?? EMPTY_OBJECT;
}

/** Lists one install's rows of `records` or `uploads`. */
export function listInstallRows(table, installId) {
  return Object.values(table[installId] ?? EMPTY_OBJECT).flatMap((rows) => Object.values(rows));
}

export function listAllRows(table) {
  return Object.keys(table).flatMap((installId) => listInstallRows(table, installId));
}

export function getOutboxItems(tables, installId) {
  return tables.outbox[installId] ?? EMPTY_ARRAY;
}

export function listAllOutboxItems(tables) {
  return Object.values(tables.outbox).flat();
}

export function countOutboxItems(tables) {
  return Object.values(tables.outbox).reduce((count, items) => count + items.length, 0);
}

export function getBundle(tables, installId) {
  return tables.documents[tables.installs[installId]?.bundlePath]?.content ?? null;
}

export function getGuide(tables) {
  return tables.documents[getValue(tables, 'guidePath')]?.content ?? null;
}

/** Orders by `createdAt`, then `id`. ISO 8601 instants in UTC sort as text. */
export function compareByCreatedAt(first, second) {
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}

/** Orders records or outbox items as their edits were made. */
export function compareBySequence(first, second) {
  return first.sequence - second.sequence;
}
