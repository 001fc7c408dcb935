import { StyleSheet } from 'react-native';

const MAX_FONT_SIZE = 56;
const MIN_FONT_SIZE = 17;
const CHARACTER_WIDTH_RATIO = 0.62;
const UNIT_WIDTH = 36;

/**
 * A text input does not grow with its content, so its width is set to keep the unit beside it, and
 * its font shrinks until the text fits.
 * @param {string} text
 * @param {number} availableWidth the width between the steppers
 */
export function getInputSize(text, availableWidth) {
  const widthPerFontSize = Math.max(text.length, 2) * CHARACTER_WIDTH_RATIO;
  const fittingFontSize = (availableWidth - UNIT_WIDTH) / widthPerFontSize;
  const fontSize = Math.max(Math.min(fittingFontSize, MAX_FONT_SIZE), MIN_FONT_SIZE);
  return { fontSize, width: fontSize * widthPerFontSize };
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
    reading: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
    input: {
      flexShrink: 1,
      minWidth: 0,
      height: 72,
      padding: 0,
      fontWeight: '600',
      textAlign: 'center',
      color: colors.text,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    unit: { marginLeft: spacing.xs, fontWeight: '500' },
    range: { textAlign: 'center' },
    options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    signKey: { flexGrow: 1, flexBasis: '50%' },
    units: { flexGrow: 1, flexBasis: 120 },
  });
