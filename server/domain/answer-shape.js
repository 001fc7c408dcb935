import { LIMITS } from './limits.js';
import { getSetpointUnits } from './setpoint.js';

const MALFORMED = Object.freeze({ code: 'answer_malformed' });

function findTextError(text, maxLength) {
  if (typeof text !== 'string') return MALFORMED;
  return text.length > maxLength ? { code: 'answer_too_long', maxLength } : null;
}

function findWiringError(step, pairs) {
  if (!Array.isArray(pairs)) return MALFORMED;
  const unusedTerminals = new Set(step.terminals.map((terminal) => terminal.id));
  for (const pair of pairs) {
    if (!unusedTerminals.delete(pair?.terminal)) return MALFORMED;
    const error = pair.color === null ? null : findTextError(pair.color, LIMITS.wireColorLength);
    if (error) return error;
  }
  return null;
}

function findSetpointError(step, { text, unit }) {
  if (!getSetpointUnits(step).includes(unit)) return MALFORMED;
  return findTextError(text, LIMITS.setpointLength);
}

const ERROR_FINDERS = {
  identifier: (_step, text) => findTextError(text, LIMITS.identifierLength),
  wiring: findWiringError,
  setpoint: findSetpointError,
  photo: () => MALFORMED,
  choice: (_step, option) => findTextError(option, LIMITS.noteLength),
  note: (_step, text) => findTextError(text, LIMITS.noteLength),
};

/**
 * Checks that `value` has the type that the step's kind stores, within the limits. A value with a
 * shape error is rejected, unlike an invalid one, and the other rules assume that there is none.
 * @returns {{ code: 'answer_malformed' } | { code: 'answer_too_long', maxLength: number } | null}
 */
export function findAnswerShapeError(step, value) {
  return value === null ? null : ERROR_FINDERS[step.kind](step, value);
}
