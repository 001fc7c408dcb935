import { isDeepStrictEqual } from 'node:util';
import { evaluateInstall } from '../../../domain/evaluation.js';
import { canSendAdvice } from '../../../domain/install-status.js';

/**
 * A device can get advice while the technician is on site, once it is commissioned and its photos
 * have uploaded.
 * @param {string} status the install's status
 * @param {import('../../../domain/evaluation.js').DeviceEvaluation} deviceEvaluation
 */
export function canAdviseOnDevice(status, { device, steps }) {
  return (
    canSendAdvice(status) &&
    device.commissionState === 'commissioned' &&
    !steps.some(({ step, isBlank }) => step.kind === 'photo' && isBlank)
  );
}

function getPhotoIds(photos, deviceId, stepId) {
  return photos
    .filter((photo) => photo.deviceId === deviceId && photo.stepId === stepId)
    .map(({ id }) => id);
}

function getDifference(ids, excludedIds) {
  return ids.filter((id) => !excludedIds.includes(id));
}

/**
 * Compares an install with the snapshot of its last return.
 * @param {object} bundle
 * @param {{ snapshot: { answers: object[], photos: object[] }, flags: object[] }} review
 * @returns {{ device: object, step: object, flagComment: string | null, isChanged: boolean,
 *   before: unknown, after: unknown, addedPhotoIds: string[], removedPhotoIds: string[] }[]}
 *   the steps that were flagged or have changed
 */
export function findChangesSinceReturn(bundle, { snapshot, flags }) {
  const returnedDevices = evaluateInstall({ ...bundle, ...snapshot }).devices;

  return evaluateInstall(bundle)
    .devices.flatMap(({ device, steps }, deviceIndex) =>
      steps.map(({ step, value: after }) => {
        const returnedStep = returnedDevices[deviceIndex].steps.find(
          (evaluation) => evaluation.step.id === step.id,
        );
        const before = returnedStep?.value ?? null;
        const [returnedPhotoIds, photoIds] = [snapshot, bundle].map(({ photos }) =>
          step.kind === 'photo' ? getPhotoIds(photos, device.id, step.id) : [],
        );
        const addedPhotoIds = getDifference(photoIds, returnedPhotoIds);
        const flag = flags.find(
          ({ deviceId, stepId }) => deviceId === device.id && stepId === step.id,
        );
        return {
          device,
          step,
          flagComment: flag?.comment ?? null,
          isChanged: addedPhotoIds.length > 0 || !isDeepStrictEqual(before, after),
          before,
          after,
          addedPhotoIds,
          removedPhotoIds: getDifference(returnedPhotoIds, photoIds),
        };
      }),
    )
    .filter(({ flagComment, isChanged }) => flagComment !== null || isChanged);
}
