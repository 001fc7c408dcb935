import NetInfo from '@react-native-community/netinfo';

/**
 * Creates the adapter that reports whether the phone has a network. Whether the server responds is
 * decided in `sync/connection.js`. NetInfo's `isInternetReachable` is not used: on Android it is the
 * system's validation of a Google host, whatever `useNativeReachability` says.
 */
export function createConnectivity() {
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const listeners = new Set();
  let isOnline = true;

  function handleStateChange({ isConnected }) {
    // isConnected is null while the network's state is unknown.
    const nextIsOnline = isConnected !== false;
    if (nextIsOnline === isOnline) return;
    isOnline = nextIsOnline;
    listeners.forEach((listener) => listener(isOnline));
  }

  NetInfo.addEventListener(handleStateChange);

  return {
    /** Calls `listener(isOnline)` on every change, and returns the function that unsubscribes. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Reads the network state again, because NetInfo can miss a reconnection. */
    async checkIsOnline() {
      handleStateChange(await NetInfo.refresh());
      return isOnline;
    },
  };
}
