import { EQUIPMENT_TYPES } from '../../../domain/equipment.js';
import { getStepsOfType } from '../../../domain/steps.js';
import { assertNoProblems, getSchemaProblems } from './problems.js';
import { stepSchema, templateFileSchema } from './schemas.js';
import {
  findConditionProblems,
  findGapRuleProblems,
  findConflicts,
  findStepProblems,
  getSectionLinks,
} from './step-rules.js';
import { readTextFile } from './text-file.js';

/** A malformed step is reported once: the rules that would only repeat its problem are skipped. */
function parseSteps(rawSteps) {
  const results = rawSteps.map((rawStep) => stepSchema.safeParse(rawStep));
  const steps = results.filter(({ success }) => success).map(({ data }) => data);
  const malformedSteps = rawSteps.filter((_, index) => !results[index].success);
  const problems = [];
  const sectionLinks = [];

  for (const [index, { data: step, error }] of results.entries()) {
    if (error) {
      problems.push(...getSchemaProblems(error, ['steps', index]));
      continue;
    }
    const findings = [
      ...findStepProblems(step),
      ...findConflicts(step, steps.slice(0, steps.indexOf(step))),
    ];
    if (step.showWhen && !malformedSteps.some((other) => other?.id === step.showWhen.stepId)) {
      findings.push(...findConditionProblems(step, steps));
    }
    if (step.gapRule) findings.push(...findGapRuleProblems(step, steps));
    for (const [field, message] of findings) {
      problems.push({ field: `steps[${index}].${field}`, message });
    }
    for (const { field, sectionId } of getSectionLinks(step)) {
      sectionLinks.push({ field: `steps[${index}].${field}`, sectionId });
    }
  }

  for (const equipmentType of EQUIPMENT_TYPES) {
    if (!rawSteps.some((step) => step?.equipmentType === equipmentType && step.isSerial)) {
      problems.push({ field: 'steps', message: `${equipmentType} needs a step with isSerial` });
    }
  }
  return { steps, sectionLinks, problems };
}

/**
 * Parses a template file and collects its problems. The steps are complete only when it has none.
 * @returns {Promise<{ steps: object[], sectionLinks: { field: string, sectionId: string }[],
 *   problems: import('./problems.js').Problem[] }>}
 */
export async function inspectTemplateFile(filePath) {
  const createResult = ({ steps = [], sectionLinks = [], problems }) => ({
    steps: EQUIPMENT_TYPES.flatMap((equipmentType) => getStepsOfType(steps, equipmentType)),
    sectionLinks,
    problems: problems.map((problem) => ({ file: filePath, ...problem })),
  });

  let json;
  try {
    json = JSON.parse(await readTextFile(filePath));
  } catch ({ message }) {
    return createResult({ problems: [{ message }] });
  }
  const { data, error } = templateFileSchema.safeParse(json);
  return createResult(error ? { problems: getSchemaProblems(error) } : parseSteps(data.steps));
}

/**
 * Returns a template file's steps as the API sends them, without checking their guide links.
 * @throws {import('./problems.js').ContentError}
 */
export async function readTemplateFile(filePath) {
  const { steps, problems } = await inspectTemplateFile(filePath);
  assertNoProblems(problems);
  return steps;
}
