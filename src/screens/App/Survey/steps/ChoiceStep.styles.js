import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) => StyleSheet.create({ options: { gap: spacing.md } });
