/** Sends a socket event to the account's phones, on every instance. Call it after the commit. */
export function publishNotification({ events }, accountId, name, payload) {
  events.emit('notification', { accountId, name, payload });
}

/** Disconnects the account's sockets, after a deactivation, a role change or a password reset. */
export function publishAccessRevoked({ events }, accountId) {
  events.emit('accessRevoked', accountId);
}

/** Disconnects the socket of the phone that signed out. */
export function publishSessionEnded({ events }, chainId) {
  events.emit('sessionEnded', chainId);
}
