import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius }) =>
  StyleSheet.create({
    bar: {
      minHeight: 64,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingLeft: spacing.xs,
      paddingRight: spacing.lg,
    },
    titles: { flex: 1 },
    torch: { borderRadius: radius.pill, backgroundColor: colors.headerContainer },
    litTorch: { backgroundColor: colors.accent },
    stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
    preview: { position: 'absolute', width: '100%', height: '100%' },
    controls: { gap: spacing.md, padding: spacing.lg },
  });
