import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing, isNarrow }) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 20,
      paddingHorizontal: isNarrow ? 0 : spacing.xl,
      paddingTop: spacing.xl,
      paddingBottom: isNarrow ? spacing.xl : 64,
    },
    texts: { gap: spacing.sm, maxWidth: 330 },
    actions: { minWidth: 180, maxWidth: '100%' },
    centered: { textAlign: 'center' },
  });
