import { io } from 'socket.io-client';

const CHANGE_EVENTS = ['install:status', 'question:reply'];

/** Creates the live connection. Events only announce changes; the data comes from a pull. */
export function createSocket({ baseUrl, api }) {
  const socket = io(baseUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    // Without a token the server rejects the handshake, and the next `connect` tries again.
    auth: (sendAuth) =>
      api.getAccessToken().then(
        (token) => sendAuth({ token }),
        () => sendAuth({}),
      ),
  });

  return {
    /** Does nothing while the socket is connected or reconnecting by itself. */
    connect() {
      if (!socket.active) socket.connect();
    },

    disconnect() {
      socket.disconnect();
    },

    /** Calls `listener` when the server has changes, or may have had some while disconnected. */
    subscribe(listener) {
      const handleChange = () => listener();
      // The server closes the socket when its token expires or its account is deactivated.
      const handleDisconnect = (reason) => reason === 'io server disconnect' && listener();
      const handlers = [
        ...['connect', ...CHANGE_EVENTS].map((event) => [event, handleChange]),
        ['disconnect', handleDisconnect],
      ];
      handlers.forEach(([event, handler]) => socket.on(event, handler));
      return () => handlers.forEach(([event, handler]) => socket.off(event, handler));
    },

    /** Calls `listener` with an install's id when one of its devices has checked in. */
    subscribeToCheckIns(listener) {
      const handleCheckIns = ({ id }) => listener(id);
      socket.on('install:check-ins', handleCheckIns);
      return () => socket.off('install:check-ins', handleCheckIns);
    },
  };
}
