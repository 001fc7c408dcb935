import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius }) =>
  StyleSheet.create({
    hint: { textAlign: 'center' },
    shutter: {
      width: 84,
      height: 84,
      alignSelf: 'center',
      padding: spacing.xs,
      borderWidth: 4,
      borderColor: colors.onHeader,
      borderRadius: radius.pill,
    },
    shutterFace: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.onHeader,
    },
  });
