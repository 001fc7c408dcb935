import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius, typography }) =>
  StyleSheet.create({
    scanTile: {
      minHeight: 120,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      padding: spacing.lg,
      borderRadius: radius.md,
      backgroundColor: colors.primaryContainer,
    },
    field: { marginTop: spacing.sm },
    input: {
      fontFamily: typography.code.fontFamily,
      fontSize: typography.title.fontSize,
      letterSpacing: 1,
    },
  });
