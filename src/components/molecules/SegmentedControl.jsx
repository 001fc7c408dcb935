import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import AppText from '@components/atoms/AppText';
import { useStyles } from '@hooks/useStyles';
import { COMPACT_FONT_SCALE } from '@themes/typography';

import { createStyles } from './SegmentedControl.styles';

/**
 * Picks one of a few `options`, each `{ value, label }`. Paper's SegmentedButtons has no radio
 * role and truncates its labels.
 */
const SegmentedControl = ({ label, options, value, onChange, style }) => {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TouchableRipple
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="bodyStrong"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              color={isSelected ? 'onPrimary' : 'text'}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </TouchableRipple>
        );
      })}
    </View>
  );
};

export default SegmentedControl;
