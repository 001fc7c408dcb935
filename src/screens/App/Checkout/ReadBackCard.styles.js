import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, sizes, fontScale }) =>
  StyleSheet.create({
    titleRow: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
      rowGap: spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingTop: 14,
      paddingBottom: 6,
    },
    title: { flexGrow: 1, flexBasis: 90 * fontScale },
    values: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: 14 },
    valueRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.md,
    },
    value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
    attentionRow: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderTopWidth: 1,
      borderTopColor: colors.surface,
    },
    blankRow: { backgroundColor: colors.errorContainer },
    warningRow: { backgroundColor: colors.warningContainer },
    attentionLabel: { flex: 1 },
    attentionDetail: { maxWidth: '45%', textAlign: 'right' },
  });
