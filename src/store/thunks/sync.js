import * as outbox from '@repositories/edits/outbox.js';
import * as unlistedInstalls from '@repositories/pulls/unlistedInstalls.js';
import * as droppedItems from '@repositories/storage/droppedItems.js';
import * as installs from '@repositories/storage/installs.js';

import { activityActions } from '../slices/activitySlice.js';
import { createAccountThunk } from './accountThunk.js';

/** Pulls, and restarts waiting items. Resolves when the pull ends, whether or not it succeeded. */
export const refreshAll = createAccountThunk(({ sync }) => sync.retryAndPull());

/** Pulls if online, and leaves the outbox's retry schedule as it is. It does not reject. */
export const pullChanges = createAccountThunk(({ sync }) => sync.pullAll());

/** Resolves when nothing more can be sent for now. The background task calls it signed out too. */
export const flushOutbox =
  () =>
  async (_dispatch, _getState, { runtime }) => {
    const sync = runtime.openAccount?.sync;
    await sync?.retryAndPull();
    await sync?.waitUntilIdle();
  };

/**
 * Takes `{ installId?, itemIds? }`. Resolves once the items are queued again, to `{ completion }`,
 * a promise that resolves when their attempts have ended.
 */
export const retryOutboxItems = createAccountThunk(async ({ account, sync }, filter) => {
  await outbox.requeueRejectedItems(account, filter);
  return { completion: sync.retryAndPull().then(sync.waitUntilIdle) };
});

function createDiscardThunk(discard) {
  return createAccountThunk(async ({ account, sync }, input) => {
    await discard(account, input);
    sync.sendNow();
    sync.pullAll();
  });
}

export const discardOutboxItem = createDiscardThunk((account, { itemId }) =>
  outbox.discardOutboxItem(account, itemId),
);

/** Takes `{ installId? }`. */
export const discardRejectedItems = createDiscardThunk(outbox.discardRejectedItems);

/** Takes `{ installId?, reason }`. */
export const acknowledgeDroppedItems = createAccountThunk(({ account }, filter) =>
  droppedItems.acknowledgeDroppedItems(account, filter),
);

/** Takes `{ installId }`, and downloads the install when the connection returns. */
export const requestInstallDownload = createAccountThunk(({ account }, request) =>
  installs.requestInstallDownload(account, request),
);

/** Takes `{ installId }`. A failure rejects, and also shows in the install's `download`. */
export const downloadInstall = createAccountThunk(({ sync }, { installId }) =>
  sync.downloadInstall(installId),
);

/** Takes `{ installId }`, of an install that is reassigned or missing. */
export const removeUnlistedInstall = createAccountThunk(({ account }, input) =>
  unlistedInstalls.removeUnlistedInstall(account, input),
);

/** Takes `{ installId }`. */
export const dismissResendNotice = createAccountThunk(({ account }, input) =>
  installs.dismissResendNotice(account, input),
);

/** Takes `{ installId }`. A failed request keeps the stored check-ins, and does not reject. */
export const refreshCheckIns = createAccountThunk(({ sync }, { installId }) =>
  sync.pullCheckIns(installId),
);

export const downloadGuide = createAccountThunk(({ sync }) => sync.downloadGuide());

export const dismissNotice = (noticeId) => async (dispatch) => {
  dispatch(activityActions.noticeDismissed(noticeId));
};
