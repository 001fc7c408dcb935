import { randomUUID } from 'node:crypto';
import { acquireAdvisoryLock } from '../../infrastructure/database/transaction.js';

export const SITE_COLUMNS = `id, name, address_line AS "addressLine", city, contact_name AS "contactName",
  contact_phone AS "contactPhone", access_notes AS "accessNotes", store_number AS "storeNumber",
  state, postal_code AS "postalCode"`;

/** SQL for the rows of a JSON array of sites in `$1`. */
const SITE_RECORDS = `json_to_recordset($1) AS site (id uuid, name text, "addressLine" text,
  city text, "contactName" text, "contactPhone" text, "accessNotes" text, "storeNumber" text,
  state text, "postalCode" text)`;

export async function findSite(client, siteId) {
  const { rows } = await client.query(`SELECT ${SITE_COLUMNS} FROM sites WHERE id = $1`, [siteId]);
  return rows[0] ?? null;
}

/** Returns the sites, and locks them until the transaction ends. */
export async function lockSites(client, siteIds) {
  const { rows } = await client.query(
    `SELECT ${SITE_COLUMNS} FROM sites WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE`,
    [siteIds],
  );
  return rows;
}

/** Returns the site, or null, and locks it likewise. */
export async function lockSite(client, siteId) {
  const [site] = await lockSites(client, [siteId]);
  return site ?? null;
}

/** Serializes the transactions that create or rename sites, so that none creates a duplicate. */
export function lockSiteIdentities(client) {
  return acquireAdvisoryLock(client, 'sites');
}

export async function insertSites(client, sites) {
  const { rows } = await client.query(
    `INSERT INTO sites (id, name, address_line, city, contact_name, contact_phone, access_notes,
       store_number, state, postal_code)
     SELECT * FROM ${SITE_RECORDS}
     RETURNING ${SITE_COLUMNS}`,
    [JSON.stringify(sites)],
  );
  return rows;
}

export async function insertSite(client, fields) {
  const [site] = await insertSites(client, [{ ...fields, id: randomUUID() }]);
  return site;
}

export async function updateSiteRows(client, sites) {
  await client.query(
    `UPDATE sites SET name = site.name, address_line = "addressLine", city = site.city,
       contact_name = "contactName", contact_phone = "contactPhone", access_notes = "accessNotes",
       store_number = "storeNumber", state = site.state, postal_code = "postalCode"
     FROM ${SITE_RECORDS} WHERE sites.id = site.id`,
    [JSON.stringify(sites)],
  );
}

export async function listInstallIdsOfSites(client, siteIds) {
  const { rows } = await client.query('SELECT id FROM installs WHERE site_id = ANY ($1)', [
    siteIds,
  ]);
  return rows.map(({ id }) => id);
}
