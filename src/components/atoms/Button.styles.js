import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing, radius, sizes }) =>
  StyleSheet.create({
    button: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radius.md,
      borderWidth: 1,
    },
    large: { minHeight: sizes.primaryButton },
    label: { flexShrink: 1, textAlign: 'center' },
  });
