import { recordAuditEvent } from '../audit/queries.js';
import { withTransaction } from '../database/transaction.js';
import { publishInstallStatus } from '../events/publish.js';
import { lockImports } from '../imports/queries.js';
import { incrementRevision } from '../installs/queries.js';
import { OfficeError, requireRecord } from '../office-errors.js';
import { findSiteIdByAddress, insertSite, listInstallIdsOfSite, updateSiteRow } from './queries.js';

/** The maximum length of each text field of a site. */
export const SITE_LIMITS = Object.freeze({
  name: 120,
  addressLine: 200,
  city: 80,
  contactName: 80,
  contactPhone: 40,
  accessNotes: 2000,
});

/** Takes the install import's lock, because an import also creates the sites that it does not find. */
async function assertAddressUnused(client, fields, ownSiteId = null) {
  await lockImports(client, 'installs');
  const siteId = await findSiteIdByAddress(client, fields);
  if (siteId !== null && siteId !== ownSiteId) throw new OfficeError('site_exists');
}

export function createSite({ pool }, { actorId, ...fields }) {
  return withTransaction(pool, async (client) => {
    await assertAddressUnused(client, fields);
    const site = await insertSite(client, fields);
    const detail = { text: site.name, siteId: site.id };
    await recordAuditEvent(client, { type: 'site_created', actorId, detail });
    return site;
  });
}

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
