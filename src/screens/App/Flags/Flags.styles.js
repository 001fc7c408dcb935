import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius }) =>
  StyleSheet.create({
    photo: { alignItems: 'center' },
    retake: {
      minHeight: 96,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      padding: spacing.md,
      borderWidth: 2,
      borderStyle: 'dashed',
      borderRadius: radius.md,
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
    centered: { textAlign: 'center' },
    replyButton: { alignSelf: 'flex-start', marginTop: spacing.xs },
  });
