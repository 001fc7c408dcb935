import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing, sizes }) =>
  StyleSheet.create({
    link: {
      minHeight: sizes.touchTarget,
      marginVertical: -spacing.xs,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
    },
    label: { flexShrink: 1 },
  });
