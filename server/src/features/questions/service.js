import { randomUUID } from 'node:crypto';
import { findQuestionError } from '../../../domain/question.js';
import { clampToReceipt } from '../../../domain/versions.js';
import { AppError } from '../../infrastructure/errors.js';
import { findDeviceState } from '../devices/queries.js';
import { answerFromGuide } from '../guide/service.js';
import { applyRemovalRequest } from '../incidents/service.js';
import { getAssignedInstall } from '../installs/access.js';
import { withInstallWrite } from '../installs/write.js';
import { getTemplateSteps } from '../templates/service.js';
import { assertTextValid } from './messages.js';
import { findQuestion, upsertQuestion } from './queries.js';

async function storeQuestion(client, question) {
  await upsertQuestion(client, question);
  const stored = await findQuestion(client, question);
  // After a restore, both the asker's phone and the new assignee's can send the same question.
  if (stored.authorId !== question.accountId && stored.text !== question.text) {
    throw new AppError('id_conflict', { field: 'question id' });
  }
  return stored;
}

/** The request names the equipment of a device that the phone has not sent yet. */
async function findEquipmentType(client, installId, { deviceId, equipmentType }) {
  if (equipmentType || !deviceId) return equipmentType;
  return (await findDeviceState(client, installId, deviceId))?.equipmentType;
}

async function searchForAnswer(context, install, request) {
  const version = install.templateVersion;
  const template = { version, steps: await getTemplateSteps(context, context.pool, version) };
  return answerFromGuide(context, template, {
    text: request.text,
    stepId: request.stepId,
    equipmentType: await findEquipmentType(context.pool, install.id, request),
  });
}

/** Answers from the guide and stores the question, which is open when there is no answer. */
export async function askAssistant(context, requestContext, request) {
  const { questionId = randomUUID(), deviceId, stepId, text } = request;
  const install = await getAssignedInstall(context.pool, requestContext);
  assertTextValid(findQuestionError(text));

  const result = await searchForAnswer(context, install, request);
  const question = await storeQuestion(context.pool, {
    id: questionId,
    installId: install.id,
    accountId: requestContext.accountId,
    deviceId,
    stepId,
    kind: 'question',
    text,
    answer: result.answer,
    citations: result.citations,
    status: result.answer === null ? 'open' : 'answered',
  });
  return { ...result, question };
}

/** Sends a question to the install team, whatever the install's status, which it never changes. */
export function escalateQuestion(context, requestContext, question) {
  async function applyWrite(write) {
    const { client, accountId, receivedAt } = write;
    assertTextValid(findQuestionError(question.text));
    if (question.kind === 'cannot_install') await applyRemovalRequest(context, write, question);
    const createdAt = clampToReceipt(question.createdAt, receivedAt);
    const escalation = { ...question, accountId, createdAt, status: 'open' };
    return { question: await storeQuestion(client, escalation) };
  }

  return withInstallWrite(context, requestContext, applyWrite, { allowFormerAssignee: true });
}
