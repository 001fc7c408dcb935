import { getSetpointUnits, TEMPERATURE_UNITS } from '../../../domain/setpoint.js';
import { listStepTexts } from '../../../domain/step-text.js';
import { findPatternProblem } from '../templates/pattern-check.js';
import { FIELDS_BY_KIND } from './schemas.js';

// Each rule yields [field, message] for every problem that it finds.

function* findDuplicates(values, getField) {
  for (const [index, value] of values.entries()) {
    if (values.indexOf(value) < index) yield [getField(index), `"${value}" is listed twice`];
  }
}

function* findIdentifierProblems({ pattern, isSerial, required, showWhen }) {
  const patternProblem = pattern && findPatternProblem(pattern);
  if (patternProblem) yield ['pattern', patternProblem];
  if (isSerial && !required) yield ['required', 'A serial step must be required'];
  if (isSerial && showWhen) yield ['showWhen', 'A serial step cannot be conditional'];
}

function* findWiringProblems({ terminals, wiringRules }) {
  const terminalIds = terminals.map((terminal) => terminal.id);
  if (terminals.length === 0) yield ['terminals', 'A wiring step needs at least one terminal'];
  yield* findDuplicates(terminalIds, (index) => `terminals[${index}].id`);

  for (const [index, rule] of wiringRules.entries()) {
    for (const field of ['terminal', 'needs']) {
      if (!terminalIds.includes(rule[field])) {
        yield [`wiringRules[${index}].${field}`, `"${rule[field]}" is not a terminal of this step`];
      }
    }
    if (rule.terminal === rule.needs) {
      yield [`wiringRules[${index}].needs`, `"${rule.needs}" cannot need itself`];
    }
  }
}

function* findSetpointProblems(step) {
  const missingFields = ['min', 'max', 'unit'].filter((field) => step[field] === null);
  for (const field of missingFields) yield [field, `A setpoint step needs ${field}`];
  if (missingFields.length === 0 && step.min >= step.max) {
    yield ['min', `The lowest value, ${step.min}, must be below the highest, ${step.max}`];
  }
  const { standardValue, min, max } = step;
  if (standardValue !== null && (standardValue < min || standardValue > max)) {
    yield ['standardValue', `${standardValue} is outside the range of ${min} to ${max}`];
  }
  if (step.isDifference && !TEMPERATURE_UNITS.includes(step.unit)) {
    yield ['isDifference', `Applies to a step in °C or °F, not in ${step.unit}`];
  }
}

function* findCheckProblems({ isFunctionalCheck, outcomes }, options) {
  if (!outcomes) return;
  if (!isFunctionalCheck) yield ['outcomes', 'Applies only to a step with isFunctionalCheck'];
  for (const option of options) {
    if (!Object.hasOwn(outcomes, option)) yield ['outcomes', `"${option}" has no outcome`];
  }
  for (const option of Object.keys(outcomes)) {
    if (!options.includes(option)) yield ['outcomes', `"${option}" is not an option of this step`];
  }
}

function* findChoiceProblems(step) {
  const options = step.options ?? [];
  if (options.length < 2) {
    yield ['options', `A choice step needs at least 2 options, and has ${options.length}`];
  }
  yield* findDuplicates(options, (index) => `options[${index}]`);
  yield* findCheckProblems(step, options);
}

function isFieldSet(value) {
  return Array.isArray(value) ? value.length > 0 : value !== null && value !== false;
}

function* findMisplacedFields(step) {
  const otherKinds = Object.keys(FIELDS_BY_KIND).filter((kind) => kind !== step.kind);
  for (const kind of otherKinds) {
    for (const field of FIELDS_BY_KIND[kind]) {
      if (isFieldSet(step[field])) yield [field, `Applies to ${kind} steps, not to ${step.kind}`];
    }
  }
  if (step.troubleshootingSectionId && !step.isFunctionalCheck && step.kind !== 'identifier') {
    yield [
      'troubleshootingSectionId',
      'Applies only to an identifier step, or one with isFunctionalCheck',
    ];
  }
}

function* findTranslationProblems(step) {
  const texts = listStepTexts(step);
  for (const text of Object.keys(step.translations?.es ?? {})) {
    if (!texts.includes(text)) yield ['translations.es', `"${text}" is not a text of this step`];
  }
}

const RULES_BY_KIND = {
  identifier: findIdentifierProblems,
  wiring: findWiringProblems,
  setpoint: findSetpointProblems,
  choice: findChoiceProblems,
};

/** Yields `[field, message]` for each problem within one step that matches the schema. */
export function* findStepProblems(step) {
  yield* findMisplacedFields(step);
  yield* RULES_BY_KIND[step.kind]?.(step) ?? [];
  yield* findTranslationProblems(step);
}

/** Yields `[field, message]` for each conflict with the steps that precede `step` in the file. */
export function* findConflicts(step, precedingSteps) {
  if (precedingSteps.some(({ id }) => id === step.id)) {
    yield ['id', `"${step.id}" is already the id of another step`];
  }
  const siblings = precedingSteps.filter((other) => other.equipmentType === step.equipmentType);
  const stepWithSameOrder = siblings.find(({ order }) => order === step.order);
  if (stepWithSameOrder) {
    yield ['order', `${step.order} is already the order of "${stepWithSameOrder.id}"`];
  }
  const serialStep = siblings.find(({ isSerial }) => isSerial);
  if (step.isSerial && serialStep) {
    yield ['isSerial', `"${serialStep.id}" is already the serial step of ${step.equipmentType}`];
  }
}

/** Yields `[field, message]` for each problem of a conditional step's `showWhen`. */
export function* findConditionProblems({ showWhen, equipmentType, order }, steps) {
  const choice = steps.find(({ id }) => id === showWhen.stepId);
  if (
    choice?.kind !== 'choice' ||
    choice.equipmentType !== equipmentType ||
    choice.order >= order
  ) {
    yield [
      'showWhen.stepId',
      `"${showWhen.stepId}" is not an earlier choice step of ${equipmentType}`,
    ];
    return;
  }
  for (const [index, option] of showWhen.options.entries()) {
    if (!choice.options?.includes(option)) {
      yield [`showWhen.options[${index}]`, `"${option}" is not an option of "${choice.id}"`];
    }
  }
}

/** Yields `[field, message]` when the step's `gapRule` names a step that it cannot be compared with. */
export function* findGapRuleProblems(step, steps) {
  const { stepId } = step.gapRule;
  const other = steps.find(({ id }) => id === stepId);
  if (
    other?.kind !== 'setpoint' ||
    other.id === step.id ||
    other.equipmentType !== step.equipmentType
  ) {
    yield ['gapRule.stepId', `"${stepId}" is not another setpoint step of ${step.equipmentType}`];
  } else if (
    !getSetpointUnits(step).includes(other.unit) ||
    Boolean(other.isDifference) !== step.isDifference
  ) {
    yield ['gapRule.stepId', `"${stepId}" measures a different quantity`];
  }
}

/** Returns a step's references to guide sections, as `{ field, sectionId }`. */
export function getSectionLinks(step) {
  return [
    { field: 'guideSectionId', sectionId: step.guideSectionId },
    { field: 'troubleshootingSectionId', sectionId: step.troubleshootingSectionId ?? null },
    { field: 'gapRule.guideSectionId', sectionId: step.gapRule?.guideSectionId ?? null },
    ...step.wiringRules.map((rule, index) => ({
      field: `wiringRules[${index}].guideSectionId`,
      sectionId: rule.guideSectionId,
    })),
  ].filter(({ sectionId }) => sectionId !== null);
}
