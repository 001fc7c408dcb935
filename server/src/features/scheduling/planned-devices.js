import { listSurveyedTypes } from '../../../domain/equipment.js';
import { canChangeDevices } from '../../../domain/install-status.js';
import { LIMITS } from '../../../domain/limits.js';
import { AppError } from '../../infrastructure/errors.js';
import { getDefaultDeviceLabel, getEquipmentNoun } from '../../infrastructure/labels.js';
import { updatePlannedLabel } from '../devices/planning-queries.js';
import { countDevices, insertPlannedDevices, markDeviceRemoved } from '../devices/queries.js';
import { assertPlannable } from '../installs/access.js';
import { findTemplate } from '../templates/queries.js';

/** Returns a device for each of `names`, and numbered ones after them up to `count`. */
export function planDevices(equipmentType, count, names) {
  return Array.from({ length: Math.max(count, names.length) }, (_value, index) => ({
    equipmentType,
    label: names[index] ?? getDefaultDeviceLabel(equipmentType, index + 1),
  }));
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
    assertDeviceCount((await countDevices(client, install.id)) + devices.length);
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
