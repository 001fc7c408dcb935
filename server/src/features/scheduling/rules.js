import { isInstallStarted } from '../../../domain/install-status.js';

/** Returns whether a phone has downloaded the install, and so may have edits that the server lacks. */
export function mayHaveUnsyncedEdits({ status, lastContactAt }) {
  return isInstallStarted(status) || lastContactAt !== null;
}
