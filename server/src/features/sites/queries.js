import { randomUUID } from 'node:crypto';
import { acquireAdvisoryLock } from '../../infrastructure/database/transaction.js';

export const SITE_COLUMNS = `id, name, address_line AS "addressLine", city, contact_name AS "contactName",
  contact_phone AS "contactPhone", access_notes AS "accessNotes", store_number AS "storeNumber",
  state, postal_code AS "postalCode"`;

export async function findSite(client, siteId) {
  const { rows } = await client.query(`SELECT ${SITE_COLUMNS} FROM sites WHERE id = $1`, [siteId]);
  return rows[0] ?? null;
}

/** Returns the site, or null, and locks it until the transaction ends. */
export async function lockSite(client, siteId) {
  const { rows } = await client.query(
    `SELECT ${SITE_COLUMNS} FROM sites WHERE id = $1 FOR NO KEY UPDATE`,
    [siteId],
  );
  return rows[0] ?? null;
}

/** Serializes the transactions that create or rename sites, so that none creates a duplicate. */
export function lockSiteIdentities(client) {
  return acquireAdvisoryLock(client, 'sites');
}

export async function insertSites(client, sites) {
  const { rows } = await client.query(
    `INSERT INTO sites (id, name, address_line, city, contact_name, contact_phone, access_notes,
       store_number, state, postal_code)
     SELECT * FROM json_to_recordset($1) AS site (id uuid, name text, "addressLine" text,
       city text, "contactName" text, "contactPhone" text, "accessNotes" text,
       "storeNumber" text, state text, "postalCode" text)
     RETURNING ${SITE_COLUMNS}`,
    [JSON.stringify(sites)],
  );
  return rows;
}

export async function insertSite(client, fields) {
  const [site] = await insertSites(client, [{ ...fields, id: randomUUID() }]);
  return site;
}

export async function updateSiteRow(client, siteId, site) {
  await client.query(
    `UPDATE sites SET name = $2, address_line = $3, city = $4, contact_name = $5, contact_phone = $6,
       access_notes = $7, store_number = $8, state = $9, postal_code = $10
     WHERE id = $1`,
    [
      siteId,
      site.name,
      site.addressLine,
      site.city,
      site.contactName,
      site.contactPhone,
      site.accessNotes,
      site.storeNumber,
      site.state,
      site.postalCode,
    ],
  );
}

export async function listInstallIdsOfSite(client, siteId) {
  const { rows } = await client.query('SELECT id FROM installs WHERE site_id = $1 ORDER BY id', [
    siteId,
  ]);
  return rows.map(({ id }) => id);
}
