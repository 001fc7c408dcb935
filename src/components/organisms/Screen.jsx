import { View } from 'react-native';

import { useTheme } from '@context/ThemeContext';

/** The root of a screen: a `ScreenHeader`, then scrolling content, then an `ActionDock`. */
const Screen = ({ background = 'background', children }) => {
  const { colors } = useTheme();
  return <View style={{ flex: 1, backgroundColor: colors[background] }}>{children}</View>;
};

export default Screen;
