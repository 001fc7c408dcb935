import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useTheme } from '@context/ThemeContext';
import { useScreenContentStyle } from '@hooks/useScreenContentStyle';
import { COMPACT_FONT_SCALE } from '@themes/typography';

/** The offset of the focused field above the keyboard: the height of an ActionDock and its caption. */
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
