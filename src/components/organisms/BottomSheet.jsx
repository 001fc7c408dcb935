import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '@components/atoms/AppText';
import IconButton from '@components/atoms/IconButton';
import { useStyles } from '@hooks/useStyles';

import { createStyles } from './BottomSheet.styles';

const SLIDE_DISTANCE = 80;
const SLIDE_DURATION_MS = 180;
const MIN_BACKDROP_HEIGHT = 24;

const SheetPanel = ({ title, onClose, footer, scrollViewProps, children }) => {
  const { t } = useTranslation('common');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

  useEffect(() => {
    const config = { toValue: 0, duration: SLIDE_DURATION_MS, useNativeDriver: true };
    const animation = Animated.timing(translateY, config);
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  const frameStyle = {
    maxHeight: frame.height - insets.top - MIN_BACKDROP_HEIGHT,
    paddingBottom: Math.max(insets.bottom, keyboardHeight),
    transform: [{ translateY }],
  };

  return (
    <Animated.View role="dialog" aria-label={title} style={[styles.panel, frameStyle]}>
      <View style={styles.header}>
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        <IconButton icon={faXmark} label={t('close')} onPress={onClose} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...scrollViewProps}
      >
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
};

/**
 * A sheet over the whole app, with scrolling children and a `footer` that stays above the keyboard.
 * Android's back button and the backdrop close it. Close it before navigating.
 */
const BottomSheet = ({ isVisible, ...panelProps }) => {
  const { t } = useTranslation('common');
  const styles = useStyles(createStyles);
  if (!isVisible) return null;

  return (
    <Portal>
      <Modal
        visible
        onDismiss={panelProps.onClose}
        overlayAccessibilityLabel={t('dismiss')}
        style={styles.modal}
      >
        <SheetPanel {...panelProps} />
      </Modal>
    </Portal>
  );
};

export default BottomSheet;
