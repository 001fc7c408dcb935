import { clampToReceipt, listEdits } from '../../../domain/versions.js';
import { findAddDevicesError, findRenameDeviceError } from '../../../domain/write-guards.js';
import { AppError, assertNoError } from '../../infrastructure/errors.js';
import { recordDeviceChanges } from '../change-feed/recording-queries.js';
import { mergeSentEdit, toStoredFields } from '../installs/edits.js';
import { withInstallWrite } from '../installs/write.js';
import { countDevices, findDevice, findDeviceState, upsertTechnicianDevice } from './queries.js';

async function applyDevice(write, device) {
  const { client, install } = write;
  const state = await findDeviceState(client, install.id, device.id);
  if (state?.isDeleted) return;
  if (state && state.equipmentType !== device.equipmentType) {
    throw new AppError('id_conflict', { field: 'deviceId' });
  }

  const stored = await findDevice(client, install.id, device.id, { includeRemoved: true });
  const storedEdits = listEdits(stored);
  const edits = mergeSentEdit(write, storedEdits, device, 'label');
  if (edits === storedEdits) return;
  if (!state) {
    assertNoError(findAddDevicesError(install, (await countDevices(client, install.id)) + 1));
  } else if (!state.isRemoved) {
    assertNoError(findRenameDeviceError(install));
  }

  const createdAt = clampToReceipt(device.createdAt, write.receivedAt);
  const fields = { ...device, createdAt, ...toStoredFields(edits, 'label') };
  await upsertTechnicianDevice(client, install.id, fields);
  if (state?.serial) await recordDeviceChanges(client, install.id, [device.id]);
  await write.markEdited();
}

/** Adds or renames a device. A former assignee's response has no device. */
export function saveDevice(context, requestContext, device) {
  const applyWrite = async (write) => {
    const { client, install, isAssignee } = write;
    if (!write.isReplay) await applyDevice(write, device);
    return { device: isAssignee ? await findDevice(client, install.id, device.id) : null };
  };
  return withInstallWrite(context, requestContext, applyWrite, { allowFormerAssignee: true });
}
