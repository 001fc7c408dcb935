import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    line: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    text: { flex: 1 },
  });
