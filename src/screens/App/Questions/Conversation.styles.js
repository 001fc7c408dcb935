import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius, sizes, isNarrow }) =>
  StyleSheet.create({
    growing: { flex: 1 },
    thread: { gap: spacing.md, padding: spacing.lg },
    bubble: {
      maxWidth: '88%',
      gap: 6,
      paddingHorizontal: 14,
      paddingVertical: 10,
      borderRadius: spacing.lg,
    },
    ownBubble: {
      alignSelf: 'flex-end',
      borderBottomRightRadius: spacing.xs,
      backgroundColor: colors.primary,
    },
    teamBubble: {
      alignSelf: 'flex-start',
      borderBottomLeftRadius: spacing.xs,
      backgroundColor: colors.background,
    },
    photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    event: { textAlign: 'center' },
    dock: {
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
    composer: { gap: spacing.sm },
    composerRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
    composerInput: { maxHeight: 2 * sizes.primaryButton, paddingVertical: spacing.lg - 1 },
    composerButton: {
      width: isNarrow ? sizes.touchTarget : sizes.primaryButton,
      height: sizes.primaryButton,
      borderRadius: radius.md,
      backgroundColor: colors.primary,
    },
    cameraButton: { backgroundColor: colors.primaryContainer },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    action: { flexGrow: 1 },
  });
