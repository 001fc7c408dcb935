import { extractDeviceField } from './barcode.js';

const FORMAT_CHARACTERS = /\p{Cf}/gu;
const CONTROL_CHARACTERS = /\p{Cc}/gu;
const DASHES = /[\u2010-\u2015\u2212]/g;
const SEPARATORS = /[\s:.-]/g;
const CAPTION =
  /^(?:S\/N|SN|SERIAL(?: NO\.?| NUMBER)?|MAC(?: ID| ADDRESS)?|(?:DEVICE )?ID|(?:DEV ?)?EUI)[\s:#=]+/;

/** Removes the spaces, colons, dots and hyphens that group an identifier's characters. */
export function removeSeparators(text) {
  return text.replace(SEPARATORS, '');
}

/**
 * Normalizes typed or scanned text and matches all of it against the template's pattern. It never
 * substitutes look-alike characters and never truncates a longer value.
 * @param {string} text
 * @param {string | null} pattern regular expression source; `null` accepts any non-empty value
 * @returns {string | null} the upper-case identifier, or `null` when the text does not match
 */
export function parseIdentifier(text, pattern) {
  const field = extractDeviceField(text.replace(FORMAT_CHARACTERS, '').trim());
  if (field === null) return null;

  const value = field.replace(CONTROL_CHARACTERS, '').replace(DASHES, '-').trim().toUpperCase();
  const uncaptioned = value.replace(CAPTION, '');
  const candidates = [uncaptioned, removeSeparators(uncaptioned), value];
  const expression = new RegExp(`^(?:${pattern ?? '.+'})$`, 'i');
  return candidates.find((candidate) => candidate !== '' && expression.test(candidate)) ?? null;
}
