import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius, sizes }) =>
  StyleSheet.create({
    emptyTile: {
      minHeight: 160,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      borderWidth: 2,
      borderStyle: 'dashed',
      borderColor: colors.primary,
      borderRadius: radius.md,
      backgroundColor: colors.primaryContainer,
    },
    paper: { padding: spacing.xl, backgroundColor: colors.paper },
    image: { height: 110 },
    footer: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.lg,
    },
    caption: { flex: 1, paddingVertical: spacing.sm },
  });
