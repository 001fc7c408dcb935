import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    signOffTitle: { marginTop: spacing.sm },
    block: { gap: spacing.md },
  });
