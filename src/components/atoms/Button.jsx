import { TouchableRipple } from 'react-native-paper';

import { useTapGuard } from '@context/TapGuardContext';
import { useTheme } from '@context/ThemeContext';
import { useStyles } from '@hooks/useStyles';

import AppText from './AppText';
import { createStyles } from './Button.styles';
import Icon from './Icon';
import Spinner from './Spinner';

/** Colour tokens by variant. */
const VARIANTS = {
  filled: { color: 'onPrimary', background: 'primary' },
  tonal: { color: 'primary', background: 'primaryContainer' },
  outlined: { color: 'text', background: 'surface', border: 'border' },
  text: { color: 'primary' },
  danger: { color: 'error', background: 'errorContainer' },
  onHeader: { color: 'onHeader', background: 'headerContainer' },
  inverse: { color: 'brand', background: 'paper' },
};

const RIPPLE_ALPHA_HEX = '33';

function getVariantTokens(variant, isDisabled) {
  const tokens = VARIANTS[variant];
  if (!isDisabled) return tokens;
  return { color: 'textMuted', background: tokens.background && 'neutralContainer' };
}

/**
 * `isLarge` is the 56 pt size of docked buttons. A busy button shows a spinner and ignores taps.
 * It uses Paper's TouchableRipple because Paper's Button truncates its label to one line.
 */
const Button = ({
  label,
  variant = 'filled',
  icon,
  trailingIcon,
  isLarge = false,
  isDisabled = false,
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { guardLastTouch } = useTapGuard();
  const { color, background, border } = getVariantTokens(variant, isDisabled);
  const colorStyle = {
    backgroundColor: colors[background] ?? 'transparent',
    borderColor: colors[border] ?? 'transparent',
  };

  const handlePress = () => {
    guardLastTouch();
    return onPress();
  };

  return (
    <TouchableRipple
      borderless
      rippleColor={`${colors[color]}${RIPPLE_ALPHA_HEX}`}
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[styles.button, isLarge && styles.large, colorStyle, style]}
      {...touchableProps}
    >
      <>
        {isBusy && <Spinner aria-hidden color={color} />}
        {icon && !isBusy && <Icon icon={icon} color={color} />}
        <AppText variant={isLarge ? 'button' : 'bodyStrong'} color={color} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} color={color} />}
      </>
    </TouchableRipple>
  );
};

export default Button;
