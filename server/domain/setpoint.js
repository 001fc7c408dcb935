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

/** Adding 0 turns −0 into 0. */
const roundNumber = (number, decimalCount) => Number(number.toFixed(decimalCount)) + 0;

/** Converts between °C and °F. A difference has no 32-degree offset. */
function convertExactly(number, { fromUnit, toUnit, isDifference }) {
  if (fromUnit === toUnit) return number;
  const offset = isDifference ? 0 : 32;
  return toUnit === '°F' ? (number * 9) / 5 + offset : ((number - offset) * 5) / 9;
}

/**
 * Converts a number of `step` to the fewest decimals, at most two, that convert back to it. So a
 * round trip restores what was typed: 71 °F gives 21.67 °C, which gives 71 °F and not 71.01 °F.
 */
export function convertSetpoint({ isDifference }, number, fromUnit, toUnit) {
  if (fromUnit === toUnit) return number;
  const converted = convertExactly(number, { fromUnit, toUnit, isDifference });
  const isReversible = (candidate) =>
    roundNumber(
      convertExactly(candidate, { fromUnit: toUnit, toUnit: fromUnit, isDifference }),
      2,
    ) === number;
  const candidates = [0, 1, 2].map((decimalCount) => roundNumber(converted, decimalCount));
  return candidates.find(isReversible) ?? candidates.at(-1);
}

/**
 * Returns the setpoint `value` in `toUnit`. Text that is not a number keeps its text, and a step
 * that does not allow `toUnit` keeps the value.
 * @returns {{ text: string, unit: string }}
 */
export function convertSetpointValue(step, value, toUnit) {
  if (value.unit === toUnit || !getSetpointUnits(step).includes(toUnit)) return value;
  const number = parseSetpoint(value.text);
  const text =
    number === null ? value.text : formatNumber(convertSetpoint(step, number, value.unit, toUnit));
  return { text, unit: toUnit };
}

/** Returns the step's inclusive range in `unit`, which is one of `getSetpointUnits(step)`. */
export function getSetpointRange(step, unit) {
  return {
    min: convertSetpoint(step, step.min, step.unit, unit),
    max: convertSetpoint(step, step.max, step.unit, unit),
    unit,
  };
}

export function isSetpointInRange(step, number, unit) {
  const { min, max } = getSetpointRange(step, unit);
  return number >= min && number <= max;
}

/** Returns the other unit when the number is out of range in its own and in range in that one. */
export function findIntendedUnit(step, { text, unit }) {
  const number = parseSetpoint(text);
  if (number === null || isSetpointInRange(step, number, unit)) return null;
  return getSetpointUnits(step).find((other) => isSetpointInRange(step, number, other)) ?? null;
}

/** Returns whether the valid `value` is less than `step.gapRule.minGap` above `lowerValue`. */
export function isGapTooSmall(step, value, lowerValue) {
  const toStepUnit = ({ text, unit }) =>
    convertExactly(parseSetpoint(text), {
      fromUnit: unit,
      toUnit: step.unit,
      isDifference: step.isDifference,
    });
  return roundNumber(toStepUnit(value) - toStepUnit(lowerValue), 2) < step.gapRule.minGap;
}

/** Formats a number with a typographic minus sign. */
export function formatNumber(number) {
  return String(number).replace('-', '−');
}
