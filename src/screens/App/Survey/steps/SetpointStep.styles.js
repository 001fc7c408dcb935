import { StyleSheet } from 'react-native';

const DIGIT_FONT_SIZE = 56;
const DIGIT_WIDTH = DIGIT_FONT_SIZE * 0.64;

/** A text input does not grow with its content, so its width is set to keep the unit beside it. */
export function getInputWidth(text) {
  return Math.max(text.length, 2) * DIGIT_WIDTH;
}

export const createStyles = ({ colors, spacing, radius }) =>
  StyleSheet.create({
    card: {
      gap: spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xl,
      paddingBottom: spacing.lg,
      borderWidth: 1,
      borderRadius: radius.md,
      backgroundColor: colors.surface,
    },
    controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    stepper: {
      width: 64,
      height: 64,
      borderRadius: radius.md,
      backgroundColor: colors.primaryContainer,
    },
    reading: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
    input: {
      flexShrink: 1,
      minWidth: 0,
      height: 72,
      padding: 0,
      fontSize: DIGIT_FONT_SIZE,
      fontWeight: '600',
      textAlign: 'center',
      color: colors.text,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    unit: { marginLeft: spacing.xs, marginBottom: spacing.md, fontWeight: '500' },
    range: { textAlign: 'center' },
    options: { flexDirection: 'row', gap: spacing.md },
    signKey: { flex: 1 },
    units: { width: '42%' },
  });
