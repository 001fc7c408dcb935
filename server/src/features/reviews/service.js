import { evaluateInstall } from '../../../domain/evaluation.js';
import {
  canSendAdvice,
  getNextStatus,
  isAwaitingReview,
  isReviewDecided,
} from '../../../domain/install-status.js';
import { AppError } from '../../infrastructure/errors.js';
import { assertPlannable, assertStatus } from '../installs/access.js';
import { getBundle } from '../installs/bundle.js';
import { markInstallReviewed } from '../installs/queries.js';
import { changeInstall } from '../installs/write.js';
import { closeAdviceFlag, insertFlags, insertReview, listReviews } from './queries.js';
import { canAdviseOnDevice } from './rules.js';

/**
 * @typedef {{ deviceId: string, stepId: string, comment: string }} Flag
 *
 * @typedef {object} Decision
 * @property {string} installId
 * @property {string} actorId
 * @property {string | null} [comment]
 * @property {(client: object, review: { install: object, evaluation: object }) => Promise<void>} [onDecided]
 *   runs in the decision's transaction
 * @property {string} [submittedAt] the ISO instant of the submission that the reviewer's page showed;
 *   when given, a decision on any other submission is rejected
 */

async function assertAwaitingDecision(client, install, submittedAt) {
  if (isReviewDecided(install.status)) {
    throw new AppError('already_decided', (await listReviews(client, install.id)).at(-1));
  }
  assertStatus(install, isAwaitingReview, 'approve or return it');
  if (submittedAt && submittedAt !== install.submittedAt.toISOString()) {
    throw new AppError('submission_changed');
  }
}

/** Returns the flagged device's evaluation. A hidden step cannot be flagged. */
function requireFlaggedDevice(evaluation, { deviceId, stepId }) {
  const deviceEvaluation = evaluation.allDevices.find(({ device }) => device.id === deviceId);
  if (!deviceEvaluation?.steps.some(({ step }) => step.id === stepId)) {
    throw new AppError('flagged_step_missing');
  }
  return deviceEvaluation;
}

function decideInstall(context, { submittedAt, event, comment, flags, onDecided, ...target }) {
  const { installId, actorId } = target;
  return changeInstall(context, target, async (client, install) => {
    await assertAwaitingDecision(client, install, submittedAt);
    const bundle = await getBundle(client, installId);
    const evaluation = evaluateInstall(bundle);
    flags.forEach((flag) => requireFlaggedDevice(evaluation, flag));

    const decision = getNextStatus(install.status, event);
    await markInstallReviewed(client, { installId, decision, comment });
    const reviewId = await insertReview(client, {
      installId,
      reviewerId: actorId,
      decision,
      comment,
      snapshot: { answers: bundle.answers, photos: bundle.photos },
    });
    await insertFlags(client, { installId, actorId, kind: 'return', reviewId, flags });
    await onDecided?.(client, { install, evaluation });
    return { type: decision, detail: { text: comment } };
  });
}

/** @param {Decision} approval */
export function approveInstall(context, { comment = null, ...approval }) {
  return decideInstall(context, { ...approval, event: 'approve', comment, flags: [] });
}

/** @param {Decision & { comment: string, flags: Flag[] }} rejection */
export async function returnInstall(context, rejection) {
  if (rejection.flags.length === 0) throw new AppError('flag_required');
  await decideInstall(context, { ...rejection, event: 'return' });
}

/**
 * Sends advice on one step while the technician is on site. It does not block Submit.
 * @param {Flag & { installId: string, actorId: string }} advice
 */
export function flagStep(context, { deviceId, stepId, comment, ...target }) {
  const { installId, actorId } = target;
  const flag = { deviceId, stepId, comment };
  return changeInstall(context, target, async (client, install) => {
    assertPlannable(install, canSendAdvice, 'send advice');
    const evaluation = evaluateInstall(await getBundle(client, installId));
    const deviceEvaluation = requireFlaggedDevice(evaluation, flag);
    if (!canAdviseOnDevice(install.status, deviceEvaluation)) {
      throw new AppError('device_not_ready');
    }
    await insertFlags(client, { installId, actorId, kind: 'advice', flags: [flag] });
    const text = `${deviceEvaluation.device.label}: ${comment}`;
    return { type: 'step_flagged', detail: { text } };
  });
}

/** Closes an advice flag. The flags of a return cannot be withdrawn. */
export function withdrawAdvice(context, { flagId, ...target }) {
  return changeInstall(context, target, async (client, install) => {
    const flag = await closeAdviceFlag(client, install.id, flagId);
    if (!flag) throw new AppError('advice_closed');
    return { type: 'advice_withdrawn', detail: { text: `${flag.deviceLabel}: ${flag.comment}` } };
  });
}
