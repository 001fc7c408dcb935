import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, isNarrow }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.header },
    content: {
      flexGrow: 1,
      paddingHorizontal: spacing.xl,
      paddingTop: isNarrow ? spacing.xl : 104,
    },
    mark: {
      alignSelf: 'flex-start',
      marginBottom: spacing.xl,
      borderRadius: 20,
      backgroundColor: colors.headerContainer,
    },
    tagline: { maxWidth: 310, marginTop: spacing.sm, fontSize: 18, lineHeight: 27 },
    notice: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.sm, paddingTop: spacing.lg },
    actions: { gap: spacing.lg, padding: spacing.xl, paddingTop: spacing.lg },
    audience: { textAlign: 'center' },
  });
