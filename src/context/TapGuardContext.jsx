import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from './AdaptersContext';

/** Longer than the interval between the two taps of a double tap. */
const TAP_GUARD_MS = 500;

const TapGuardContext = createContext(null);

/**
 * Covers the app with a transparent view for TAP_GUARD_MS after a button is pressed or the content
 * changes, so that the second tap of a double tap cannot reach what is then under the finger.
 */
export const TapGuardProvider = ({ children }) => {
  const { clock } = useAdapters();
  const [isActive, setIsActive] = useState(false);
  const timerIdRef = useRef(null);

  const startTapGuard = useCallback(() => {
    setIsActive(true);
    clock.clearTimeout(timerIdRef.current);
    timerIdRef.current = clock.setTimeout(() => setIsActive(false), TAP_GUARD_MS);
  }, [clock]);

  useEffect(() => () => clock.clearTimeout(timerIdRef.current), [clock]);

  return (
    <TapGuardContext value={startTapGuard}>
      {children}
      {isActive && <View testID="tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />}
    </TapGuardContext>
  );
};

/** Returns the function that starts the tap guard, or restarts its timer. */
export const useStartTapGuard = () => useContext(TapGuardContext);

/** Starts the tap guard on mount and whenever `contentKey` changes, before the next frame. */
export function useTapGuard(contentKey) {
  const startTapGuard = useStartTapGuard();
  useLayoutEffect(() => startTapGuard(), [startTapGuard, contentKey]);
}
