import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    content: { flexGrow: 1, padding: spacing.lg },
    listHeader: { gap: spacing.md },
  });
