import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius, sizes }) =>
  StyleSheet.create({
    control: {
      minHeight: sizes.touchTarget,
      marginTop: -spacing.sm,
      marginBottom: -spacing.md,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
    },
    bar: { flex: 1, flexDirection: 'row', gap: spacing.xs },
    segment: { flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: colors.headerTrack },
    done: { backgroundColor: colors.onHeader },
    open: { backgroundColor: colors.accent },
  });
