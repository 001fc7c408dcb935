import { createTimer } from './timer.js';

const PROBE_INTERVAL_MS = 15_000;

/**
 * Tracks whether the server can be reached. The OS reports most changes, but misses some
 * reconnections and every captive portal, so failed requests and health probes also set the state.
 * @param {{ api: object, connectivity: object, clock: object, onChange: (isOnline: boolean) => void }} options
 */
export function createConnectionMonitor({ api, connectivity, clock, onChange }) {
  let isOnline = null;
  let isStopped = false;
  const probeTimer = createTimer(clock, probeIfOffline);

  function setOnline(nextIsOnline) {
    if (isStopped) return;
    if (nextIsOnline) probeTimer.cancel();
    else probeTimer.start(PROBE_INTERVAL_MS);

    if (nextIsOnline === isOnline) return;
    isOnline = nextIsOnline;
    onChange(isOnline);
  }

  async function probeIfOffline() {
    if (isOnline) return;
    const isReachable = await api.checkHealth();
    if (!isOnline) setOnline(isReachable);
  }

  const unsubscribe = connectivity.subscribe(setOnline);
  const firstCheck = connectivity.checkIsOnline().then((isConnected) => {
    if (isOnline === null) setOnline(isConnected);
  });

  return {
    isOnline: () => isOnline === true && !isStopped,

    /** Goes offline when `error` says that the server is unreachable. */
    reportError(error) {
      if (error.code === 'offline') setOnline(false);
    },

    /** Resolves to whether the server can be reached, asking it if the phone seems offline. */
    async checkIsOnline() {
      await firstCheck;
      await probeIfOffline();
      return isOnline && !isStopped;
    },

    stop() {
      isStopped = true;
      unsubscribe();
      probeTimer.dispose();
    },
  };
}
