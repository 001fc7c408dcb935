import { useContext, useState } from 'react';
import { TextInput, View } from 'react-native';

import AppText from '@components/atoms/AppText';
import { FontScaleLimitContext } from '@context/FontScaleLimitContext';
import { useTheme } from '@context/ThemeContext';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { useStyles } from '@hooks/useStyles';

import { createStyles } from './TextField.styles';

function getBorderToken({ isInvalid, isValid, isFocused }) {
  if (isInvalid) return 'error';
  if (isValid) return 'success';
  return isFocused ? 'primary' : 'outline';
}

/** A labelled input with its hint or error below. `leading` and `trailing` sit inside the border. */
const TextField = ({
  label,
  isLabelHidden = false,
  hint,
  error,
  isValid = false,
  isInvalid = Boolean(error),
  leading,
  trailing,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const fontScaleLimit = useContext(FontScaleLimitContext);
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = colors[getBorderToken({ isInvalid, isValid, isFocused })];
  useAnnouncement(error);

  const handleFocus = (event) => {
    setIsFocused(true);
    onFocus?.(event);
  };
  const handleBlur = (event) => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText variant="captionStrong" color="textMuted">
          {label}
        </AppText>
      )}
      <View style={[styles.box, inputProps.readOnly && styles.readOnlyBox, { borderColor }]}>
        {leading}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={fontScaleLimit}
          placeholderTextColor={colors.textMuted}
          style={[styles.input, inputProps.multiline && styles.multilineInput, inputStyle]}
          onFocus={handleFocus}
          onBlur={handleBlur}
          {...inputProps}
        />
        {trailing}
      </View>
      {Boolean(error || hint) && (
        <AppText variant="caption" color={error ? 'error' : 'textMuted'}>
          {error || hint}
        </AppText>
      )}
    </View>
  );
};

export default TextField;
