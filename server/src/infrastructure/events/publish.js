/**
 * Sends a socket event to the account's phones, on every instance. Call it after the commit.
 * @param {{ excludedChainId?: string }} [options] names the sign-in of a phone to leave out
 */
export function publishNotification({ events }, accountId, name, payload, options) {
  events.emit('notification', { accountId, name, payload, ...options });
}

/** Disconnects the account's sockets, after a deactivation, a role change or a password reset. */
export function publishAccessRevoked({ events }, accountId) {
  events.emit('accessRevoked', accountId);
}

/** Disconnects the socket of the phone that signed out. */
export function publishSessionEnded({ events }, chainId) {
  events.emit('sessionEnded', chainId);
}
