import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import Touchable from '@components/atoms/Touchable';
import Notice from '@components/molecules/Notice';
import { useTheme } from '@context/ThemeContext';
import { useStyles } from '@hooks/useStyles';
import { TONES } from '@themes/colors';

import { createStyles } from './ToastHost.styles';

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

/** Renders the messages of `showToast`, below the header bar so that Back stays reachable. */
const ToastHost = () => {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} type="message" topOffset={insets.top + 68} />;
};

export default ToastHost;
