import { getAssignedInstall } from './access.js';
import { getBundle } from './bundle.js';
import { updateLastContact } from './queries.js';
import { markTemplateDownloaded } from './template-queries.js';

/** Returns the install that a phone pulls, and records the contact. */
export async function beginPull(pool, requestContext) {
  const install = await getAssignedInstall(pool, requestContext);
  await updateLastContact(pool, install.id);
  return install;
}

/** Reads the bundle, and records that a phone now has its template version. */
export async function getBundleForPhone(pool, install) {
  const bundle = await getBundle(pool, install.id);
  if (install.downloadedTemplateVersion) await markTemplateDownloaded(pool, bundle.install);
  return bundle;
}
