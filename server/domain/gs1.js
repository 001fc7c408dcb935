const GROUP_SEPARATOR = '\u001D';
const SERIAL_APPLICATION_IDENTIFIER = '21';

/** Elements that need no separator, by their first two digits; lengths include the AI. */
const FIXED_LENGTHS = [
  [/^00/, 20],
  [/^0[1-3]/, 16],
  [/^1[1-9]/, 8],
  [/^20/, 4],
  [/^3[1-6]/, 10],
  [/^41/, 16],
];

function startsWithGtin(text) {
  const gtin = /^01(\d{14})\d{2}/.exec(text)?.[1];
  if (!gtin) return false;
  const checksum = [...gtin].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1),
    0,
  );
  return checksum % 10 === 0;
}

/** Detects GS1 data by its content, because phone scanners usually omit the symbology prefix. */
export function isGs1ElementString(text) {
  const segments = text.split(GROUP_SEPARATOR);
  const hasOnlyElements = segments.length > 1 && segments.every((part) => /^(\d\d|$)/.test(part));
  return hasOnlyElements || startsWithGtin(text);
}

/** Splits an element string into label fields. Application identifier (AI) 21 is the serial. */
export function readGs1Fields(elementString) {
  const fields = [];
  for (let remainder of elementString.split(GROUP_SEPARATOR)) {
    while (remainder) {
      const length = FIXED_LENGTHS.find(([prefix]) => prefix.test(remainder))?.[1];
      fields.push({
        role: remainder.startsWith(SERIAL_APPLICATION_IDENTIFIER) ? 'identifier' : 'other',
        value: remainder.slice(2, length),
      });
      remainder = remainder.slice(length ?? remainder.length);
    }
  }
  return fields;
}
