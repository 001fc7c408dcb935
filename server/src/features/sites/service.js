import { withTransaction } from '../../infrastructure/database/transaction.js';
import { AppError } from '../../infrastructure/errors.js';
import { recordAuditEvent } from '../audit/queries.js';
import { listSimilarSites } from './identity-queries.js';
import { findMatchingSites } from './identity.js';
import { findSite, insertSite, lockSiteIdentities } from './queries.js';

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

export function isDialable(phone) {
  return /(\d.*){3}/.test(phone);
}

/** Throws `site_exists` if `fields` identify another site. */
export async function assertAddressUnused(client, fields, ownSiteId = null) {
  await lockSiteIdentities(client);
  const otherSites = (await listSimilarSites(client, [fields])).filter(
    ({ id }) => id !== ownSiteId,
  );
  const ownSite = ownSiteId && (await findSite(client, ownSiteId));
  // Older data can hold one site twice, and each copy must stay editable.
  const knownDuplicates = ownSite ? findMatchingSites(ownSite, otherSites) : [];
  if (findMatchingSites(fields, otherSites).some((site) => !knownDuplicates.includes(site))) {
    throw new AppError('site_exists');
  }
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
