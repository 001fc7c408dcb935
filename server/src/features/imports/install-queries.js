/** Returns `{ siteId, index }` for each of `importKeys` that an install has. */
export async function listSiteIdsByImportKey(client, importKeys) {
  const { rows } = await client.query(
    `SELECT site_id AS "siteId", ordinal - 1 AS index
     FROM unnest($1::text[]) WITH ORDINALITY AS lookup (import_key, ordinal)
     JOIN installs USING (import_key)`,
    [importKeys],
  );
  return rows;
}

export async function listImportedSites(client, { siteIds, addressKeys }) {
  const { rows } = await client.query(
    `SELECT site_id AS "siteId", fields FROM imported_sites
     WHERE site_id = ANY ($1) OR address_key = ANY ($2)`,
    [siteIds, addressKeys],
  );
  return rows;
}

/** Keeps a technician from starting one of these installs between an import's plan and its commit. */
export async function lockInstallsOfSites(client, siteIds) {
  await client.query(
    'SELECT FROM installs WHERE site_id = ANY ($1) ORDER BY id FOR NO KEY UPDATE',
    [siteIds],
  );
}

/** SQL for the values that events of these types have replaced since the install's last import. */
function selectFormerValues(eventTypes) {
  return `SELECT detail ->> 'from' AS value FROM audit_events
    WHERE install_id = i.id AND type IN (${eventTypes.map((type) => `'${type}'`)})
      AND created_at > coalesce(imported.imported_at, '-infinity')`;
}

const ORIGINAL_DEVICE_LISTS = `(
  SELECT coalesce(json_object_agg(equipment_type, list), '{}') FROM (
    SELECT equipment_type, json_build_object('count', count(*), 'names', '[]'::json) AS list
    FROM devices
    WHERE install_id = i.id AND origin = 'office'
      AND created_at <= i.created_at + interval '1 millisecond'
    GROUP BY equipment_type) AS lists)`;

// Before the first import, technician_email is NULL, so an empty cell unassigns nobody.
const KNOWN_VALUES_JSON = `json_build_object(
  'dates', ARRAY(${selectFormerValues(['rescheduled'])})
    || coalesce(imported.scheduled_date, i.scheduled_date)::text,
  'technicianEmails', array_append(ARRAY(
    SELECT email FROM (${selectFormerValues(['reassigned', 'unassigned'])}) AS former
    JOIN accounts ON accounts.id = former.value::uuid), imported.technician_email),
  'deviceLists', coalesce(imported.device_lists, ${ORIGINAL_DEVICE_LISTS}))`;

/** @returns {Promise<import('./install-matching.js').StoredInstall[]>} in date order */
export async function listInstallsOfSites(client, siteIds) {
  const { rows } = await client.query(
    `SELECT i.id, i.site_id AS "siteId", i.scheduled_date AS "scheduledDate", i.status,
       i.template_version AS "templateVersion", i.technician_id AS "technicianId",
       i.last_contact_at AS "lastContactAt",
       i.cancelled_at IS NOT NULL AS "isCancelled", i.follow_up_of_id IS NOT NULL AS "isFollowUp",
       (SELECT email FROM accounts WHERE id = i.technician_id) AS "technicianEmail",
       (SELECT coalesce(json_agg(json_build_object(
          'id', id, 'equipmentType', equipment_type, 'label', label) ORDER BY created_at, id), '[]')
        FROM devices WHERE install_id = i.id AND removed_at IS NULL) AS devices,
       ${KNOWN_VALUES_JSON} AS known
     FROM installs i LEFT JOIN imported_installs imported ON imported.install_id = i.id
     WHERE i.site_id = ANY ($1)
     ORDER BY i.scheduled_date, i.created_at, i.id`,
    [siteIds],
  );
  return rows;
}

export async function upsertImportedSites(client, sites) {
  await client.query(
    `INSERT INTO imported_sites (site_id, address_key, fields)
     SELECT * FROM json_to_recordset($1) AS site ("siteId" uuid, "addressKey" text, fields json)
     ON CONFLICT (site_id) DO UPDATE SET address_key = excluded.address_key, fields = excluded.fields`,
    [JSON.stringify(sites)],
  );
}

export async function upsertImportedInstalls(client, installs) {
  await client.query(
    `INSERT INTO imported_installs (install_id, scheduled_date, technician_email, device_lists)
     SELECT * FROM json_to_recordset($1) AS install (
       "installId" uuid, "scheduledDate" date, "technicianEmail" text, "deviceLists" json)
     ON CONFLICT (install_id) DO UPDATE SET scheduled_date = excluded.scheduled_date,
       technician_email = excluded.technician_email, device_lists = excluded.device_lists,
       imported_at = excluded.imported_at`,
    [JSON.stringify(installs)],
  );
}
