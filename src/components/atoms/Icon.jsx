import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@context/ThemeContext';
import { COMPACT_FONT_SCALE } from '@themes/typography';

const ICON_STYLE = { flexShrink: 0 };

/** FontAwesome's paths extend this far above and below their nominal height, in viewBox units. */
const VERTICAL_OVERFLOW = 32;

/** `icon` is a FontAwesome definition and `color` a colour token. It grows with the text. */
const Icon = ({ icon, size = 16, color = 'text' }) => {
  const { colors, fontScale } = useTheme();
  const scaledSize = size * Math.min(fontScale, COMPACT_FONT_SCALE);
  const [width, height, , , pathData] = icon.icon;
  const viewBox = `0 ${-VERTICAL_OVERFLOW} ${width} ${height + 2 * VERTICAL_OVERFLOW}`;

  return (
    <Svg width={scaledSize} height={scaledSize} viewBox={viewBox} style={ICON_STYLE}>
      <Path d={pathData} fill={colors[color]} />
    </Svg>
  );
};

export default memo(Icon);
