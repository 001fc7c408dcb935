import { listAttachmentsOf } from '../../../domain/attachments.js';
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
export function getDeviceFingerprint(
  { answers, photos, attachments, flags },
  { device, incidents },
) {
  const { id, label, serial, commissionState } = device;
  const isOfDevice = ({ deviceId }) => deviceId === id;
  return getFingerprint([
    { label, serial, commissionState, incidents },
    answers.filter(isOfDevice),
    photos.filter(isOfDevice),
    flags.filter(isOfDevice),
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
