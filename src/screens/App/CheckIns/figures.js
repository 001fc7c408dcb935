import { convertSetpoint, formatNumber, parseSetpoint, TEMPERATURE_UNITS } from '@domain/setpoint';

const MAX_SETPOINT_COUNT = 2;

const isTemperature = (unit) => TEMPERATURE_UNITS.includes(unit);
const formatQuantity = (number, unit) => `${formatNumber(number)} ${unit}`.trim();

/** A converted temperature is rounded to a tenth of a degree. Adding 0 turns −0 into 0. */
function formatTemperature(number, fromUnit, toUnit) {
  const converted = convertSetpoint({ isDifference: false }, number, fromUnit, toUnit);
  return formatQuantity(Number(converted.toFixed(1)) + 0, toUnit);
}

/**
 * Formats a reading and, for a temperature, the setpoints to compare it with, all in one unit.
 * @param {import('@domain/check-ins').Reading} reading
 * @param {import('@domain/evaluation').StepEvaluation[]} stepEvaluations
 * @param {string | null} preferredUnit
 * @returns {{ readingText: string, setpoints: { id: string, label: string, text: string }[] }}
 */
export function formatFigures(reading, stepEvaluations, preferredUnit) {
  if (!isTemperature(reading.unit)) {
    const readingText = formatQuantity(Number(reading.value.toFixed(2)) + 0, reading.unit);
    return { readingText, setpoints: [] };
  }
  const setpoints = stepEvaluations
    .filter(({ step, status }) => step.kind === 'setpoint' && status === 'valid')
    .filter(({ step }) => isTemperature(step.unit) && !step.isDifference)
    .slice(0, MAX_SETPOINT_COUNT);
  const unit = preferredUnit ?? setpoints[0]?.value.unit ?? reading.unit;
  return {
    readingText: formatTemperature(reading.value, reading.unit, unit),
    setpoints: setpoints.map(({ step, value }) => ({
      id: step.id,
      label: step.label,
      text: formatTemperature(parseSetpoint(value.text), value.unit, unit),
    })),
  };
}
