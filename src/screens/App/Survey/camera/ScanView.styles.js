import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius }) =>
  StyleSheet.create({
    frame: {
      width: '78%',
      aspectRatio: 1.5,
      borderWidth: 3,
      borderColor: colors.accent,
      borderRadius: radius.sheet,
      pointerEvents: 'none',
    },
    pausedFrame: { borderColor: colors.onHeaderSuccess },
    notice: { position: 'absolute', left: spacing.lg, right: spacing.lg, bottom: spacing.lg },
    hint: { textAlign: 'center' },
  });
