import { isGs1ElementString, readGs1Fields } from './gs1.js';
import { getCaptionRole, readTextFields } from './label-text.js';

/**
 * @typedef {object} LabelField
 * @property {'identifier' | 'other' | 'unmarked'} role what the label says that the value is: a
 *   serial or address, something else (a lot, a model, a key), or nothing
 * @property {string} value
 */

const SYMBOLOGY_PREFIX = /^\][A-Z]\w/;
const GS1_SYMBOLOGY_PREFIX = /^\](C1|D2|Q3|E0|J1)/;
const RETAIL_SYMBOLOGY_PREFIX = /^\]E[0-4]\d{8,13}$/;
const ISO_15434_HEADER = '[)>\u001E';

/** The ANSI MH10.8.2 data identifiers of a serial, an electronic serial and a MAC address. */
const SERIAL_DATA_IDENTIFIERS = ['S', '22S', '23S'];

const createField = (isIdentifier, value) => ({
  role: isIdentifier ? 'identifier' : 'other',
  value,
});

/** Detects UPC and EAN, which encode a product number whose digits can match a serial pattern. */
export function isRetailBarcodeType(barcodeType) {
  return /upc|ean/i.test(barcodeType);
}

/** Each record names its format: 05 holds GS1 elements, and 06 data identifiers. */
function readIso15434Fields(message) {
  return message.split('\u001E').flatMap((record) => {
    const [format, ...elements] = record.split('\u001D');
    if (format === '05') return elements.flatMap(readGs1Fields);
    if (format !== '06') return elements.flatMap(readTextFields);
    return elements.map((element) => {
      const [, dataIdentifier, value] = /^(\d{0,3}[A-Z]?)([^]*)/.exec(element);
      return createField(SERIAL_DATA_IDENTIFIERS.includes(dataIdentifier), value);
    });
  });
}

function decodeUrlComponent(component) {
  try {
    return decodeURIComponent(component).toUpperCase();
  } catch {
    return '';
  }
}

/** A path segment is marked by the one before it, as in `/serial/…` or GS1's `/01/…/21/…`. */
function readUrlFields(url) {
  const [path, ...parameters] = url.split(/[?&#]/);
  const segments = path.split('/').slice(2);
  const isGs1Link = /\/01\/\d{8,14}\//.test(path);
  const pathFields = segments.slice(1).map((segment, index) => {
    const caption = segments[index];
    const isIdentifier = isGs1Link ? caption === '21' : getCaptionRole(caption) === 'identifier';
    return createField(isIdentifier, decodeUrlComponent(segment));
  });
  const parameterFields = parameters.map((parameter) => {
    const [, caption, value] = /^(?:([^=]*)=)?([^]*)/.exec(parameter);
    const role = caption === undefined ? 'unmarked' : getCaptionRole(caption);
    return { role, value: decodeUrlComponent(value) };
  });
  return [...pathFields, ...parameterFields];
}

/** LoRa Alliance TR005 is positional: `LW:D0:JoinEUI:DevEUI:ProfileID`, then options. */
const readLoraFields = (text) =>
  text.split(':').map((value, index) => createField(index === 3, value));

const readBracketedGs1Fields = (text) =>
  [...text.matchAll(/\((\d{2,4})\)([^(]*)/g)].map(([, applicationIdentifier, value]) =>
    createField(applicationIdentifier === '21', value.trim()),
  );

/**
 * Splits a label into its fields. The standards that mark fields by code or position have a reader
 * each, and every other label is read as text.
 * @param {string} text upper-case, with or without a symbology prefix
 * @returns {LabelField[]}
 */
export function readLabelFields(text) {
  const payload = text.replace(SYMBOLOGY_PREFIX, '');
  if (RETAIL_SYMBOLOGY_PREFIX.test(text)) return [createField(false, payload)];
  if (payload.startsWith(ISO_15434_HEADER)) {
    return readIso15434Fields(payload.slice(ISO_15434_HEADER.length));
  }
  if (payload.startsWith('LW:D0:')) return readLoraFields(payload);
  if (/^\(\d{2,4}\)/.test(payload)) return readBracketedGs1Fields(payload);
  if (GS1_SYMBOLOGY_PREFIX.test(text) || isGs1ElementString(payload)) return readGs1Fields(payload);
  return payload.split(/(\b[A-Z]+:\/\/\S+)/).flatMap((part, index) => {
    const isUrl = index % 2 === 1;
    return isUrl ? readUrlFields(part) : readTextFields(part);
  });
}
