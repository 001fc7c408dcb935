const GROUP_SEPARATOR = '\u001D';
const SYMBOLOGY_PREFIX = /^\][A-Za-z]\w/;
const GS1_SYMBOLOGY_PREFIX = /^\](C1|d2|Q3|e0|J1)/;
const RETAIL_SYMBOLOGY_PREFIX = /^\]E/;
const URL_SERIAL_PARAMETER = /[?&#](?:sn|serial(?:[_-]?(?:no|number))?)=([^&#]*)/i;
const GS1_LINK_SERIAL = /\/01\/\d{8,14}\/(?:[^?#]*\/)?21\/([^/?#]+)/;
const GS1_SERIAL_IDENTIFIER = '21';

/** GS1 elements that need no separator, by their first two digits; lengths include the AI. */
const GS1_FIXED_LENGTHS = [
  [/^00/, 20],
  [/^0[1-3]/, 16],
  [/^1[1-9]/, 8],
  [/^20/, 4],
  [/^3[1-6]/, 10],
  [/^41/, 16],
];

/** Detects UPC and EAN, which encode a product number whose digits can match a serial pattern. */
export function isRetailBarcodeType(barcodeType) {
  return /upc|ean/i.test(barcodeType);
}

function readGs1Serial(elementString) {
  for (const segment of elementString.split(GROUP_SEPARATOR)) {
    let remainder = segment;
    while (remainder) {
      if (remainder.startsWith(GS1_SERIAL_IDENTIFIER)) {
        return remainder.slice(GS1_SERIAL_IDENTIFIER.length);
      }
      const fixedLength = GS1_FIXED_LENGTHS.find(([prefix]) => prefix.test(remainder))?.[1];
      remainder = remainder.slice(fixedLength ?? remainder.length);
    }
  }
  return null;
}

/** Phone scanners usually omit the symbology prefix; a GTIN check digit identifies GS1 data. */
function startsWithGtin(text) {
  const gtin = /^01(\d{14})./.exec(text)?.[1];
  if (!gtin) return false;
  const checksum = [...gtin].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1),
    0,
  );
  return checksum % 10 === 0;
}

function readUrlSerial(url) {
  const encodedSerial = (URL_SERIAL_PARAMETER.exec(url) ?? GS1_LINK_SERIAL.exec(url))?.[1];
  if (!encodedSerial) return null;
  try {
    return decodeURIComponent(encodedSerial);
  } catch {
    return null;
  }
}

/**
 * Returns the device's own field from a structured barcode: GS1 AI 21, the serial parameter of a
 * URL, or the DevEUI of a LoRa TR005 code. Unstructured text is returned whole.
 * @param {string} text
 * @returns {string | null} `null` when the barcode is structured but has no such field
 */
export function extractDeviceField(text) {
  if (RETAIL_SYMBOLOGY_PREFIX.test(text)) return null;
  const payload = text.replace(SYMBOLOGY_PREFIX, '');

  if (/^https?:\/\//i.test(payload)) return readUrlSerial(payload);
  if (/^LW:D0:/i.test(payload)) return payload.split(':')[3] ?? null;
  if (/^\(\d{2,4}\)/.test(payload)) return /\(21\)([^(]+)/.exec(payload)?.[1] ?? null;

  const isGs1 =
    GS1_SYMBOLOGY_PREFIX.test(text) ||
    payload.startsWith(GROUP_SEPARATOR) ||
    startsWithGtin(payload);
  return isGs1 ? readGs1Serial(payload) : payload;
}
