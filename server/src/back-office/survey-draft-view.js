import { listStepTexts, findTranslation } from '../../domain/step-text.js';
import { formatNumber } from '../../domain/setpoint.js';
import { listChanges } from '../features/drafts/changes.js';
import { getDraft } from '../features/drafts/service.js';
import { findLatestGuide } from '../features/guide/queries.js';
import { omitOrder } from '../features/surveys/service.js';
import { EQUIPMENT_LABELS } from '../infrastructure/labels.js';
import { formatCount } from '../infrastructure/text-format.js';
import { DRAFT_PAGES, getDraftChip } from './draft-pages.js';
import { formatRange } from './labels.js';

export const SURVEYS_URL = DRAFT_PAGES.surveys.url;

export const STEP_KINDS = {
  identifier: { label: 'ID or serial', icon: 'barcode', text: 'Scanned from a label, or typed.' },
  wiring: { label: 'Wiring', icon: 'plug', text: 'A wire colour for each terminal.' },
  setpoint: { label: 'Setpoint', icon: 'temperature-half', text: 'A number within a range.' },
  photo: { label: 'Photo', icon: 'camera', text: 'One or more photos.' },
  choice: { label: 'Choice or check', icon: 'list-ul', text: 'One answer from a list.' },
  note: { label: 'Note', icon: 'pen', text: 'The technician’s own words.' },
};

export const OUTCOME_LABELS = { passed: 'Passed', problem: 'Problem', not_tested: 'Not tested' };

export function getStepUrl({ equipmentType, id }) {
  return `${SURVEYS_URL}/${equipmentType}/steps/${id}`;
}

/** Returns what every page of the surveys' draft shows. */
export async function loadSurveysDraft({ pool }) {
  const draft = await getDraft(pool, 'surveys');
  const changes = listChanges(
    draft.publishedContent.steps.map(omitOrder),
    draft.content.steps.map(omitOrder),
  );
  return {
    draft,
    changes,
    draftPage: DRAFT_PAGES.surveys,
    draftChip: getDraftChip(draft, changes.length),
    guideSections: (await findLatestGuide(pool))?.sections ?? [],
    getStepUrl,
    STEP_KINDS,
  };
}

/** Returns every field of a step in an editor's words, one to a line. */
export function formatStep(step, { draft, guideSections }) {
  const allSteps = [...draft.content.steps, ...draft.publishedContent.steps];
  const getLabel = (stepId) => allSteps.find(({ id }) => id === stepId)?.label ?? stepId;
  const formatLink = (sectionId) =>
    sectionId
      ? ` (guide: ${guideSections.find(({ id }) => id === sectionId)?.title ?? sectionId})`
      : '';
  const { showWhen, gapRule } = step;
  return [
    `Question: ${step.prompt}${formatLink(step.guideSectionId)}`,
    `Short name: ${step.label}`,
    step.hint && `Hint: ${step.hint}`,
    step.required ? 'Required' : 'Optional',
    showWhen && `Only when ${getLabel(showWhen.stepId)} is ${showWhen.options.join(' or ')}`,
    step.isSerial && `The serial that is commissioned${formatLink(step.troubleshootingSectionId)}`,
    step.pattern && `Format: ${step.pattern}`,
    step.formatHint && `Format in words: ${step.formatHint}`,
    step.kind === 'setpoint' && `Range: ${formatRange(step)}`,
    step.isDifference && 'A temperature difference',
    Number.isFinite(step.standardValue) && `Standard value: ${formatNumber(step.standardValue)}`,
    gapRule &&
      `Warns under ${gapRule.minGap} above ${getLabel(gapRule.stepId)}: ${gapRule.message}${formatLink(gapRule.guideSectionId)}`,
    step.minPhotos && `At least ${formatCount(step.minPhotos, 'photo')}`,
    step.examplePhoto && `Example photo ${step.examplePhoto.key.slice(0, 6)}`,
    step.isFunctionalCheck && `A check${formatLink(step.troubleshootingSectionId)}`,
    ...(step.options ?? []).map((option) =>
      ['Answer', option, OUTCOME_LABELS[step.outcomes?.[option]]].filter(Boolean).join(': '),
    ),
    ...step.terminals.map(({ id, description, required, usualColor }) =>
      [`Terminal ${id}: ${description}`, required && 'required', usualColor]
        .filter(Boolean)
        .join(', '),
    ),
    ...step.wiringRules.map(
      (rule) =>
        `Warns at ${rule.terminal} without ${rule.needs}: ${rule.message}${formatLink(rule.guideSectionId)}`,
    ),
    ...listStepTexts(step)
      .map((text) => findTranslation(step, 'es', text))
      .map((translation) => translation && `Spanish: ${translation}`),
  ]
    .filter(Boolean)
    .join('\n');
}

/** Describes a step for the review page. */
export function describeStep(step, view) {
  return {
    title: step.label,
    subtitle: `${EQUIPMENT_LABELS[step.equipmentType]} survey`,
    url: getStepUrl(step),
    text: formatStep(step, view),
  };
}
