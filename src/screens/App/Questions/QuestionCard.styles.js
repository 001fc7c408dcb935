import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius, sizes }) =>
  StyleSheet.create({
    body: { gap: spacing.sm, padding: spacing.lg },
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    statusLine: { flexWrap: 'wrap', justifyContent: 'space-between' },
    growingText: { flex: 1 },
    reply: {
      gap: spacing.xs,
      padding: spacing.md,
      borderRadius: radius.md,
      backgroundColor: colors.successContainer,
    },
    stepLink: {
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  });
