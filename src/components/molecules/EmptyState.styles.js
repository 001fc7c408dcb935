import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 20,
      paddingHorizontal: spacing.xl,
      paddingTop: spacing.xl,
      paddingBottom: 64,
    },
    texts: { gap: spacing.sm, maxWidth: 320 },
    centered: { textAlign: 'center' },
  });
