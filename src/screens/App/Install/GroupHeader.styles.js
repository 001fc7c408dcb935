import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing, sizes }) =>
  StyleSheet.create({
    header: {
      minHeight: sizes.touchTarget,
      marginTop: spacing.xs,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
    },
    title: { flex: 1 },
    button: { maxWidth: '60%', paddingHorizontal: 0 },
  });
