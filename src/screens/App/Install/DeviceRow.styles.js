import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius, isNarrow }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    firstRow: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.md,
      borderTopRightRadius: radius.md,
    },
    lastRow: { borderBottomLeftRadius: radius.md, borderBottomRightRadius: radius.md },
    summary: { flex: 1 },
    summaryBesideMenu: { paddingRight: 0 },
    clearance: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    clearanceText: { flexShrink: 1 },
    progressRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.md,
    },
    progressBar: { width: isNarrow ? '100%' : 72, marginVertical: spacing.xs },
  });
