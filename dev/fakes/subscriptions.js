function createListeners() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notifyAll: (value) => listeners.forEach((listener) => listener(value)),
  };
}

export function createFakeConnectivity(isInitiallyOnline = true) {
  const { subscribe, notifyAll } = createListeners();
  let isOnline = isInitiallyOnline;
  return {
    subscribe,
    checkIsOnline: async () => isOnline,

    /** `isSilent` simulates a change that NetInfo does not report to its listeners. */
    setOnline(nextIsOnline, { isSilent = false } = {}) {
      isOnline = nextIsOnline;
      if (!isSilent) notifyAll(isOnline);
    },
  };
}

export function createFakeAppLifecycle() {
  const { subscribe, notifyAll } = createListeners();
  return { subscribe, setActive: notifyAll };
}
