import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    stackedChip: { alignItems: 'flex-start', marginTop: spacing.xs },
    failure: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    action: { flexGrow: 1, paddingHorizontal: spacing.sm },
  });
