import { withTransaction } from '../../infrastructure/database/transaction.js';
import { AppError } from '../../infrastructure/errors.js';
import { recordAuditEvent } from '../audit/queries.js';
import { findSiteIdByAddress, insertSite, lockSiteIdentities } from './queries.js';

/** The maximum length of each text field of a site. */
export const SITE_LIMITS = Object.freeze({
  name: 120,
  addressLine: 200,
  city: 80,
  state: 40,
  postalCode: 20,
  storeNumber: 40,
  contactName: 80,
  contactPhone: 40,
  accessNotes: 2000,
});

/** Throws `site_exists` if another site has the same name, address and city. */
export async function assertAddressUnused(client, fields, ownSiteId = null) {
  await lockSiteIdentities(client);
  const siteId = await findSiteIdByAddress(client, fields);
  if (siteId !== null && siteId !== ownSiteId) throw new AppError('site_exists');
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
