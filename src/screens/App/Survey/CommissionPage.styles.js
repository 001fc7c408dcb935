import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    summary: {
      flexGrow: 0,
      paddingTop: spacing.lg,
      paddingBottom: spacing.xs,
      paddingHorizontal: 0,
    },
    footnote: { textAlign: 'center' },
  });
