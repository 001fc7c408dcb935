import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    label: { flex: 1 },
    button: { borderRadius: radius.md, backgroundColor: colors.primaryContainer },
    quantity: { minWidth: 48, textAlign: 'center' },
  });
