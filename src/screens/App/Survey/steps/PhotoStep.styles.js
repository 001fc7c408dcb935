import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing, radius }) =>
  StyleSheet.create({
    countRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    count: { flex: 1 },
    progress: { width: 120 },
    grid: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      rowGap: spacing.md,
    },
    tile: { width: '48.3%', aspectRatio: 1, borderRadius: radius.md },
    firstAddTile: { width: '100%', minHeight: 172 },
  });
