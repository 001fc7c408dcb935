import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    sectionTitle: { marginTop: spacing.xs },
    reminderButton: { alignSelf: 'flex-start', marginTop: spacing.sm },
  });
