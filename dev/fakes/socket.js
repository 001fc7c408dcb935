/** Creates a socket whose `emitChange` stands for any event from the server. */
export function createFakeSocket() {
  const listeners = new Set();
  const checkInListeners = new Set();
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
    subscribeToCheckIns(listener) {
      checkInListeners.add(listener);
      return () => checkInListeners.delete(listener);
    },
    emitCheckIns: (installId) =>
      Promise.all([...checkInListeners].map((listener) => listener(installId))),
    isConnected: () => isConnected,
    /** Resolves when the pulls that the event starts have finished. */
    emitChange: () => Promise.all([...listeners].map((listener) => listener())),
  };
}
