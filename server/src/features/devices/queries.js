import { DEVICE_JSON } from '../installs/bundle.js';

/** Returns the API's Device, or null if it is unknown, deleted or removed by the office. */
export async function findDevice(client, installId, deviceId) {
  const { rows } = await client.query(
    `SELECT ${DEVICE_JSON} AS device
     FROM devices d WHERE d.install_id = $1 AND d.id = $2 AND d.removed_at IS NULL`,
    [installId, deviceId],
  );
  return rows[0]?.device ?? null;
}

/**
 * Returns what a write needs to know about each device, by id. `isRemoved` covers both a removal by
 * the office and a deletion. An id that the server has never seen has no entry.
 * @returns {Promise<Map<string, { id: string, isRemoved: boolean, equipmentType: string | null,
 *   serial: string | null, commissionState: string | null }>>}
 */
export async function getDeviceStates(client, installId, deviceIds) {
  const { rows } = await client.query({
    name: 'get-device-states',
    text: `SELECT record_id AS id, true AS "isRemoved", NULL AS "equipmentType", NULL AS serial,
             NULL AS "commissionState"
           FROM tombstones WHERE install_id = $1 AND record_id = ANY ($2)
           UNION ALL
           SELECT id, removed_at IS NOT NULL, equipment_type::text, serial, commission_state
           FROM devices WHERE install_id = $1 AND id = ANY ($2)`,
    values: [installId, deviceIds],
  });
  return new Map(rows.map((row) => [row.id, row]));
}

export async function findDeviceState(client, installId, deviceId) {
  return (await getDeviceStates(client, installId, [deviceId])).get(deviceId) ?? null;
}

export async function countDevices(client, installId) {
  const { rows } = await client.query(
    'SELECT count(*) FROM devices WHERE install_id = $1 AND removed_at IS NULL',
    [installId],
  );
  return rows[0].count;
}

export async function upsertTechnicianDevice(client, installId, device) {
  await client.query(
    `INSERT INTO devices (install_id, id, equipment_type, label, origin, created_at, updated_at)
     VALUES ($1, $2, $3, $4, 'technician', $5, $6)
     ON CONFLICT (install_id, id)
       DO UPDATE SET label = excluded.label, updated_at = excluded.updated_at`,
    [installId, device.id, device.equipmentType, device.label, device.createdAt, device.updatedAt],
  );
}

/** Deletes a device with its answers, photos and flags. Returns the photos' file names. */
export async function deleteDeviceRows(client, installId, deviceId) {
  const { rows } = await client.query(
    `WITH deleted_answers AS (DELETE FROM answers WHERE install_id = $1 AND device_id = $2),
          deleted_device AS (DELETE FROM devices WHERE install_id = $1 AND id = $2)
     DELETE FROM media WHERE install_id = $1 AND device_id = $2
     RETURNING file_name AS "fileName"`,
    [installId, deviceId],
  );
  return rows.map(({ fileName }) => fileName);
}

/** Devices are listed by `created_at`, so each gets its own millisecond, the last one being now. */
export async function insertPlannedDevices(client, installId, devices) {
  const { rows } = await client.query(
    `INSERT INTO devices (install_id, equipment_type, label, origin, created_at)
     SELECT $1, equipment_type, label, 'office',
       now() - (cardinality($3::text[]) - ordinal) * interval '1 millisecond'
     FROM unnest($2::text[], $3::text[]) WITH ORDINALITY AS planned (equipment_type, label, ordinal)
     RETURNING id, equipment_type AS "equipmentType", label`,
    [
      installId,
      devices.map(({ equipmentType }) => equipmentType),
      devices.map(({ label }) => label),
    ],
  );
  return rows;
}

/**
 * Marks a device as removed and closes its flags.
 * @returns {Promise<{ label: string } | null>} `null` when the install has no such device
 */
export async function markDeviceRemoved(client, { installId, deviceId, reason }) {
  const { rows } = await client.query(
    `WITH closed_flags AS (
       UPDATE flags SET closed_at = now()
       WHERE install_id = $1 AND device_id = $2 AND closed_at IS NULL
     )
     UPDATE devices SET removed_at = now(), removal_reason = $3
     WHERE install_id = $1 AND id = $2 AND removed_at IS NULL
     RETURNING label`,
    [installId, deviceId, reason],
  );
  return rows[0] ?? null;
}
