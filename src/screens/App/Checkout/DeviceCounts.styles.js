import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing, fontScale }) =>
  StyleSheet.create({
    card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
    count: { minWidth: fontScale > 1 ? '45%' : '29%' },
  });
