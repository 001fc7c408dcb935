import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    photo: { alignItems: 'center' },
    retake: { minHeight: 96, padding: spacing.md },
  });
