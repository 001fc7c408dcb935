import { assertStatus, changeInstall } from '../assignments/change-install.js';
import { resetCommissioning } from '../commissioning/queries.js';
import { OfficeError, requireRecord } from '../office-errors.js';
import { findRegistryEntry } from './queries.js';

/** A submission stays as it is until it is decided. */
export function canReleaseSerial(status) {
  return status !== 'submitted';
}

/**
 * Unbinds a serial, so that it can be commissioned on another device.
 * @param {{ serial: string, installId: string, actorId: string }} release `installId` is the
 *   install that the user saw holding the serial
 */
export function releaseSerial(context, { serial, ...target }) {
  return changeInstall(context, target, async (client, install) => {
    const { binding } = requireRecord(await findRegistryEntry(client, serial));
    if (binding?.installId !== install.id) throw new OfficeError('binding_changed');
    assertStatus(install, canReleaseSerial, 'release its serials');
    await resetCommissioning(client, install.id, [binding.deviceId]);
    const { deviceLabel, platformDeviceId } = binding;
    const detail = { text: `${serial} from ${deviceLabel}`, serial, platformDeviceId };
    return { type: 'serial_released', detail };
  });
}
