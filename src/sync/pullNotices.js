import { isInstallReturned, isReviewDecided } from '@domain/install-status.js';
import { getBundle } from '@repositories/storage/tables.js';

function findStatusNotices(previousTables, { id: installId, summary: { status } }) {
  const previousStatus = previousTables.installs[installId]?.summary.status ?? status;
  const isNewDecision = status !== previousStatus && isReviewDecided(status);
  return isNewDecision ? [{ type: 'status_changed', installId, status }] : [];
}

function findCancellationNotices(previousTables, { id: installId, summary }) {
  const previousSummary = previousTables.installs[installId]?.summary ?? summary;
  if (Boolean(summary.cancellation) === Boolean(previousSummary.cancellation)) return [];
  return [{ type: summary.cancellation ? 'install_cancelled' : 'cancellation_undone', installId }];
}

/** A return's first flags need no notice of their own, because its status change has one. */
function findFlagNotices(previousTables, tables, installId) {
  const previous = getBundle(previousTables, installId);
  const flags = getBundle(tables, installId)?.flags;
  if (!previous || !flags) return [];
  const wasReturned = isInstallReturned(previousTables.installs[installId].summary.status);
  const isAddition = wasReturned && previous.flags.some(({ id }) => id === flags[0]?.id);
  return flags
    .filter(({ kind }) => kind === 'advice' || isAddition)
    .filter(({ id }) => !previous.flags.some((flag) => flag.id === id))
    .map(({ deviceId, stepId }) => ({ type: 'flag_added', installId, deviceId, stepId }));
}

function findCopyNotices(previousTables, { id: installId, unlisting, resend }) {
  const previous = previousTables.installs[installId];
  const isNewlyUnlisted = unlisting && unlisting.reason !== previous?.unlisting?.reason;
  return [
    ...(isNewlyUnlisted ? [{ type: 'install_unlisted', installId, reason: unlisting.reason }] : []),
    ...(resend && resend !== previous?.resend ? [{ type: 'work_lost', installId }] : []),
  ];
}

/** Lists the notices for what the pulls changed between two states of the tables. */
export function findPullNotices(previousTables, tables) {
  return Object.values(tables.installs).flatMap((install) => [
    ...findStatusNotices(previousTables, install),
    ...findCancellationNotices(previousTables, install),
    ...findCopyNotices(previousTables, install),
    ...findFlagNotices(previousTables, tables, install.id),
  ]);
}
