import { removeAccountData } from '@repositories/account.js';
import { createCodedError, serializeError } from '@repositories/errors.js';
import { countExpiredUnsentItems } from '@repositories/storage/expiredSessions.js';
import { listMissingInstalls } from '@repositories/pulls/unlistedInstalls.js';
import { readSettings, removeSession, writeSession } from '@repositories/storage/settings.js';
import { countOutboxItems } from '@repositories/storage/tables.js';
import { createOfflineError } from '@services/api/errors.js';

import { startAccountRuntime } from '../accountRuntime.js';
import { preferencesChanged } from '../slices/preferencesSlice.js';
import {
  loadFailed,
  loadStarted,
  sessionEnded,
  sessionStarted,
  signInStateChanged,
  technicianChanged,
} from '../slices/sessionSlice.js';

const SIGN_IN_STATES_BY_ERROR_CODE = { no_installer_access: 'no_access', offline: 'offline' };
const STORAGE_ERROR_CODES = ['storage_full', 'storage_failed'];

/** Stops syncing, and resolves when the account's last write has finished. */
export const closeAccount =
  () =>
  async (_dispatch, _getState, { runtime }) => {
    const { openAccount } = runtime;
    runtime.openAccount = null;
    await openAccount?.close();
  };

/** Asks for sign-in again. The account's data stays, and uploads when that account returns. */
const expireSession =
  () =>
  async (dispatch, getState, { keyValueStorage }) => {
    await dispatch(closeAccount());
    // The write can fail on a full disk, and the stored session must not outlive its tokens.
    await Promise.allSettled([
      writeSession(keyValueStorage, { technician: null }).catch(() =>
        removeSession(keyValueStorage),
      ),
    ]);
    const { session, tables } = getState();
    const expiredUnsentCount = session.expiredUnsentCount + countOutboxItems(tables);
    dispatch(sessionEnded({ isExpired: true, expiredUnsentCount }));
  };

const openAccount = (technician) => async (dispatch, getState, dependencies) => {
  const { keyValueStorage, runtime } = dependencies;
  const expiredUnsentCount = await countExpiredUnsentItems(keyValueStorage, technician.id);
  runtime.openAccount = await startAccountRuntime({ dispatch, getState }, dependencies, {
    accountId: technician.id,
    onSessionExpired: () => dispatch(expireSession()),
  });
  dispatch(sessionStarted({ technician, expiredUnsentCount }));
};

/** Fetches a name or an email that the office has changed since sign-in. */
const refreshTechnician =
  () =>
  async (dispatch, _getState, { api, keyValueStorage, runtime }) => {
    const { account, sync } = runtime.openAccount;
    const technician = await sync.runOnline(api.getTechnician);
    // `runExclusive` rejects once the account has closed, so this cannot undo a sign-out.
    await account.database.runExclusive(async () => {
      await writeSession(keyValueStorage, { technician });
      dispatch(technicianChanged(technician));
    });
  };

const loadStoredSession =
  () =>
  async (dispatch, _getState, { keyValueStorage }) => {
    dispatch(loadStarted());
    const { session, preferences } = await readSettings(keyValueStorage);
    dispatch(preferencesChanged(preferences));
    if (!session?.technician) {
      const expiredUnsentCount = await countExpiredUnsentItems(keyValueStorage);
      dispatch(sessionEnded({ isExpired: session !== null, expiredUnsentCount }));
      return;
    }
    await dispatch(openAccount(session.technician));
    // The stored session stays usable offline, so launch neither waits for this nor fails with it.
    dispatch(refreshTechnician()).catch(() => {});
  };

/**
 * Loads the stored session and data, with no network, and starts syncing. Later calls share the
 * first, unless it ended in `load_failed`: then they try again.
 */
export const launchApp =
  () =>
  (dispatch, _getState, { runtime }) => {
    runtime.launch ??= dispatch(loadStoredSession()).catch((error) => {
      runtime.launch = null;
      dispatch(loadFailed(serializeError(error)));
    });
    return runtime.launch;
  };

/** Resolves to the technician, or to null when they closed the browser. */
async function authenticateTechnician({ api, browserSignIn }, appearance) {
  if (!(await api.checkHealth())) throw createOfflineError();
  const authorization = await browserSignIn.authorize(api.getAuthorizationUrl(), appearance);
  return authorization.type === 'success' ? api.createSession(authorization) : null;
}

/**
 * Reports its outcome in `signInState`, and rejects only when the phone's storage fails.
 * @param {{ language: string, theme: 'light' | 'dark' }} [appearance] of the sign-in page
 */
export const signIn = (appearance) => async (dispatch, getState, dependencies) => {
  const { status, signInState } = getState().session;
  if (status !== 'signed_out' || signInState === 'waiting') return;
  dispatch(signInStateChanged('waiting'));
  try {
    const technician = await authenticateTechnician(dependencies, appearance);
    if (!technician) {
      dispatch(signInStateChanged('cancelled'));
      return;
    }
    await writeSession(dependencies.keyValueStorage, { technician });
    await dispatch(openAccount(technician));
  } catch (error) {
    const isStorageError = STORAGE_ERROR_CODES.includes(error.code);
    const failedState = SIGN_IN_STATES_BY_ERROR_CODE[error.code] ?? 'server_error';
    dispatch(signInStateChanged(isStorageError ? 'idle' : failedState));
    if (isStorageError) throw error;
  }
};

export const dismissSignInState = () => async (dispatch) => {
  dispatch(signInStateChanged('idle'));
};

/** Removes the account's data from the phone. Rejects with `unsent_items` while any is unsent. */
export const signOut =
  () =>
  async (dispatch, getState, { api, keyValueStorage, runtime }) => {
    const account = runtime.openAccount?.account;
    if (!account) return dispatch(dismissSignInState());

    await account.database.runExclusive(async (tables) => {
      const count = countOutboxItems(tables);
      if (count > 0) throw createCodedError('unsent_items', `${count} items are unsent`, { count });
      const [missing] = listMissingInstalls(tables);
      if (missing) {
        const details = { site: missing.summary.site.name };
        throw createCodedError('only_copy', `Install ${missing.id} is only on this phone`, details);
      }
      await removeSession(keyValueStorage);
      // Closing inside `runExclusive` prevents an edit between the check and the removal.
      dispatch(closeAccount());
    });
    // The session has ended either way. Whatever a failure leaves is visible to this account only.
    await Promise.allSettled([api.endSession(), removeAccountData(account)]);
    const { expiredUnsentCount } = getState().session;
    dispatch(sessionEnded({ isExpired: false, expiredUnsentCount }));
  };
