import { View } from 'react-native';

import { useTheme } from '@context/ThemeContext';
import { useStyles } from '@hooks/useStyles';

import { createStyles } from './ProgressBar.styles';

/**
 * `progress` runs from 0 to 1; `color` and `trackColor` are colour tokens. Without a `label` it is
 * hidden from screen readers, as it must be inside a control.
 */
const ProgressBar = ({
  progress,
  label,
  color = 'primary',
  trackColor = 'neutralContainer',
  style,
}) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const percent = Math.round(Math.min(progress, 1) * 100);

  return (
    <View
      accessible
      aria-hidden={!label}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors[trackColor] }, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
};

export default ProgressBar;
