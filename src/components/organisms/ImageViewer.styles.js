import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    modal: { marginTop: 0, marginBottom: 0 },
    viewer: { backgroundColor: colors.viewfinder, overflow: 'hidden' },
    missing: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
    bar: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      padding: spacing.xs,
      backgroundColor: colors.backdrop,
    },
    title: { flex: 1, paddingRight: spacing.md },
  });
