import { StyleSheet } from 'react-native';

export const createStyles = ({ sizes }) =>
  StyleSheet.create({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
