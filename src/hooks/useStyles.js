import { useMemo } from 'react';

import { useTheme } from '@context/ThemeContext';

/** Returns the style sheet that a `Name.styles.js` function builds from the current theme. */
export function useStyles(createStyles) {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
