import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '@components/atoms/AppText';
import Button from '@components/atoms/Button';
import { FontScaleLimitContext } from '@context/FontScaleLimitContext';
import { useTapGuard } from '@context/TapGuardContext';
import { useTheme } from '@context/ThemeContext';
import { useStyles } from '@hooks/useStyles';
import { COMPACT_FONT_SCALE } from '@themes/typography';

import { createStyles } from './ActionDock.styles';

/**
 * The buttons docked at the bottom, above the keyboard. `primary` and `secondary` share a row, and
 * `alternative` has its own above them. All three are Button props.
 */
const ActionDock = ({ caption, primary, secondary, alternative }) => {
  const styles = useStyles(createStyles);
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { guardScreen } = useTapGuard();
  const homeBarSpace = Math.max(insets.bottom - spacing.md, 0);

  // The screen below the focused one renders too, and its label can change with any answer.
  useLayoutEffect(() => {
    if (navigation.isFocused()) guardScreen();
  }, [guardScreen, navigation, primary.label]);

  return (
    <KeyboardStickyView offset={{ opened: homeBarSpace }}>
      <FontScaleLimitContext value={COMPACT_FONT_SCALE}>
        <View style={styles.dock}>
          {caption ? (
            <AppText variant="caption" color="textMuted" style={styles.caption}>
              {caption}
            </AppText>
          ) : null}
          {alternative && <Button isLarge {...alternative} />}
          <View style={[styles.buttons, { marginBottom: homeBarSpace }]}>
            {secondary && (
              <Button isLarge variant="outlined" style={styles.secondary} {...secondary} />
            )}
            <Button isLarge style={styles.primary} {...primary} />
          </View>
        </View>
      </FontScaleLimitContext>
    </KeyboardStickyView>
  );
};

export default ActionDock;
