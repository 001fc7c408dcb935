import { findAddDevicesError, findRenameDeviceError } from '../../../domain/write-guards.js';
import { AppError, assertNoError } from '../../infrastructure/errors.js';
import { withInstallWrite } from '../installs/write.js';
import { countDevices, findDevice, findDeviceState, upsertTechnicianDevice } from './queries.js';

async function addDevice({ client, install, markEdited }, device) {
  const state = await findDeviceState(client, install.id, device.id);
  if (state?.isRemoved) {
    return;
  }
  assertNoError(findAddDevicesError(install, (await countDevices(client, install.id)) + 1));
  await upsertTechnicianDevice(client, install.id, device);
  await markEdited();
}

async function renameDevice({ client, install, markEdited }, storedDevice, device) {
  if (device.equipmentType !== storedDevice.equipmentType) {
    throw new AppError('id_conflict', { field: 'deviceId' });
  }
  if (Date.parse(device.updatedAt) <= Date.parse(storedDevice.updatedAt)) {
    return;
  }
  assertNoError(findRenameDeviceError(install));
  await upsertTechnicianDevice(client, install.id, device);
  await markEdited();
}

/** Adds the device, or renames it if its label is newer than the stored one. */
export function saveDevice(context, requestContext, device) {
  return withInstallWrite(context, requestContext, async (write) => {
    const storedDevice = await findDevice(write.client, requestContext.installId, device.id);
    if (write.isReplay) {
      return { device: storedDevice };
    }
    await (storedDevice ? renameDevice(write, storedDevice, device) : addDevice(write, device));
    return { device: await findDevice(write.client, requestContext.installId, device.id) };
  });
}
