import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius, sizes }) =>
  StyleSheet.create({
    contextChip: { alignSelf: 'flex-start' },
    exchange: { gap: spacing.md },
    answerBubble: {
      gap: spacing.sm,
      marginRight: spacing.xl,
      padding: 14,
      borderRadius: spacing.lg,
      borderBottomLeftRadius: spacing.xs,
      backgroundColor: colors.background,
    },
    waitingBubble: {
      alignSelf: 'flex-start',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
    },
    subject: { fontWeight: '700' },
    citation: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: 14,
      paddingVertical: spacing.sm,
      borderRadius: radius.md,
      backgroundColor: colors.primaryContainer,
    },
    citationTitle: { flex: 1 },
    textButton: { alignSelf: 'flex-start', paddingHorizontal: 0, marginVertical: -spacing.sm },
    wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    growingButton: { flexGrow: 1 },
  });
