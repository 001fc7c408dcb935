import { EMPTY_MESSAGE } from '../../../domain/conversation.js';
import { evaluateInstall } from '../../../domain/evaluation.js';
import { canSendAdvice, isInstallReturned } from '../../../domain/install-status.js';
import { findQuestionError } from '../../../domain/question.js';
import { clampToReceipt } from '../../../domain/versions.js';
import { AppError } from '../../infrastructure/errors.js';
import { assertPlannable } from '../installs/access.js';
import { getBundle } from '../installs/bundle.js';
import { getAuthorId } from '../installs/edits.js';
import { markInstallReviewed } from '../installs/queries.js';
import { changeInstall, withInstallWrite } from '../installs/write.js';
import { insertMessage } from '../questions/message-queries.js';
import { assertTextValid } from '../questions/messages.js';
import {
  closeAdviceFlag,
  hasFlag,
  insertFlags,
  listReviews,
  updateReviewComment,
} from './queries.js';
import { canAdviseOnDevice } from './rules.js';

/**
 * @typedef {object} Flag
 * @property {string} deviceId
 * @property {string} stepId
 * @property {string} comment
 * @property {string | null} [reasonId] the saved reason that the reviewer picked
 * @property {import('../../../domain/conversation.js').Ring[]} [rings] on the step's photos
 */

/**
 * Returns the flagged device's evaluation. A hidden step cannot be flagged.
 * @param {Flag} flag
 */
export function requireFlaggedDevice(evaluation, { deviceId, stepId, rings = [] }) {
  const deviceEvaluation = evaluation.allDevices.find(({ device }) => device.id === deviceId);
  const stepEvaluation = deviceEvaluation?.steps.find(({ step }) => step.id === stepId);
  if (!stepEvaluation) throw new AppError('flagged_step_missing');
  if (!rings.every(({ mediaId }) => stepEvaluation.photoIds?.includes(mediaId))) {
    throw new AppError('ringed_photo_missing');
  }
  return deviceEvaluation;
}

/** Checks flags against the stored install, and returns them as the text of an audit event. */
async function checkFlags(client, installId, flags, assertDevice) {
  const evaluation = evaluateInstall(await getBundle(client, installId));
  const lines = flags.map((flag) => {
    const deviceEvaluation = requireFlaggedDevice(evaluation, flag);
    assertDevice?.(deviceEvaluation);
    return `${deviceEvaluation.device.label}: ${flag.comment}`;
  });
  return lines.join('\n');
}

/**
 * Sends advice while the technician is on site. It does not block Submit.
 * @param {{ installId: string, actorId: string, flags: Flag[] }} advice
 */
export function sendAdvice(context, { flags, ...target }) {
  const { installId, actorId } = target;
  return changeInstall(context, target, async (client, install) => {
    assertPlannable(install, canSendAdvice, 'send advice');
    if (flags.length === 0) throw new AppError('flag_required');
    const text = await checkFlags(client, installId, flags, (deviceEvaluation) => {
      if (!canAdviseOnDevice(install.status, deviceEvaluation)) {
        throw new AppError('device_not_ready');
      }
    });
    await insertFlags(client, { installId, actorId, kind: 'advice', flags });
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

/**
 * Adds flags, and a comment, to the return that the technician is working on. The install gets a new
 * `reviewedAt`, so a submit from a phone that has not seen them is rejected.
 * @param {{ installId: string, actorId: string, flags: Flag[], comment: string | null }} addition
 */
export function addToReturn(context, { flags, comment: addedComment, ...target }) {
  const { installId, actorId } = target;
  return changeInstall(context, target, async (client, install) => {
    assertPlannable(install, isInstallReturned, 'add to the return');
    if (flags.length === 0 && !addedComment) throw new AppError('flag_required');
    const text = await checkFlags(client, installId, flags);
    const review = (await listReviews(client, installId)).at(-1);
    const comment = [install.reviewComment, addedComment].filter(Boolean).join('\n\n') || null;
    await markInstallReviewed(client, { installId, decision: install.status, comment });
    await updateReviewComment(client, review.id, comment);
    await insertFlags(client, { installId, actorId, kind: 'return', reviewId: review.id, flags });
    return { type: 'added_to_return', detail: { text: text || addedComment } };
  });
}

/**
 * Stores a technician's answer to a flag, in the flag's thread. A closed flag still takes it.
 * @param {{ id: string, text: string, createdAt: string, authorId?: string | null }} reply
 */
export function replyToFlag(context, requestContext, flagId, reply) {
  const { id, text, createdAt } = reply;
  async function applyWrite(write) {
    const { client, install, receivedAt, markChanged } = write;
    assertTextValid(findQuestionError(text));
    if (!(await hasFlag(client, install.id, flagId))) throw new AppError('flag_not_found');
    const thread = { installId: install.id, threadId: flagId, authorId: getAuthorId(write, reply) };
    const message = {
      ...EMPTY_MESSAGE,
      id,
      text,
      isFromTeam: false,
      createdAt: clampToReceipt(createdAt, receivedAt),
    };
    if (await insertMessage(client, thread, message)) await markChanged();
    return {};
  }

  return withInstallWrite(context, requestContext, applyWrite, { allowFormerAssignee: true });
}
