import { canChangeDevices, isInstallOpen } from '../../../domain/install-status.js';
import { findDeleteDeviceError } from '../../../domain/write-guards.js';
import { AppError, assertNoError } from '../../infrastructure/errors.js';
import { recordDeviceChanges } from '../change-feed/recording-queries.js';
import { resetCommissioning } from '../devices/commission-queries.js';
import { markDevicesRemoved } from '../devices/planning-queries.js';
import { countDevices, deleteDeviceRow, findDevice } from '../devices/queries.js';
import { listDeviceIncidentIds } from '../incidents/queries.js';
import { assertPlannable } from '../installs/access.js';
import { insertTombstone } from '../installs/write-queries.js';
import { changeInstall, withInstallWrite } from '../installs/write.js';
import { deleteAttachmentsOf } from '../media/attachments.js';
import { removeUploads } from '../media/cleanup.js';
import { deleteDevicePhotos } from '../media/queries.js';
import { listOpenQuestionsOfInstall } from '../questions/list-queries.js';
import { addTeamMessage } from '../questions/messages.js';
import { publishReply } from '../questions/replies.js';
import { closeFlags } from '../reviews/queries.js';

/** Deletes the device and releases its serial. An unknown id also gets a tombstone. */
export async function deleteDevice(context, requestContext, deviceId) {
  const { revision, fileNames } = await withInstallWrite(context, requestContext, async (write) => {
    const { client, install } = write;
    await insertTombstone(client, install.id, deviceId, { isDevice: true });
    const device = await findDevice(client, install.id, deviceId);
    if (!device) {
      return { fileNames: [] };
    }
    assertNoError(findDeleteDeviceError(install, device));
    const photoFileNames = await deleteDevicePhotos(client, install.id, deviceId);
    const incidentIds = await listDeviceIncidentIds(client, install.id, deviceId);
    const attachmentFileNames = await deleteAttachmentsOf(client, install.id, incidentIds);
    await deleteDeviceRow(client, install.id, deviceId);
    await recordDeviceChanges(client, install.id, [deviceId]);
    await write.markEdited();
    return { fileNames: [...photoFileNames, ...attachmentFileNames] };
  });
  await removeUploads(context, fileNames);
  return { revision };
}

/**
 * Marks a device as removed by the office, and releases its serial. Its answers and photos are kept. Open
 * "Can't install this device" questions about it get a reply that says so.
 */
export async function removeDevice(context, { deviceId, reason, ...target }) {
  const { installId, actorId } = target;
  const repliedQuestionIds = [];
  await changeInstall(context, target, async (client, install) => {
    assertPlannable(install, isInstallOpen, 'remove a device');
    const [device] = await markDevicesRemoved(client, [{ installId, deviceId, reason }]);
    if (!device) throw new AppError('device_already_removed');
    // Submit requires a device, and a returned install accepts no new devices.
    if (!canChangeDevices(install.status) && (await countDevices(client, installId)) === 0) {
      throw new AppError('last_device');
    }
    await closeFlags(client, installId, deviceId);
    await resetCommissioning(client, installId, [deviceId]);

    const reply = `We took ${device.label} out of this install. Checkout no longer waits for it.`;
    for (const question of await listOpenQuestionsOfInstall(client, installId)) {
      if (question.kind === 'cannot_install' && question.deviceId === deviceId) {
        await addTeamMessage(
          client,
          { installId, questionId: question.id, actorId },
          { text: reply },
        );
        repliedQuestionIds.push(question.id);
      }
    }
    return { type: 'device_removed', detail: { text: `${device.label}: ${reason}`, deviceId } };
  });
  for (const questionId of repliedQuestionIds)
    await publishReply(context, { installId, questionId });
}
