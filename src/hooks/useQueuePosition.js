import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useAdapters } from '@context/AdaptersContext';
import { selectIsOnline } from '@store/selectors';
import { fetchQueuePosition } from '@store/thunks';

const POLL_INTERVAL_MS = 10_000;

/**
 * Polls an install's position in the review queue while the screen is focused and online.
 * @returns {{ reviewerName: string | null, aheadCount: number } | null} null unless the last poll
 *   succeeded, because an older position may be false
 */
export function useQueuePosition(installId) {
  const dispatch = useDispatch();
  const { clock } = useAdapters();
  const isFocused = useIsFocused();
  const isOnline = useSelector(selectIsOnline);
  const [position, setPosition] = useState(null);

  useEffect(() => {
    if (!isFocused || !isOnline) return undefined;
    let isStopped = false;
    let timerId;

    async function pollPosition() {
      const nextPosition = await dispatch(fetchQueuePosition({ installId })).catch(() => null);
      if (isStopped) return;
      setPosition(nextPosition);
      timerId = clock.setTimeout(pollPosition, POLL_INTERVAL_MS);
    }

    pollPosition();
    return () => {
      isStopped = true;
      clock.clearTimeout(timerId);
      setPosition(null);
    };
  }, [clock, dispatch, installId, isFocused, isOnline]);

  return position;
}
