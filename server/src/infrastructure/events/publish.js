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

/** Disconnects the socket of the phone that signed out. */
export function publishSessionEnded({ events }, chainId) {
  events.emit('sessionEnded', chainId);
}
