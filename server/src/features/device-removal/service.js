import { canChangeDevices, isInstallOpen } from '../../../domain/editing.js';
import { AppError } from '../../infrastructure/errors.js';
import { publishQuestionReply } from '../../infrastructure/events/publish.js';
import { resetCommissioning } from '../devices/commission-queries.js';
import {
  countDevices,
  deleteDeviceRows,
  findDevice,
  markDeviceRemoved,
} from '../devices/queries.js';
import { assertDevicesChangeable, assertStatus } from '../installs/access.js';
import { insertTombstone } from '../installs/write-queries.js';
import { changeInstall, withInstallWrite } from '../installs/write.js';
import { removeUploads } from '../media/cleanup.js';
import { listOpenQuestionsOfInstall } from '../questions/list-queries.js';
import { storeReply } from '../questions/queries.js';

/** Deletes the device and releases its serial. An id that is not known yet gets a tombstone too. */
export async function deleteDevice(context, requestContext, deviceId) {
  const { revision, fileNames } = await withInstallWrite(context, requestContext, async (write) => {
    const { client, install } = write;
    await insertTombstone(client, install.id, deviceId);
    const device = await findDevice(client, install.id, deviceId);
    if (!device) {
      return { fileNames: [] };
    }
    assertDevicesChangeable(install);
    if (device.origin === 'office') {
      throw new AppError('device_not_deletable');
    }
    await write.markEdited();
    return { fileNames: await deleteDeviceRows(client, install.id, deviceId) };
  });
  await removeUploads(context, fileNames);
  return { revision };
}

/**
 * Takes a device out of an install and releases its serial. Its answers and photos are kept. Open
 * "Can't install this device" questions about it get a reply that says so.
 */
export async function removeDevice(context, { deviceId, reason, ...target }) {
  const { installId, actorId } = target;
  const repliedQuestions = [];
  await changeInstall(context, target, async (client, install) => {
    assertStatus(install, isInstallOpen, 'remove a device');
    const device = await markDeviceRemoved(client, { installId, deviceId, reason });
    if (!device) throw new AppError('device_already_removed');
    // Submit needs a device, and nobody can add one to a returned install.
    if (!canChangeDevices(install.status) && (await countDevices(client, installId)) === 0) {
      throw new AppError('last_device');
    }
    await resetCommissioning(client, installId, [deviceId]);

    const reply = `We took ${device.label} out of this install. Checkout no longer waits for it.`;
    for (const question of await listOpenQuestionsOfInstall(client, installId)) {
      if (question.kind === 'cannot_install' && question.deviceId === deviceId) {
        await storeReply(client, { installId, questionId: question.id, actorId, reply });
        repliedQuestions.push({ ...question, status: 'replied', reply });
      }
    }
    return { type: 'device_removed', detail: { text: `${device.label}: ${reason}`, deviceId } };
  });
  repliedQuestions.forEach((question) => publishQuestionReply(context, question));
}
