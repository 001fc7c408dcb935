import { normalizeText } from '../../../domain/text.js';
import { STATE_CODES } from './state-codes.js';

const ADDRESS_FIELDS = ['name', 'addressLine', 'city'];

const toKey = (text) => normalizeText(text ?? '').replaceAll(' ', '');

/** A state may be spelled out, or abbreviated with or without full stops. */
function getStateKey(text) {
  const key = toKey(text).replaceAll('.', '');
  return STATE_CODES.get(key) ?? key;
}

// A spreadsheet drops leading zeros, and a ZIP code may come with its four-digit suffix.
const KEY_FUNCTIONS = {
  storeNumber: (text) => toKey(text).replace(/^[#0]+/, ''),
  state: getStateKey,
  postalCode: (text) => toKey(text).replace(/^0+|(?<=^\d{5})-\d{4}$/g, ''),
};

/** Returns the form in which an identifying field is compared. It is empty for no value. */
export function getFieldKey(site, field) {
  return (KEY_FUNCTIONS[field] ?? toKey)(site[field]);
}

export function getAddressKey(site) {
  return ADDRESS_FIELDS.map((field) => getFieldKey(site, field)).join('|');
}

/** Returns whether the two sites have the same value, or `null` when either has none. */
function compareField(first, second, field) {
  const [firstKey, secondKey] = [first, second].map((site) => getFieldKey(site, field));
  return firstKey && secondKey ? firstKey === secondKey : null;
}

/** Two customers can each have a store 12, so a name, an address or a city must agree too. */
function hasSameStoreNumber(first, second) {
  return (
    compareField(first, second, 'storeNumber') &&
    ADDRESS_FIELDS.some((field) => compareField(first, second, field))
  );
}

/** Whether nothing tells two sites apart. A field that either lacks is not a difference. */
export function hasSameAddress(first, second) {
  const isSameRegion =
    compareField(first, second, 'state') ?? compareField(first, second, 'postalCode') ?? true;
  return (
    isSameRegion &&
    compareField(first, second, 'storeNumber') !== false &&
    getAddressKey(first) === getAddressKey(second)
  );
}

/**
 * Returns those of `sites` that `fields` can mean: by store number, and otherwise by name, address,
 * city and state. Case, accents, spacing and apostrophes make no difference.
 */
export function findMatchingSites(fields, sites) {
  const storeMatches = sites.filter((site) => hasSameStoreNumber(fields, site));
  if (storeMatches.length > 0) return storeMatches;
  return sites.filter((site) => hasSameAddress(fields, site));
}
