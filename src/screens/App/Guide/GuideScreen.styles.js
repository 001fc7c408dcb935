import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, sizes }) =>
  StyleSheet.create({
    searchField: { marginTop: spacing.xs },
    searchInput: { minHeight: sizes.touchTarget },
    clearButton: { marginRight: -spacing.lg },
    chapter: { gap: spacing.sm, marginBottom: spacing.xs },
    snippet: { marginTop: 2 },
    match: { fontWeight: '700', color: colors.text },
  });
