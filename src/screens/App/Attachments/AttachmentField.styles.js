import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing, radius }) =>
  StyleSheet.create({
    grid: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      rowGap: spacing.md,
    },
    tile: { width: '48.3%', aspectRatio: 4 / 3, borderRadius: radius.md },
  });
