import { createDatabase } from './storage/database.js';
import { wrapStorageErrors } from './errors.js';
import { readDocuments } from './storage/documents.js';
import { removeOrphanedFiles } from './storage/mediaFiles.js';
import { upgradeRows } from './storage/migration.js';
import { createAccountPaths } from './storage/paths.js';
import { createOutboxItem, isUnsent } from './storage/records.js';
import { getRows, putRow } from './storage/tables.js';
import { moveUnreadableRows, recoverUnreadableRows } from './storage/unreadableRows.js';

/**
 * What the repositories need to read and write one account's data.
 * @typedef {object} Account
 * @property {string} accountId
 * @property {ReturnType<typeof createDatabase>} database
 * @property {ReturnType<typeof createAccountPaths>} paths
 * @property {Set<string>} inFlightItemIds the outbox items that are being sent
 * @property {object} files
 * @property {object} clock
 * @property {() => string} createId
 */

/** @returns {Account} */
export function createAccount({ accountId, keyValueStorage, getTables, onChange, ...adapters }) {
  return {
    accountId,
    database: createDatabase({ accountId, keyValueStorage, getTables, onChange }),
    paths: createAccountPaths(accountId),
    inFlightItemIds: new Set(),
    ...adapters,
  };
}

/** Gives an outbox item to every unsent record that a termination left without one. */
function recoverOutboxItems(changes) {
  const itemIds = new Set(getRows(changes, 'outbox').map(({ id }) => id));
  return getRows(changes, 'records')
    .filter((record) => isUnsent(record) && !itemIds.has(record.itemId))
    .map((record) => putRow('outbox', createOutboxItem(record)));
}

function listDocumentPaths(changes) {
  const guidePath = getRows(changes, 'values').find(({ id }) => id === 'guidePath')?.value;
  const bundlePaths = getRows(changes, 'installs').map(({ bundlePath }) => bundlePath);
  return [guidePath, ...bundlePaths].filter(Boolean);
}

/**
 * Reads the account's stored data, without overwriting any of it.
 * @param {Account} account
 * @returns {Promise<import('./storage/tables.js').Change[]>} the changes that fill empty tables
 */
export async function readAccountData(account) {
  const storedChanges = upgradeRows(await account.database.readAllRows());
  const changes = [...storedChanges, ...(await recoverUnreadableRows(account, storedChanges))];
  const documents = await readDocuments(account, listDocumentPaths(changes));
  return [...changes, ...recoverOutboxItems(changes), ...documents];
}

/** Call after `readAccountData` and before any edit. A failure is retried at the next launch. */
export function cleanUpAccountFiles(account) {
  return Promise.allSettled([moveUnreadableRows(account), removeOrphanedFiles(account)]);
}

/** Removes the rows first, so that none is left pointing at a missing file. */
export async function removeAccountData({ database, files, paths }) {
  await database.removeAllRows();
  await wrapStorageErrors(() => files.remove(paths.root));
}
