import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius }) =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderWidth: 1,
      borderRadius: radius.md,
      overflow: 'hidden',
    },
    padded: { padding: spacing.lg, gap: spacing.sm },
    divider: { height: 1 },
    stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 5 },
  });
