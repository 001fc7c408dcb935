import { getWireColorHex } from '@domain/wiring';

const NO_BREAK_SPACE = '\u00A0';

/** Translates a palette colour. A typed name stays as typed. */
export function getColorName(t, color) {
  return getWireColorHex(color) ? t(`survey:wireColor.${color}`) : color;
}

/** Returns text such as "R Red, C Blue", which wraps only between pairs. */
export function formatWiring(t, pairs) {
  return pairs
    .map(({ terminal, color }) => `${terminal}${NO_BREAK_SPACE}${getColorName(t, color) ?? '?'}`)
    .join(', ');
}
