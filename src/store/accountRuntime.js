import { cleanUpAccountFiles, createAccount, readAccountData } from '@repositories/account.js';
import { listNewUnreadableRows } from '@repositories/storage/unreadableRows.js';
import { startSync } from '@sync/index.js';

import { activityActions } from './slices/activitySlice.js';
import { rowsChanged } from './slices/tablesSlice.js';

/** Binds the actions to `dispatch`, and drops those that in-flight work reports after closing. */
function bindActivityActions(dispatch, isAccountOpen) {
  const bindAction = (createAction) => (payload) => {
    if (isAccountOpen()) dispatch(createAction(payload));
  };
  return Object.fromEntries(
    Object.entries(activityActions).map(([name, action]) => [name, bindAction(action)]),
  );
}

/**
 * Loads an account's data into the store, and starts syncing it.
 * @param {{ dispatch: Function, getState: Function }} store
 * @param {object} dependencies the store's API client, socket client and adapters
 * @param {{ accountId: string, onSessionExpired: () => void }} options
 */
export async function startAccountRuntime({ dispatch, getState }, dependencies, options) {
  const { api, keyValueStorage, files, clock, createId } = dependencies;
  const account = createAccount({
    accountId: options.accountId,
    keyValueStorage,
    files,
    clock,
    createId,
    getTables: () => getState().tables,
    onChange: (changes) => dispatch(rowsChanged(changes)),
  });
  dispatch(rowsChanged(await readAccountData(account)));
  if (listNewUnreadableRows(getState().tables).length > 0) {
    dispatch(activityActions.noticeAdded({ type: 'rows_unreadable' }));
  }
  cleanUpAccountFiles(account);

  let isOpen = true;
  const report = bindActivityActions(dispatch, () => isOpen);
  const sync = startSync({ ...dependencies, account, report });
  const unsubscribeFromExpiry = api.subscribeToSessionExpiry(options.onSessionExpired);

  return {
    account,
    sync,

    /** Stops syncing, and resolves when the account's last write has finished. */
    close() {
      isOpen = false;
      unsubscribeFromExpiry();
      sync.stop();
      return account.database.close();
    },
  };
}
