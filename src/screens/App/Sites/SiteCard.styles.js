import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, sizes }) =>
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
    title: { flexGrow: 1, flexBasis: 140 },
    progress: { marginTop: spacing.sm },
    footer: { flexDirection: 'row', alignItems: 'center', paddingLeft: 20, paddingVertical: 2 },
    spinner: { width: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
  });
