import { listSurveyedTypes } from '../../../domain/equipment.js';
import { canChangeDevices } from '../../../domain/install-status.js';
import { LIMITS } from '../../../domain/limits.js';
import { normalizeText } from '../../../domain/text.js';
import { AppError, assertNoError } from '../../infrastructure/errors.js';
import { getDefaultDeviceLabel, getEquipmentNoun } from '../../infrastructure/labels.js';
import {
  getDeviceLabelsByInstallId,
  insertPlannedDevices,
  markDevicesRemoved,
  updatePlannedLabels,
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

async function getStepsByVersion(client, versions) {
  const stepsByVersion = new Map();
  for (const version of new Set(versions)) {
    stepsByVersion.set(version, (await findTemplate(client, version)).steps);
  }
  return stepsByVersion;
}

// Like those in changes.js, the functions below change locked installs and return audit events.

/** @param {{ install: object, devices: { equipmentType: string, label: string }[] }[]} additions */
export async function addDevices(client, additions) {
  const installs = additions.map(({ install }) => install);
  const labelsByInstallId = await getDeviceLabelsByInstallId(
    client,
    installs.map(({ id }) => id),
  );
  const stepsByVersion = await getStepsByVersion(
    client,
    installs.map(({ templateVersion }) => templateVersion),
  );
  for (const { install, devices } of additions) {
    assertPlannable(install, canChangeDevices, 'add a device');
    const otherDevices = labelsByInstallId.get(install.id) ?? [];
    assertDeviceCount(otherDevices.length + devices.length);
    assertNoError(findLabelError(devices, otherDevices));
    assertSurveyed(devices, stepsByVersion.get(install.templateVersion));
  }
  await insertPlannedDevices(
    client,
    additions.map(({ install, devices }) => ({ id: install.id, devices })),
  );
  return additions.map(({ install, devices }) => ({
    installId: install.id,
    type: 'device_added',
    detail: { text: devices.map(({ label }) => label).join(', ') },
  }));
}

/**
 * For installs that have not started, whose devices have no serial, flag or request to close.
 * @param {{ installId: string, deviceId: string, reason: string }[]} removals
 */
export async function removePlannedDevices(client, removals) {
  const removedDevices = await markDevicesRemoved(client, removals);
  return removedDevices.map(({ installId, deviceId, label, reason }) => ({
    installId,
    type: 'device_removed',
    detail: { text: `${label}: ${reason}`, deviceId },
  }));
}

/** @param {{ installId: string, deviceId: string, label: string }[]} changes */
export async function renamePlannedDevices(client, changes) {
  await updatePlannedLabels(client, changes);
  return changes.map(({ installId, deviceId, label }) => ({
    installId,
    type: 'device_renamed',
    detail: { text: label, deviceId },
  }));
}
