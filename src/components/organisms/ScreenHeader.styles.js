import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    header: {
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: colors.headerContainer,
      backgroundColor: colors.header,
    },
    bar: {
      minHeight: 60,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.xs,
      paddingVertical: 6,
    },
    titles: { flex: 1, paddingRight: spacing.xs },
    titlesWithoutActions: { paddingRight: spacing.md },
    extension: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  });
