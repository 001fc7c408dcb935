import { parseIdentifier } from './identifier.js';
import {
  diffExceptions,
  listSignedExceptions,
  listSiteEntries,
  SITE_ENTRY_ID,
} from './read-back-exceptions.js';
import {
  convertSetpointValue,
  formatNumber,
  parseSetpoint,
  TEMPERATURE_UNITS,
} from './setpoint.js';
import { getOptionLabel } from './step-text.js';

/**
 * What the manager signs for: each device with its identifiers, setpoints and exceptions.
 * @typedef {{ deviceId: string, label: string, equipmentType: string | null,
 *   exceptions?: import('./read-back-exceptions.js').SignedException[],
 *   items: { stepId: string, label: string, text: string | null }[] }[]} ReadBack
 *
 * @typedef {object} ReadBackChange
 * @property {'device_added' | 'device_removed' | 'device_renamed' | 'value_changed'
 *   | 'exception_added' | 'exception_changed' | 'exception_removed'} type
 * @property {import('./read-back-exceptions.js').SignedException} [exception]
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
 * Formats a value for display: an identifier normalized, a setpoint in `temperatureUnit`.
 * @param {object} step
 * @param {unknown} value the answer's value, or the photo count for a photo step
 * @param {string | null} [temperatureUnit] by default, a setpoint keeps the unit as typed
 * @returns {string | null} `null` when there is no value
 */
export function formatAnswer(step, value, temperatureUnit) {
  if (value === null) return null;
  if (step.kind === 'identifier') return parseIdentifier(value, step.pattern) ?? value;
  if (step.kind === 'setpoint')
    return formatSetpoint(convertSetpointValue(step, value, temperatureUnit));
  if (step.kind === 'wiring') {
    return value.map(({ terminal, color }) => `${terminal} ${color ?? '?'}`).join(', ');
  }
  return step.kind === 'choice' ? getOptionLabel(step, value) : String(value);
}

function buildDeviceEntry(deviceEvaluation, getTemperatureUnit) {
  const { device, steps, notInstalled } = deviceEvaluation;
  return {
    deviceId: device.id,
    label: device.label,
    equipmentType: device.equipmentType,
    items: steps
      .filter(({ step }) => isReadBackStep(step) && !notInstalled)
      .map(({ step, value, status }) => ({
        stepId: step.id,
        label: step.label,
        text:
          status === 'valid'
            ? formatAnswer(step, value, getTemperatureUnit?.(device.id, step.id))
            : null,
      })),
    exceptions: listSignedExceptions(deviceEvaluation),
  };
}

/**
 * @param {import('./evaluation.js').InstallEvaluation} evaluation
 * @param {(deviceId: string, stepId: string) => string | null | undefined} [getTemperatureUnit]
 * @returns {ReadBack} in which an item with no valid value has `text: null`
 */
export function buildReadBack(evaluation, getTemperatureUnit) {
  return [
    ...evaluation.allDevices.map((entry) => buildDeviceEntry(entry, getTemperatureUnit)),
    ...listSiteEntries(evaluation),
  ];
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
  if ((signed ?? current).deviceId === SITE_ENTRY_ID) {
    return diffExceptions(signed?.exceptions ?? [], current?.exceptions ?? []);
  }
  if (!signed) return [{ type: 'device_added' }];
  if (!current) return [{ type: 'device_removed' }];
  const renames =
    signed.label === current.label
      ? []
      : [{ type: 'device_renamed', before: signed.label, after: current.label }];
  const isLeftOut = current.exceptions?.some(({ type }) => type === 'not_installed');
  return [
    ...renames,
    ...diffExceptions(signed.exceptions, current.exceptions ?? []),
    ...(isLeftOut ? [] : diffItems(signed.items, current.items)),
  ];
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

/**
 * Lists what changed after the manager signed. Each temperature is compared in the unit in which
 * it was signed, so a change of unit alone is not a change.
 * @param {ReadBack} signedReadBack
 * @param {import('./evaluation.js').InstallEvaluation} evaluation
 * @returns {ReadBackChange[]}
 */
export function findChangesSinceSigning(signedReadBack, evaluation) {
  const itemsByDeviceId = new Map(signedReadBack.map(({ deviceId, items }) => [deviceId, items]));
  const getSignedUnit = (deviceId, stepId) => {
    const signedItem = itemsByDeviceId.get(deviceId)?.find((item) => item.stepId === stepId);
    return TEMPERATURE_UNITS.find((unit) => signedItem?.text?.endsWith(unit));
  };
  return diffReadBacks(signedReadBack, buildReadBack(evaluation, getSignedUnit));
}
