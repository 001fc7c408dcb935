import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, sizes, fontScale }) =>
  StyleSheet.create({
    unavailableCard: { backgroundColor: colors.background },
    summary: { gap: 2, padding: 14, paddingLeft: 20 },
    titleRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
      rowGap: spacing.xs,
    },
    title: { flexGrow: 1, flexBasis: 120 * fontScale },
    progress: { marginTop: spacing.sm },
    footer: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      alignItems: 'center',
      paddingLeft: 20,
    },
    syncLine: { flexBasis: 110 * fontScale, paddingVertical: spacing.md },
    spinner: { width: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
  });
