import { weakMapMemoize } from '@reduxjs/toolkit';

import { useTheme } from '@context/ThemeContext';

/** Memoized, so all instances of a component share one style sheet per theme. */
const getStyles = weakMapMemoize((createStyles, theme) => createStyles(theme));

/** Returns the style sheet that a `Name.styles.js` function builds from the current theme. */
export function useStyles(createStyles) {
  return getStyles(createStyles, useTheme());
}
