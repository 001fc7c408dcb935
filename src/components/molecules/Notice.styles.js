import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing, radius }) =>
  StyleSheet.create({
    notice: {
      flexDirection: 'row',
      gap: spacing.md,
      paddingHorizontal: 14,
      paddingVertical: spacing.md,
      borderRadius: radius.md,
    },
    icon: { justifyContent: 'center' },
    body: { flex: 1, gap: spacing.xs },
    action: { alignSelf: 'flex-start', marginTop: spacing.xs },
    title: { fontWeight: '700' },
  });
