import { AppError } from './errors.js';

/**
 * Throws `record_changed` if saving `newValues` would overwrite a change that the user has not seen.
 * @param {object} record as it is stored, and locked
 * @param {object} newValues
 * @param {object} [shownValues] the stored values that the user's form showed; omit to skip the check
 */
export function assertUnchanged(record, newValues, shownValues = {}) {
  const names = Object.keys(shownValues).filter((name) => Object.hasOwn(newValues, name));
  const isOverwritten = (name) =>
    record[name] !== shownValues[name] && record[name] !== newValues[name];
  if (names.some(isOverwritten)) {
    const storedValues = Object.fromEntries(names.map((name) => [name, record[name]]));
    throw new AppError('record_changed', { storedValues, newValues, shownValues });
  }
}
