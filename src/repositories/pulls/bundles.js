import { getStateChangeRequeues } from '../edits/outbox.js';
import { putDroppedItems } from '../storage/droppedItems.js';
import { getCorrectedTimeMs } from '../storage/evidenceTime.js';
import { getDocumentRemovals, putSummary } from '../storage/installs.js';
import { commitAndRemoveFiles, createFile } from '../storage/mediaFiles.js';
import { upgradeBundle } from '../storage/migration.js';
import { findDeviceRecord, findRecord, getRecordRemovals, isUnsent } from '../storage/records.js';
import {
  getBundle,
  getOutboxItems,
  listInstallRows,
  putRow,
  removeRow,
} from '../storage/tables.js';
import { getResendChanges } from './resends.js';
import { isMoveOverUnsentWork } from './templateMoves.js';

/** A restore reuses revision numbers, so the tokens must match too. */
export function isSameRevision(first, second) {
  return first.revision === second.revision && first.revisionToken === second.revisionToken;
}

/** Returns whether the stored bundle has every change that the phone knows of. */
export function isBundleCurrent(tables, installId) {
  const bundle = getBundle(tables, installId);
  return (
    bundle !== null &&
    isSameRevision(bundle.install, tables.installs[installId].summary) &&
    listInstallRows(tables.records, installId).every(isUnsent)
  );
}

/** Lists the records that were acknowledged before the request, which its bundle must include. */
function listConfirmedRecords(tables, tablesAtRequest, installId) {
  return listInstallRows(tablesAtRequest.records, installId).filter(
    (record) =>
      !isUnsent(record) && findRecord(tables, record, record.id)?.itemId === record.itemId,
  );
}

/** Removes the records and files of whatever has a tombstone, and reports the work that this drops. */
function getDeletionChanges(tables, { install, deletedDeviceIds, deletedMediaIds }) {
  const isOfDeletedDevice = ({ deviceId }) => deletedDeviceIds.includes(deviceId);
  const records = listInstallRows(tables.records, install.id);
  const isDeletedHere = (record) => findDeviceRecord(tables, record)?.kind === 'deletion';
  const droppedRecords = records.filter(
    (record) => isOfDeletedDevice(record) && !isDeletedHere(record),
  );
  const droppedWork = droppedRecords.filter(({ kind }) => kind !== 'deletion');
  return [
    ...(droppedWork.length > 0 ? [putDroppedItems(tables, droppedWork, 'device_deleted')] : []),
    ...getRecordRemovals(tables, install.id, droppedRecords),
    ...listInstallRows(tables.uploads, install.id)
      .filter((upload) => isOfDeletedDevice(upload) || deletedMediaIds.includes(upload.id))
      .map((upload) => removeRow('uploads', upload)),
  ];
}

function getRequeueChanges(tables, { install }) {
  const previous = getBundle(tables, install.id);
  if (previous && isSameRevision(previous.install, install)) return [];
  return getStateChangeRequeues(tables, install.id);
}

/** The bundle's summary replaces the stored one, unless a newer one arrived during the request. */
function getNewestSummary(tables, tablesAtRequest, { install }) {
  const summary = tables.installs[install.id]?.summary;
  const isNewer =
    summary !== tablesAtRequest.installs[install.id]?.summary &&
    summary?.revision > install.revision;
  return isNewer ? summary : install;
}

/**
 * Replaces the stored bundle. What the server has lost is queued first, and the new file is written
 * before the install points at it, so a termination at any point loses nothing.
 * @param {import('../storage/tables.js').Tables} tablesAtRequest as they were when it was requested
 */
export function storeBundle(account, pulledBundle, tablesAtRequest) {
  const bundle = upgradeBundle(pulledBundle);
  const installId = bundle.install.id;
  const { getTables, runExclusive } = account.database;
  const getConfirmedRecords = () => listConfirmedRecords(getTables(), tablesAtRequest, installId);

  return runExclusive(async (_tables, commit) => {
    if (isMoveOverUnsentWork(getTables(), bundle)) return;
    await commit(getResendChanges(account, getTables(), bundle, getConfirmedRecords()));

    const bundlePath = account.paths.getBundlePath(account.createId());
    await createFile(account, bundlePath, (path) =>
      account.files.writeText(path, JSON.stringify(bundle)),
    );
    const tables = getTables();
    const stored = tables.installs[installId];
    const summary = getNewestSummary(tables, tablesAtRequest, bundle);
    const changedAtMs = getCorrectedTimeMs(tables, account.clock);
    const changes = [
      ...getRequeueChanges(tables, bundle),
      ...getDeletionChanges(tables, bundle),
      putRow('documents', { id: bundlePath, content: bundle }),
      putSummary({ ...stored, bundlePath, changedAtMs, isDownloadRequested: false }, summary),
      ...getDocumentRemovals(stored?.bundlePath),
      ...getConfirmedRecords().map((record) => removeRow('records', record)),
    ];
    await commitAndRemoveFiles(account, commit, changes);
  });
}

/** Sets `lastSyncedAt` of each install that is up to date and has nothing unsent. */
export function markInstallsPulled(account, installIds) {
  const lastSyncedAt = new Date(account.clock.now()).toISOString();
  return account.database.update((tables) =>
    installIds
      .filter((id) => isBundleCurrent(tables, id) && getOutboxItems(tables, id).length === 0)
      .map((id) => putRow('installs', { ...tables.installs[id], lastSyncedAt })),
  );
}
