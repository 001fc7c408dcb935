import { Router } from 'express';
import { z } from 'zod';
import { isInstallOpen } from '../../../domain/install-status.js';
import { formatAnswer } from '../../../domain/read-back.js';
import { getBundle } from '../../features/installs/bundle.js';
import {
  findEscalatedQuestion,
  listEscalatedQuestions,
} from '../../features/questions/list-queries.js';
import { replyToQuestion } from '../../features/questions/service.js';
import { requireRecord } from '../../infrastructure/errors.js';
import {
  createRequiredTextSchema,
  handleForm,
  MAX_COMMENT_LENGTH,
  redirectWithMessage,
} from '../forms.js';
import { getInstallTarget } from '../install-view.js';
import { readListQuery } from '../lists.js';

const FILTER_SCHEMAS = { status: z.enum(['open', 'replied']).catch('open') };
const replySchema = createRequiredTextSchema(MAX_COMMENT_LENGTH, 'Type a reply first.');

/** A page has one form for each question, and field names double as element ids. */
function getReplyFieldName(questionId) {
  return `reply:${questionId}`;
}

function getStepValue({ answers, photos }, step, deviceId) {
  const isOfStep = (record) => record.deviceId === deviceId && record.stepId === step.id;
  if (step.kind === 'photo') return photos.filter(isOfStep).length;
  return answers.find(isOfStep)?.value ?? null;
}

/** Adds the install, the step and the step's current answer to each question. */
async function describeQuestions(pool, questions) {
  const bundlesById = new Map();
  for (const installId of new Set(questions.map((question) => question.installId))) {
    bundlesById.set(installId, await getBundle(pool, installId));
  }
  return questions.map((question) => {
    const bundle = bundlesById.get(question.installId);
    const step = bundle.steps.find(({ id }) => id === question.stepId);
    return {
      ...question,
      install: bundle.install,
      step,
      currentAnswer: step && formatAnswer(step, getStepValue(bundle, step, question.deviceId)),
      replyFieldName: getReplyFieldName(question.id),
      canRemoveDevice:
        question.kind === 'cannot_install' &&
        question.device?.isRemoved === false &&
        isInstallOpen(bundle.install.status),
    };
  });
}

export function createQuestionRouter(context) {
  const { pool } = context;

  async function showList(request, response) {
    const query = readListQuery(request, response, FILTER_SCHEMAS);
    const page = await listEscalatedQuestions(pool, query);
    response.render('questions/list', {
      page,
      questions: await describeQuestions(pool, page.rows),
    });
  }

  async function showQuestion({ params }, response) {
    const row = requireRecord(await findEscalatedQuestion(pool, params));
    const [question] = await describeQuestions(pool, [row]);
    response.render('questions/show', { question });
  }

  async function submitReply(request, response) {
    const { questionId } = request.params;
    const fieldName = getReplyFieldName(questionId);
    const { [fieldName]: reply } = z.object({ [fieldName]: replySchema }).parse(request.body);
    await replyToQuestion(context, { ...getInstallTarget(request, response), questionId, reply });
    await redirectWithMessage(response, '/office/questions', 'Reply sent.');
  }

  return Router()
    .get('/', showList)
    .get('/:installId/:questionId', showQuestion)
    .post('/:installId/:questionId', handleForm(submitReply, showQuestion));
}
