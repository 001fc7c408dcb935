import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@context/ThemeContext';

/** Returns the `contentContainerStyle` of a screen's list or scroll view, clear of the home bar. */
export function useScreenContentStyle() {
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  return {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.lg + insets.bottom,
  };
}
