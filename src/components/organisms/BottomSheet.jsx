import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '@components/atoms/AppText';
import IconButton from '@components/atoms/IconButton';
import Overlay from '@components/atoms/Overlay';
import { useTheme } from '@context/ThemeContext';
import { useStyles } from '@hooks/useStyles';

import { createStyles } from './BottomSheet.styles';

const SLIDE_DISTANCE = 80;
const SLIDE_DURATION_MS = 180;
const MIN_BACKDROP_HEIGHT = 24;

const SheetPanel = ({ title, onClose, footer, scrollViewProps, children }) => {
  const { t } = useTranslation('common');
  const styles = useStyles(createStyles);
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const scrollViewRef = useRef(null);
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

  useEffect(() => {
    const config = { toValue: 0, duration: SLIDE_DURATION_MS, useNativeDriver: true };
    const animation = Animated.timing(translateY, config);
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  // Keeps the text field visible when the keyboard opens. Without a footer, it is the last child.
  const handleContentLayout = () => {
    if (keyboardHeight > 0 && !footer) scrollViewRef.current.scrollToEnd();
  };

  const bottomStyle = { paddingBottom: spacing.md + (keyboardHeight > 0 ? 0 : insets.bottom) };
  const frameStyle = {
    maxHeight: frame.height - insets.top - MIN_BACKDROP_HEIGHT,
    paddingBottom: keyboardHeight,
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
        ref={scrollViewRef}
        onLayout={handleContentLayout}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && bottomStyle]}
        {...scrollViewProps}
      >
        {children}
      </ScrollView>
      {footer ? <View style={[styles.footer, bottomStyle]}>{footer}</View> : null}
    </Animated.View>
  );
};

/**
 * A sheet over the whole app, with scrolling children and a `footer` that stays above the keyboard.
 * Android's back button and the backdrop close it.
 */
const BottomSheet = ({ isVisible, ...panelProps }) => {
  const styles = useStyles(createStyles);
  if (!isVisible) return null;

  return (
    <Overlay title={panelProps.title} onDismiss={panelProps.onClose} style={styles.modal}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
};

export default BottomSheet;
