import { SITE_COLUMNS } from './queries.js';

/** Lists, oldest first, the sites that share a store number or an address with any of `sites`. */
export async function listSimilarSites(client, sites) {
  const { rows } = await client.query(
    `SELECT ${SITE_COLUMNS} FROM sites WHERE id IN (
       SELECT unnest(
         ARRAY(SELECT id FROM sites WHERE get_address_key(name, address_line, city) = address_key) ||
         ARRAY(SELECT id FROM sites WHERE get_store_key(store_number) = store_key))
       FROM (
         SELECT get_address_key(name, "addressLine", city) AS address_key,
           get_store_key("storeNumber") AS store_key
         FROM json_to_recordset($1) AS site (name text, "addressLine" text, city text, "storeNumber" text)
       ) AS lookup)
     ORDER BY created_at, id`,
    [JSON.stringify(sites)],
  );
  return rows;
}

export async function listSitesById(client, siteIds) {
  const { rows } = await client.query(`SELECT ${SITE_COLUMNS} FROM sites WHERE id = ANY ($1)`, [
    siteIds,
  ]);
  return rows;
}
