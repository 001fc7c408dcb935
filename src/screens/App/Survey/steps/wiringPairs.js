import { getUsualWiring } from '@domain/wiring';

/** Returns the colour on a terminal, or `null` when it has no wire. */
export function getTerminalColor(pairs, terminalId) {
  return pairs.find((pair) => pair.terminal === terminalId)?.color ?? null;
}

/**
 * Sets a terminal's colour, or removes its pair when `color` is `null`.
 * @returns {{ terminal: string, color: string }[] | null} in template order; `null` when empty
 */
export function setTerminalColor(step, pairs, terminalId, color) {
  const newPairs = step.terminals
    .map(({ id }) => ({
      terminal: id,
      color: id === terminalId ? color : getTerminalColor(pairs, id),
    }))
    .filter((pair) => pair.color !== null);
  return newPairs.length > 0 ? newPairs : null;
}

/** Adds the template's usual pairs, and keeps the colours that are already chosen. */
export function fillUsualWiring(step, pairs) {
  return pairs.reduce(
    (filledPairs, { terminal, color }) =>
      setTerminalColor(step, filledPairs, terminal, color) ?? [],
    getUsualWiring(step),
  );
}

/** Splits the terminals into those that get a row (required or wired) and those that can be added. */
export function partitionTerminals(step, pairs) {
  const isListed = ({ id, required }) => required || pairs.some((pair) => pair.terminal === id);
  return {
    listedTerminals: step.terminals.filter(isListed),
    spareTerminals: step.terminals.filter((terminal) => !isListed(terminal)),
  };
}
