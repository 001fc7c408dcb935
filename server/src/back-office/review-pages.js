import { isAwaitingReview, isInstallApproved } from '../../domain/install-status.js';

export const DEVICES_PER_PAGE = 25;

const FOLD_ORDER = [null, 'cleared', 'unchanged'];

/**
 * Gives each device its `clearance` and its `fold`, and puts the folded ones last. A device is folded
 * when it is cleared, or was resubmitted with no flag and no change. An approved record has no folds.
 * @param {import('../../domain/evaluation.js').DeviceEvaluation[]} devices in display order
 */
export function arrangeDevices(devices, { bundle, lastReturn, changesSinceReturn }) {
  const { status } = bundle.install;
  const isResubmitted = Boolean(lastReturn) && isAwaitingReview(status);
  const changedIds = new Set([
    ...changesSinceReturn.map(({ device }) => device.id),
    // A problem can be reported on a device that was not flagged.
    ...bundle.incidents
      .filter(({ updatedAt }) => isResubmitted && new Date(updatedAt) > lastReturn.createdAt)
      .map(({ deviceId }) => deviceId),
  ]);
  const entries = devices.map((evaluation) => {
    const { id } = evaluation.device;
    const clearance = bundle.clearances.find(({ deviceId }) => deviceId === id);
    if (clearance && !isInstallApproved(status))
      return { ...evaluation, clearance, fold: 'cleared' };
    const fold = isResubmitted && !changedIds.has(id) ? 'unchanged' : null;
    return { ...evaluation, clearance, fold };
  });
  return FOLD_ORDER.flatMap((fold) => entries.filter((entry) => entry.fold === fold));
}

/** Returns the URL of the review page that holds a device. */
export function getReviewUrl(installId, deviceId) {
  return `/office/installs/${installId}/review?${new URLSearchParams({ device: deviceId })}`;
}

/**
 * Returns the page that holds `deviceId`, or the first page when no device has that id.
 * @param {import('../../domain/evaluation.js').DeviceEvaluation[]} devices in display order
 */
export function getDevicePage(devices, deviceId) {
  const deviceIndex = Math.max(
    devices.findIndex(({ device }) => device.id === deviceId),
    0,
  );
  const startIndex = deviceIndex - (deviceIndex % DEVICES_PER_PAGE);
  return {
    startIndex,
    devices: devices.slice(startIndex, startIndex + DEVICES_PER_PAGE),
    previousDeviceId: devices[startIndex - DEVICES_PER_PAGE]?.device.id,
    nextDeviceId: devices[startIndex + DEVICES_PER_PAGE]?.device.id,
  };
}
