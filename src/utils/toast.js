import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBILITY_MS = 5000;

/**
 * Shows a short message over the current screen, and announces it to screen readers.
 * @param {{ tone: 'primary' | 'success' | 'warning' | 'error', message: string,
 *   onPress?: () => void }} toast
 */
export function showToast({ tone, message, onPress }) {
  const handlePress = () => {
    Toast.hide();
    onPress?.();
  };
  Toast.show({
    type: 'message',
    text1: message,
    props: { tone },
    visibilityTime: VISIBILITY_MS,
    onPress: handlePress,
  });
  AccessibilityInfo.announceForAccessibility(message);
}
