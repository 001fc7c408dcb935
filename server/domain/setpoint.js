export const TEMPERATURE_UNITS = Object.freeze(['°C', '°F']);

const MINUS_SIGNS = /[\u2010-\u2015\u2212\uFE63\uFF0D]/g;
const DECIMAL_NUMBER = /^([+-]?)\s*(\d+\.?\d*|\.\d+)$/;

/**
 * Accepts either decimal mark and any minus sign.
 * @param {string} text
 * @returns {number | null} `null` when `text` is not exactly one number
 */
export function parseSetpoint(text) {
  const match = DECIMAL_NUMBER.exec(text.trim().replace(MINUS_SIGNS, '-').replace(',', '.'));
  if (!match) return null;
  const magnitude = Number(match[2]);
  return match[1] === '-' && magnitude !== 0 ? -magnitude : magnitude;
}

/** Returns the units in which an answer to the step may be typed. */
export function getSetpointUnits(step) {
  return TEMPERATURE_UNITS.includes(step.unit) ? TEMPERATURE_UNITS : [step.unit];
}

/** Converts between °C and °F, to two decimals, so that a converted range end is itself valid. */
function convertTemperature(temperature, fromUnit, toUnit) {
  if (fromUnit === toUnit) return temperature;
  const converted = toUnit === '°F' ? (temperature * 9) / 5 + 32 : ((temperature - 32) * 5) / 9;
  return Math.round(converted * 100) / 100;
}

/** Returns the step's inclusive range in `unit`, which is one of `getSetpointUnits(step)`. */
export function getSetpointRange(step, unit) {
  return {
    min: convertTemperature(step.min, step.unit, unit),
    max: convertTemperature(step.max, step.unit, unit),
    unit,
  };
}

/** Formats a number with a typographic minus sign. */
export function formatNumber(number) {
  return String(number).replace('-', '−');
}
