import { wrapStorageErrors, createCodedError } from '../errors.js';
import { FORMAT_VERSION } from './migration.js';
import { writeWithRollback } from './rollback.js';
import { GROUPED_TABLES, putRow, putValue } from './tables.js';

/** Returns null unless `text` is a JSON object. */
export function parseStoredObject(text) {
  try {
    const value = JSON.parse(text);
    return typeof value === 'object' ? value : null;
  } catch {
    return null;
  }
}

/**
 * One account's rows in key-value storage, one key each. Writes run one at a time, and reach the
 * store only after they have succeeded.
 * @param {object} options
 * @param {() => import('./tables.js').Tables} options.getTables
 * @param {(changes: import('./tables.js').Change[]) => void} options.onChange
 */
export function createDatabase({ accountId, keyValueStorage, getTables, onChange }) {
  const keyPrefix = `lineset/accounts/${accountId}/`;
  let lastOperation = Promise.resolve();
  let isClosed = false;

  function getKey({ table, row }) {
    const group = GROUPED_TABLES.includes(table) ? `${row.installId}/` : '';
    return `${keyPrefix}${table}/${group}${row.id}`;
  }

  async function listKeys() {
    return (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  }

  async function writePuts(changes) {
    const puts = changes.filter(({ isRemoval }) => !isRemoval);
    if (puts.length === 0) return;
    await keyValueStorage.setItems(puts.map((put) => [getKey(put), JSON.stringify(put.row)]));
  }

  async function writeRemovals(changes) {
    const removals = changes.filter(({ isRemoval }) => isRemoval);
    if (removals.length > 0) await keyValueStorage.removeItems(removals.map(getKey));
  }

  /**
   * The storage has no transactions, so the order of writes is what makes termination safe: it can
   * leave an unsent record without its outbox item, which launch repairs, and never the reverse.
   * For the same reason an edit is saved once its record is, even if a later write fails: a full disk
   * can refuse the rollback too. An update of an item comes first, because a stored bundle would not
   * requeue a rejected item again.
   */
  async function commit(changes) {
    if (changes.length === 0) return;
    const outboxChanges = changes.filter(({ table }) => table === 'outbox');
    const rowChanges = changes.filter(({ table }) => table !== 'outbox' && table !== 'documents');
    const keys = [...rowChanges, ...outboxChanges.filter(({ isRemoval }) => isRemoval)].map(getKey);
    // A removal wins over a put of the same item, as it does in the store.
    const removedItemIds = new Set(
      outboxChanges.filter(({ isRemoval }) => isRemoval).map(({ row }) => row.id),
    );
    const itemPuts = outboxChanges.filter(({ row }) => !removedItemIds.has(row.id));
    const itemUpdates = itemPuts.filter(({ row }) => row.attempts > 0);
    const newItems = itemPuts.filter(({ row }) => row.attempts === 0);
    const isEdit = newItems.length > 0;

    await writePuts(itemUpdates).catch(() => {});
    await wrapStorageErrors(() =>
      writeWithRollback(keyValueStorage, keys, async () => {
        await writeRemovals(outboxChanges);
        await writePuts(rowChanges);
        await writeRemovals(rowChanges).catch((error) => {
          if (!isEdit) throw error;
        });
      }),
    );
    await writePuts(newItems).catch(() => {});
    onChange(changes);
  }

  function parseEntry([key, text]) {
    const id = key.slice(keyPrefix.length);
    const [table] = id.split('/');
    const row = parseStoredObject(text);
    if (row && getKey({ table, row }) === key) return putRow(table, row);
    const reason = text === null ? 'no value' : 'not a valid row';
    return putRow('unreadableRows', { id, text, reason, isMoved: false });
  }

  async function readChanges() {
    const changes = (await keyValueStorage.getItems(await listKeys())).map(parseEntry);
    // A new unreadable row comes last, to replace the stored copy of an earlier one with its key.
    const isNew = ({ row }) => row.isMoved === false;
    return [...changes.filter((change) => !isNew(change)), ...changes.filter(isNew)];
  }

  async function checkFormatVersion(changes) {
    const version = changes.find(({ row }) => row.id === 'formatVersion')?.row.value;
    if (version > FORMAT_VERSION) {
      throw new Error(`formatVersion must be at most ${FORMAT_VERSION}, received ${version}`);
    }
    // A full disk must not keep the data from opening. The next launch writes the version.
    if (version !== FORMAT_VERSION) {
      await writePuts([putValue('formatVersion', FORMAT_VERSION)]).catch(() => {});
    }
  }

  /**
   * Runs `operation` after every earlier one has finished, so the tables that it reads stay
   * current until it commits.
   * @template T
   * @param {(tables: import('./tables.js').Tables, commit: Function) => Promise<T> | T} operation
   * @returns {Promise<T>}
   */
  function runExclusive(operation) {
    const result = lastOperation.then(() => {
      if (isClosed) throw createCodedError('signed_out', `Account ${accountId} is closed`);
      return operation(getTables(), commit);
    });
    lastOperation = result.catch(() => {});
    return result;
  }

  return {
    getTables,
    runExclusive,

    /** Commits the changes that `getChanges(tables)` returns, exclusively. */
    update: (getChanges) => runExclusive((tables) => commit(getChanges(tables))),

    /** Reads every row, as changes to empty tables. A row that cannot be parsed is in `unreadableRows`. */
    readAllRows: () =>
      wrapStorageErrors(async () => {
        const changes = await readChanges();
        await checkFormatVersion(changes);
        return changes;
      }),

    /** Rejects further operations, and resolves when the running one has finished. */
    close() {
      isClosed = true;
      return lastOperation;
    },

    /** @param {string[]} ids those of rows in `unreadableRows` */
    removeKeys: (ids) => keyValueStorage.removeItems(ids.map((id) => keyPrefix + id)),

    removeAllRows: () =>
      wrapStorageErrors(async () => keyValueStorage.removeItems(await listKeys())),
  };
}
