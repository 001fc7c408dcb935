import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, radius }) =>
  StyleSheet.create({
    badge: {
      minWidth: 22,
      minHeight: 22,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 6,
      borderRadius: radius.pill,
      backgroundColor: colors.error,
    },
  });
