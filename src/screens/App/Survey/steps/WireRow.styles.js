import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius, isNarrow }) =>
  StyleSheet.create({
    row: { paddingVertical: spacing.sm },
    drawing: { width: isNarrow ? 92 : '44%', flexDirection: 'row', alignItems: 'center' },
    terminal: {
      minWidth: 52,
      minHeight: 40,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radius.sm,
      backgroundColor: colors.terminal,
    },
    wire: {
      flex: 1,
      height: 12,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.outline,
      borderTopRightRadius: radius.sm,
      borderBottomRightRadius: radius.sm,
      backgroundColor: colors.neutralContainer,
    },
    missingWire: { borderWidth: 1, borderStyle: 'dashed', backgroundColor: 'transparent' },
  });
