import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius, fontScale }) =>
  StyleSheet.create({
    palette: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    option: {
      flexGrow: 1,
      flexBasis: '22%',
      minWidth: 56 * fontScale,
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: spacing.sm,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.md,
    },
    selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
    swatch: {
      width: 32,
      height: 32,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radius.pill,
    },
    name: { textAlign: 'center' },
  });
