/**
 * Acts as the maker's platform on the fake API: connects it, and replaces the install's check-ins.
 * @param {{ api: object, socket: object, adapters: object }} app
 * @param {{ device: object, ageMs?: number, readings?: object[] }[]} entries
 * @returns {Promise} resolves when the phone has fetched them
 */
export function sendCheckIns({ api, socket, adapters }, installId, entries) {
  api.server.checkIns = entries.map(({ device, ageMs = 0, readings = [] }) => ({
    platformDeviceId: device.platformDeviceId,
    heardAt: new Date(adapters.clock.now() - ageMs).toISOString(),
    readings,
  }));
  return socket.emitCheckIns(installId);
}
