import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius, sizes }) =>
  StyleSheet.create({
    group: {
      flexDirection: 'row',
      gap: 1,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.md,
      backgroundColor: colors.border,
      overflow: 'hidden',
    },
    segment: {
      flex: 1,
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      padding: spacing.xs,
      backgroundColor: colors.surface,
    },
    selectedSegment: { backgroundColor: colors.primary },
    label: { textAlign: 'center' },
  });
