import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    // The step count shares a line with the sync line where both fit, and otherwise with the bar.
    progress: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
    progressBar: { flexGrow: 1, flexBasis: '45%' },
  });
