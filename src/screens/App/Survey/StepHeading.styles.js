import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    heading: { gap: spacing.sm },
    photoHint: { marginTop: spacing.xs },
  });
