import { randomUUID } from 'node:crypto';
import { selectPage, toSearchPattern } from '../../infrastructure/database/pagination.js';
import { acquireAdvisoryLock } from '../../infrastructure/database/transaction.js';

const SITE_COLUMNS = `id, name, address_line AS "addressLine", city, contact_name AS "contactName",
  contact_phone AS "contactPhone", access_notes AS "accessNotes"`;

/** The condition that `sites` matches the search pattern in `$1`, or that there is none. */
export const SITE_MATCHES_SEARCH = `($1::text IS NULL
  OR sites.name ILIKE $1 OR sites.address_line ILIKE $1 OR sites.city ILIKE $1)`;

function toSiteValues({ name, addressLine, city, contactName, contactPhone, accessNotes }) {
  return [name, addressLine, city, contactName, contactPhone, accessNotes];
}

export function listSites(client, { search, ...position }) {
  return selectPage(
    client,
    {
      columns: SITE_COLUMNS,
      from: 'sites',
      where: SITE_MATCHES_SEARCH,
      values: [toSearchPattern(search)],
      sortKeys: ['name', 'id'],
    },
    position,
  );
}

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

/** Finds a site by the name, address and city that identify it, ignoring letter case. */
export async function findSiteIdByAddress(client, { name, addressLine, city }) {
  const { rows } = await client.query(
    `SELECT id FROM sites
     WHERE lower(name) = lower($1) AND lower(address_line) = lower($2) AND lower(city) = lower($3)`,
    [name, addressLine, city],
  );
  return rows[0]?.id ?? null;
}

export async function insertSites(client, sites) {
  const { rows } = await client.query(
    `INSERT INTO sites (id, name, address_line, city, contact_name, contact_phone, access_notes)
     SELECT * FROM json_to_recordset($1) AS site (id uuid, name text, "addressLine" text,
       city text, "contactName" text, "contactPhone" text, "accessNotes" text)
     RETURNING ${SITE_COLUMNS}`,
    [JSON.stringify(sites)],
  );
  return rows;
}

export async function insertSite(client, fields) {
  const [site] = await insertSites(client, [{ ...fields, id: randomUUID() }]);
  return site;
}

/** @returns {Promise<object | null>} `null` when the site does not exist */
export async function updateSiteRow(client, siteId, site) {
  const { rows } = await client.query(
    `UPDATE sites SET name = $1, address_line = $2, city = $3, contact_name = $4,
       contact_phone = $5, access_notes = $6
     WHERE id = $7 RETURNING ${SITE_COLUMNS}`,
    [...toSiteValues(site), siteId],
  );
  return rows[0] ?? null;
}

export async function listInstallIdsOfSite(client, siteId) {
  const { rows } = await client.query('SELECT id FROM installs WHERE site_id = $1 ORDER BY id', [
    siteId,
  ]);
  return rows.map(({ id }) => id);
}
