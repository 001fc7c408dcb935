import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius }) =>
  StyleSheet.create({
    menu: { flex: 1, backgroundColor: colors.surface },
    account: {
      gap: 2,
      paddingHorizontal: spacing.xl,
      paddingBottom: spacing.xl,
      backgroundColor: colors.header,
    },
    mark: {
      alignSelf: 'flex-start',
      marginTop: spacing.xl,
      marginBottom: spacing.lg,
      borderRadius: radius.md,
      backgroundColor: colors.headerContainer,
    },
    destinations: { gap: spacing.xs, padding: spacing.md },
    destination: { gap: spacing.lg, borderRadius: radius.md },
    activeDestination: { backgroundColor: colors.primaryContainer },
    signOut: { margin: spacing.lg },
  });
