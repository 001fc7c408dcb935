import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { colorsByScheme } from './colors';
import { radius, sizes, spacing } from './metrics';
import { typography } from './typography';

function buildPaperTheme(baseTheme, colors) {
  const { primary, onPrimary, primaryContainer, background, surface, error, backdrop } = colors;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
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

function buildTheme(colors, paperBaseTheme, navigationBaseTheme) {
  return {
    colors,
    spacing,
    radius,
    sizes,
    typography,
    paper: buildPaperTheme(paperBaseTheme, colors),
    navigation: buildNavigationTheme(navigationBaseTheme, colors),
  };
}

export const themes = {
  light: buildTheme(colorsByScheme.light, MD3LightTheme, DefaultTheme),
  dark: buildTheme(colorsByScheme.dark, MD3DarkTheme, DarkTheme),
};
