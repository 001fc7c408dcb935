import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius }) =>
  StyleSheet.create({
    dialog: {
      flexShrink: 1,
      gap: spacing.xl,
      margin: spacing.xl,
      padding: spacing.xl,
      borderRadius: radius.sheet,
      backgroundColor: colors.surface,
    },
    texts: { gap: spacing.sm },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    action: { flexGrow: 1 },
  });
