import { z } from 'zod';
import { parseSetpoint } from '../../domain/setpoint.js';
import { LIMITS } from '../../domain/limits.js';
import {
  buildPattern,
  CHARACTER_CLASSES,
  USUAL_FORMATS,
} from '../features/surveys/identifier-formats.js';
import { stepSchema } from '../features/publishing/schemas.js';
import { createListSchema, createTextSchema } from './form-schemas.js';

// The step form has a field `<name>Es` for each translatable `<name>`, and repeats the fields of a
// row (an option, a terminal, a rule) once for each row.

const THOUSANDS_SEPARATOR = /^\D?[1-9]\d{0,2},\d{3}$/;
const LENGTH_MESSAGE = `Enter a whole number from 1 to ${LIMITS.identifierLength}.`;

// The step's schema limits each text, so that a long one returns to its field with the error.
const textsSchema = createListSchema(createTextSchema(Infinity));
const lengthSchema = z.coerce
  .number(LENGTH_MESSAGE)
  .int(LENGTH_MESSAGE)
  .min(1, LENGTH_MESSAGE)
  .max(LIMITS.identifierLength, LENGTH_MESSAGE);
const formatDescriptionSchema = z
  .object({
    prefix: createTextSchema(40),
    characterSet: z.enum(Object.keys(CHARACTER_CLASSES)),
    minLength: lengthSchema,
    maxLength: lengthSchema,
  })
  .refine(({ minLength, maxLength }) => minLength <= maxLength, {
    path: ['maxLength'],
    message: 'Enter at least the shortest length.',
  });

/** Returns other text as it is, for the schema to reject. That includes "1,500", which is ambiguous. */
function parseNumber(text) {
  return THOUSANDS_SEPARATOR.test(text) ? text : (parseSetpoint(text) ?? text);
}

function createFormReader(body) {
  const translations = new Map();
  const readAll = (name) => textsSchema.parse(body[name]);
  const readText = (name, index = 0) => readAll(name)[index] || null;
  return {
    body,
    translations,
    readAll,
    readText,
    readFlag: (name) => name in body,
    readNumber: (name) => readText(name) && parseNumber(readText(name)),
    readTranslatedText(name, index = 0) {
      const [text, translation] = [readText(name, index), readText(`${name}Es`, index)];
      if (text && translation) translations.set(text, translation);
      return text;
    },
    /** Calls `readRow` with the index of each row in which one of the named fields has text. */
    readRows: (names, readRow) =>
      [...readAll(names[0]).keys()]
        .filter((index) => names.some((name) => readText(name, index)))
        .map(readRow),
  };
}

/** An unusable description gives no pattern here, and its errors when the form is saved. */
function readPattern({ body, readText }) {
  if (body.format === 'custom') return readText('pattern');
  if (body.format !== 'described') return USUAL_FORMATS[body.format]?.pattern ?? null;
  const { success, data } = formatDescriptionSchema.safeParse(body);
  return success ? buildPattern(data) : null;
}

const FIELD_READERS = {
  identifier: (form) => ({
    pattern: readPattern(form),
    formatHint: form.readTranslatedText('formatHint'),
    isSerial: form.readFlag('isSerial'),
    troubleshootingSectionId: form.readText('troubleshootingSectionId'),
  }),
  wiring: ({ readRows, readText, readTranslatedText }) => ({
    terminals: readRows(['terminalId', 'terminalDescription'], (index) => ({
      id: readText('terminalId', index),
      description: readTranslatedText('terminalDescription', index),
      required: readText('terminalRequired', index) === 'true',
      usualColor: readText('terminalColor', index),
    })),
    wiringRules: readRows(['ruleTerminal', 'ruleNeeds', 'ruleMessage'], (index) => ({
      terminal: readText('ruleTerminal', index),
      needs: readText('ruleNeeds', index),
      message: readTranslatedText('ruleMessage', index),
      guideSectionId: readText('ruleSectionId', index),
    })),
  }),
  setpoint: ({ readFlag, readNumber, readText, readTranslatedText }) => ({
    min: readNumber('min'),
    max: readNumber('max'),
    unit: readText('unit'),
    standardValue: readNumber('standardValue'),
    isDifference: readFlag('isDifference'),
    gapRule: readText('gapStepId') && {
      stepId: readText('gapStepId'),
      minGap: readNumber('minGap'),
      message: readTranslatedText('gapMessage'),
      guideSectionId: readText('gapSectionId'),
    },
  }),
  photo: ({ readNumber }) => ({ minPhotos: readNumber('minPhotos') }),
  choice({ readFlag, readRows, readText, readTranslatedText }) {
    const rows = readRows(['option'], (index) => [
      readTranslatedText('option', index),
      readText('optionOutcome', index),
    ]);
    const isFunctionalCheck = readFlag('isFunctionalCheck');
    const hasOutcomes = !readFlag('areOutcomesOptional') || rows.some(([, outcome]) => outcome);
    return {
      options: rows.map(([option]) => option),
      isFunctionalCheck,
      outcomes: isFunctionalCheck && hasOutcomes ? Object.fromEntries(rows) : null,
      troubleshootingSectionId: isFunctionalCheck ? readText('troubleshootingSectionId') : null,
    };
  },
  note: () => ({}),
};

/** Returns the step that a posted form describes, valid or not, without its id and order. */
export function readStepForm(body, kind) {
  const form = createFormReader(body);
  const conditionStepId = form.readText('showWhen');
  const fields = {
    kind,
    prompt: form.readTranslatedText('prompt'),
    label: form.readTranslatedText('label'),
    hint: form.readTranslatedText('hint'),
    required: form.readFlag('required'),
    guideSectionId: form.readText('guideSectionId'),
    showWhen: conditionStepId && {
      stepId: conditionStepId,
      options: form.readAll(`showWhen:${conditionStepId}`),
    },
    terminals: [],
    wiringRules: [],
    ...FIELD_READERS[kind](form),
  };
  const { translations } = form;
  const spanishTexts = Object.fromEntries(translations);
  return { ...fields, translations: translations.size > 0 ? { es: spanishTexts } : null };
}

/** Returns a choice's option texts by the texts that their rows had when the form was shown. */
export function readRenamedOptions(body) {
  const { readRows, readText } = createFormReader(body);
  const readNames = (index) => [readText('savedOption', index), readText('option', index)];
  return new Map(readRows(['option'], readNames));
}

const MESSAGES_BY_FIELD = {
  showWhen: 'Tick at least one answer.',
  outcomes: 'Choose what each answer means.',
};

/** Words a schema issue for an editor, who does not see the field's type. */
function describeIssue({ code, path, input, origin, minimum, maximum }) {
  if (path[0] in MESSAGES_BY_FIELD) return MESSAGES_BY_FIELD[path[0]];
  if (input === null) return path.length > 1 ? 'Fill in every field.' : 'Fill this in.';
  if (code === 'invalid_type') return `“${input}” isn’t a number that fits here.`;
  if (origin === 'string') return `Use at most ${maximum} characters.`;
  return code === 'too_big' ? `Enter at most ${maximum}.` : `Enter at least ${minimum}.`;
}

/** @throws {z.ZodError} with an issue for each field of `readStepForm`'s result that is malformed */
export function assertStepFormValid(body, fields) {
  if (body.format === 'described') formatDescriptionSchema.parse(body);
  const position = { id: 'unsaved', equipmentType: 'gateway', order: 1 };
  stepSchema.parse({ ...fields, ...position }, { error: describeIssue });
}
