import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius }) =>
  StyleSheet.create({
    button: {
      marginRight: spacing.md,
      borderRadius: radius.pill,
      backgroundColor: colors.headerContainer,
    },
  });
