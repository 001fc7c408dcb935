/**
 * @typedef {{ name: string, value: number, unit: string }} Reading
 * @typedef {{ platformDeviceId: string, heardAt: string, readings: Reading[] }} CheckIn
 * @typedef {{ isConnected: boolean, checkedAt: string, checkIns: CheckIn[] }} InstallCheckIns
 *   what the server knew at `checkedAt`
 */

/** Three check-ins missed, at one every five minutes. */
const SILENCE_LIMIT_MS = 15 * 60 * 1000;

/**
 * Returns whether the maker's platform hears the device, as of `checkedAt`.
 * @param {InstallCheckIns | null | undefined} installCheckIns
 * @returns {{ state: 'online' | 'silent' | 'never_heard', checkIn: CheckIn | null } | null} null
 *   when no platform is connected, or the device is not registered
 */
export function getConnection(installCheckIns, device) {
  const isRegistered = device.commissionState === 'commissioned' && !device.serialReleasedAt;
  if (!installCheckIns?.isConnected || !isRegistered) return null;
  const { checkIns, checkedAt } = installCheckIns;
  const checkIn = checkIns.find((entry) => entry.platformDeviceId === device.platformDeviceId);
  if (!checkIn) return { state: 'never_heard', checkIn: null };
  const isSilent = Date.parse(checkedAt) - Date.parse(checkIn.heardAt) > SILENCE_LIMIT_MS;
  return { state: isSilent ? 'silent' : 'online', checkIn };
}

/**
 * Lists the commissioned devices that the platform has never heard, or no longer hears.
 * @param {InstallCheckIns | null | undefined} installCheckIns
 * @returns {{ device: object, heardAt: string | null }[]}
 */
export function listUnheardDevices(installCheckIns, devices) {
  return devices.flatMap((device) => {
    const connection = getConnection(installCheckIns, device);
    if (!connection || connection.state === 'online') return [];
    return { device, heardAt: connection.checkIn?.heardAt ?? null };
  });
}
