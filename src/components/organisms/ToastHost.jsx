import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import Touchable from '@components/atoms/Touchable';
import Notice from '@components/molecules/Notice';
import { useTheme } from '@context/ThemeContext';
import { useStyles } from '@hooks/useStyles';
import { TONES } from '@themes/colors';
import { COMPACT_FONT_SCALE } from '@themes/typography';

import { createStyles } from './ToastHost.styles';

/** Clears an ActionDock with a caption, at the default font size. */
const DOCK_HEIGHT = 112;

const ToastMessage = ({ text1, props, onPress }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const borderColor = colors[TONES[props.tone].color];
  return (
    <Touchable onPress={onPress} style={[styles.toast, { borderColor }]}>
      <Notice tone={props.tone} message={text1} isAnnounced={false} />
    </Touchable>
  );
};

const TOAST_CONFIG = {
  message: (params) => (params.isVisible ? <ToastMessage {...params} /> : null),
};

/** Renders the messages of `showToast` above the docked buttons, clear of a screen's heading. */
const ToastHost = () => {
  const insets = useSafeAreaInsets();
  const { fontScale } = useTheme();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const bottomOffset =
    Math.max(keyboardHeight, insets.bottom) + DOCK_HEIGHT * Math.min(fontScale, COMPACT_FONT_SCALE);

  // The library's own keyboard avoidance works only on iOS.
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      bottomOffset={bottomOffset}
      avoidKeyboard={false}
    />
  );
};

export default ToastHost;
