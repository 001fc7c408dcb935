import { randomUUID } from 'node:crypto';
import { answerQuestion } from '../../domain/guide-search/index.js';
import { findQuestionError } from '../../domain/question.js';
import { ApiError } from '../errors.js';
import { findGuideIndex } from '../guide/service.js';
import { getAssignedInstall } from '../installs/access.js';
import { withInstallWrite } from '../outbox/install-write.js';
import { getTemplateSteps } from '../templates/service.js';
import { findQuestion, upsertQuestion } from './queries.js';

const NO_ANSWER = { answer: null, citations: [], passages: [] };

function assertQuestionText(text) {
  const error = findQuestionError(text);
  if (error) {
    const { code, ...details } = error;
    throw new ApiError(code, { field: 'text', ...details });
  }
}

async function storeQuestion(client, question) {
  await upsertQuestion(client, question);
  const stored = await findQuestion(client, question);
  if (!stored) {
    throw new ApiError('id_conflict', { field: 'question id' });
  }
  return stored;
}

async function searchForAnswer(context, install, { stepId, text }) {
  const guideIndex = await findGuideIndex(context);
  if (!guideIndex) {
    return NO_ANSWER;
  }
  const steps = await getTemplateSteps(context, context.pool, install.templateVersion);
  const stepSectionId = steps.find((step) => step.id === stepId)?.guideSectionId ?? null;
  return answerQuestion(guideIndex, { text, stepSectionId });
}

/** Answers from the guide and stores the question, which is open when there is no answer. */
export async function askAssistant(context, sender, request) {
  const { questionId = randomUUID(), deviceId, stepId, text } = request;
  const install = await getAssignedInstall(context.pool, sender);
  assertQuestionText(text);

  const { answer, citations, passages } = await searchForAnswer(context, install, request);
  const question = await storeQuestion(context.pool, {
    id: questionId,
    installId: install.id,
    accountId: sender.accountId,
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
export function escalateQuestion(context, sender, question) {
  return withInstallWrite(context, sender, async ({ client }) => {
    assertQuestionText(question.text);
    const { accountId } = sender;
    const escalation = { ...question, accountId, answer: null, citations: [], status: 'open' };
    return { question: await storeQuestion(client, escalation) };
  });
}
