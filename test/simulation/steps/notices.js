import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import { assertPullIsReported, describeCopy } from '../invariants/notices.js';
import { recoverEnvironment } from './environment.js';

/** Pulls with no fault, and checks what the phone then says of each downloaded install. */
async function checkPull({ context, phone }, choice) {
  // A delayed response describes an earlier state of the server.
  if (phone.pendingRequests.some(({ reply }) => reply)) return;
  phone.disk.writesUntilTermination = Infinity;
  await recoverEnvironment({ phone }, choice);
  const installs = (await context.loadInstalls())
    .filter(({ model }) => phone.getInstall(model.installId)?.offlineReady)
    .map((install) => ({ ...install, copy: describeCopy(phone, install.model) }));
  if (installs.length === 0) return;

  await phone.runOnline(thunks.refreshAll());
  if (!phone.isSignedIn() || !phone.store.getState().activity.isOnline) return;
  if (phone.select(selectors.selectPullError)) return;
  installs.forEach((install) => assertPullIsReported(phone, install));
}

/** By name: `[weight, step]`. */
export const NOTICE_STEPS = {
  checkPull: [2, checkPull],
};
