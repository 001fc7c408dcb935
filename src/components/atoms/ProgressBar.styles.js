import { StyleSheet } from 'react-native';

export const createStyles = ({ radius }) =>
  StyleSheet.create({
    track: { height: 6, borderRadius: radius.pill, overflow: 'hidden' },
    fill: { height: '100%', borderRadius: radius.pill },
  });
