import { isDeepStrictEqual } from 'node:util';
import { evaluateInstall } from '../../../domain/evaluation.js';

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
 * @returns {{ device: object, step: object, flags: object[], isChanged: boolean,
 *   before: unknown, after: unknown, addedPhotoIds: string[], removedPhotoIds: string[] }[]}
 *   the steps that were flagged or have changed
 */
export function findChangesSinceReturn(bundle, { snapshot, flags }) {
  const returnedDevices = evaluateInstall({ ...bundle, ...snapshot }).allDevices;

  return evaluateInstall(bundle)
    .allDevices.flatMap(({ device, steps }, deviceIndex) =>
      steps.map(({ step, value: after }) => {
        const returnedStep = returnedDevices[deviceIndex].steps.find(
          (evaluation) => evaluation.step.id === step.id,
        );
        const before = returnedStep?.value ?? null;
        const [returnedPhotoIds, photoIds] = [snapshot, bundle].map(({ photos }) =>
          step.kind === 'photo' ? getPhotoIds(photos, device.id, step.id) : [],
        );
        const addedPhotoIds = getDifference(photoIds, returnedPhotoIds);
        return {
          device,
          step,
          flags: flags.filter(
            ({ deviceId, stepId }) => deviceId === device.id && stepId === step.id,
          ),
          isChanged: addedPhotoIds.length > 0 || !isDeepStrictEqual(before, after),
          before,
          after,
          addedPhotoIds,
          removedPhotoIds: getDifference(returnedPhotoIds, photoIds),
        };
      }),
    )
    .filter((change) => change.flags.length > 0 || change.isChanged);
}
