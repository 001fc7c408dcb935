import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    stack: { gap: spacing.md },
    reasons: { gap: spacing.sm },
    summary: { flexGrow: 0, paddingVertical: spacing.lg },
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    lineText: { flexShrink: 1 },
    deviceActions: { marginTop: 'auto' },
    noticeButton: { alignSelf: 'flex-start', marginTop: spacing.xs },
  });
