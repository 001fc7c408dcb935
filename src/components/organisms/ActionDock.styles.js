import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    dock: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    caption: { textAlign: 'center' },
    buttons: { flexDirection: 'row', gap: spacing.md },
    secondary: { minWidth: '32%', maxWidth: '50%' },
    primary: { flex: 1 },
  });
