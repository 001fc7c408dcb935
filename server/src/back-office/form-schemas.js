import { z } from 'zod';

export const MAX_COMMENT_LENGTH = 2000;

/** Browsers submit line breaks as CRLF, and PostgreSQL cannot store NUL. */
function cleanFormText(text) {
  return text.replaceAll('\r\n', '\n').replaceAll('\0', '').trim();
}

export function createTextSchema(maxLength) {
  return z
    .string()
    .overwrite(cleanFormText)
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en')} characters.`)
    .prefault('');
}

export function createRequiredTextSchema(maxLength, emptyMessage) {
  return createTextSchema(maxLength).refine((text) => text !== '', emptyMessage);
}

/** Parses empty text as `null`. */
export function createOptionalTextSchema(maxLength) {
  return createTextSchema(maxLength).transform((text) => text || null);
}

/** A form or a query repeats a field's name for each of its values. */
export const toList = (value) => [value ?? []].flat();

export function createListSchema(itemSchema) {
  return z.preprocess(toList, z.array(itemSchema));
}

/** Returns a text area's lines that are not blank, trimmed. */
export function splitLines(text) {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

/** Returns the schema of a hidden field that holds JSON. */
export function createJsonSchema(schema) {
  return z.preprocess((text) => {
    try {
      return JSON.parse(text);
    } catch {
      return undefined;
    }
  }, schema);
}
