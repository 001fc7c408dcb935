import { escapeLikePattern, selectPage } from '../../infrastructure/database/pagination.js';

const ENTRY_COLUMNS = `registry_serials.serial, registry_serials.equipment_type AS "equipmentType",
  model, registry_serials.created_at AS "createdAt",
  faulty_at AS "faultyAt", fault_reason AS "faultReason",
  (SELECT json_build_object(
     'installId', installs.id, 'status', installs.status, 'siteName', sites.name, 'city', sites.city,
     'cancelledAt', installs.cancelled_at, 'technicianId', installs.technician_id,
     'deviceId', devices.id, 'deviceLabel', devices.label,
     'platformDeviceId', devices.platform_device_id,
     'commissionedAt', devices.commission_attempted_at)
   FROM devices
   JOIN installs ON installs.id = devices.install_id
   JOIN sites ON sites.id = installs.site_id
   WHERE devices.serial = registry_serials.serial) AS binding`;

/** Lists the serials that start with any of `prefixes`. */
export function listRegistryEntries(client, prefixes, position) {
  return selectPage(
    client,
    {
      columns: ENTRY_COLUMNS,
      from: 'registry_serials',
      searchConditions: prefixes.map((_prefix, index) => `serial LIKE $${index + 1}`),
      values: prefixes.map((prefix) => `${escapeLikePattern(prefix)}%`),
      sortKeys: ['serial'],
    },
    position,
  );
}

export async function findRegistryEntry(client, serial) {
  const { rows } = await client.query(
    `SELECT ${ENTRY_COLUMNS} FROM registry_serials WHERE serial = $1`,
    [serial],
  );
  return rows[0] ?? null;
}

/** Locks the registry's entry, so that two installs can't bind one serial. Null if unknown. */
export async function lockRegistrySerial(client, serial) {
  const { rows } = await client.query(
    `SELECT equipment_type AS "equipmentType", faulty_at IS NOT NULL AS "isFaulty"
     FROM registry_serials WHERE serial = $1 FOR UPDATE`,
    [serial],
  );
  return rows[0] ?? null;
}

/**
 * `LIMIT 1` keeps each lookup on its index. Without it, the planner scans the whole registry for
 * every batch.
 */
export async function findRegisteredSerials(client, serials) {
  const { rows } = await client.query(
    `SELECT registered.*,
       coalesce((SELECT true FROM devices WHERE serial = registered.serial), false) AS "isBound"
     FROM json_array_elements_text($1) AS imported (serial), LATERAL (
       SELECT serial, equipment_type AS "equipmentType", model FROM registry_serials
       WHERE serial = imported.serial LIMIT 1
     ) AS registered`,
    [JSON.stringify(serials)],
  );
  return rows;
}

/** @param {{ serial: string, equipmentType: string, model: string | null }[]} serials */
export async function upsertSerials(client, serials) {
  await client.query(
    `INSERT INTO registry_serials (serial, equipment_type, model)
     SELECT * FROM json_to_recordset($1) AS imported (serial text, "equipmentType" text, model text)
     ON CONFLICT (serial) DO UPDATE SET equipment_type = excluded.equipment_type,
       model = coalesce(excluded.model, registry_serials.model)`,
    [JSON.stringify(serials)],
  );
}
