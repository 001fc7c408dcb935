import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import { findActiveIncident } from '@domain/incidents';
import { selectDeviceEvaluation, selectEvaluation } from '@store/selectors';
import { pullChanges } from '@store/thunks';

import { useInterval } from './useInterval';

export const NEW_SERIAL_PULL_INTERVAL_MS = 5_000;

function hasOldSerial({ serial, incidents }) {
  return findActiveIncident(incidents, 'replacement')?.previousSerial === serial;
}

function selectHasOldSerial(state, { installId, deviceId }) {
  if (!deviceId) return selectEvaluation(state, installId)?.devices.some(hasOldSerial);
  const evaluation = selectDeviceEvaluation(state, installId, deviceId);
  return evaluation && hasOldSerial(evaluation);
}

/**
 * Pulls while a replaced unit still has its old serial. A socket event announces another phone's
 * replacement, but not the answer with the new serial, which that phone sends next.
 * @param {{ installId: string, deviceId?: string }} target without `deviceId`, every device counts
 */
export function useNewSerialPull(target) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isPullNeeded = useSelector((state) => selectHasOldSerial(state, target));

  useInterval(
    () => {
      // A covered screen is frozen, so it does not render again to stop its interval.
      if (navigation.isFocused()) dispatch(pullChanges());
    },
    isPullNeeded ? NEW_SERIAL_PULL_INTERVAL_MS : null,
  );
}
