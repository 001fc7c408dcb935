import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius, sizes, typography }) =>
  StyleSheet.create({
    field: { gap: spacing.sm },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      borderWidth: 1,
      borderRadius: radius.md,
      backgroundColor: colors.surface,
    },
    readOnlyBox: { backgroundColor: colors.neutralContainer },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.primaryButton - 2,
      paddingVertical: spacing.md,
      paddingHorizontal: 0,
      fontSize: typography.button.fontSize,
      color: colors.text,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    multilineInput: {
      lineHeight: typography.body.lineHeight,
      textAlignVertical: 'top',
      paddingVertical: spacing.lg,
    },
  });
