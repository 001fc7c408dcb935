import { isDeepStrictEqual } from 'node:util';
import { listAttachmentsOf } from '../../../domain/attachments.js';
import { evaluateInstall } from '../../../domain/evaluation.js';
import { isChangedSinceFlag } from '../../../domain/flags.js';
import { canSendAdvice } from '../../../domain/install-status.js';
import { getFingerprint } from '../../infrastructure/fingerprint.js';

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

/** A complete device is commissioned, has no blank, and has no photo that cannot be shown. */
export function isDeviceComplete({ photos }, { device, blankCount }) {
  return (
    device.commissionState === 'commissioned' &&
    blankCount === 0 &&
    !photos.some(({ deviceId, isDamaged }) => deviceId === device.id && isDamaged)
  );
}

/** Identifies all that the review page shows of a device. */
export function getDeviceFingerprint({ answers, photos, attachments }, { device, incidents }) {
  const { id, label, serial, commissionState } = device;
  const isOfDevice = ({ deviceId }) => deviceId === id;
  return getFingerprint([
    { label, serial, commissionState, incidents },
    answers.filter(isOfDevice),
    photos.filter(isOfDevice),
    incidents.map((incident) => listAttachmentsOf(attachments, incident.id)),
  ]);
}

/** A complete device waits for a reviewer until it is cleared, except while advice is unanswered. */
export function isReadyForReview(bundle, deviceEvaluation) {
  const isOfDevice = ({ deviceId }) => deviceId === deviceEvaluation.device.id;
  const isUnanswered = (flag) =>
    flag.messages.length === 0 &&
    deviceEvaluation.steps.some(
      (evaluation) => evaluation.step.id === flag.stepId && !isChangedSinceFlag(flag, evaluation),
    );
  return (
    isDeviceComplete(bundle, deviceEvaluation) &&
    !bundle.clearances.some(isOfDevice) &&
    !bundle.flags.filter(isOfDevice).some(isUnanswered)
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
