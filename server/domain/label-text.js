const SUBJECT = '(?:(?:DEV|DEVICE|UNIT|NODE|GATEWAY|SENSOR|CONTROLLER|THERMOSTAT)[ _-]?)?';

/** Captions of a serial or a hardware address. `Z` is Zigbee's, for its EUI-64. */
const IDENTIFIER_CAPTIONS = [
  String.raw`${SUBJECT}(?:S[/.]?N|SER(?:IAL|IE)?(?:[ _.-]*(?:NO|NR|NUM|NUMBER))?)\.?`,
  String.raw`MAC(?:[ _-]?(?:ID|ADDR|ADDRESS))?|IEEE(?:[ _-]?(?:ADDR|ADDRESS))?|ADDR|ADDRESS`,
  String.raw`${SUBJECT}(?:ID|EUI(?:-?64)?)|DEVICES?|N/S|S|Z`,
].join('|');

/** Words that mark another field even with no colon, as in `LOT 2641` or `CARTON S/N 81`. */
const OTHER_CAPTIONS = String.raw`LOTE?|BATCH|MODELO?|PART|P/?N|SKU|REF|UPC|EAN|GTIN|ORDER|CARTON|BOX|PALLET|DATE|[A-Z]*KEY|PIN|CODE|PASS(?:WORD)?|PSK|SECRET|TOKEN|SSID`;

/** A word that is not a group of hex digits, so that `AB:CD:EF` holds no caption. */
const WORD = String.raw`(?![0-9A-F]{2,}\b)[A-Z][\w/.-]*`;

/** In order: a known other caption, an identifier's, another kind of ID, any word and a colon. */
const CAPTION = new RegExp(
  String.raw`(?<![\w.-])(` +
    [
      String.raw`(?:${OTHER_CAPTIONS})(?: (?:${IDENTIFIER_CAPTIONS}|NO|NUMBER))?\.?(?=[ :=#])`,
      String.raw`(?![SZ] )(?:${IDENTIFIER_CAPTIONS})(?=[ :=#])`,
      String.raw`(?!(?:[0-9A-F]{2})+ )[A-Z]+ ?(?:ID|EUI)(?=[ :=#])`,
      String.raw`${WORD}(?= ?[:=])`,
    ].join('|') +
    ')[ :=#]+',
);
const IDENTIFIER_CAPTION = new RegExp(`^(?:${IDENTIFIER_CAPTIONS})$`);
const FIELD_DELIMITERS = /[\p{Cc};,|&$%*^~{}[\]()]+/u;

/** Classifies an upper-case caption, such as `S/N` or `LOT`, as the role of its field. */
export function getCaptionRole(caption) {
  return IDENTIFIER_CAPTION.test(caption) ? 'identifier' : 'other';
}

/**
 * Splits upper-case text into fields: at line ends and delimiters, and before each caption. A
 * caption is a known word, or any word before a colon or an equals sign. That reads printed lines,
 * `key=value` lists, JSON and XML alike.
 * @returns {import('./barcode.js').LabelField[]}
 */
export function readTextFields(text) {
  const plainText = text
    .replace(/["']/g, '')
    .replace(/<\/[^<>]*>/g, ';')
    .replace(/<([\w-]+)>/g, ';$1:')
    .replace(/([:=])\s+/g, '$1')
    .replace(/[^\S\p{Cc}]+/gu, ' ');

  return plainText
    .split(FIELD_DELIMITERS)
    .flatMap((segment) => {
      const [unmarkedText, ...captionsAndValues] = segment.split(CAPTION);
      const fields = [{ role: 'unmarked', value: unmarkedText.trim() }];
      for (let index = 0; index < captionsAndValues.length; index += 2) {
        const [caption, value] = captionsAndValues.slice(index, index + 2);
        fields.push({ role: getCaptionRole(caption), value: value.trim() });
      }
      return fields;
    })
    .filter(({ value }) => value !== '');
}
