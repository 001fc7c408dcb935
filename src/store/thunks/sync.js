import * as outbox from '@repositories/edits/outbox.js';

import { activityActions } from '../slices/activitySlice.js';
import { createAccountThunk } from './accountThunk.js';

/** Pulls, and restarts waiting items. Resolves when the pull ends, whether or not it succeeded. */
export const refreshAll = createAccountThunk(({ sync }) => sync.retryAndPull());

/** Resolves when nothing more can be sent for now. The background task calls it signed out too. */
export const flushOutbox =
  () =>
  async (_dispatch, _getState, { runtime }) => {
    const sync = runtime.openAccount?.sync;
    await sync?.retryAndPull();
    await sync?.waitUntilIdle();
  };

/** Takes `{ installId?, itemIds? }`. Resolves once the items are queued again, not once sent. */
export const retryOutboxItems = createAccountThunk(async ({ account, sync }, filter) => {
  await outbox.resetOutboxItems(account, filter);
  sync.retryAndPull();
});

/** Takes `{ itemId }`. */
export const discardOutboxItem = createAccountThunk(async ({ account, sync }, { itemId }) => {
  await outbox.discardOutboxItem(account, itemId);
  sync.sendNow();
  sync.pullAll();
});

/** Takes `{ installId }`. A failure rejects, and also shows in the install's `download`. */
export const downloadInstall = createAccountThunk(({ sync }, { installId }) =>
  sync.downloadInstall(installId),
);

export const downloadGuide = createAccountThunk(({ sync }) => sync.downloadGuide());

export const dismissNotice = (noticeId) => async (dispatch) => {
  dispatch(activityActions.noticeDismissed(noticeId));
};
