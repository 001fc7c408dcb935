import { isInstallStarted } from '../../../domain/install-status.js';
import { getAssignedInstall } from './access.js';
import { getBundle } from './bundle.js';
import { updateLastContact } from './queries.js';
import { pinTemplateVersion } from './template-queries.js';

/** Returns the install that a phone pulls, and records the contact. */
export async function beginPull(pool, requestContext) {
  const install = await getAssignedInstall(pool, requestContext);
  await updateLastContact(pool, install.id);
  return install;
}

/**
 * Reads the whole bundle, as the 1.0.0 app requests it. That app's writes do not name their template
 * version, so the install must keep the one in this bundle.
 */
export async function getPinnedBundle(pool, { id, status }) {
  if (!isInstallStarted(status)) await pinTemplateVersion(pool, id);
  return getBundle(pool, id);
}
