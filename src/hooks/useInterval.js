import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '@context/AdaptersContext';

/** Calls `callback` every `intervalMs`, or never when that is null. */
export function useInterval(callback, intervalMs) {
  const { clock } = useAdapters();
  const runCallback = useEffectEvent(callback);

  useEffect(() => {
    if (intervalMs === null) return undefined;
    let timerId;
    const scheduleCall = () => {
      timerId = clock.setTimeout(() => {
        scheduleCall();
        runCallback();
      }, intervalMs);
    };
    scheduleCall();
    return () => clock.clearTimeout(timerId);
  }, [clock, intervalMs]);
}
