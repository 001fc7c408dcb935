import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: 10,
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: colors.border,
    },
    stackedRow: { flexDirection: 'column', gap: spacing.sm },
    firstRow: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.md,
      borderTopRightRadius: radius.md,
    },
    lastRow: {
      marginBottom: spacing.lg,
      borderBottomLeftRadius: radius.md,
      borderBottomRightRadius: radius.md,
    },
    headingRow: { backgroundColor: colors.background },
    citedRow: {
      paddingLeft: spacing.md + 1 - spacing.xs,
      borderLeftWidth: spacing.xs,
      borderLeftColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
  });
