import { StyleSheet } from 'react-native';

// A ring is drawn on a photo, so its colours are the same in both themes.
const RING_COLOR = '#F03A2D';
const RING_OUTLINE_COLOR = '#FFFFFF';

export const createStyles = ({ colors, spacing, radius }) =>
  StyleSheet.create({
    frame: {
      overflow: 'hidden',
      borderRadius: radius.md,
      backgroundColor: colors.neutralContainer,
    },
    content: { flex: 1, pointerEvents: 'none' },
    image: { flex: 1 },
    // A percentage margin is a share of the frame's width on both axes.
    ring: {
      position: 'absolute',
      width: '20%',
      aspectRatio: 1,
      marginLeft: '-10%',
      marginTop: '-10%',
      borderRadius: radius.pill,
      borderWidth: 1.5,
      borderColor: RING_OUTLINE_COLOR,
    },
    ringLine: { flex: 1, borderRadius: radius.pill, borderWidth: 3, borderColor: RING_COLOR },
    modal: { marginTop: 0, marginBottom: 0 },
    viewer: { backgroundColor: colors.viewfinder },
    bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.xs },
    title: { flex: 1 },
    stage: { flex: 1, overflow: 'hidden' },
    centered: { alignItems: 'center', justifyContent: 'center' },
    footer: { padding: spacing.lg },
  });
