import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { EQUIPMENT_TYPES } from '../../../domain/equipment.js';
import { getStepsOfType } from '../../../domain/steps.js';
import { AppError, requireRecord } from '../../infrastructure/errors.js';
import { EQUIPMENT_LABELS } from '../../infrastructure/labels.js';
import { assertItemUnchanged, changeDraft, publishDraft } from '../drafts/service.js';
import { createSectionId } from '../guide/section-id.js';
import { stepSchema } from '../publishing/schemas.js';
import {
  inspectPublication,
  notifyMovedInstalls,
  publishSteps,
} from '../publishing/template-publication.js';
import { inspectSteps } from '../publishing/template-steps.js';
import { getStarterSurvey } from './starter-surveys.js';
import { duplicateStep, moveStep, putStep, removeStep } from './survey-edits.js';

/** @typedef {{ actorId: string, equipmentType: string, revision?: number }} SurveyEdit */

const findStep = (survey, stepId) => survey.find(({ id }) => id === stepId);

/** A step's index is not part of what its form edits, so another editor's move is no conflict. */
export function omitOrder(step) {
  return step && { ...step, order: null };
}

function createStepId({ steps }, equipmentType, label) {
  const names = { chapter: EQUIPMENT_LABELS[equipmentType], title: label };
  return createSectionId(names, (id) => Boolean(findStep(steps, id)));
}

/** Keeps the numbers of a survey that is still in order, so that an edit changes no other step. */
function numberSteps(survey) {
  const isInOrder = survey.every(({ order }, index) => !index || order > survey[index - 1].order);
  return isInOrder ? survey : survey.map((step, index) => ({ ...step, order: index + 1 }));
}

/** Replaces one survey of the draft with `getNextSurvey(survey, draft)`. */
function changeSurvey(context, { equipmentType, ...edit }, getNextSurvey) {
  return changeDraft(context, 'surveys', edit, ({ steps }, draft) => ({
    steps: EQUIPMENT_TYPES.flatMap((type) => {
      const survey = getStepsOfType(steps, type);
      return type === equipmentType ? numberSteps(getNextSurvey(survey, draft)) : survey;
    }),
  }));
}

/** Throws the problems of one step as a schema error, so that its form shows each by its field. */
function assertStepValid(survey, stepId) {
  const { problems } = inspectSteps(survey);
  const issues = problems
    .filter(({ stepIndex }) => survey[stepIndex]?.id === stepId)
    .map(({ field, message }) => ({ code: 'custom', path: field.split(/\W/), message }));
  if (issues.length > 0) throw new z.ZodRealError(issues);
}

/** Returns whether a form's `fields` describe `step` as it is. */
function hasFields(step, fields) {
  const { id, equipmentType, order } = step;
  return isDeepStrictEqual(
    stepSchema.parse(step),
    stepSchema.parse({ ...fields, id, equipmentType, order }),
  );
}

/**
 * Adds or replaces a step of the draft. Posting the same form again changes nothing.
 * @param {SurveyEdit & { stepId?: string, fingerprint: string, fields: object,
 *   renamedOptions: Map<string, string> }} edit `fields` is the step without its id and order
 * @returns {Promise<string>} the step's id
 */
export async function saveDraftStep(context, edit) {
  const { actorId, equipmentType, stepId, fingerprint, fields, renamedOptions } = edit;
  let id = stepId;
  await changeSurvey(context, { actorId, equipmentType }, (survey, draft) => {
    if (survey.length === 0) throw new AppError('survey_removed');
    const savedStep = findStep(survey, stepId);
    const comparedStep = stepId ? savedStep : survey.at(-1);
    if (comparedStep && hasFields(comparedStep, fields)) {
      id = comparedStep.id;
      return survey;
    }
    assertItemUnchanged(draft, omitOrder(savedStep), fingerprint);

    id ??= createStepId(draft.content, equipmentType, fields.label);
    const order = savedStep?.order ?? survey.at(-1).order + 1;
    const step = stepSchema.parse({ ...fields, id, equipmentType, order });
    const nextSurvey = putStep(survey, step, renamedOptions);
    assertStepValid(nextSurvey, id);
    return nextSurvey;
  });
  return id;
}

/** @param {SurveyEdit & { stepId: string, offset: -1 | 1 }} edit */
export function moveDraftStep(context, { stepId, offset, ...edit }) {
  return changeSurvey(context, edit, (survey) =>
    moveStep(survey, requireRecord(findStep(survey, stepId)), offset),
  );
}

/** @returns {Promise<string>} the copy's id */
export async function duplicateDraftStep(context, { stepId, ...edit }) {
  let copyId;
  await changeSurvey(context, edit, (survey, { content }) => {
    const step = requireRecord(findStep(survey, stepId));
    copyId = createStepId(content, edit.equipmentType, step.label);
    return duplicateStep(survey, step, copyId);
  });
  return copyId;
}

export function deleteDraftStep(context, { stepId, ...edit }) {
  return changeSurvey(context, edit, (survey) =>
    removeStep(survey, requireRecord(findStep(survey, stepId))),
  );
}

/** Gives an equipment type the starter survey, unless it has a survey already. */
export function addStarterSurvey(context, edit) {
  return changeSurvey(context, edit, (survey) =>
    survey.length > 0 ? survey : getStarterSurvey(edit.equipmentType),
  );
}

export function removeDraftSurvey(context, edit) {
  return changeSurvey(context, edit, () => []);
}

/**
 * @param {{ actorId: string, revision: number, shouldMoveInstalls: boolean }} edit
 * @returns {Promise<{ version: number, movedInstalls: object[] }>}
 */
export async function publishSurveysDraft(context, { shouldMoveInstalls, ...edit }) {
  const result = await publishDraft(context, 'surveys', edit, async (client, content) => {
    const { steps, problems } = await inspectPublication(client, content.steps);
    if (problems.length > 0) throw new AppError('draft_has_problems');
    return publishSteps(client, { steps, actorId: edit.actorId, shouldMoveInstalls });
  });
  await notifyMovedInstalls(context, result.movedInstalls);
  return result;
}
