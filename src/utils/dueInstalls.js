import { isInstallOpen } from '@domain/install-status.js';

import { getLocalDate } from './dates.js';

/** Returns whether an install has work to do by tomorrow, in the phone's time zone. */
export function isInstallDueSoon({ status, scheduledDate, cancellation }, nowMs) {
  return isInstallOpen(status) && !cancellation && scheduledDate <= getLocalDate(nowMs, 1);
}
