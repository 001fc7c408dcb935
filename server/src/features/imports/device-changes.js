import { normalizeText } from '../../../domain/text.js';
import { EQUIPMENT_LABELS } from '../../infrastructure/labels.js';
import { createDefaultLabels } from '../scheduling/planned-devices.js';

/**
 * @typedef {{ added: { equipmentType: string, label: string }[], removed: { id: string }[],
 *   renamed: { id: string, label: string }[] }} DeviceChanges
 */

function hasDefaultLabel({ equipmentType, label }) {
  return label.replace(/ \d+$/, '') === EQUIPMENT_LABELS[equipmentType];
}

/**
 * Returns the fewest changes that give an install `count` devices of one type, `names` among them.
 * A new name goes to a numbered device if there is one, and the last devices are removed first.
 * @param {{ id: string, equipmentType: string, label: string }[]} devices the present ones
 * @returns {DeviceChanges}
 */
export function planDeviceChanges(equipmentType, { count, names }, devices) {
  const nameKeys = new Set(names.map(normalizeText));
  const labelKeys = new Set(devices.map(({ label }) => normalizeText(label)));
  const newNames = names.filter((name) => !labelKeys.has(normalizeText(name)));
  const unlistedDevices = devices.filter(({ label }) => !nameKeys.has(normalizeText(label)));

  const renamedDevices = unlistedDevices.filter(hasDefaultLabel).slice(0, newNames.length);
  const spareDevices = unlistedDevices.filter((device) => !renamedDevices.includes(device));
  const keptDevices = spareDevices.slice(0, count - names.length);
  const usedLabels = [...names, ...keptDevices.map(({ label }) => label)];
  const addedLabels = [
    ...newNames.slice(renamedDevices.length),
    ...createDefaultLabels(equipmentType, count - usedLabels.length, usedLabels),
  ];
  return {
    added: addedLabels.map((label) => ({ equipmentType, label })),
    removed: spareDevices.slice(keptDevices.length),
    renamed: renamedDevices.map(({ id }, index) => ({ id, label: newNames[index] })),
  };
}

/** Describes devices for a preview, such as "3 (Produce shelf, Dairy case)". */
export function describeDevices(devices) {
  const names = devices.filter((device) => !hasDefaultLabel(device)).map(({ label }) => label);
  return names.length > 0 ? `${devices.length} (${names.join(', ')})` : String(devices.length);
}

/** Returns the devices as they are after `changes`. */
export function getResultingDevices(devices, { added, removed, renamed }) {
  const keptDevices = devices
    .filter((device) => !removed.includes(device))
    .map((device) => ({ ...device, ...renamed.find(({ id }) => id === device.id) }));
  return [...keptDevices, ...added];
}
