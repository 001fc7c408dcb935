/** Creates a socket whose `emitChange` stands for any event from the server. */
export function createFakeSocket() {
  const listeners = new Set();
  let isConnected = false;
  return {
    connect() {
      isConnected = true;
    },
    disconnect() {
      isConnected = false;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    isConnected: () => isConnected,
    /** Resolves when the pulls that the event starts have finished. */
    emitChange: () => Promise.all([...listeners].map((listener) => listener())),
  };
}
