import { findInstall } from './queries.js';

/** Long enough for a bulk change to commit and publish. */
const JUST_UNASSIGNED_MS = 60_000;

function listJustUnassignedIds({ formerTechnicianIds, assignmentEnds }) {
  return formerTechnicianIds.filter(
    (accountId) => Date.now() - Date.parse(assignmentEnds[accountId]) < JUST_UNASSIGNED_MS,
  );
}

// Call these after the commit. The socket server relays them to the phones on every instance.

/**
 * Tells the install's assignee that it changed, which makes their phone pull. An account that has
 * just lost the install is told too, without the reviewer's comment.
 */
export async function publishInstallStatus({ pool, events }, installId) {
  const install = await findInstall(pool, installId);
  const { id, technicianId, status } = install;
  const notify = (accountId, reviewComment) =>
    events.emit('notification', {
      accountId,
      name: 'install:status',
      payload: { id, status, reviewComment },
    });

  if (technicianId) notify(technicianId, install.reviewComment);
  listJustUnassignedIds(install).forEach((accountId) => notify(accountId, null));
}
