import { findInstall } from '../installs/queries.js';

// Call these after the commit. The socket server relays them to the phones on every instance.

/** Tells the install's current assignee that it changed, which makes their phone pull. */
export async function publishInstallStatus({ pool, events }, installId) {
  const { id, technicianId, status, reviewComment } = await findInstall(pool, installId);
  events.emit('notification', {
    accountId: technicianId,
    name: 'install:status',
    payload: { id, status, reviewComment },
  });
}

/** @param {{ id: string, accountId: string, status: string, reply: string }} question */
export function publishQuestionReply({ events }, { id, accountId, status, reply }) {
  events.emit('notification', {
    accountId,
    name: 'question:reply',
    payload: { id, status, reply },
  });
}

/** Disconnects the account's sockets, after a deactivation, a role change or a password reset. */
export function publishAccessRevoked({ events }, accountId) {
  events.emit('accessRevoked', accountId);
}
