import { randomUUID } from 'node:crypto';
import { answerQuestion } from '../../../domain/guide-search/index.js';
import { findQuestionError } from '../../../domain/question.js';
import { AppError, requireRecord } from '../../infrastructure/errors.js';
import { publishQuestionReply } from '../../infrastructure/events/publish.js';
import { findGuideIndex } from '../guide/service.js';
import { getAssignedInstall } from '../installs/access.js';
import { changeInstall, withInstallWrite } from '../installs/write.js';
import { getTemplateSteps } from '../templates/service.js';
import { findEscalatedQuestion } from './list-queries.js';
import { findQuestion, storeReply, upsertQuestion } from './queries.js';

const NO_ANSWER = { answer: null, citations: [], passages: [] };

function assertQuestionText(text) {
  const error = findQuestionError(text);
  if (error) {
    const { code, ...details } = error;
    throw new AppError(code, { field: 'text', ...details });
  }
}

async function storeQuestion(client, question) {
  await upsertQuestion(client, question);
  const stored = await findQuestion(client, question);
  if (!stored) {
    throw new AppError('id_conflict', { field: 'question id' });
  }
  return stored;
}

async function searchForAnswer(context, install, { stepId, text }) {
  const guideIndex = await findGuideIndex(context);
  if (!guideIndex) {
    return NO_ANSWER;
  }
  const steps = await getTemplateSteps(context, context.pool, install.templateVersion);
  return answerQuestion(guideIndex, { text, stepId, steps });
}

/** Answers from the guide and stores the question, which is open when there is no answer. */
export async function askAssistant(context, requestContext, request) {
  const { questionId = randomUUID(), deviceId, stepId, text } = request;
  const install = await getAssignedInstall(context.pool, requestContext);
  assertQuestionText(text);

  const { answer, citations, passages } = await searchForAnswer(context, install, request);
  const question = await storeQuestion(context.pool, {
    id: questionId,
    installId: install.id,
    accountId: requestContext.accountId,
    deviceId,
    stepId,
    kind: 'question',
    text,
    answer,
    citations,
    status: answer === null ? 'open' : 'answered',
  });
  return { answer, citations, passages, question };
}

/** Sends a question to the install team, whatever the install's status, which it never changes. */
export function escalateQuestion(context, requestContext, question) {
  return withInstallWrite(context, requestContext, async ({ client }) => {
    assertQuestionText(question.text);
    const { accountId } = requestContext;
    const escalation = { ...question, accountId, answer: null, citations: [], status: 'open' };
    return { question: await storeQuestion(client, escalation) };
  });
}

/** Replies to an open question. Of two concurrent replies, the second is rejected. */
export async function replyToQuestion(context, { questionId, reply, ...target }) {
  const { installId, actorId } = target;
  await changeInstall(context, target, async (client) => {
    const question = requireRecord(await findEscalatedQuestion(client, { installId, questionId }));
    if (question.status === 'replied') throw new AppError('already_replied', question);
    await storeReply(client, { installId, questionId, actorId, reply });
    return { type: 'question_replied', detail: { text: reply, questionId } };
  });
  publishQuestionReply(
    context,
    await findEscalatedQuestion(context.pool, { installId, questionId }),
  );
}
