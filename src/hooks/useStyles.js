import { weakMapMemoize } from '@reduxjs/toolkit';

import { useTheme } from '@context/ThemeContext';

/** Every instance of a component shares one style sheet for each theme. */
const getStyles = weakMapMemoize((createStyles, theme) => createStyles(theme));

/** Returns the style sheet that a `Name.styles.js` function builds from the current theme. */
export function useStyles(createStyles) {
  return getStyles(createStyles, useTheme());
}
