import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.sm,
    },
    figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    figure: { flexGrow: 1, maxWidth: '100%' },
  });
