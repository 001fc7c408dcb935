import { LIMITS } from '../../../domain/limits.js';

// An editor describes an identifier as a prefix, a set of characters and a length. These functions
// convert between that description and a step's `pattern`.

export const CHARACTER_CLASSES = { digits: '[0-9]', alphanumeric: '[0-9A-Z]', hex: '[0-9A-F]' };

export const USUAL_FORMATS = {
  mac: { label: 'MAC address: 12 characters, 0–9 and A–F', pattern: '[0-9A-F]{12}' },
  eui: { label: 'EUI-64 or DevEUI: 16 characters, 0–9 and A–F', pattern: '[0-9A-F]{16}' },
  imei: { label: 'IMEI: 15 digits', pattern: '[0-9]{15}' },
  any: { label: 'Any text', pattern: null },
};

const SPECIAL_CHARACTER = /[\\^$.*+?()[\]{}|/]/g;
const DESCRIBED_PATTERN = /^((?:[\w -]|\\\W)*)(\[[\w-]+\])\{(\d+)(?:,(\d+))?\}$/;

/**
 * @typedef {{ prefix: string, characterSet: keyof CHARACTER_CLASSES, minLength: number,
 *   maxLength: number }} FormatDescription the lengths exclude the prefix
 */

/** @param {FormatDescription} description */
export function buildPattern({ prefix, characterSet, minLength, maxLength }) {
  const lengths = minLength === maxLength ? minLength : `${minLength},${maxLength}`;
  const escapedPrefix = prefix.replace(SPECIAL_CHARACTER, '\\$&');
  return `${escapedPrefix}${CHARACTER_CLASSES[characterSet]}{${lengths}}`;
}

/** @returns {FormatDescription | null} null unless `buildPattern` can make the pattern */
export function describePattern(pattern) {
  const [, prefix, characterClass, minLength, maxLength] = DESCRIBED_PATTERN.exec(pattern) ?? [];
  const characterSet = Object.keys(CHARACTER_CLASSES).find(
    (name) => CHARACTER_CLASSES[name] === characterClass,
  );
  if (!characterSet) return null;
  const description = {
    prefix: prefix.replace(/\\(.)/g, '$1').trim(),
    characterSet,
    minLength: Number(minLength),
    maxLength: Number(maxLength ?? minLength),
  };
  const isInRange = description.minLength >= 1 && description.maxLength <= LIMITS.identifierLength;
  return isInRange && buildPattern(description) === pattern ? description : null;
}

/** Returns a key of `USUAL_FORMATS`, `described` or `custom`. */
export function getFormatName(pattern) {
  const usualName = Object.keys(USUAL_FORMATS).find(
    (name) => USUAL_FORMATS[name].pattern === pattern,
  );
  return usualName ?? (describePattern(pattern) ? 'described' : 'custom');
}
