import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius }) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', gap: spacing.xs },
    segment: { flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: colors.headerTrack },
    done: { backgroundColor: colors.onHeader },
    open: { backgroundColor: colors.accent },
  });
