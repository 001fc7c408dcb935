import { withTransaction } from '../../infrastructure/database/transaction.js';
import { requireRecord } from '../../infrastructure/errors.js';
import { recordAuditEvent } from '../audit/queries.js';
import { publishInstallStatus } from '../installs/notifications.js';
import { incrementRevision } from '../installs/queries.js';
import { listInstallIdsOfSite, updateSiteRow } from '../sites/queries.js';
import { assertAddressUnused } from '../sites/service.js';

/** Every bundle embeds its site, so each install of the site gets a new revision. */
export async function updateSite(context, { siteId, actorId, ...fields }) {
  const installIds = await withTransaction(context.pool, async (client) => {
    await assertAddressUnused(client, fields, siteId);
    const site = requireRecord(await updateSiteRow(client, siteId, fields));
    const detail = { text: site.name, siteId };
    await recordAuditEvent(client, { type: 'site_updated', actorId, detail });

    const affectedIds = await listInstallIdsOfSite(client, siteId);
    for (const installId of affectedIds) await incrementRevision(client, installId);
    return affectedIds;
  });
  for (const installId of installIds) await publishInstallStatus(context, installId);
}
