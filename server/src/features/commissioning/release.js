import {
  canReleaseSerial,
  isInstallApproved,
  isInstallReturned,
} from '../../../domain/install-status.js';
import { AppError, requireRecord } from '../../infrastructure/errors.js';
import { markSerialReleased, resetCommissioning } from '../devices/commission-queries.js';
import { assertStatus } from '../installs/access.js';
import { changeInstall } from '../installs/write.js';
import { findRegistryEntry } from '../registry/queries.js';
import { insertFlags } from '../reviews/queries.js';
import { getTemplateSteps } from '../templates/service.js';

/** Flags the device's serial step, because only flagged steps of a returned install are editable. */
async function reopenSerialStep(context, client, { install, entry, actorId }) {
  const steps = await getTemplateSteps(context, client, install.templateVersion);
  const step = steps.find(
    ({ equipmentType, isSerial }) => isSerial && equipmentType === entry.equipmentType,
  );
  const flag = {
    deviceId: entry.binding.deviceId,
    stepId: step.id,
    comment: `We released ${entry.serial}. Check this device’s ID, then commission it again.`,
  };
  await insertFlags(client, { installId: install.id, actorId, kind: 'return', flags: [flag] });
}

/**
 * Unbinds a serial, so that it can be commissioned on another device.
 * @param {{ serial: string, installId: string, actorId: string }} release `installId` is the
 *   install that the page showed the serial bound to
 */
export function releaseSerial(context, { serial, ...target }) {
  return changeInstall(context, target, async (client, install) => {
    const entry = requireRecord(await findRegistryEntry(client, serial));
    const { binding } = entry;
    if (binding?.installId !== install.id) throw new AppError('binding_changed');
    assertStatus(install, canReleaseSerial, 'release its serials');
    if (isInstallApproved(install.status)) {
      await markSerialReleased(client, install.id, binding.deviceId);
    } else {
      await resetCommissioning(client, install.id, [binding.deviceId]);
    }
    if (isInstallReturned(install.status)) {
      await reopenSerialStep(context, client, { install, entry, actorId: target.actorId });
    }
    const { deviceLabel, platformDeviceId } = binding;
    const detail = { text: `${serial} from ${deviceLabel}`, serial, platformDeviceId };
    return { type: 'serial_released', detail };
  });
}
