import { DEVICE_JSON } from '../installs/bundle.js';

/** Returns the API's Device, or null if it is unknown, deleted or removed by the office. */
export async function findDevice(client, installId, deviceId, { includeRemoved = false } = {}) {
  const { rows } = await client.query(
    `SELECT ${DEVICE_JSON} AS device
     FROM devices d WHERE d.install_id = $1 AND d.id = $2 AND (d.removed_at IS NULL OR $3)`,
    [installId, deviceId, includeRemoved],
  );
  return rows[0]?.device ?? null;
}

/**
 * What a write needs to know about a device. `isRemoved` covers both a removal by the office and a
 * deletion, and `isDeleted` only the latter.
 * @typedef {{ id: string, isRemoved: boolean, isDeleted: boolean, equipmentType: string | null,
 *   serial: string | null, commissionState: string | null }} DeviceState
 */

/** Returns SQL for `DeviceState` rows, given the install's id in `$1` and an array of ids. */
export function selectDeviceStates(deviceIds) {
  return `SELECT coalesce(d.id, t.record_id) AS id, t.record_id IS NOT NULL AS "isDeleted",
      t.record_id IS NOT NULL OR d.removed_at IS NOT NULL AS "isRemoved",
      d.equipment_type AS "equipmentType", d.serial, d.commission_state AS "commissionState"
    FROM (SELECT * FROM devices WHERE install_id = $1 AND id = ANY (${deviceIds})) d
    FULL JOIN (
      SELECT record_id FROM tombstones WHERE install_id = $1 AND record_id = ANY (${deviceIds})
    ) t ON t.record_id = d.id`;
}

/** @returns {Promise<DeviceState | null>} null for an id that the server has never seen */
export async function findDeviceState(client, installId, deviceId) {
  const { rows } = await client.query({
    name: 'find-device-state',
    text: selectDeviceStates('ARRAY[$2::uuid]'),
    values: [installId, deviceId],
  });
  return rows[0] ?? null;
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
    `INSERT INTO devices (install_id, id, equipment_type, label, origin, created_at, updated_at,
       version, author_id, conflicts)
     VALUES ($1, $2, $3, $4, 'technician', $5, $6, $7, $8, $9)
     ON CONFLICT (install_id, id) DO UPDATE
       SET label = $4, updated_at = $6, version = $7, author_id = $8, conflicts = $9`,
    [
      installId,
      device.id,
      device.equipmentType,
      device.label,
      device.createdAt,
      device.updatedAt,
      device.version,
      device.authorId,
      JSON.stringify(device.conflicts),
    ],
  );
}

/** Deletes a device that has no photos. Its answers and flags are deleted by cascade. */
export async function deleteDeviceRow(client, installId, deviceId) {
  await client.query('DELETE FROM devices WHERE install_id = $1 AND id = $2', [
    installId,
    deviceId,
  ]);
}
