import { isDeepStrictEqual } from 'node:util';
import { withTransaction } from '../../infrastructure/database/transaction.js';
import { requireRecord } from '../../infrastructure/errors.js';
import { assertUnchanged } from '../../infrastructure/stale-edits.js';
import { recordAuditEvent } from '../audit/queries.js';
import { recordDeviceChanges } from '../change-feed/recording.js';
import { publishInstallStatus } from '../installs/notifications.js';
import { incrementRevision } from '../installs/queries.js';
import { listInstallIdsOfSite, lockSite, updateSiteRow } from '../sites/queries.js';
import { assertAddressUnused } from '../sites/service.js';

/**
 * Writes a site in the caller's transaction. Every bundle embeds its site, so each install of the
 * site gets a new revision.
 * @returns {Promise<string[]>} the ids of those installs
 */
export async function applySiteChange(client, { siteId, actorId, fields }) {
  await updateSiteRow(client, siteId, fields);
  const detail = { text: fields.name, siteId };
  await recordAuditEvent(client, { type: 'site_updated', actorId, detail });
  const installIds = await listInstallIdsOfSite(client, siteId);
  for (const installId of installIds) {
    await incrementRevision(client, installId);
    await recordDeviceChanges(client, installId);
  }
  return installIds;
}

/**
 * Saves the site form, and notifies the phones of the site's installs.
 * @returns {Promise<boolean>} whether a field changed
 */
export async function updateSite(context, { siteId, actorId, shownValues, ...fields }) {
  const installIds = await withTransaction(context.pool, async (client) => {
    await assertAddressUnused(client, fields, siteId);
    const site = requireRecord(await lockSite(client, siteId));
    assertUnchanged(site, fields, shownValues);
    if (isDeepStrictEqual({ ...site, ...fields }, site)) return null;
    return applySiteChange(client, { siteId, actorId, fields });
  });
  for (const installId of installIds ?? []) await publishInstallStatus(context, installId);
  return installIds !== null;
}
