import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing, sizes }) =>
  StyleSheet.create({
    searchInput: { minHeight: sizes.touchTarget },
    reminder: { marginBottom: spacing.sm },
    reminderButton: { alignSelf: 'flex-start', marginTop: spacing.sm },
  });
