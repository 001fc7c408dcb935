import { View } from 'react-native';

import { useTheme } from '@context/ThemeContext';
import { useStyles } from '@hooks/useStyles';
import { TONES } from '@themes/colors';

import AppText from './AppText';
import Icon from './Icon';
import { createStyles } from './StatusChip.styles';

/** A state as an icon, a word and a colour together. */
const StatusChip = ({ label, icon, tone = 'neutral', style, ...viewProps }) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { color, container } = TONES[tone];

  return (
    <View style={[styles.chip, { backgroundColor: colors[container] }, style]} {...viewProps}>
      {icon && <Icon icon={icon} color={color} size={13} />}
      <AppText variant="chip" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

export default StatusChip;
