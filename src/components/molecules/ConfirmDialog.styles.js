import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius }) =>
  StyleSheet.create({
    container: {
      flexShrink: 1,
      margin: spacing.xl,
      borderRadius: radius.sheet,
      backgroundColor: colors.surface,
    },
    dialog: { flexShrink: 1, paddingTop: spacing.xl },
    texts: { gap: spacing.sm },
    actions: { flexWrap: 'wrap', gap: spacing.md },
    action: { flexGrow: 1, marginRight: 0 },
  });
