import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { alignItems: 'center' },
    text: { textAlign: 'center' },
    button: { alignSelf: 'stretch', marginTop: spacing.xs },
  });
