import { isPlainObject } from '@reduxjs/toolkit';

import { removeUnstorableCharacters } from '@domain/text.js';
import { createCodedError } from '@repositories/errors.js';

/** Removes, from every string in `value`, the characters that the server would reject. */
function sanitizeStrings(value) {
  if (typeof value === 'string') return removeUnstorableCharacters(value);
  if (Array.isArray(value)) return value.map(sanitizeStrings);
  if (!isPlainObject(value)) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, entry]) => [key, sanitizeStrings(entry)]),
  );
}

/**
 * Creates a thunk creator for work on the signed-in account.
 * @param {(scope: object, argument: any) => unknown} operation `scope` has the store's
 *   dependencies, with `account` and `sync`
 */
export function createAccountThunk(operation) {
  return (argument) => async (_dispatch, _getState, dependencies) => {
    const { openAccount } = dependencies.runtime;
    if (!openAccount) throw createCodedError('signed_out', 'No account is signed in');
    return operation({ ...dependencies, ...openAccount }, sanitizeStrings(argument));
  };
}
