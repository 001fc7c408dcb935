import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, sizes }) =>
  StyleSheet.create({
    emptyTile: { minHeight: 160 },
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
