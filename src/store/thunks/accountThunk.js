import { createCodedError } from '@repositories/errors.js';

/**
 * Creates a thunk creator for work on the signed-in account.
 * @param {(scope: object, argument: any) => unknown} operation `scope` has the store's
 *   dependencies, with `account` and `sync`
 */
export function createAccountThunk(operation) {
  return (argument) => async (_dispatch, _getState, dependencies) => {
    const { openAccount } = dependencies.runtime;
    if (!openAccount) throw createCodedError('signed_out', 'No account is signed in');
    return operation({ ...dependencies, ...openAccount }, argument);
  };
}
