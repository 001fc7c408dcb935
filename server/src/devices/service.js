import { canChangeDevices } from '../../domain/editing.js';
import { LIMITS } from '../../domain/limits.js';
import { ApiError } from '../errors.js';
import { createLockedError } from '../installs/access.js';
import { removeUploads } from '../media/cleanup.js';
import { withInstallWrite } from '../outbox/install-write.js';
import { insertTombstone } from '../outbox/queries.js';
import {
  countDevices,
  deleteDeviceRows,
  findDevice,
  findDeviceState,
  upsertTechnicianDevice,
} from './queries.js';

function assertDevicesChangeable(install) {
  if (!canChangeDevices(install.status)) {
    throw createLockedError(install);
  }
}

async function addDevice({ client, install, markEdited }, device) {
  const state = await findDeviceState(client, install.id, device.id);
  if (state?.isRemoved) {
    return;
  }
  assertDevicesChangeable(install);
  if ((await countDevices(client, install.id)) >= LIMITS.devicesPerInstall) {
    throw new ApiError('too_many_devices', { limit: LIMITS.devicesPerInstall });
  }
  await upsertTechnicianDevice(client, install.id, device);
  await markEdited();
}

async function renameDevice({ client, install, markEdited }, storedDevice, device) {
  if (device.equipmentType !== storedDevice.equipmentType) {
    throw new ApiError('id_conflict', { field: 'deviceId' });
  }
  if (Date.parse(device.updatedAt) <= Date.parse(storedDevice.updatedAt)) {
    return;
  }
  assertDevicesChangeable(install);
  await upsertTechnicianDevice(client, install.id, device);
  await markEdited();
}

/** Adds the device, or renames it if its label is newer than the stored one. */
export function saveDevice(context, sender, device) {
  return withInstallWrite(context, sender, async (write) => {
    const storedDevice = await findDevice(write.client, sender.installId, device.id);
    if (write.isReplay) {
      return { device: storedDevice };
    }
    await (storedDevice ? renameDevice(write, storedDevice, device) : addDevice(write, device));
    return { device: await findDevice(write.client, sender.installId, device.id) };
  });
}

/** Deletes the device and releases its serial. An id that is not known yet gets a tombstone too. */
export async function deleteDevice(context, sender, deviceId) {
  const { revision, fileNames } = await withInstallWrite(context, sender, async (write) => {
    const { client, install } = write;
    await insertTombstone(client, install.id, deviceId);
    const device = await findDevice(client, install.id, deviceId);
    if (!device) {
      return { fileNames: [] };
    }
    assertDevicesChangeable(install);
    if (device.origin === 'office') {
      throw new ApiError('device_not_deletable');
    }
    await write.markEdited();
    return { fileNames: await deleteDeviceRows(client, install.id, deviceId) };
  });
  await removeUploads(context, fileNames);
  return { revision };
}
