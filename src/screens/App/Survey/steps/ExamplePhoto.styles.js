import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius }) =>
  StyleSheet.create({
    card: {
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingRight: spacing.lg,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.md,
      backgroundColor: colors.surface,
    },
    image: {
      width: 80,
      minHeight: 60,
      alignSelf: 'stretch',
      backgroundColor: colors.neutralContainer,
    },
    label: { flex: 1, paddingVertical: spacing.sm },
  });
