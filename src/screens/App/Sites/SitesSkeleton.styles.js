import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius }) =>
  StyleSheet.create({
    list: { gap: spacing.md },
    block: { gap: spacing.md, paddingHorizontal: 20, paddingVertical: 19 },
    bar: { height: 12, borderRadius: radius.pill, backgroundColor: colors.neutralContainer },
    sectionTitle: {
      width: 72,
      marginVertical: spacing.xs,
      backgroundColor: colors.border,
    },
    title: { height: 16 },
    detail: { width: '70%' },
    syncLine: { width: '45%' },
  });
