import NetInfo from '@react-native-community/netinfo';

/**
 * Creates the adapter that reports whether the server at `baseUrl` is reachable. It probes that
 * server instead of NetInfo's default Google host, so a captive portal counts as offline.
 */
export function createConnectivity({ baseUrl }) {
  NetInfo.configure({
    reachabilityUrl: `${baseUrl}/health`,
    reachabilityMethod: 'HEAD',
    reachabilityTest: async (response) => response.status === 204,
    useNativeReachability: false,
  });

  const listeners = new Set();
  let isOnline = true;

  function handleStateChange({ isConnected, isInternetReachable }) {
    // isInternetReachable is null while a probe is in flight; the previous result holds until then.
    const nextIsOnline = isConnected !== false && (isInternetReachable ?? isOnline);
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

    /** Reads the network state again and starts a probe, whose result goes to the listeners. */
    async checkIsOnline() {
      handleStateChange(await NetInfo.refresh());
      return isOnline;
    },
  };
}
