import { isDeepStrictEqual } from 'node:util';
import { withTransaction } from '../../infrastructure/database/transaction.js';
import { requireRecord } from '../../infrastructure/errors.js';
import { assertUnchanged } from '../../infrastructure/stale-edits.js';
import { recordAuditEvents } from '../audit/queries.js';
import { recordChangesOfInstalls } from '../change-feed/recording-queries.js';
import { publishInstallStatuses } from '../installs/notifications.js';
import { incrementRevisions, lockInstalls } from '../installs/queries.js';
import { listInstallIdsOfSites, lockSite, updateSiteRows } from '../sites/queries.js';
import { assertAddressUnused } from '../sites/service.js';

/**
 * Writes sites in the caller's transaction. Every bundle embeds its site, so each install of these
 * sites gets a new revision.
 * @returns {Promise<string[]>} the ids of those installs
 */
export async function applySiteChanges(client, sites, actorId) {
  await updateSiteRows(client, sites);
  await recordAuditEvents(
    client,
    sites.map(({ id, name }) => ({
      type: 'site_updated',
      actorId,
      detail: { text: name, siteId: id },
    })),
  );
  const installIds = await listInstallIdsOfSites(
    client,
    sites.map(({ id }) => id),
  );
  await lockInstalls(client, installIds);
  await incrementRevisions(client, installIds);
  await recordChangesOfInstalls(client, installIds);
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
    return applySiteChanges(client, [{ ...fields, id: siteId }], actorId);
  });
  await publishInstallStatuses(context, installIds ?? []);
  return installIds !== null;
}
