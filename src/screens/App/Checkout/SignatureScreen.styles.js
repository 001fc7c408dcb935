import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius }) =>
  StyleSheet.create({
    content: { flex: 1, gap: spacing.md, padding: spacing.lg },
    frame: {
      flex: 1,
      maxHeight: 380,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radius.md,
      backgroundColor: colors.paper,
      overflow: 'hidden',
    },
    invalidFrame: { borderColor: colors.error },
    pad: { flex: 1 },
    baseline: {
      position: 'absolute',
      left: spacing.xl,
      right: spacing.xl,
      bottom: '16%',
      paddingTop: spacing.sm,
      borderTopWidth: 1,
      borderTopColor: colors.outline,
      pointerEvents: 'none',
    },
    hint: { minHeight: 40, textAlign: 'center' },
  });
