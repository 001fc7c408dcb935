import { isInstallStarted } from '@domain/install-status.js';

import { getBundle, getOutboxItems } from '../storage/tables.js';

/**
 * Returns whether the office moved the install to another template version while work on the stored
 * one was unsent. That bundle must not be stored: the work's first request moves the install back.
 */
export function isMoveOverUnsentWork(tables, { install }) {
  const storedVersion = getBundle(tables, install.id)?.install.templateVersion;
  return (
    storedVersion < install.templateVersion &&
    !isInstallStarted(install.status) &&
    getOutboxItems(tables, install.id).some(({ isRefused }) => !isRefused)
  );
}
