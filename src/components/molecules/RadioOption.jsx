import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { View } from 'react-native';

import AppText from '@components/atoms/AppText';
import Icon from '@components/atoms/Icon';
import Touchable from '@components/atoms/Touchable';
import { useTheme } from '@context/ThemeContext';
import { useStyles } from '@hooks/useStyles';
import { TONES } from '@themes/colors';

import { createStyles } from './RadioOption.styles';

/** One option of a radio group. `tone` and `icon` apply while it is selected. */
const RadioOption = ({
  label,
  isSelected,
  isDisabled,
  tone = 'primary',
  icon = faCheck,
  onPress,
}) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const color = colors[TONES[tone].color];
  const selectedStyle = { borderColor: color, backgroundColor: colors[TONES[tone].container] };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.option, isSelected && selectedStyle]}
    >
      <View style={[styles.marker, isSelected && { borderColor: color, backgroundColor: color }]}>
        {isSelected && <Icon icon={icon} color="onPrimary" size={13} />}
      </View>
      <AppText
        variant="button"
        color={isDisabled && !isSelected ? 'textMuted' : 'text'}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

export default RadioOption;
