import { EQUIPMENT_TYPES } from '../../../domain/equipment.js';
import { LIMITS } from '../../../domain/limits.js';
import { normalizeText } from '../../../domain/text.js';
import { SITE_LIMITS } from '../sites/service.js';
import {
  CellError,
  parseCountCell,
  parseEmailCell,
  parseTextCell,
  quoteCell,
  removeTextMarker,
} from './cell.js';
import { getEquipmentNames } from './equipment-names.js';

const NO_TECHNICIAN = /^(unassigned|none|n\/a|tb[acd]|\p{Pd})?$/iu;
const FORMATTED_NUMBER = /^(\d{1,3}([,.\s]\d{3})+|\d+)([.,]00?)?$/;

/** Reads "4,410" and "4410.0", as a spreadsheet formats a code that it takes for a number, as "4410". */
function removeNumberFormat(cellText) {
  const text = removeTextMarker(cellText);
  return FORMATTED_NUMBER.exec(text)?.[1].replace(/\D/g, '') ?? text;
}

const TEXT_CLEANERS = {
  contactPhone: removeTextMarker,
  storeNumber: removeNumberFormat,
  // A postal code can have a space of its own, as in "560 001".
  postalCode: (text) => removeTextMarker(text).replace(/[.,]00?$/, ''),
};

function createSiteColumn(key, names, { isMultiline = false, ...options } = {}) {
  const cleanText = TEXT_CLEANERS[key] ?? String;
  const parse = (text) =>
    parseTextCell(cleanText(text), { maxLength: SITE_LIMITS[key], isMultiline });
  return { key, names, parse, ...options };
}

const SITE_COLUMNS = [
  createSiteColumn('name', ['Site', 'Site name'], {
    isRequired: true,
    fallbackNames: ['Store name', 'Location name'],
  }),
  createSiteColumn('storeNumber', ['Store number', 'Store no', 'Store ID', 'Site number']),
  createSiteColumn('addressLine', ['Address', 'Address line', 'Street address', 'Site address'], {
    isRequired: true,
    fallbackNames: ['Street', 'Address 1', 'Address line 1'],
  }),
  createSiteColumn('city', ['City', 'Town'], { isRequired: true }),
  createSiteColumn('state', ['State', 'State/Province'], { fallbackNames: ['Province'] }),
  createSiteColumn('postalCode', ['Postal code', 'Postcode', 'ZIP', 'ZIP code']),
  createSiteColumn('contactName', ['Contact name', 'Site contact'], {
    isRequired: true,
    fallbackNames: ['Contact'],
  }),
  createSiteColumn('contactPhone', ['Contact phone', 'Contact phone number'], {
    fallbackNames: ['Phone', 'Phone number'],
  }),
  createSiteColumn('accessNotes', ['Access notes'], { isMultiline: true }),
];

export const SITE_FIELD_LABELS = Object.fromEntries(
  SITE_COLUMNS.map(({ key, names }) => [key, names[0]]),
);

export function getNamesKey(equipmentType) {
  return `${equipmentType}_names`;
}

/** Splits at semicolons and line breaks, or at commas in a cell that has neither. */
function parseNamesCell(text) {
  const names = text
    .split(/[;\n]/.test(text) ? /[;\n]/ : ',')
    .flatMap((name) => parseTextCell(name.trim(), { maxLength: LIMITS.deviceLabelLength }) ?? []);
  const keys = names.map(normalizeText);
  const repeatedName = names.find((_name, index) => keys.indexOf(keys[index]) < index);
  if (repeatedName) throw new CellError(`${quoteCell(repeatedName)} is listed twice.`);
  return names;
}

function createDeviceColumns(equipmentType) {
  const [singular, plural, ...aliases] = getEquipmentNames(equipmentType);
  return [
    {
      key: equipmentType,
      names: [plural, singular, ...aliases].flatMap((name) => [
        name,
        `${name} count`,
        `${name} #`,
        `# ${name}`,
        `Number of ${name}`,
      ]),
      parse: parseCountCell,
    },
    {
      key: getNamesKey(equipmentType),
      names: [singular, plural, ...aliases].map((name) => `${name} names`),
      parse: parseNamesCell,
    },
  ];
}

/** @type {import('./header.js').Column[]} */
export const INSTALL_COLUMNS = [
  ...SITE_COLUMNS,
  {
    key: 'scheduledDate',
    names: ['Date', 'Scheduled date', 'Install date'],
    isRequired: true,
    // One date's meaning can depend on the others, so `parseDateColumn` parses them together.
    parse: String,
  },
  {
    key: 'technicianEmail',
    names: ['Technician email', 'Technician’s email'],
    fallbackNames: ['Technician', 'Installer email'],
    isRequired: true,
    canBeEmpty: true,
    parse: (text) => (NO_TECHNICIAN.test(text) ? null : parseEmailCell(text)),
  },
  ...EQUIPMENT_TYPES.flatMap(createDeviceColumns),
];
