import { createContext, useContext, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { selectPreferences } from '@store/selectors';
import { themes } from '@themes/index';
import { MAX_FONT_SCALE } from '@themes/typography';

const MIN_COMFORTABLE_WIDTH = 340;

const ThemeContext = createContext(null);

/**
 * Adds two values to the tokens: `fontScale`, the system font size up to its limit, and `isNarrow`,
 * which is true when a small phone or large text leaves little room on a line.
 */
export const ThemeProvider = ({ children }) => {
  const preference = useSelector((state) => selectPreferences(state).theme);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const tokens = scheme === 'dark' ? themes.dark : themes.light;
  const dimensions = useWindowDimensions();
  const fontScale = Math.min(dimensions.fontScale, MAX_FONT_SCALE);
  const isNarrow = dimensions.width / fontScale < MIN_COMFORTABLE_WIDTH;
  const theme = useMemo(() => ({ ...tokens, fontScale, isNarrow }), [tokens, fontScale, isNarrow]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={theme.paper}>{children}</PaperProvider>
    </ThemeContext>
  );
};

export const useTheme = () => useContext(ThemeContext);
