import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    spareTerminals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    spareTerminal: { minWidth: 52, paddingHorizontal: spacing.sm },
  });
