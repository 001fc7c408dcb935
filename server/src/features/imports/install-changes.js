import { isDeepStrictEqual } from 'node:util';
import { EQUIPMENT_LABELS } from '../../infrastructure/labels.js';
import { describeDevices, getResultingDevices, planDeviceChanges } from './device-changes.js';

/**
 * @typedef {{ label: string, from: string | null, to: string | null, isDate?: boolean }} Change
 * @typedef {{ label: string, value: string | null, isDate?: boolean }} KeptValue An edit by the
 *   office that stays, because its cell has not changed since the last import.
 */

const FIELDS = [
  { key: 'scheduledDate', knownKey: 'dates', label: 'Date', isDate: true },
  { key: 'technicianEmail', knownKey: 'technicianEmails', label: 'Technician' },
];

function planFieldChanges(row) {
  const { install, values } = row;
  for (const { key, knownKey, ...description } of FIELDS) {
    if (values[key] === install[key]) continue;
    if (install.known[knownKey].includes(values[key])) {
      row.keptValues.push({ ...description, value: install[key] });
    } else {
      row.changes.push({ ...description, from: install[key], to: values[key] });
      row.installChanges[key] = values[key];
    }
  }
}

function planDeviceListChanges(row) {
  for (const [equipmentType, list] of Object.entries(row.deviceLists)) {
    const devices = row.install.devices.filter((device) => device.equipmentType === equipmentType);
    const changes = planDeviceChanges(equipmentType, list, devices);
    if (Object.values(changes).flat().length === 0) continue;

    const label = `${EQUIPMENT_LABELS[equipmentType]}s`;
    const from = describeDevices(devices);
    const knownList = row.install.known.deviceLists[equipmentType] ?? { count: 0, names: [] };
    // A follow-up has the devices that were left out, and its site's row counts all of them.
    if (row.install.isFollowUp || isDeepStrictEqual(list, knownList)) {
      row.keptValues.push({ label, value: from });
    } else {
      row.changes.push({ label, from, to: describeDevices(getResultingDevices(devices, changes)) });
      row.installChanges.devices.push(changes);
    }
  }
}

/**
 * Compares a row with its install. Fills the row's `changes` and `keptValues`, which the preview
 * shows, and its `installChanges`, which the import applies.
 */
export function planInstallChanges(row) {
  row.installChanges = { devices: [] };
  planFieldChanges(row);
  planDeviceListChanges(row);
}
