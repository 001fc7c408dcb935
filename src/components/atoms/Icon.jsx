import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';

import { useTheme } from '@context/ThemeContext';

/** `icon` is a FontAwesome definition and `color` a colour token. */
const Icon = ({ icon, size = 16, color = 'text' }) => {
  const { colors } = useTheme();
  return <FontAwesomeIcon icon={icon} size={size} color={colors[color]} />;
};

export default memo(Icon);
