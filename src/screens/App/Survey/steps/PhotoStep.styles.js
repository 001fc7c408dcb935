import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius }) =>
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
    firstAddTile: { width: '100%', minHeight: 172, borderRadius: radius.md },
    addTile: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      borderWidth: 2,
      borderStyle: 'dashed',
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
  });
