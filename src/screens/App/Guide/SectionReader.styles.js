import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius }) =>
  StyleSheet.create({
    content: { gap: 0 },
    block: { marginBottom: spacing.lg },
    // The highlight grows outwards, so the text stays aligned with the passages around it.
    citedBlock: {
      marginHorizontal: -spacing.lg,
      paddingVertical: spacing.md,
      paddingRight: spacing.lg,
      paddingLeft: spacing.md,
      borderLeftWidth: spacing.xs,
      borderLeftColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
    callout: {
      flexDirection: 'row',
      gap: spacing.md,
      padding: spacing.md,
      borderRadius: radius.md,
      backgroundColor: colors.warningContainer,
    },
    note: { backgroundColor: colors.neutralContainer },
    calloutIcon: { paddingTop: spacing.xs },
    calloutText: { flex: 1 },
    nextSection: { marginTop: spacing.sm },
  });
