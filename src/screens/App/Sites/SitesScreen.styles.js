import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing, sizes }) =>
  StyleSheet.create({
    searchInput: { minHeight: sizes.touchTarget },
    reminderButton: { alignSelf: 'flex-start', marginTop: spacing.sm },
  });
