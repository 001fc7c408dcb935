import { createFile, getFilePath, removeUnusedFiles } from './mediaFiles.js';
import { isUnsent } from './records.js';
import {
  getBundle,
  getOutboxItems,
  listInstallRows,
  putRow,
  putValue,
  removeRow,
} from './tables.js';

const NEW_INSTALL = {
  bundlePath: null,
  lastSyncedAt: null,
  managerNameDraft: '',
  submitError: null,
};

/** Returns the greatest revision that any response has carried for a stored install. */
function getLastSeenRevision(tables, installId) {
  return listInstallRows(tables.records, installId).reduce(
    (revision, record) => Math.max(revision, record.revision ?? 0),
    tables.installs[installId].summary.revision,
  );
}

/** Returns whether the stored bundle is at the last revision seen. */
export function isBundleCurrent(tables, installId) {
  const bundle = getBundle(tables, installId);
  return bundle !== null && bundle.install.revision >= getLastSeenRevision(tables, installId);
}

/** Returns the install's row with `summary`, unless the row already has a newer one. */
export function mergeSummary(stored, summary) {
  if (stored && stored.summary.revision > summary.revision) return stored;
  return { ...NEW_INSTALL, ...stored, id: summary.id, summary, isListed: true };
}

function getListedChanges(tables, summary) {
  const stored = tables.installs[summary.id];
  const row = mergeSummary(stored, summary);
  return JSON.stringify(row) === JSON.stringify(stored) ? [] : [putRow('installs', row)];
}

function getDocumentRemovals(path) {
  return path ? [removeRow('documents', { id: path })] : [];
}

/** An install with unsent work stays on the phone. Any other is removed, its own row last. */
function getUnlistedChanges(tables, install) {
  if (getOutboxItems(tables, install.id).length > 0) {
    return install.isListed ? [putRow('installs', { ...install, isListed: false })] : [];
  }
  return [
    ...listInstallRows(tables.records, install.id).map((row) => removeRow('records', row)),
    ...listInstallRows(tables.uploads, install.id).map((row) => removeRow('uploads', row)),
    ...getDocumentRemovals(install.bundlePath),
    removeRow('installs', install),
  ];
}

function listRemovedPaths(changes) {
  return changes
    .filter(({ table, isRemoval }) => isRemoval && ['uploads', 'documents'].includes(table))
    .map(({ table, row }) => (table === 'documents' ? row.id : getFilePath(row)));
}

/** Stores the list of assigned installs, and prunes those that it no longer has. */
export function storeInstallList(account, summaries) {
  return account.database.runExclusive(async (tables, commit) => {
    const listedIds = new Set(summaries.map(({ id }) => id));
    const changes = [
      ...summaries.flatMap((summary) => getListedChanges(tables, summary)),
      ...Object.values(tables.installs)
        .filter(({ id }) => !listedIds.has(id))
        .flatMap((install) => getUnlistedChanges(tables, install)),
      ...(tables.values.hasInstallList ? [] : [putValue('hasInstallList', true)]),
    ];
    await commit(changes);
    await removeUnusedFiles(account, listRemovedPaths(changes));
  });
}

/**
 * Writes the bundle to a new file and then points the install at it, so that an interrupted write
 * leaves the earlier copy. Ignores a bundle that is older than the last revision seen.
 */
export function storeBundle(account, bundle) {
  const { id: installId, revision } = bundle.install;
  return account.database.runExclusive(async (tables, commit) => {
    const stored = tables.installs[installId];
    if (getBundle(tables, installId) && revision < getLastSeenRevision(tables, installId)) return;

    const bundlePath = account.paths.getBundlePath(account.createId());
    await createFile(account, bundlePath, (path) =>
      account.files.writeText(path, JSON.stringify(bundle)),
    );
    const changes = [
      putRow('documents', { id: bundlePath, content: bundle }),
      putRow('installs', {
        ...mergeSummary(stored, bundle.install),
        bundlePath,
        isDownloadRequested: false,
      }),
      ...getDocumentRemovals(stored?.bundlePath),
    ];
    await commit(changes);
    await removeUnusedFiles(account, listRemovedPaths(changes));
  });
}

/** Lists the local copies of media that the server no longer has, as after a device's removal. */
function findObsoleteUploads(tables, bundle) {
  const { id: installId } = bundle.install;
  const usedIds = new Set([
    bundle.signature?.id,
    ...[...bundle.photos, ...(bundle.attachments ?? [])].map(({ id }) => id),
    ...listInstallRows(tables.records, installId)
      .filter(isUnsent)
      .map(({ payload }) => payload.mediaId),
  ]);
  return listInstallRows(tables.uploads, installId).filter(({ id }) => !usedIds.has(id));
}

function getPulledChanges(tables, installId, lastSyncedAt) {
  const bundle = getBundle(tables, installId);
  const recordRemovals = listInstallRows(tables.records, installId)
    .filter((record) => !isUnsent(record) && record.revision <= bundle.install.revision)
    .map((record) => removeRow('records', record));
  if (!isBundleCurrent(tables, installId)) return recordRemovals;

  const isSynced = getOutboxItems(tables, installId).length === 0;
  return [
    ...recordRemovals,
    ...findObsoleteUploads(tables, bundle).map((upload) => removeRow('uploads', upload)),
    ...(isSynced ? [putRow('installs', { ...tables.installs[installId], lastSyncedAt })] : []),
  ];
}

/** Drops what the bundles have made obsolete, and sets `lastSyncedAt` where nothing is unsent. */
export function markInstallsPulled(account, installIds) {
  const pulledAt = new Date(account.clock.now()).toISOString();
  return account.database.runExclusive(async (tables, commit) => {
    const changes = installIds
      .filter((installId) => getBundle(tables, installId))
      .flatMap((installId) => getPulledChanges(tables, installId, pulledAt));
    await commit(changes);
    await removeUnusedFiles(account, listRemovedPaths(changes));
  });
}

/** Marks an install for download at the next successful pull, also after a relaunch. */
export function requestInstallDownload(account, { installId }) {
  return account.database.update(({ installs: { [installId]: install } }) =>
    install ? [putRow('installs', { ...install, isDownloadRequested: true })] : [],
  );
}
