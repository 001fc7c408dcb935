import { parseIdentifier } from './identifier.js';
import { getSetpointRange, isSetpointInRange, parseSetpoint } from './setpoint.js';

/**
 * Why a value is invalid. The app and the back office turn the code into words.
 * @typedef {{ code: 'identifier_mismatch' }
 *   | { code: 'serial_duplicate', otherDeviceLabel: string }
 *   | { code: 'wiring_color_missing' | 'wiring_terminal_missing', terminals: string[] }
 *   | { code: 'setpoint_not_number' }
 *   | { code: 'setpoint_out_of_range', min: number, max: number, unit: string }
 *   | { code: 'photos_missing', photoCount: number, minPhotos: number }
 *   | { code: 'choice_unknown' }} Problem
 */

/** Returns the number of photos that a photo step needs. */
export function getMinPhotos(step) {
  return step.minPhotos ?? 1;
}

function isEmptyValue(step, value) {
  if (value === null) return true;
  if (step.kind === 'photo') return value === 0;
  if (step.kind === 'wiring') return value.length === 0;
  if (step.kind === 'setpoint') return value.text.trim() === '';
  return value.trim() === '';
}

function findIdentifierProblem(step, text) {
  return parseIdentifier(text, step.pattern) === null ? { code: 'identifier_mismatch' } : null;
}

function findWiringProblem(step, pairs) {
  const uncolored = pairs.filter((pair) => !pair.color?.trim()).map((pair) => pair.terminal);
  if (uncolored.length > 0) return { code: 'wiring_color_missing', terminals: uncolored };

  const missing = step.terminals
    .filter(({ id, required }) => required && !pairs.some((pair) => pair.terminal === id))
    .map(({ id }) => id);
  return missing.length > 0 ? { code: 'wiring_terminal_missing', terminals: missing } : null;
}

function findSetpointProblem(step, { text, unit }) {
  const number = parseSetpoint(text);
  if (number === null) return { code: 'setpoint_not_number' };
  if (isSetpointInRange(step, number, unit)) return null;
  return { code: 'setpoint_out_of_range', ...getSetpointRange(step, unit) };
}

function findPhotoProblem(step, photoCount) {
  const minPhotos = getMinPhotos(step);
  return photoCount < minPhotos ? { code: 'photos_missing', photoCount, minPhotos } : null;
}

function findChoiceProblem(step, option) {
  return step.options.includes(option) ? null : { code: 'choice_unknown' };
}

const PROBLEM_FINDERS = {
  identifier: findIdentifierProblem,
  wiring: findWiringProblem,
  setpoint: findSetpointProblem,
  photo: findPhotoProblem,
  choice: findChoiceProblem,
  note: () => null,
};

/**
 * Validates one value against its step. An invalid value is still saved, and counts as blank.
 * @param {object} step
 * @param {unknown} value the answer's value, or the photo count for a photo step
 * @returns {{ status: 'empty' | 'valid' | 'invalid', problem: Problem | null }}
 */
export function validateAnswer(step, value) {
  if (isEmptyValue(step, value)) return { status: 'empty', problem: null };
  const problem = PROBLEM_FINDERS[step.kind](step, value);
  return { status: problem ? 'invalid' : 'valid', problem };
}
