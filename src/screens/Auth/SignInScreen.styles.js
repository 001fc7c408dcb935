import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.brand },
    content: { flexGrow: 1, padding: spacing.xl },
    topSpace: { height: '11%' },
    mark: {
      alignSelf: 'flex-start',
      marginBottom: spacing.xl,
      borderRadius: 20,
      backgroundColor: colors.headerContainer,
    },
    tagline: { marginTop: spacing.sm, fontSize: 18, lineHeight: 27 },
    actions: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.lg, paddingTop: spacing.xl },
    audience: { textAlign: 'center' },
  });
