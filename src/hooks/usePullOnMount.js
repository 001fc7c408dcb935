import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { pullChanges } from '@store/thunks';

/** Pulls when a screen opens, because no socket event announces most of another phone's work. */
export function usePullOnMount() {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(pullChanges());
  }, [dispatch]);
}
