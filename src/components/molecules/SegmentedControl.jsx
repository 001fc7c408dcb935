import { View } from 'react-native';

import AppText from '@components/atoms/AppText';
import Touchable from '@components/atoms/Touchable';
import { useStyles } from '@hooks/useStyles';
import { COMPACT_FONT_SCALE } from '@themes/typography';

import { createStyles } from './SegmentedControl.styles';

/** Picks one of a few `options`, each `{ value, label }`. */
const SegmentedControl = ({ label, options, value, onChange, style }) => {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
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
          </Touchable>
        );
      })}
    </View>
  );
};

export default SegmentedControl;
