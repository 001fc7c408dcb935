import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    source: { maxWidth: '100%' },
    row: {
      flexDirection: 'row',
      gap: spacing.lg,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    label: { maxWidth: '45%' },
    value: { flex: 1, textAlign: 'right' },
  });
