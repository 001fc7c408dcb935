import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from './AdaptersContext';

/** Longer than the interval between the two taps of a double tap. */
const TAP_GUARD_MS = 500;
/** Longer than the distance between the two taps of a double tap, in points. */
const TAP_GUARD_RADIUS = 40;

const styles = StyleSheet.create({ area: { flex: 1 } });

const TapGuardContext = createContext(null);

const getStyleAround = ({ pageX, pageY }) => ({
  position: 'absolute',
  left: pageX - TAP_GUARD_RADIUS,
  top: pageY - TAP_GUARD_RADIUS,
  width: 2 * TAP_GUARD_RADIUS,
  height: 2 * TAP_GUARD_RADIUS,
});

/** Returns a guard's style, which is null from TAP_GUARD_MS after the last call of its setter. */
function useExpiringStyle() {
  const { clock } = useAdapters();
  const [style, setStyle] = useState(null);
  const timerIdRef = useRef(null);

  const startGuard = useCallback(
    (newStyle) => {
      setStyle(newStyle);
      clock.clearTimeout(timerIdRef.current);
      timerIdRef.current = clock.setTimeout(() => setStyle(null), TAP_GUARD_MS);
    },
    [clock],
  );
  useEffect(() => () => clock.clearTimeout(timerIdRef.current), [clock]);

  return [style, startGuard];
}

/**
 * Shows a transparent view for TAP_GUARD_MS, so that the second tap of a double tap cannot reach
 * what is then under the finger.
 */
export const TapGuardProvider = ({ children }) => {
  const [screenStyle, startScreenGuard] = useExpiringStyle();
  const [touchStyle, startTouchGuard] = useExpiringStyle();
  const lastTouchStyleRef = useRef(StyleSheet.absoluteFill);
  const guardStyle = screenStyle ?? touchStyle;

  const guards = useMemo(
    () => ({
      guardScreen: () => startScreenGuard(StyleSheet.absoluteFill),
      guardLastTouch: () => startTouchGuard(lastTouchStyleRef.current),
    }),
    [startScreenGuard, startTouchGuard],
  );

  // Returning false leaves the touch to the control under it.
  const recordTouch = ({ nativeEvent }) => {
    lastTouchStyleRef.current = getStyleAround(nativeEvent);
    return false;
  };

  return (
    <TapGuardContext value={guards}>
      <View
        testID="tap-guard-area"
        onStartShouldSetResponderCapture={recordTouch}
        style={styles.area}
      >
        {children}
        {guardStyle && <View testID="tap-guard" collapsable={false} style={guardStyle} />}
      </View>
    </TapGuardContext>
  );
};

/**
 * Returns the functions that start the tap guard. `guardScreen` covers everything, for a change
 * that the technician may not expect, such as a new page. `guardLastTouch` covers only where the
 * finger was, so that a quick tap on another control still works.
 * @returns {{ guardScreen: () => void, guardLastTouch: () => void }}
 */
export const useTapGuard = () => useContext(TapGuardContext);
