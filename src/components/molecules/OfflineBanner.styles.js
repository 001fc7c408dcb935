import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: spacing.lg,
      paddingVertical: 11,
      backgroundColor: colors.warningContainer,
    },
    text: { flex: 1 },
  });
