import { publishNotification } from '../../infrastructure/events/publish.js';
import { findInstall, listInstallsByIds } from './queries.js';

/** Long enough for a bulk change to commit and publish. */
const JUST_UNASSIGNED_MS = 60_000;

function listJustUnassignedIds({ formerTechnicianIds, assignmentEnds }) {
  return formerTechnicianIds.filter(
    (accountId) => Date.now() - Date.parse(assignmentEnds[accountId]) < JUST_UNASSIGNED_MS,
  );
}

function publishStatus(context, install, options) {
  const { id, technicianId, status } = install;
  const notify = (accountId, reviewComment) =>
    publishNotification(
      context,
      accountId,
      'install:status',
      { id, status, reviewComment },
      options,
    );
  if (technicianId) notify(technicianId, install.reviewComment);
  listJustUnassignedIds(install).forEach((accountId) => notify(accountId, null));
}

/**
 * Tells the install's assignee that it changed, which makes their phone pull. An account that has
 * just lost the install is told too, without the reviewer's comment. Call it after the commit.
 * @param {{ excludedChainId?: string }} [options] as in `publishNotification`
 */
export async function publishInstallStatus(context, installId, options) {
  publishStatus(context, await findInstall(context.pool, installId), options);
}

/** Like `publishInstallStatus` for each of `installIds`, with one query. */
export async function publishInstallStatuses(context, installIds) {
  for (const install of await listInstallsByIds(context.pool, installIds)) {
    publishStatus(context, install);
  }
}
