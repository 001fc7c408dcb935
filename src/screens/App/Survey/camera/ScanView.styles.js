import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, radius }) =>
  StyleSheet.create({
    frame: {
      width: '78%',
      aspectRatio: 1.5,
      borderWidth: 3,
      borderColor: colors.accent,
      borderRadius: radius.sheet,
      pointerEvents: 'none',
    },
    hint: { textAlign: 'center' },
  });
