export const DEVICES_PER_PAGE = 25;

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
