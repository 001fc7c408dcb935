import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useTheme } from '@context/ThemeContext';
import { useScreenContentStyle } from '@hooks/useScreenContentStyle';
import { COMPACT_FONT_SCALE } from '@themes/typography';

/** Leaves room for a docked button and its caption between the focused field and the keyboard. */
const FOCUSED_FIELD_OFFSET = 140;

/** Padded scrolling content that keeps the focused field above the keyboard. */
const ScreenScrollView = ({ contentContainerStyle, ...scrollViewProps }) => {
  const contentStyle = useScreenContentStyle();
  const { fontScale } = useTheme();
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET * Math.min(fontScale, COMPACT_FONT_SCALE)}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={[contentStyle, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
};

export default ScreenScrollView;
