import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing, sizes }) =>
  StyleSheet.create({
    header: {
      minHeight: sizes.touchTarget,
      marginTop: spacing.xs,
      flexDirection: 'row',
      alignItems: 'center',
      flexWrap: 'wrap',
      alignContent: 'center',
      columnGap: spacing.sm,
    },
    title: { flexGrow: 1, flexShrink: 1 },
    button: { paddingHorizontal: 0 },
  });
