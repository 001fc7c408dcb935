import { Router } from 'express';
import { z } from 'zod';
import { getDraft } from '../../features/drafts/service.js';
import { GAP_PERIOD_DAYS, listGuideGaps } from '../../features/questions/gap-queries.js';
import { listPassageChoices } from '../../features/questions/learning.js';
import {
  findEscalatedQuestion,
  listEscalatedQuestions,
} from '../../features/questions/list-queries.js';
import { replyToQuestion } from '../../features/questions/replies.js';
import { findLatestTemplate } from '../../features/templates/queries.js';
import { requireRecord } from '../../infrastructure/errors.js';
import { handleForm, redirectWithMessage } from '../forms.js';
import { getInstallTarget } from '../install-view.js';
import { readListQuery } from '../lists.js';
import { describeQuestions, getQuestionChip } from '../question-view.js';
import { readReplyForm } from '../reply-form.js';
import { readRings } from '../rings.js';

const FILTER_SCHEMAS = { status: z.enum(['open', 'replied']).catch('open') };

function getConfirmation({ text, lesson, isClosing }) {
  if (lesson) {
    return 'Reply sent, and added to the guide’s draft. The assistant learns it when an admin publishes the guide.';
  }
  if (!isClosing) return 'Reply sent.';
  return text ? 'Reply sent, and the question closed.' : 'Question closed.';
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

  async function showGaps(_request, response) {
    const steps = (await findLatestTemplate(pool))?.steps ?? [];
    const gaps = (await listGuideGaps(pool)).map((gap) => ({
      ...gap,
      step: steps.find(({ id }) => id === gap.stepId),
    }));
    response.render('questions/gaps', { gaps, getQuestionChip, periodDays: GAP_PERIOD_DAYS });
  }

  async function showQuestion({ params }, response) {
    const row = requireRecord(await findEscalatedQuestion(pool, params));
    const [question] = await describeQuestions(pool, [row]);
    const { content } = await getDraft(pool, 'guide');
    response.render('questions/show', {
      question,
      guideSections: await listPassageChoices(context, content.sections),
      typedRings: readRings(response.locals.form?.values ?? {}),
    });
  }

  async function submitReply(request, response) {
    const { questionId } = request.params;
    const reply = readReplyForm(request, response);
    await replyToQuestion(context, { ...getInstallTarget(request, response), questionId }, reply);
    await redirectWithMessage(response, '/office/questions', getConfirmation(reply));
  }

  return Router()
    .get('/', showList)
    .get('/gaps', showGaps)
    .get('/:installId/:questionId', showQuestion)
    .post('/:installId/:questionId', handleForm(submitReply, showQuestion));
}
