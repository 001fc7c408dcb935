import { getCheckInRemovals } from './checkIns.js';
import { getDraftRemovals } from './drafts.js';
import { putServerTime } from './evidenceTime.js';
import { commitAndRemoveFiles } from './mediaFiles.js';
import {
  getOutboxItems,
  getValue,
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
  resend: null,
};

/** Returns the change that stores the summary of an install that the server lists. */
export function putSummary(stored, summary) {
  const listing = { id: summary.id, summary, isListed: true, unlisting: null };
  return putRow('installs', { ...NEW_INSTALL, ...stored, ...listing });
}

/** A lower revision means a delayed list or a restore. For a downloaded install, its bundle decides. */
function getListedChanges(tables, summary) {
  const stored = tables.installs[summary.id];
  const isLower = stored?.bundlePath && summary.revision < stored.summary.revision;
  const change = putSummary(stored, isLower ? stored.summary : summary);
  return JSON.stringify(change.row) === JSON.stringify(stored) ? [] : [change];
}

export function getDocumentRemovals(path) {
  return path ? [removeRow('documents', { id: path })] : [];
}

/** Returns the changes that remove everything of an install, its own row last. */
export function getInstallRemovals(tables, install) {
  return [
    ...getOutboxItems(tables, install.id).map((item) => removeRow('outbox', item)),
    ...listInstallRows(tables.records, install.id).map((row) => removeRow('records', row)),
    ...listInstallRows(tables.uploads, install.id).map((row) => removeRow('uploads', row)),
    ...getCheckInRemovals(tables, install.id),
    ...getDraftRemovals(tables, install.id),
    ...getDocumentRemovals(install.bundlePath),
    removeRow('installs', install),
  ];
}

/** An unlisted install has no new bundle to compare with, so a restore marks it for a resend. */
function getRestoreChanges(tables, unlistedInstalls, restoredAt) {
  const knownRestoredAt = getValue(tables, 'restoredAt');
  if (!restoredAt || restoredAt === knownRestoredAt) return [];
  const dueInstalls = knownRestoredAt ? unlistedInstalls : [];
  return [
    ...dueInstalls.map((install) => putRow('installs', { ...install, isResendDue: true })),
    putValue('restoredAt', restoredAt),
  ];
}

/**
 * Stores the list of assigned installs. One that it lacks is removed only if it was never downloaded.
 * @returns {Promise<string[]>} the ids of the others that it lacks
 */
export function storeInstallList(account, { installs: summaries, serverTime, restoredAt }) {
  const timeChanges = serverTime ? [putServerTime(account.clock, serverTime)] : [];
  return account.database.runExclusive(async (tables, commit) => {
    const listedIds = new Set(summaries.map(({ id }) => id));
    const unlisted = Object.values(tables.installs).filter(({ id }) => !listedIds.has(id));
    const hasCopy = ({ id, bundlePath }) => bundlePath || getOutboxItems(tables, id).length > 0;
    await commitAndRemoveFiles(account, commit, [
      ...timeChanges,
      ...summaries.flatMap((summary) => getListedChanges(tables, summary)),
      ...unlisted.flatMap((install) =>
        hasCopy(install) ? [] : getInstallRemovals(tables, install),
      ),
      ...getRestoreChanges(tables, unlisted.filter(hasCopy), restoredAt),
      ...(tables.values.hasInstallList ? [] : [putValue('hasInstallList', true)]),
    ]);
    return unlisted.filter(hasCopy).map(({ id }) => id);
  });
}

/** Returns the change that adds to the counts in an install's notice of lost work. */
export function putResendCounts(install, { itemCount, missingImageCount = 0 }) {
  const resend = {
    itemCount: (install.resend?.itemCount ?? 0) + itemCount,
    missingImageCount: (install.resend?.missingImageCount ?? 0) + missingImageCount,
  };
  return putRow('installs', { ...install, resend });
}

export function dismissResendNotice(account, { installId }) {
  return account.database.update(({ installs: { [installId]: install } }) =>
    install ? [putRow('installs', { ...install, resend: null })] : [],
  );
}

/** Marks an install for download at the next successful pull, also after a relaunch. */
export function requestInstallDownload(account, { installId }) {
  return account.database.update(({ installs: { [installId]: install } }) =>
    install ? [putRow('installs', { ...install, isDownloadRequested: true })] : [],
  );
}
