import { parseIdentifier } from './identifier.js';

/** The commissioning fields of a new device, and of a device whose serial has changed. */
export const NOT_COMMISSIONED = Object.freeze({
  serial: null,
  commissionState: 'not_started',
  commissionError: null,
  commissionErrorCode: null,
  serialHolder: null,
  commissionAttemptedAt: null,
  platformDeviceId: null,
});

/**
 * Returns whether an edit changes the device's serial, which resets its commissioning. Retyping a
 * serial in another case, or with separators, does not change it.
 * @param {object} step
 * @param {unknown} previousValue the answer that the edit replaces; null or undefined if none
 * @param {unknown} value
 */
export function isSerialChange(step, previousValue, value) {
  const parseSerial = (text) => parseIdentifier(text ?? '', step.pattern);
  return Boolean(step.isSerial) && parseSerial(previousValue) !== parseSerial(value);
}
