import { EQUIPMENT_TYPES, listSurveyedTypes } from '../../../domain/equipment.js';
import { getStepsOfType } from '../../../domain/steps.js';
import { getSchemaProblems } from './problems.js';
import { stepSchema } from './schemas.js';
import {
  findConditionProblems,
  findConflicts,
  findGapRuleProblems,
  findStepProblems,
  getSectionLinks,
} from './step-rules.js';

/** @typedef {{ stepIndex?: number, field?: string, message: string }} StepProblem */

function findSurveyProblems(rawSteps) {
  if (rawSteps.length === 0) return [{ message: 'Add a survey for at least one equipment type' }];
  return listSurveyedTypes(rawSteps.filter(Boolean))
    .filter((type) => !rawSteps.some((step) => step?.equipmentType === type && step.isSerial))
    .map((type) => ({ message: `${type} needs a step with isSerial` }));
}

/**
 * Parses a template's steps and collects their problems. A malformed step is reported once: the
 * rules that would only repeat its problem are skipped.
 * @returns {{ steps: object[], problems: StepProblem[],
 *   sectionLinks: { stepIndex: number, field: string, sectionId: string }[] }} `steps` are in the
 *   order that the API sends them, and are complete only when there is no problem
 */
export function inspectSteps(rawSteps) {
  const results = rawSteps.map((rawStep) => stepSchema.safeParse(rawStep));
  const steps = results.filter(({ success }) => success).map(({ data }) => data);
  const malformedSteps = rawSteps.filter((_, index) => !results[index].success);
  const problems = [];
  const sectionLinks = [];

  for (const [stepIndex, { data: step, error }] of results.entries()) {
    if (error) {
      problems.push(...getSchemaProblems(error).map((problem) => ({ stepIndex, ...problem })));
      continue;
    }
    const entries = [
      ...findStepProblems(step),
      ...findConflicts(step, steps.slice(0, steps.indexOf(step))),
    ];
    if (step.showWhen && !malformedSteps.some((other) => other?.id === step.showWhen.stepId)) {
      entries.push(...findConditionProblems(step, steps));
    }
    if (step.gapRule) entries.push(...findGapRuleProblems(step, steps));
    problems.push(...entries.map(([field, message]) => ({ stepIndex, field, message })));
    sectionLinks.push(...getSectionLinks(step).map((link) => ({ stepIndex, ...link })));
  }

  return {
    steps: EQUIPMENT_TYPES.flatMap((equipmentType) => getStepsOfType(steps, equipmentType)),
    problems: [...problems, ...findSurveyProblems(rawSteps)],
    sectionLinks,
  };
}
