import { useDispatch } from 'react-redux';

import { findActiveIncident } from '@domain/incidents';
import { useInterval } from '@screens/App/CheckIns/useInterval';
import { pullChanges } from '@store/thunks';

export const NEW_SERIAL_PULL_INTERVAL_MS = 5_000;

/**
 * Pulls while a replaced unit still has its old serial. A socket event announces another phone's
 * replacement, but not the answer with the new serial, which that phone sends next.
 */
export function useNewSerialPull({ serial, incidents }) {
  const dispatch = useDispatch();
  const hasOldSerial = findActiveIncident(incidents, 'replacement')?.previousSerial === serial;
  useInterval(() => dispatch(pullChanges()), hasOldSerial ? NEW_SERIAL_PULL_INTERVAL_MS : null);
}
