/** The palette that the app offers. An answer may also hold any colour name that was typed. */
export const WIRE_COLORS = Object.freeze({
  red: '#D92626',
  white: '#F8FAFC',
  yellow: '#F2C200',
  green: '#1E8E3E',
  blue: '#1D5FD1',
  black: '#16181D',
  orange: '#F07C12',
  brown: '#7A4A21',
  gray: '#8B929C',
  purple: '#7B3FBF',
  pink: '#F08FB4',
  bare: '#C98446',
});

/** Returns the display colour of a palette colour, or `null` for a typed colour name. */
export function getWireColorHex(color) {
  return Object.keys(WIRE_COLORS).includes(color) ? WIRE_COLORS[color] : null;
}

/** Returns the template's customary pairs: one for each terminal that has a `usualColor`. */
export function getUsualWiring(step) {
  return step.terminals
    .filter((terminal) => terminal.usualColor)
    .map((terminal) => ({ terminal: terminal.id, color: terminal.usualColor }));
}

/**
 * Returns the step's wiring rules that `pairs` breaks. Warnings never make an answer invalid.
 * @param {object} step
 * @param {{ terminal: string }[]} pairs
 */
export function findWiringWarnings(step, pairs) {
  const terminals = new Set(pairs.map((pair) => pair.terminal));
  return step.wiringRules.filter(
    (rule) => terminals.has(rule.terminal) && !terminals.has(rule.needs),
  );
}
