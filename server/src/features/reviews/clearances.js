import { evaluateInstall } from '../../../domain/evaluation.js';
import { canClearDevices } from '../../../domain/install-status.js';
import { AppError } from '../../infrastructure/errors.js';
import { assertPlannable } from '../installs/access.js';
import { getBundle } from '../installs/bundle.js';
import { changeInstall } from '../installs/write.js';
import { closeFlags, deleteClearance, insertClearance } from './queries.js';
import { getDeviceFingerprint, isDeviceComplete } from './rules.js';

/**
 * Marks a device as looking good, and closes the advice on it. The database deletes the mark when the
 * device changes.
 * @param {import('../installs/write.js').ChangeTarget & { deviceId: string, fingerprint: string }}
 *   clearance `fingerprint` is `getDeviceFingerprint` of what the reviewer's page showed
 */
export function clearDevice(context, { deviceId, fingerprint, ...target }) {
  const { installId, actorId } = target;
  return changeInstall(context, target, async (client, install) => {
    assertPlannable(install, canClearDevices, 'clear a device');
    const bundle = await getBundle(client, installId);
    const evaluation = evaluateInstall(bundle).devices.find(({ device }) => device.id === deviceId);
    if (!evaluation || getDeviceFingerprint(bundle, evaluation) !== fingerprint) {
      throw new AppError('device_changed', { label: evaluation?.device.label ?? 'This device' });
    }
    if (!isDeviceComplete(bundle, evaluation)) throw new AppError('device_not_clearable');

    if (!(await insertClearance(client, { installId, deviceId, reviewerId: actorId }))) return null;
    await closeFlags(client, installId, deviceId);
    return { type: 'device_cleared', detail: { text: evaluation.device.label } };
  });
}

/** @param {import('../installs/write.js').ChangeTarget & { deviceId: string }} clearance */
export function withdrawClearance(context, { deviceId, ...target }) {
  return changeInstall(context, target, async (client, install) => {
    assertPlannable(install, canClearDevices, 'undo that');
    const clearance = await deleteClearance(client, install.id, deviceId);
    return clearance && { type: 'clearance_withdrawn', detail: { text: clearance.deviceLabel } };
  });
}
