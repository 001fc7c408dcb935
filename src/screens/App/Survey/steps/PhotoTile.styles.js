import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.neutralContainer,
    },
    image: { position: 'absolute', width: '100%', height: '100%' },
    chip: { position: 'absolute', left: spacing.sm, bottom: spacing.sm, maxWidth: '90%' },
  });
