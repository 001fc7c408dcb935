import { isAwaitingReview } from '@domain/install-status.js';

import { createAccountThunk } from './accountThunk.js';

/** Takes `{ installId }`, of a submitted install. It pulls when the server has a decision instead. */
export const fetchQueuePosition = createAccountThunk(async ({ api, sync }, { installId }) => {
  const { status, queuePosition = null } = await api.getInstallStatus(installId);
  if (!isAwaitingReview(status)) sync.pullAll();
  return queuePosition;
});
