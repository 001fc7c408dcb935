import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';

import { useTheme } from '@context/ThemeContext';
import { COMPACT_FONT_SCALE } from '@themes/typography';

const ICON_STYLE = { flexShrink: 0 };

/** `icon` is a FontAwesome definition and `color` a colour token. It grows with the text. */
const Icon = ({ icon, size = 16, color = 'text' }) => {
  const { colors, fontScale } = useTheme();
  const scaledSize = size * Math.min(fontScale, COMPACT_FONT_SCALE);
  return <FontAwesomeIcon icon={icon} size={scaledSize} color={colors[color]} style={ICON_STYLE} />;
};

export default memo(Icon);
