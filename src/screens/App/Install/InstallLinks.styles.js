import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    links: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    link: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.sm },
    badgedLink: { flexGrow: 1 },
    badge: { position: 'absolute', top: -6, right: -4 },
  });
