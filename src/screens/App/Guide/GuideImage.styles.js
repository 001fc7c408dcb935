import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius }) =>
  StyleSheet.create({
    figure: { width: '100%', gap: spacing.sm },
    frame: {
      justifyContent: 'center',
      minHeight: 48,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.md,
      backgroundColor: colors.paper,
    },
    zoomHint: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
  });
