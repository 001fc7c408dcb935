import { readLabelFields } from './barcode.js';

const FORMAT_CHARACTERS = /\p{Cf}/gu;
const DASHES = /[\u2010-\u2015\u2212]/g;
const SEPARATORS = /[\s:.-]/g;
const HEX_GROUPS = /^[0-9A-F\s:./-]+$/;

/** A run of two- or four-digit groups such as `A4 C1 38`, or else one word. */
const WORD = /(?:[0-9A-F]{2} )+[0-9A-F]{2}(?!\S)|(?:[0-9A-F]{4} )+[0-9A-F]{4}(?!\S)|[^ /]+/g;

/** Removes the spaces, colons, dots and hyphens that group an identifier's characters. */
export function removeSeparators(text) {
  return text.replace(SEPARATORS, '');
}

const normalizeText = (text) =>
  text.replace(FORMAT_CHARACTERS, '').replace(DASHES, '-').trim().toUpperCase();

const matchValue = (value, expression) =>
  [value, removeSeparators(value)].find((candidate) => expression.test(candidate));

/**
 * Splits a field that does not match into its words, as in `S/N 1234 MADE IN MX`. The caption
 * marks only the first word. Groups of hex digits are one value, which is never split.
 */
function splitField(field, expression) {
  if (HEX_GROUPS.test(field.value) || matchValue(field.value, expression)) return [field];
  const [firstWord = '', ...otherWords] = field.value.match(WORD) ?? [];
  return [
    { role: field.role, value: firstWord },
    ...otherWords.map((value) => ({ role: 'unmarked', value })),
  ];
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
  const label = normalizeText(text);
  const expression = new RegExp(`^(?=.)(?:${pattern ?? '.+'})$`, 'i');
  if (pattern && expression.test(label)) return label;

  const fields = readLabelFields(label).flatMap((field) => splitField(field, expression));
  const isPlainText = fields.length > 1 && fields.every(({ role }) => role === 'unmarked');
  if (!pattern && isPlainText) return matchValue(label, expression) ?? null;

  const hasMarkedIdentifier = fields.some(({ role }) => role === 'identifier');
  const matches = new Set(
    fields
      .filter(({ role }) => role === (hasMarkedIdentifier ? 'identifier' : 'unmarked'))
      .map(({ value }) => matchValue(value, expression))
      .filter(Boolean),
  );
  return matches.size === 1 ? [...matches][0] : null;
}

/**
 * Returns the value to store for an answer. A label that holds more than the identifier is reduced
 * to it, because its other fields can be keys. Every other value is stored as it was entered.
 */
export function removeOtherLabelFields(step, value) {
  if (step.kind !== 'identifier' || typeof value !== 'string') return value;
  const identifier = parseIdentifier(value, step.pattern);
  if (identifier === null) return value;
  const isOnlyIdentifier = removeSeparators(normalizeText(value)) === removeSeparators(identifier);
  return isOnlyIdentifier ? value : identifier;
}
