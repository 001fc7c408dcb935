import { LIMITS } from './limits.js';

export function isManagerNameValid(managerName) {
  const { length } = [...managerName.trim()];
  return length >= LIMITS.managerNameMinLength && length <= LIMITS.managerNameMaxLength;
}

/** A signature takes its name once: before the manager signs, or the first time after. */
export function isSignatureNamed(signature) {
  return Boolean(signature) && isManagerNameValid(signature.managerName);
}

/**
 * Returns whether the install was reviewed after the review that a submit follows.
 * @param {{ reviewedAt: string | null }} install
 * @param {string | null | undefined} followedReviewedAt null for a first submit; undefined when the
 *   client does not say
 */
export function isSubmitOutdated({ reviewedAt }, followedReviewedAt) {
  if (reviewedAt === null || followedReviewedAt === undefined) return false;
  return followedReviewedAt === null || Date.parse(reviewedAt) > Date.parse(followedReviewedAt);
}

/**
 * Lists the submit conditions that are not met; an empty list allows the submission.
 * @param {object} input
 * @param {import('./evaluation.js').InstallEvaluation} input.evaluation
 * @param {{ managerName: string } | null} input.signature
 * @param {string} [input.managerName] the name typed so far; defaults to the signature's
 * @returns {{ code: 'no_devices' | 'blanks' | 'uncommissioned' | 'commissioning_queued'
 *   | 'signature_missing'
 *   | 'manager_name_invalid', count?: number }[]}
 */
export function findSubmitBlockers({
  evaluation,
  signature,
  managerName = signature?.managerName ?? '',
}) {
  const { devices, blankCount, uncommissionedCount, queuedCount = 0 } = evaluation;
  const unrequestedCount = uncommissionedCount - queuedCount;
  return [
    devices.length === 0 && { code: 'no_devices' },
    blankCount > 0 && { code: 'blanks', count: blankCount },
    unrequestedCount > 0 && { code: 'uncommissioned', count: unrequestedCount },
    queuedCount > 0 && { code: 'commissioning_queued', count: queuedCount },
    !signature && { code: 'signature_missing' },
    !isManagerNameValid(managerName) && { code: 'manager_name_invalid' },
  ].filter(Boolean);
}

/** Returns whether a submit blocker ends with no action from the technician. */
export const isSelfResolving = ({ code }) => code === 'commissioning_queued';
