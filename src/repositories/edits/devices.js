import { LIMITS } from '@domain/limits.js';

import { createCodedError } from '../errors.js';
import { assertDevicesChangeable, assertInstallEditable, requireDeviceView } from './guards.js';
import { getDeviceEvaluation } from '../readModels/localEvaluation.js';
import { getDeviceViews } from '../readModels/localView.js';
import {
  addMilliseconds,
  findDeviceRecord,
  getEditChanges,
  getNextTimestamp,
  RECORD_IDS,
} from '../storage/records.js';

function parseLabel(text) {
  const label = text.trim();
  const limit = LIMITS.deviceLabelLength;
  if (label.length > 0 && label.length <= limit) return label;
  const message = `label must have 1 to ${limit} characters, received ${label.length}`;
  throw createCodedError(label ? 'text_too_long' : 'label_empty', message, { limit });
}

/** A rename or a deletion replaces the record of a creation that may still be unsent. */
function getDeviceEditChanges(account, tables, { installId, deviceId, ...edit }) {
  const isNew = findDeviceRecord(tables, { installId, deviceId })?.isNew ?? false;
  return getEditChanges(account, tables, [
    { id: RECORD_IDS.device(deviceId), installId, deviceId, isNew, ...edit },
  ]);
}

/** @returns {Promise<string[]>} the new devices' ids, in the order of `labels` */
export function addDevices(account, { installId, equipmentType, labels }) {
  return account.database.runExclusive(async (tables, commit) => {
    assertDevicesChangeable(tables, installId);
    const limit = LIMITS.devicesPerInstall;
    const deviceCount = getDeviceViews(tables, installId).length + labels.length;
    if (deviceCount > limit) {
      const message = `deviceCount must be at most ${limit}, received ${deviceCount}`;
      throw createCodedError('too_many_devices', message, { limit });
    }

    const firstCreatedAt = getNextTimestamp(tables, account.clock);
    const edits = labels.map(parseLabel).map((label, index) => {
      const deviceId = account.createId();
      const createdAt = addMilliseconds(firstCreatedAt, index);
      return {
        id: RECORD_IDS.device(deviceId),
        installId,
        deviceId,
        kind: 'device',
        payload: { equipmentType, label, origin: 'technician', createdAt, updatedAt: createdAt },
        createdAt,
        isNew: true,
      };
    });
    await commit(getEditChanges(account, tables, edits));
    return edits.map(({ deviceId }) => deviceId);
  });
}

export function renameDevice(account, { installId, deviceId, label }) {
  return account.database.update((tables) => {
    assertDevicesChangeable(tables, installId);
    const { device } = requireDeviceView(tables, { installId, deviceId });
    const { equipmentType, origin, createdAt } = device;
    const updatedAt = getNextTimestamp(tables, account.clock, device.updatedAt);
    return getDeviceEditChanges(account, tables, {
      installId,
      deviceId,
      kind: 'device',
      payload: { equipmentType, label: parseLabel(label), origin, createdAt, updatedAt },
      createdAt: updatedAt,
    });
  });
}

/** The device disappears at once. Its records and files go when the server acknowledges. */
export function deleteDevice(account, { installId, deviceId }) {
  return account.database.update((tables) => {
    assertDevicesChangeable(tables, installId);
    const { device } = requireDeviceView(tables, { installId, deviceId });
    if (device.origin !== 'technician') {
      const message = `origin must be technician, received ${device.origin}`;
      throw createCodedError('device_not_deletable', message);
    }
    return getDeviceEditChanges(account, tables, {
      installId,
      deviceId,
      kind: 'deletion',
      payload: { label: device.label },
      createdAt: getNextTimestamp(tables, account.clock),
    });
  });
}

/** Queues commissioning with the device's current serial, unless it is queued or done already. */
export function commissionDevice(account, { installId, deviceId }) {
  return account.database.update((tables) => {
    assertInstallEditable(tables, installId);
    const { device } = requireDeviceView(tables, { installId, deviceId });
    if (['queued', 'commissioned'].includes(device.commissionState)) return [];

    const { serial, commissionBlockers } = getDeviceEvaluation(tables, installId, deviceId);
    if (commissionBlockers.length > 0) {
      const stepIds = commissionBlockers.map(({ step }) => step.id).join(', ');
      throw createCodedError('device_incomplete', `Device ${deviceId} has blank steps: ${stepIds}`);
    }
    const id = RECORD_IDS.commission(deviceId);
    const createdAt = getNextTimestamp(tables, account.clock);
    return getEditChanges(account, tables, [
      { id, installId, deviceId, kind: 'commission', payload: { serial }, createdAt },
    ]);
  });
}
