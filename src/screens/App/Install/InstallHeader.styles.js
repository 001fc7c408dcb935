import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    syncRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  });
