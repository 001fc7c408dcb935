import { getStateChangeRequeues } from '../edits/outbox.js';
import { putDroppedItems } from '../storage/droppedItems.js';
import { getLastPullTimeMs } from '../storage/evidenceTime.js';
import { getInstallRemovals } from '../storage/installs.js';
import { commitAndRemoveFiles, RETENTION_MS } from '../storage/mediaFiles.js';
import { isUnsent } from '../storage/records.js';
import { getOutboxItems, listInstallRows, putRow } from '../storage/tables.js';
import { getFullResendChanges } from './resends.js';

/**
 * How long an install stays on the phone after it has left the list, by reason. When the server no
 * longer has it, the phone's copy is the only one.
 */
const UNLISTED_RETENTION_MS = { expired: 0, reassigned: RETENTION_MS, missing: Infinity };

/** Queues a former assignee's copy again after a restore, once the server accepts its work. */
export function resendAfterRestore(account, { installId, revisionToken }) {
  return account.database.update((tables) => {
    const install = tables.installs[installId];
    if (!install?.isResendDue || !revisionToken) return [];
    return [
      ...getFullResendChanges(account, tables, install),
      putRow('installs', { ...install, isResendDue: false }),
    ];
  });
}

/**
 * Records why the server does not list an install, and removes it once its retention has ended and
 * nothing in it is unsent.
 * @param {{ installId: string, reason: keyof typeof UNLISTED_RETENTION_MS,
 *   revisionToken?: string | null }} unlisted has a token while the server accepts this account's work
 */
export function markInstallUnlisted(account, { installId, reason, revisionToken }) {
  return account.database.runExclusive(async (tables, commit) => {
    const install = tables.installs[installId];
    if (!install) return;
    const nowMs = getLastPullTimeMs(tables, account.clock);
    const isKnown = install.unlisting?.reason === reason;
    const elapsedMs = isKnown ? nowMs - install.unlisting.atMs : 0;

    if (
      elapsedMs >= UNLISTED_RETENTION_MS[reason] &&
      getOutboxItems(tables, installId).length === 0
    ) {
      await commitAndRemoveFiles(account, commit, getInstallRemovals(tables, install));
    } else if (!isKnown || revisionToken !== install.unlisting.revisionToken) {
      const unlisting = { reason, revisionToken, atMs: nowMs - elapsedMs };
      await commit([
        ...(revisionToken ? getStateChangeRequeues(tables, installId) : []),
        putRow('installs', { ...install, isListed: false, unlisting }),
      ]);
    }
  });
}

/** Removes an install that the server does not list, with its unsent work, at the technician's request. */
export function removeUnlistedInstall(account, { installId }) {
  return account.database.runExclusive(async (tables, commit) => {
    const install = tables.installs[installId];
    if (!install || install.isListed) return;
    const unsentRecords = listInstallRows(tables.records, installId).filter(isUnsent);
    await commitAndRemoveFiles(account, commit, [
      putDroppedItems(tables, unsentRecords, 'discarded'),
      ...getInstallRemovals(tables, install),
    ]);
  });
}

/** Lists the installs of which this phone has the only copy. */
export function listMissingInstalls(tables) {
  return Object.values(tables.installs).filter(({ unlisting }) => unlisting?.reason === 'missing');
}
