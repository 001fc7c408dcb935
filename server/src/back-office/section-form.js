import { z } from 'zod';
import { EQUIPMENT_TYPES } from '../../domain/equipment.js';
import {
  splitPassages,
  findPassageIndex,
  getPassageExcerpt,
} from '../../domain/guide-search/index.js';
import { LIMITS } from '../../domain/limits.js';
import {
  ID_PATTERN,
  MAX_CHAPTER_LENGTH,
  MAX_ID_LENGTH,
  MAX_TITLE_LENGTH,
} from '../features/guide/section-schema.js';
import { EQUIPMENT_LABELS } from '../infrastructure/labels.js';
import {
  createListSchema,
  createRequiredTextSchema,
  createTextSchema,
  splitLines,
  toList,
} from './form-schemas.js';

const MAX_BODY_LENGTH = 200_000;
const PASSAGE_LABEL_LENGTH = 90;

const chapterNameSchema = createRequiredTextSchema(MAX_CHAPTER_LENGTH, 'Enter a chapter.');

const equipmentFields = {
  equipmentScope: z.enum(['inferred', 'all', 'some']).default('inferred'),
  equipmentTypes: createListSchema(z.enum(EQUIPMENT_TYPES)),
};
const equipmentCheck = z.refine(
  ({ equipmentScope, equipmentTypes }) => equipmentScope !== 'some' || equipmentTypes.length > 0,
  { path: ['equipmentTypes'], error: 'Tick at least one kind of equipment.' },
);

/** Returns undefined where Lineset infers the equipment, and an empty list for all equipment. */
function getEquipmentTypes({ equipmentScope, equipmentTypes }) {
  return { all: [], some: equipmentTypes }[equipmentScope];
}

/** Returns the values of the equipment field: those that were typed, or else `equipmentTypes`. */
export function getEquipmentValues(equipmentTypes, typedValues) {
  if (typedValues.equipmentScope) {
    return { scope: typedValues.equipmentScope, types: toList(typedValues.equipmentTypes) };
  }
  if (!equipmentTypes) return { scope: 'inferred', types: [] };
  return { scope: equipmentTypes.length > 0 ? 'some' : 'all', types: equipmentTypes };
}

export const chapterSchema = z
  .object({ chapter: chapterNameSchema, ...equipmentFields })
  .check(equipmentCheck)
  .transform((values) => ({ chapter: values.chapter, equipmentTypes: getEquipmentTypes(values) }));

/** Accepts a form that is still being filled in. */
export const unfinishedSectionSchema = z.object({
  id: createTextSchema(MAX_ID_LENGTH),
  title: createTextSchema(MAX_TITLE_LENGTH),
  chapter: createTextSchema(MAX_CHAPTER_LENGTH),
  body: createTextSchema(MAX_BODY_LENGTH),
  ...equipmentFields,
  examplePassage: createListSchema(createTextSchema(MAX_BODY_LENGTH)),
  exampleQuestions: createListSchema(createTextSchema(MAX_BODY_LENGTH).transform(splitLines)),
});

export const sectionSchema = unfinishedSectionSchema
  .extend({
    id: createTextSchema(MAX_ID_LENGTH).refine(
      (id) => id === '' || ID_PATTERN.test(id),
      'Use lower-case letters and digits, joined by hyphens.',
    ),
    title: createRequiredTextSchema(MAX_TITLE_LENGTH, 'Enter a title.'),
    chapter: chapterNameSchema,
    body: createRequiredTextSchema(MAX_BODY_LENGTH, 'Write the section’s text.'),
  })
  .check(equipmentCheck)
  .refine(
    ({ examplePassage, exampleQuestions }) =>
      exampleQuestions.every((questions, index) => questions.length === 0 || examplePassage[index]),
    {
      path: ['exampleQuestions'],
      error: 'Choose the passage that answers each set of questions.',
    },
  )
  .refine(
    ({ exampleQuestions }) =>
      exampleQuestions.flat().every(({ length }) => length <= LIMITS.questionLength),
    {
      path: ['exampleQuestions'],
      error: `Write one question a line, of at most ${LIMITS.questionLength} characters.`,
    },
  );

/** Returns the options of an example's passage field. Each value is the passage's whole text. */
export function listPassageOptions(body) {
  return splitPassages(body)
    .filter(({ kind, text }) => kind !== 'heading' && text !== '')
    .map(({ text }) => text.replace(/\s+/g, ' '))
    .map((value) => ({
      value,
      label:
        value.length > PASSAGE_LABEL_LENGTH ? `${value.slice(0, PASSAGE_LABEL_LENGTH)}…` : value,
    }));
}

/** A newly chosen passage is stored as its opening words, which survive edits to the rest of it. */
function createExamples({ body, examplePassage, exampleQuestions }) {
  const passages = splitPassages(body);
  const wholeTexts = new Set(listPassageOptions(body).map(({ value }) => value));
  return exampleQuestions.flatMap((questions, index) => {
    const text = examplePassage[index];
    if (questions.length === 0 || !text) return [];
    const passage = wholeTexts.has(text)
      ? getPassageExcerpt(passages, findPassageIndex(passages, text))
      : text;
    return { passage, questions };
  });
}

/** Converts a parsed form to a section's fields. */
export function getSectionFields(values) {
  const { id, title, chapter, body } = values;
  const equipmentTypes = getEquipmentTypes(values);
  const examples = createExamples(values);
  return {
    id,
    title,
    chapter,
    ...(equipmentTypes && { equipmentTypes }),
    ...(examples.length > 0 && { examples }),
    body,
  };
}

/** Returns the values that the editor shows: those that were typed, or else the section's. */
export function getFormValues({ equipmentTypes, examples = [], ...section }, typedValues) {
  const values =
    'body' in typedValues
      ? typedValues
      : {
          ...section,
          examplePassage: examples.map(({ passage }) => passage),
          exampleQuestions: examples.map(({ questions }) => questions.join('\n')),
        };
  const questionTexts = toList(values.exampleQuestions);
  return {
    ...values,
    body: String(values.body),
    equipment: getEquipmentValues(equipmentTypes, typedValues),
    examples: toList(values.examplePassage)
      .map((passage, index) => ({ passage, questions: questionTexts[index] }))
      .filter(({ questions }) => questions),
  };
}

/** Returns every field of a section as text, for a comparison of two versions. */
export function formatSection({
  title,
  chapter,
  body,
  equipmentTypes,
  chapterEquipmentTypes,
  examples = [],
}) {
  const formatTypes = (types) => types.map((type) => EQUIPMENT_LABELS[type]).join(', ') || 'all';
  return [
    `${chapter} › ${title}`,
    body.replace(/\]\(([0-9a-f]{6})[0-9a-f]{58}\.\w+\)/g, '](picture $1)'),
    equipmentTypes && `Equipment: ${formatTypes(equipmentTypes)}`,
    chapterEquipmentTypes && `The chapter’s equipment: ${formatTypes(chapterEquipmentTypes)}`,
    ...examples.map(
      ({ passage, questions }) => `Example questions for “${passage}”:\n${questions.join('\n')}`,
    ),
  ]
    .filter(Boolean)
    .join('\n\n');
}
