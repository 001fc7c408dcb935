import { io } from 'socket.io-client';

/** Connects for the duration of the test `t`, or rejects with the handshake's error. */
export function connectSocket(t, url, token) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  t.after(() => socket.close());
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

export function waitForEvent(socket, name) {
  return new Promise((resolve) => socket.once(name, resolve));
}
