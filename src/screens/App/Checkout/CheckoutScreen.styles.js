import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    signOffTitle: { marginTop: spacing.sm },
    content: { gap: 0 },
    block: { gap: spacing.md },
    row: { paddingBottom: spacing.md },
  });
