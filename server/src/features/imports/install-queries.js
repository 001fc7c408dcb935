/**
 * Returns `{ existingSite, existingInstallId }` for each row, in order. An install exists when it
 * has the row's import key, or is at the row's site on the row's date.
 */
export async function findExistingRecords(client, rows) {
  const lookups = rows.map(({ importKey, values: { site, scheduledDate } }, position) => ({
    position,
    importKey,
    scheduledDate,
    name: site.name,
    addressLine: site.addressLine,
    city: site.city,
  }));
  const result = await client.query(
    `SELECT to_json(site) AS "existingSite",
       coalesce(
         (SELECT id FROM installs WHERE import_key = lookup."importKey"),
         (SELECT id FROM installs
          WHERE site_id = site.id AND scheduled_date = lookup."scheduledDate" LIMIT 1)
       ) AS "existingInstallId"
     FROM json_to_recordset($1) AS lookup (position integer, "importKey" text,
       "scheduledDate" date, name text, "addressLine" text, city text)
     LEFT JOIN LATERAL (
       SELECT id, contact_name AS "contactName", contact_phone AS "contactPhone",
         access_notes AS "accessNotes"
       FROM sites
       WHERE lower(name) = lower(lookup.name) AND lower(address_line) = lower(lookup."addressLine")
         AND lower(city) = lower(lookup.city)
       ORDER BY created_at LIMIT 1
     ) AS site ON true
     ORDER BY position`,
    [JSON.stringify(lookups)],
  );
  return result.rows;
}
