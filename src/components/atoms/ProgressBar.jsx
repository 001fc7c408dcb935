import { View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { useTheme } from '@context/ThemeContext';

const HEIGHT = 6;
const UNANIMATED_THEME = { animation: { scale: 0 } };

/**
 * `progress` runs from 0 to 1; `color` and `trackColor` are colour tokens. Without a `label` it is
 * part of a control, such as a list's row, so it is hidden from screen readers and does not animate.
 */
const ProgressBar = ({
  progress,
  label,
  color = 'primary',
  trackColor = 'neutralContainer',
  style,
}) => {
  const { colors, radius } = useTheme();
  const shape = { height: HEIGHT, borderRadius: radius.pill };

  return (
    <View aria-hidden={!label} style={[shape, style]}>
      <PaperProgressBar
        aria-label={label}
        theme={label ? undefined : UNANIMATED_THEME}
        progress={Math.min(progress, 1)}
        color={colors[color]}
        style={[shape, { backgroundColor: colors[trackColor] }]}
        fillStyle={shape}
      />
    </View>
  );
};

export default ProgressBar;
