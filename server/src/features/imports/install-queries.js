import { getDefaultDeviceLabel } from '../../infrastructure/labels.js';

function getPlannedDevices(deviceCounts) {
  return Object.entries(deviceCounts).flatMap(([equipmentType, length]) =>
    Array.from({ length }, (_, index) => ({
      equipmentType,
      label: getDefaultDeviceLabel(equipmentType, index + 1),
    })),
  );
}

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

/** Gives an install that was created in the office its row's key, which survives rescheduling. */
export async function linkImportKeys(client, rows) {
  await client.query(
    `UPDATE installs SET import_key = link.import_key
     FROM unnest($1::uuid[], $2::text[]) AS link (id, import_key)
     WHERE installs.id = link.id AND installs.import_key IS NULL`,
    [rows.map((row) => row.existingInstallId), rows.map((row) => row.importKey)],
  );
}

export async function insertSites(client, rows) {
  await client.query(
    `INSERT INTO sites (id, name, address_line, city, contact_name, contact_phone, access_notes)
     SELECT * FROM json_to_recordset($1) AS site (id uuid, name text, "addressLine" text,
       city text, "contactName" text, "contactPhone" text, "accessNotes" text)`,
    [JSON.stringify(rows.map((row) => ({ ...row.values.site, id: row.siteId })))],
  );
}

/** Inserts installs with their planned devices and the first event of their history. */
export async function insertInstalls(client, rows, { actorId, templateVersion }) {
  const installs = rows.map(({ installId, siteId, importKey, technician, values }) => ({
    id: installId,
    siteId,
    importKey,
    technicianId: technician.id,
    technicianName: technician.displayName,
    scheduledDate: values.scheduledDate,
    devices: getPlannedDevices(values.deviceCounts),
  }));
  // Devices are listed by created_at, so each gets its own millisecond, the last one being now.
  await client.query(
    `WITH imported AS (
       SELECT * FROM jsonb_to_recordset($1) AS install (id uuid, "siteId" uuid, "importKey" text,
         "technicianId" uuid, "technicianName" text, "scheduledDate" date, devices jsonb)
     ), inserted_installs AS (
       INSERT INTO installs (id, site_id, technician_id, scheduled_date, import_key, template_version)
       SELECT id, "siteId", "technicianId", "scheduledDate", "importKey", $2 FROM imported
     ), inserted_devices AS (
       INSERT INTO devices (install_id, equipment_type, label, origin, created_at)
       SELECT id, device ->> 'equipmentType', device ->> 'label', 'office',
         now() - (jsonb_array_length(devices) - ordinal) * interval '1 millisecond'
       FROM imported, jsonb_array_elements(devices) WITH ORDINALITY AS planned (device, ordinal)
     )
     INSERT INTO audit_events (type, actor_id, install_id, detail)
     SELECT 'assigned', $3, id, jsonb_build_object('text', "technicianName") FROM imported`,
    [JSON.stringify(installs), templateVersion, actorId],
  );
}
