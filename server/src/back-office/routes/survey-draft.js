import { Router } from 'express';
import { EQUIPMENT_TYPES, listSurveyedTypes } from '../../../domain/equipment.js';
import { getStepsOfType } from '../../../domain/steps.js';
import { getDraft } from '../../features/drafts/service.js';
import { countUnstartedInstalls } from '../../features/installs/template-queries.js';
import { formatTemplateFile } from '../../features/publishing/template-file.js';
import { inspectPublication } from '../../features/publishing/template-publication.js';
import {
  addStarterSurvey,
  publishSurveysDraft,
  removeDraftSurvey,
} from '../../features/surveys/service.js';
import { requireRecord } from '../../infrastructure/errors.js';
import { EQUIPMENT_LABELS } from '../../infrastructure/labels.js';
import { formatCount } from '../../infrastructure/text-format.js';
import { describeChanges, revisionSchema } from '../draft-pages.js';
import { handleForm, redirectWithMessage } from '../forms.js';
import { getStepName } from '../labels.js';
import { describeStep, getStepUrl, loadSurveysDraft, SURVEYS_URL } from '../survey-draft-view.js';
import { createSurveyStepRouter } from './survey-steps.js';

function describeProblem({ stepIndex, message }, steps) {
  const step = steps[stepIndex];
  if (!step) return { location: 'Surveys', message, url: SURVEYS_URL };
  return { location: getStepName(step), message, url: getStepUrl(step) };
}

function requireEquipmentType({ params }, _response, next) {
  requireRecord(EQUIPMENT_TYPES.find((type) => type === params.equipmentType));
  next();
}

function formatPublicationMessage(version, movedInstalls) {
  const cancelledCount = movedInstalls.filter(({ cancelledAt }) => cancelledAt).length;
  const activeCount = movedInstalls.length - cancelledCount;
  const movedText = [
    activeCount > 0 && formatCount(activeCount, 'install'),
    cancelledCount > 0 && formatCount(cancelledCount, 'cancelled install'),
  ]
    .filter(Boolean)
    .join(' and ');
  return `Surveys version ${version} is published${movedText && `, and ${movedText} moved to it`}.`;
}

/** The pages that act on whole surveys: the list, adding and removing one, and publishing. */
export function createSurveyDraftRouter(context) {
  const { pool } = context;

  async function showSurveys(_request, response) {
    response.render('survey-draft/list', { ...(await loadSurveysDraft(context)), getStepsOfType });
  }

  async function showFirstStep({ params }, response) {
    const { content } = await getDraft(pool, 'surveys');
    const [firstStep] = getStepsOfType(content.steps, params.equipmentType);
    response.redirect(firstStep ? getStepUrl(firstStep) : SURVEYS_URL);
  }

  async function submitStarter({ params: { equipmentType } }, response) {
    await addStarterSurvey(context, { actorId: response.locals.account.id, equipmentType });
    const message = `${EQUIPMENT_LABELS[equipmentType]} survey added to the draft. Open it to fit it to your equipment.`;
    await redirectWithMessage(response, SURVEYS_URL, message);
  }

  async function showRemoval({ params }, response) {
    const view = await loadSurveysDraft(context);
    const isRemoved = getStepsOfType(view.draft.content.steps, params.equipmentType).length === 0;
    if (isRemoved) return response.redirect(303, SURVEYS_URL);
    return response.render('survey-draft/remove', { ...view, ...params });
  }

  async function submitRemoval({ body, params: { equipmentType } }, response) {
    const actorId = response.locals.account.id;
    await removeDraftSurvey(context, { ...revisionSchema.parse(body), actorId, equipmentType });
    await redirectWithMessage(response, SURVEYS_URL, 'The survey was removed from the draft.');
  }

  async function showReview(_request, response) {
    const view = await loadSurveysDraft(context);
    const { steps } = view.draft.content;
    const { problems } = await inspectPublication(pool, steps);
    response.render('drafts/review', {
      ...view,
      changes: describeChanges(view.changes, (step) => describeStep(step, view)),
      problems: problems.map((problem) => describeProblem(problem, steps)),
      effect: 'New installs use it. Installs that have started keep their version.',
      fieldsPartial: '/survey-draft/_move-installs',
      unstartedInstalls: await countUnstartedInstalls(pool, listSurveyedTypes(steps)),
    });
  }

  async function submitReview({ body }, response) {
    const { version, movedInstalls } = await publishSurveysDraft(context, {
      ...revisionSchema.parse(body),
      actorId: response.locals.account.id,
      shouldMoveInstalls: 'moveInstalls' in body,
    });
    const message = formatPublicationMessage(version, movedInstalls);
    await redirectWithMessage(response, '/office/published', message);
  }

  async function sendDraftFile(_request, response) {
    const { content } = await getDraft(pool, 'surveys');
    response
      .attachment('surveys-draft.json')
      .send(await formatTemplateFile(context, content.steps));
  }

  return Router()
    .get('/', showSurveys)
    .get('/review', showReview)
    .post('/review', handleForm(submitReview, showReview))
    .get('/download', sendDraftFile)
    .use('/:equipmentType', requireEquipmentType, createSurveyStepRouter(context))
    .get('/:equipmentType', showFirstStep)
    .post('/:equipmentType', submitStarter)
    .get('/:equipmentType/remove', showRemoval)
    .post('/:equipmentType/remove', handleForm(submitRemoval, showRemoval));
}
