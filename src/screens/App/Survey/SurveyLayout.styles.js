import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing, radius }) =>
  StyleSheet.create({
    askButton: { marginRight: spacing.md, borderRadius: radius.pill },
  });
