import { formatNumber, getSetpointUnits, parseSetpoint } from '@domain/setpoint';

const MINUS_SIGNS = /[-−]/g;

export function hasMinusSign(text) {
  return /^\s*[-−]/.test(text);
}

/** Returns `text` with or without a leading minus sign, which the numeric keypads of iOS lack. */
export function setMinusSign(text, isNegative) {
  const magnitude = text.replace(MINUS_SIGNS, '').replace(/^\s*\+?/, '');
  return isNegative ? `−${magnitude}` : magnitude;
}

/** Adds `increment` and clamps to the range. Text that is no number starts at mid-range. */
export function incrementSetpoint(text, increment, { min, max }) {
  const number = parseSetpoint(text);
  const unclamped = number === null ? Math.round((min + max) / 2) : number + increment;
  return formatNumber(Math.round(Math.min(Math.max(unclamped, min), max) * 100) / 100);
}

/** Returns the unit of an empty setpoint: the preferred one if the step allows it. */
export function getDefaultUnit(step, preferredUnit) {
  return getSetpointUnits(step).includes(preferredUnit) ? preferredUnit : step.unit;
}
