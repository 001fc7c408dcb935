import { evaluateInstall } from '../../../domain/evaluation.js';
import {
  getNextStatus,
  isAwaitingReview,
  isReviewDecided,
} from '../../../domain/install-status.js';
import { AppError } from '../../infrastructure/errors.js';
import { assertStatus } from '../installs/access.js';
import { getBundle } from '../installs/bundle.js';
import { markInstallReviewed } from '../installs/queries.js';
import { changeInstall } from '../installs/write.js';
import { requireFlaggedDevice } from './flags.js';
import { insertFlags, insertReview, listReviews } from './queries.js';

/**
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

/** @param {Decision & { flags?: import('./flags.js').Flag[] }} approval rejected if it has flags */
export async function approveInstall(context, { comment = null, flags = [], ...approval }) {
  if (flags.length > 0) throw new AppError('flags_on_approval');
  await decideInstall(context, { ...approval, event: 'approve', comment, flags });
}

/** @param {Decision & { flags: import('./flags.js').Flag[] }} rejection */
export async function returnInstall(context, { comment = null, ...rejection }) {
  if (rejection.flags.length === 0) throw new AppError('flag_required');
  await decideInstall(context, { ...rejection, event: 'return', comment });
}
