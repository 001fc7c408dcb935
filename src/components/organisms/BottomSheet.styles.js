import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius }) =>
  StyleSheet.create({
    modal: { justifyContent: 'flex-end', marginTop: 0, marginBottom: 0 },
    panel: {
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.surface,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingTop: spacing.md,
      paddingBottom: spacing.xs,
      paddingLeft: spacing.lg,
      paddingRight: spacing.xs,
    },
    title: { flex: 1, fontWeight: '700' },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  });
