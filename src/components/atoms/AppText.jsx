import { memo, useContext } from 'react';
import { Text } from 'react-native';

import { FontScaleLimitContext } from '@context/FontScaleLimitContext';
import { useTheme } from '@context/ThemeContext';
import { fontScaleLimits } from '@themes/typography';

/** `variant` is a typography token and `color` a colour token. */
const AppText = ({ variant = 'body', color = 'text', style, ...textProps }) => {
  const { colors, typography } = useTheme();
  const contextLimit = useContext(FontScaleLimitContext);
  return (
    <Text
      maxFontSizeMultiplier={Math.min(contextLimit, fontScaleLimits[variant] ?? contextLimit)}
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
};

export default memo(AppText);
