import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing, sizes }) =>
  StyleSheet.create({
    row: {
      minHeight: sizes.primaryButton,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    body: { flex: 1, gap: 2 },
  });
