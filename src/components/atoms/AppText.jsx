import { Text } from 'react-native';

import { useTheme } from '@context/ThemeContext';

/** `variant` is a typography token and `color` a colour token. */
const AppText = ({ variant = 'body', color = 'text', style, ...textProps }) => {
  const { colors, typography } = useTheme();
  return <Text style={[typography[variant], { color: colors[color] }, style]} {...textProps} />;
};

export default AppText;
