import { changeInstall } from '../assignments/change-install.js';
import { publishQuestionReply } from '../events/publish.js';
import { OfficeError, requireRecord } from '../office-errors.js';
import { findEscalatedQuestion, storeReply } from './queries.js';

/** Replies to an open question. Of two replies at once, the second is refused. */
export async function replyToQuestion(context, { questionId, reply, ...target }) {
  const { installId, actorId } = target;
  await changeInstall(context, target, async (client) => {
    const question = requireRecord(await findEscalatedQuestion(client, { installId, questionId }));
    if (question.status === 'replied') throw new OfficeError('already_replied', question);
    await storeReply(client, { installId, questionId, actorId, reply });
    return { type: 'question_replied', detail: { text: reply, questionId } };
  });
  publishQuestionReply(
    context,
    await findEscalatedQuestion(context.pool, { installId, questionId }),
  );
}
