import { parseIdentifier } from './identifier.js';
import { formatNumber, parseSetpoint } from './setpoint.js';

/**
 * What the manager signs for: each device with its identifiers and setpoints.
 * @typedef {{ deviceId: string, label: string, equipmentType: string,
 *   items: { stepId: string, label: string, text: string | null }[] }[]} ReadBack
 *
 * @typedef {object} ReadBackChange
 * @property {'device_added' | 'device_removed' | 'device_renamed' | 'value_changed'} type
 * @property {string} deviceId
 * @property {string} deviceLabel
 * @property {string} [stepId]
 * @property {string} [stepLabel]
 * @property {string | null} [before]
 * @property {string | null} [after]
 */

export function isReadBackStep(step) {
  return step.kind === 'identifier' || step.kind === 'setpoint';
}

function formatSetpoint({ text, unit }) {
  const number = parseSetpoint(text);
  return `${number === null ? text : formatNumber(number)} ${unit}`;
}

/**
 * Formats a value for display: an identifier normalized, a setpoint in the unit as typed.
 * @param {object} step
 * @param {unknown} value the answer's value, or the photo count for a photo step
 * @returns {string | null} `null` when there is no value
 */
export function formatAnswer(step, value) {
  if (value === null) return null;
  if (step.kind === 'identifier') return parseIdentifier(value, step.pattern) ?? value;
  if (step.kind === 'setpoint') return formatSetpoint(value);
  if (step.kind === 'wiring') {
    return value.map(({ terminal, color }) => `${terminal} ${color ?? '?'}`).join(', ');
  }
  return String(value);
}

/**
 * @param {import('./evaluation.js').InstallEvaluation} evaluation
 * @returns {ReadBack} in which an item with no valid value has `text: null`
 */
export function buildReadBack(evaluation) {
  return evaluation.devices.map(({ device, steps }) => ({
    deviceId: device.id,
    label: device.label,
    equipmentType: device.equipmentType,
    items: steps
      .filter(({ step }) => isReadBackStep(step))
      .map(({ step, value, status }) => ({
        stepId: step.id,
        label: step.label,
        text: status === 'valid' ? formatAnswer(step, value) : null,
      })),
  }));
}

function diffItems(signedItems, currentItems) {
  const findText = (items, stepId) => items.find((item) => item.stepId === stepId)?.text ?? null;
  const labels = new Map(
    [...signedItems, ...currentItems].map((item) => [item.stepId, item.label]),
  );
  return [...labels]
    .map(([stepId, stepLabel]) => ({
      type: 'value_changed',
      stepId,
      stepLabel,
      before: findText(signedItems, stepId),
      after: findText(currentItems, stepId),
    }))
    .filter(({ before, after }) => before !== after);
}

function diffDevice(signed, current) {
  if (!signed) return [{ type: 'device_added' }];
  if (!current) return [{ type: 'device_removed' }];
  const renames =
    signed.label === current.label
      ? []
      : [{ type: 'device_renamed', before: signed.label, after: current.label }];
  return [...renames, ...diffItems(signed.items, current.items)];
}

/**
 * Lists what changed after the manager signed.
 * @param {ReadBack} signedReadBack
 * @param {ReadBack} currentReadBack
 * @returns {ReadBackChange[]}
 */
export function diffReadBacks(signedReadBack, currentReadBack) {
  const indexById = (readBack) => new Map(readBack.map((entry) => [entry.deviceId, entry]));
  const signedById = indexById(signedReadBack);
  const currentById = indexById(currentReadBack);
  const allById = indexById([...signedReadBack, ...currentReadBack]);
  return [...allById].flatMap(([deviceId, { label }]) =>
    diffDevice(signedById.get(deviceId), currentById.get(deviceId)).map((change) => ({
      ...change,
      deviceId,
      deviceLabel: label,
    })),
  );
}
