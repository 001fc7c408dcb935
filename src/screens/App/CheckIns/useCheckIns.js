import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectCheckIns, selectIsOnline } from '@store/selectors';
import { refreshCheckIns } from '@store/thunks';

import { useInterval } from '@hooks/useInterval';

/** A socket event announces each check-in, but nothing announces a silence. */
export const REFRESH_INTERVAL_MS = 60_000;

/** Returns the install's stored check-ins, or null, and refreshes them while the screen is open. */
export function useCheckIns(installId) {
  const dispatch = useDispatch();
  const checkIns = useSelector((state) => selectCheckIns(state, installId));
  const isOnline = useSelector(selectIsOnline);
  const isActive = useIsFocused() && isOnline;

  useEffect(() => {
    if (isActive) dispatch(refreshCheckIns({ installId }));
  }, [dispatch, installId, isActive]);
  useInterval(
    () => dispatch(refreshCheckIns({ installId })),
    isActive ? REFRESH_INTERVAL_MS : null,
  );
  return checkIns;
}
