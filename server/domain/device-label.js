import { normalizeText } from './text.js';

/** Returns whether one of `devices` has `label`, ignoring case, accents and spacing. */
export function isLabelTaken(devices, label) {
  const normalizedLabel = normalizeText(label);
  return devices.some((device) => normalizeText(device.label) === normalizedLabel);
}
