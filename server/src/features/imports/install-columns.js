import { EQUIPMENT_TYPES } from '../../../domain/equipment.js';
import { isEmailAddress } from '../accounts/email.js';
import { SITE_LIMITS } from '../sites/service.js';
import { CellError, parseCountCell, parseTextCell, quoteCell, removeTextMarker } from './cell.js';
import { parseDateCell } from './date-cell.js';
import { getEquipmentNames } from './equipment-names.js';

function createSiteColumn(key, names, { isRequired = true, isMultiline = false } = {}) {
  const maxLength = SITE_LIMITS[key];
  const parse = (text) =>
    parseTextCell(key === 'contactPhone' ? removeTextMarker(text) : text, {
      maxLength,
      isMultiline,
    });
  return { key, names, isRequired, parse };
}

function createCountColumn(equipmentType) {
  const names = getEquipmentNames(equipmentType).flatMap((name) => [
    name,
    `${name} count`,
    `Number of ${name}`,
  ]);
  return { key: equipmentType, names, parse: parseCountCell };
}

/** Accepts `Name <address>`, as mail programs copy it. */
function parseEmailCell(text) {
  const email = (/<(.*)>$/.exec(text)?.[1] ?? text).replace(/^mailto:/i, '').toLowerCase();
  if (!isEmailAddress(email)) {
    throw new CellError(`${quoteCell(text)} is not an email address.`);
  }
  return email;
}

/** A schedule repeats few dates, and each one is tried against a dozen formats. */
function createDateParser(today) {
  const datesByText = new Map();
  return (text) => {
    if (!datesByText.has(text)) datesByText.set(text, parseDateCell(text, today));
    return datesByText.get(text);
  };
}

/**
 * @param {Date} today
 * @returns {import('./table.js').Column[]}
 */
export function createInstallColumns(today) {
  return [
    createSiteColumn('name', ['Site', 'Site name']),
    createSiteColumn('addressLine', ['Address', 'Address line', 'Street address', 'Site address']),
    createSiteColumn('city', ['City', 'Town']),
    createSiteColumn('contactName', ['Contact name', 'Contact', 'Site contact']),
    createSiteColumn('contactPhone', ['Contact phone', 'Phone'], { isRequired: false }),
    createSiteColumn('accessNotes', ['Access notes'], { isRequired: false, isMultiline: true }),
    {
      key: 'scheduledDate',
      names: ['Date', 'Scheduled date', 'Install date'],
      isRequired: true,
      parse: createDateParser(today),
    },
    {
      key: 'technicianEmail',
      names: ['Technician email', 'Technician’s email', 'Technician'],
      isRequired: true,
      parse: parseEmailCell,
    },
    ...EQUIPMENT_TYPES.map(createCountColumn),
  ];
}
