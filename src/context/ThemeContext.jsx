import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { selectPreferences } from '@store/selectors';
import { themes } from '@themes/index';

const ThemeContext = createContext(themes.light);

export const ThemeProvider = ({ children }) => {
  const preference = useSelector((state) => selectPreferences(state).theme);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? themes.dark : themes.light;

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={theme.paper}>{children}</PaperProvider>
    </ThemeContext>
  );
};

export const useTheme = () => useContext(ThemeContext);
