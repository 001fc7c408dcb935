import { canChangeDevices } from '@domain/editing.js';

import { createCodedError } from '../errors.js';
import { canEditInstall, canEditStep } from '../readModels/localEvaluation.js';
import { getDeviceView } from '../readModels/localView.js';
import { getBundle } from '../storage/tables.js';

// An edit that the server would refuse is refused here first, with the server's error code.

function createReadOnlyError(installId) {
  return createCodedError('install_read_only', `Install ${installId} is read-only`);
}

export function assertInstallEditable(tables, installId) {
  if (!canEditInstall(tables, installId)) throw createReadOnlyError(installId);
}

export function assertDevicesChangeable(tables, installId) {
  assertInstallEditable(tables, installId);
  const { status } = tables.installs[installId].summary;
  if (!canChangeDevices(status)) throw createReadOnlyError(installId);
}

export function requireDeviceView(tables, { installId, deviceId }) {
  const deviceView = getDeviceView(tables, installId, deviceId);
  if (deviceView) return deviceView;
  throw createCodedError('device_not_found', `Install ${installId} has no device ${deviceId}`);
}

/** Returns the step and its device's view. */
export function requireEditableStep(tables, { installId, deviceId, stepId }) {
  assertInstallEditable(tables, installId);
  const deviceView = requireDeviceView(tables, { installId, deviceId });
  const step = getBundle(tables, installId).steps.find(
    ({ id, equipmentType }) => id === stepId && equipmentType === deviceView.device.equipmentType,
  );
  if (!step) throw createCodedError('step_not_found', `Device ${deviceId} has no step ${stepId}`);
  if (!canEditStep(tables, { installId, deviceId, stepId })) {
    throw createCodedError('step_not_editable', `Step ${stepId} was not returned for changes`);
  }
  return { step, deviceView };
}
