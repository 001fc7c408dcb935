const needsScan = ({ serial, notInstalled }) => serial === null && !notInstalled;

/**
 * Plans one camera session for the devices that have no valid serial yet.
 * @param {import('@domain/evaluation').DeviceEvaluation[]} evaluations devices of one equipment
 *   type, in scanning order
 * @returns {{ deviceId: string, nextDeviceIds: string[], stepId: string } | null} the Camera
 *   route's params, or `null` when fewer than two devices need a scan
 */
export function planScanBatch(evaluations) {
  const unscanned = evaluations.filter(needsScan);
  if (unscanned.length < 2) return null;
  const [deviceId, ...nextDeviceIds] = unscanned.map(({ device }) => device.id);
  const stepId = unscanned[0].steps.find(({ step }) => step.isSerial).step.id;
  return { deviceId, nextDeviceIds, stepId };
}

/** Returns those of a batch's `deviceIds` that are still in the install and still need a scan. */
export function listUnscannedIds(installEvaluation, deviceIds) {
  const unscanned = installEvaluation?.devices.filter(needsScan) ?? [];
  return deviceIds.filter((id) => unscanned.some(({ device }) => device.id === id));
}

/** Returns the device other than `deviceId` that already has `serial`, if any. */
export function findSerialOwner(installEvaluation, serial, deviceId) {
  return installEvaluation.devices.find(
    (evaluation) => evaluation.serial === serial && evaluation.device.id !== deviceId,
  )?.device;
}
