import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    content: { gap: spacing.lg },
    section: { gap: spacing.sm },
    version: { textAlign: 'center' },
  });
