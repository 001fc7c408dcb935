import { Router } from 'express';
import { z } from 'zod';
import { parseIdentifier } from '../../../domain/identifier.js';
import { LIMITS } from '../../../domain/limits.js';
import { formatNumber } from '../../../domain/setpoint.js';
import { findTranslation, getOptionLabel, localizeStep } from '../../../domain/step-text.js';
import { getStepsOfType } from '../../../domain/steps.js';
import { WIRE_COLORS } from '../../../domain/wiring.js';
import { GUIDE_LIMITS } from '../../features/guide-conversion/limits.js';
import { findGuideImage } from '../../features/publishing/guide-images.js';
import { findPatternProblem } from '../../features/templates/pattern-check.js';
import * as identifierFormats from '../../features/surveys/identifier-formats.js';
import {
  deleteDraftStep,
  duplicateDraftStep,
  moveDraftStep,
  omitOrder,
  saveDraftStep,
} from '../../features/surveys/service.js';
import { requireRecord } from '../../infrastructure/errors.js';
import { getFingerprint } from '../../infrastructure/fingerprint.js';
import { diffText, revisionSchema } from '../draft-pages.js';
import { createTextSchema } from '../form-schemas.js';
import { handleForm, redirectWithMessage } from '../forms.js';
import { assertStepFormValid, readRenamedOptions, readStepForm } from '../step-form.js';
import {
  formatStep,
  getStepUrl,
  loadSurveysDraft,
  OUTCOME_LABELS,
  STEP_KINDS,
  SURVEYS_URL,
} from '../survey-draft-view.js';

const VIEW_HELPERS = {
  ...identifierFormats,
  findTranslation,
  formatNumber,
  getOptionLabel,
  localizeStep,
  maxImageBytes: GUIDE_LIMITS.imageBytes,
  OUTCOME_LABELS,
  WIRE_COLORS,
};

const kindSchema = z.enum(Object.keys(STEP_KINDS));
const formSchema = z.object({
  kind: kindSchema,
  fingerprint: z.string(),
  language: z.enum(['en', 'es']).catch('en'),
  examplePhoto: z.string().default(''),
  sampleLabel: createTextSchema(LIMITS.identifierLength).catch(''),
});
const actionSchema = revisionSchema.extend({ action: z.enum(['up', 'down', 'duplicate']) });

/** Reads a pasted label as the phone's scanner does. */
function testLabel(pattern, label) {
  const problem = pattern && findPatternProblem(pattern);
  if (problem) return { problem };
  return label ? { identifier: parseIdentifier(label, pattern) } : null;
}

/** The step editor. Mount at a path with an `:equipmentType`. */
export function createSurveyStepRouter(context) {
  async function readTypedStep(body) {
    const { kind, examplePhoto } = formSchema.parse(body);
    const fields = readStepForm(body, kind);
    return { ...fields, examplePhoto: await findGuideImage(context, examplePhoto) };
  }

  async function loadSurvey({ equipmentType, stepId }) {
    const view = await loadSurveysDraft(context);
    const survey = getStepsOfType(view.draft.content.steps, equipmentType);
    const savedStep = survey.find(({ id }) => id === stepId);
    const surveyUrl = `${SURVEYS_URL}/${equipmentType}`;
    return { ...view, ...VIEW_HELPERS, equipmentType, survey, surveyUrl, savedStep };
  }

  async function showEditor({ params, query }, response) {
    const view = await loadSurvey(params);
    const { savedStep } = view;
    const { values = {}, status } = response.locals.form ?? {};
    const typedStep = 'kind' in values ? await readTypedStep(values) : null;
    const newKind = kindSchema.safeParse(query.kind).data;
    if (!typedStep && !params.stepId && !newKind) {
      response.render('survey-draft/choose-kind', view);
      return;
    }
    const blankStep = newKind && readStepForm({ required: 'on' }, newKind);
    const hasConflict = typedStep && status === 409;
    response.render('survey-draft/step', {
      ...view,
      step: requireRecord(typedStep ?? savedStep ?? blankStep),
      language: 'en',
      labelTest: null,
      // After a conflict has been shown, saving again replaces the other editor's version.
      fingerprint: (!hasConflict && values.fingerprint) || getFingerprint(omitOrder(savedStep)),
      conflictParts:
        hasConflict &&
        savedStep &&
        diffText(formatStep(savedStep, view), formatStep(typedStep, view)),
    });
  }

  async function submitStep({ body, params }, response) {
    const fields = await readTypedStep(body);
    assertStepFormValid(body, fields);
    const id = await saveDraftStep(context, {
      ...params,
      actorId: response.locals.account.id,
      fingerprint: body.fingerprint,
      fields,
      renamedOptions: readRenamedOptions(body),
    });
    await redirectWithMessage(response, getStepUrl({ ...params, id }), 'Saved to the draft.');
  }

  async function submitAction({ body, params }, response) {
    const { action, revision } = actionSchema.parse(body);
    const edit = { ...params, revision, actorId: response.locals.account.id };
    if (action === 'duplicate') {
      const id = await duplicateDraftStep(context, edit);
      await redirectWithMessage(response, getStepUrl({ ...params, id }), 'This is the copy.');
      return;
    }
    await moveDraftStep(context, { ...edit, offset: action === 'up' ? -1 : 1 });
    const stepUrl = getStepUrl({ ...params, id: params.stepId });
    // The fragment gives the button the focus again, for the next move by keyboard.
    await redirectWithMessage(response, `${stepUrl}#move-${action}`, `Moved ${action}.`);
  }

  async function showDeletion({ params }, response) {
    const view = await loadSurvey(params);
    requireRecord(view.savedStep);
    response.render('survey-draft/delete-step', view);
  }

  async function submitDeletion({ body, params }, response) {
    const actorId = response.locals.account.id;
    await deleteDraftStep(context, { ...params, ...revisionSchema.parse(body), actorId });
    const { survey } = await loadSurvey(params);
    const message = 'The step was deleted from the draft.';
    await redirectWithMessage(response, getStepUrl(survey[0]), message);
  }

  async function sendPreview({ body, params }, response) {
    const { language, sampleLabel } = formSchema.parse(body);
    const step = await readTypedStep(body);
    response.render('survey-draft/_preview', {
      ...(await loadSurvey(params)),
      step,
      language,
      labelTest: testLabel(step.pattern, sampleLabel),
    });
  }

  const editorPaths = ['/new-step', '/steps/:stepId'];
  return Router({ mergeParams: true })
    .get(editorPaths, showEditor)
    .post(editorPaths, handleForm(submitStep, showEditor))
    .post(['/new-step/preview', '/steps/:stepId/preview'], sendPreview)
    .post('/steps/:stepId/action', handleForm(submitAction, showEditor))
    .get('/steps/:stepId/delete', showDeletion)
    .post('/steps/:stepId/delete', handleForm(submitDeletion, showDeletion));
}
