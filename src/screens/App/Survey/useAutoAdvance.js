import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '@context/AdaptersContext';

/**
 * Calls `onAdvance` after `delayMs`, during which the technician sees the result. The delay runs
 * only while the screen is focused.
 * @param {{ delayMs: number, onAdvance: () => void } | null} autoAdvance `null` cancels it
 */
export function useAutoAdvance(autoAdvance) {
  const { clock } = useAdapters();
  const isFocused = useIsFocused();
  const delayMs = isFocused ? autoAdvance?.delayMs : undefined;
  const handleTimeout = useEffectEvent(() => autoAdvance?.onAdvance());

  useEffect(() => {
    if (delayMs === undefined) return undefined;
    const timerId = clock.setTimeout(() => handleTimeout(), delayMs);
    return () => clock.clearTimeout(timerId);
  }, [clock, delayMs]);
}
