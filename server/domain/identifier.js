import { readLabelFields } from './barcode.js';
import { compilePattern } from './pattern.js';

const FORMAT_CHARACTERS = /\p{Cf}/gu;
const DASHES = /[\u2010-\u2015\u2212]/g;
const SEPARATORS = /[\s:.-]/g;
const HEX_GROUPS = /^[0-9A-F\s:./-]+$/;

/** One word, or pairs such as `A4:C1:3`. Neither holds a second field, whatever it resembles. */
const SINGLE_VALUE = /^(?:[0-9A-Z]+|[0-9A-Z]{1,2}(?:[:-][0-9A-Z]{0,2})+)$/;

/** A run of two- or four-digit groups such as `A4 C1 38`, or else one word. */
const WORD = /(?:[0-9A-F]{2} )+[0-9A-F]{2}(?!\S)|(?:[0-9A-F]{4} )+[0-9A-F]{4}(?!\S)|[^ /]+/g;

/** Removes the spaces, colons, dots and hyphens that group an identifier's characters. */
export function removeSeparators(text) {
  return text.replace(SEPARATORS, '');
}

const normalizeLabel = (text) =>
  text.replace(FORMAT_CHARACTERS, '').replace(DASHES, '-').trim().toUpperCase();

const matchValue = (value, isMatch) => [value, removeSeparators(value)].find(isMatch);

/**
 * Splits a field that does not match into its words, as in `S/N 1234 MADE IN MX`. The caption
 * marks only the first word. Groups of hex digits are one value, which is never split.
 */
function splitField(field, isMatch) {
  if (HEX_GROUPS.test(field.value) || matchValue(field.value, isMatch)) return [field];
  const [firstWord = '', ...otherWords] = field.value.match(WORD) ?? [];
  return [
    { role: field.role, value: firstWord },
    ...otherWords.map((value) => ({ role: 'unmarked', value })),
  ];
}

/** Lists the fields that are marked as the identifier, or else the unmarked ones. */
function listCandidateFields(fields) {
  const hasMarkedIdentifier = fields.some(({ role }) => role === 'identifier');
  return fields.filter(({ role }) => role === (hasMarkedIdentifier ? 'identifier' : 'unmarked'));
}

/**
 * Reads the identifier from typed or scanned text. A text that matches `pattern` whole is the
 * identifier. Any other text is a set of fields, and the identifier is the one that is marked as a
 * serial or address, or else the only unmarked one that matches. A field that is marked as
 * something else is never taken, none is truncated, and look-alike characters are not substituted.
 * @param {string} text
 * @param {string | null} pattern regular expression source; `null` accepts any non-empty value
 * @returns {string | null} the upper-case identifier; `null` when no field matches, or two do
 */
export function parseIdentifier(text, pattern) {
  const label = normalizeLabel(text);
  const isMatch = compilePattern(pattern ?? '.+');
  if (pattern && isMatch(label)) return label;

  const fields = readLabelFields(label).flatMap((field) => splitField(field, isMatch));
  const isPlainText = fields.length > 1 && fields.every(({ role }) => role === 'unmarked');
  if (!pattern && isPlainText) return matchValue(label, isMatch) ?? null;

  const matches = new Set(
    listCandidateFields(fields)
      .map(({ value }) => matchValue(value, isMatch))
      .filter(Boolean),
  );
  return matches.size === 1 ? [...matches][0] : null;
}

/** Returns the only field of an invalid text that can be the identifier, or null. */
function reduceInvalidText(text, pattern) {
  const label = normalizeLabel(text);
  const fields = readLabelFields(label);
  const isOneValue = fields.length <= 1 && fields.every(({ role }) => role !== 'other');
  if (isOneValue || SINGLE_VALUE.test(label)) return text;

  const values = listCandidateFields(fields).map(({ value }) => value);
  return values.length === 1 && parseIdentifier(values[0], pattern) === null ? values[0] : null;
}

/**
 * Returns the value to store for an answer. A label that holds more than the identifier, valid or
 * not, is reduced to it, because its other fields can be keys. Every other value is stored as it
 * was entered.
 */
export function removeOtherLabelFields(step, value) {
  if (step.kind !== 'identifier' || typeof value !== 'string') return value;
  const identifier = parseIdentifier(value, step.pattern);
  if (identifier === null) return reduceInvalidText(value, step.pattern);
  const isOnlyIdentifier = removeSeparators(normalizeLabel(value)) === removeSeparators(identifier);
  return isOnlyIdentifier ? value : identifier;
}
