import { findInstall } from './queries.js';

// Call these after the commit. The socket server relays them to the phones on every instance.

/** Tells the install's assignee, if it has one, that it changed, which makes their phone pull. */
export async function publishInstallStatus({ pool, events }, installId) {
  const { id, technicianId, status, reviewComment } = await findInstall(pool, installId);
  if (!technicianId) return;
  events.emit('notification', {
    accountId: technicianId,
    name: 'install:status',
    payload: { id, status, reviewComment },
  });
}
