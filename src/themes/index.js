import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { DefaultTheme as PaperDefaultTheme } from 'react-native-paper';

import { colorsByScheme } from './colors';
import { radius, sizes, spacing } from './metrics';
import { typography } from './typography';

/** Importing `MD3DarkTheme` would bundle all of Paper: its Babel plugin does not map that name. */
function buildPaperTheme(colors, isDark) {
  const { primary, onPrimary, primaryContainer, background, surface, error, backdrop } = colors;
  return {
    ...PaperDefaultTheme,
    dark: isDark,
    colors: {
      ...PaperDefaultTheme.colors,
      primary,
      onPrimary,
      primaryContainer,
      background,
      surface,
      error,
      backdrop,
      onSurface: colors.text,
      onSurfaceVariant: colors.textMuted,
      outlineVariant: colors.border,
    },
  };
}

function buildNavigationTheme(baseTheme, { primary, background, surface, text, border }) {
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary, background, card: surface, text, border },
  };
}

function buildTheme(colors, navigationBaseTheme) {
  return {
    colors,
    spacing,
    radius,
    sizes,
    typography,
    paper: buildPaperTheme(colors, navigationBaseTheme.dark),
    navigation: buildNavigationTheme(navigationBaseTheme, colors),
  };
}

export const themes = {
  light: buildTheme(colorsByScheme.light, DefaultTheme),
  dark: buildTheme(colorsByScheme.dark, DarkTheme),
};
