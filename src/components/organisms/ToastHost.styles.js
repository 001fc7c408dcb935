import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing, radius }) =>
  StyleSheet.create({
    toast: {
      alignSelf: 'stretch',
      marginHorizontal: spacing.lg,
      borderWidth: 1,
      borderRadius: radius.md + 1,
      boxShadow: '0 6px 20px rgba(0, 0, 0, 0.28)',
    },
  });
