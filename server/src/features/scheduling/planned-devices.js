import { listSurveyedTypes } from '../../../domain/equipment.js';
import { canChangeDevices } from '../../../domain/install-status.js';
import { LIMITS } from '../../../domain/limits.js';
import { normalizeText } from '../../../domain/text.js';
import { AppError, assertNoError } from '../../infrastructure/errors.js';
import { getDefaultDeviceLabel, getEquipmentNoun } from '../../infrastructure/labels.js';
import {
  insertPlannedDevices,
  listDeviceLabels,
  markDeviceRemoved,
  updatePlannedLabel,
} from '../devices/planning-queries.js';
import { assertPlannable } from '../installs/access.js';
import { findTemplate } from '../templates/queries.js';

/** Returns `labelCount` numbered labels that follow `usedLabels`, and differ from them. */
export function createDefaultLabels(equipmentType, labelCount, usedLabels) {
  const usedKeys = new Set(usedLabels.map(normalizeText));
  const labels = [];
  for (let ordinal = usedLabels.length + 1; labels.length < labelCount; ordinal += 1) {
    const label = getDefaultDeviceLabel(equipmentType, ordinal);
    if (!usedKeys.has(normalizeText(label))) labels.push(label);
  }
  return labels;
}

/** Returns a device for each of `names`, and numbered ones after them up to `count`. */
export function planDevices(equipmentType, count, names) {
  const labels = [...names, ...createDefaultLabels(equipmentType, count - names.length, names)];
  return labels.map((label) => ({ equipmentType, label }));
}

/**
 * Returns an error when one of `newDevices` has the label of another device, or null.
 * `otherDevices` may repeat a label among themselves, as older data does.
 */
export function findLabelError(newDevices, otherDevices = []) {
  const keys = new Set(otherDevices.map(({ label }) => normalizeText(label)));
  for (const { label } of newDevices) {
    const key = normalizeText(label);
    if (keys.has(key)) return new AppError('device_name_taken', { label });
    keys.add(key);
  }
  return null;
}

export function assertDeviceCount(deviceCount) {
  if (deviceCount > LIMITS.devicesPerInstall) {
    throw new AppError('too_many_devices', { limit: LIMITS.devicesPerInstall });
  }
}

export function assertSurveyed(devices, steps) {
  const surveyedTypes = listSurveyedTypes(steps);
  const device = devices.find(({ equipmentType }) => !surveyedTypes.includes(equipmentType));
  if (device) {
    throw new AppError('survey_missing', { equipmentNoun: getEquipmentNoun(device.equipmentType) });
  }
}

// Like those in changes.js, the functions below return an `ApplyChange`.

/** @param {{ equipmentType: string, label: string }[]} devices */
export function addDevices(devices) {
  return async (client, install) => {
    assertPlannable(install, canChangeDevices, 'add a device');
    const otherDevices = await listDeviceLabels(client, install.id);
    assertDeviceCount(otherDevices.length + devices.length);
    assertNoError(findLabelError(devices, otherDevices));
    assertSurveyed(devices, (await findTemplate(client, install.templateVersion)).steps);
    await insertPlannedDevices(client, [{ id: install.id, devices }]);
    return { type: 'device_added', detail: { text: devices.map(({ label }) => label).join(', ') } };
  };
}

/** For an install that has not started, whose devices have no serial, flag or request to close. */
export function removePlannedDevice(deviceId, reason) {
  return async (client, install) => {
    const { label } = await markDeviceRemoved(client, { installId: install.id, deviceId, reason });
    return { type: 'device_removed', detail: { text: `${label}: ${reason}`, deviceId } };
  };
}

export function renamePlannedDevice({ id: deviceId, label }) {
  return async (client, install) => {
    await updatePlannedLabel(client, { installId: install.id, deviceId, label });
    return { type: 'device_renamed', detail: { text: label, deviceId } };
  };
}
