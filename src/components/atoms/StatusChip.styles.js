import { StyleSheet } from 'react-native';

export const createStyles = ({ radius }) =>
  StyleSheet.create({
    chip: {
      minHeight: 28,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 10,
      borderRadius: radius.pill,
    },
    label: { flexShrink: 1 },
  });
