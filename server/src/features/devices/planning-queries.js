/** @returns {Promise<Map<string, { label: string }[]>>} an install with no device has no entry */
export async function getDeviceLabelsByInstallId(client, installIds) {
  const { rows } = await client.query(
    `SELECT install_id AS "installId", json_agg(json_build_object('label', label)) AS devices
     FROM devices WHERE install_id = ANY ($1) AND removed_at IS NULL GROUP BY install_id`,
    [installIds],
  );
  return new Map(rows.map(({ installId, devices }) => [installId, devices]));
}

/** @param {{ installId: string, deviceId: string, label: string }[]} changes */
export async function updatePlannedLabels(client, changes) {
  await client.query(
    `UPDATE devices SET label = change.label, updated_at = now()
     FROM json_to_recordset($1) AS change ("installId" uuid, "deviceId" uuid, label text)
     WHERE install_id = "installId" AND id = "deviceId"`,
    [JSON.stringify(changes)],
  );
}

/**
 * Inserts the devices that the office planned. Devices are listed by `created_at`, so those of one
 * install are dated a millisecond apart, the last one now.
 * @param {{ id: string, devices: { id?: string, equipmentType: string, label: string }[] }[]} installs
 */
export async function insertPlannedDevices(client, installs) {
  const rows = installs.flatMap(({ id: installId, devices }) =>
    devices.map((device, index) => ({ ...device, installId, ageMs: devices.length - 1 - index })),
  );
  await client.query(
    `INSERT INTO devices (install_id, id, equipment_type, label, origin, created_at)
     SELECT "installId", coalesce(id, gen_random_uuid()), "equipmentType", label, 'office',
       now() - "ageMs" * interval '1 millisecond'
     FROM json_to_recordset($1) AS device (
       "installId" uuid, id uuid, "equipmentType" text, label text, "ageMs" integer)`,
    [JSON.stringify(rows)],
  );
}

/**
 * @param {{ installId: string, deviceId: string, reason: string }[]} removals
 * @returns {Promise<object[]>} the removals whose device was present, each with its `label`
 */
export async function markDevicesRemoved(client, removals) {
  const { rows } = await client.query(
    `UPDATE devices SET removed_at = now(), removal_reason = reason
     FROM json_to_recordset($1) AS removal ("installId" uuid, "deviceId" uuid, reason text)
     WHERE install_id = "installId" AND id = "deviceId" AND removed_at IS NULL
     RETURNING removal.*, label`,
    [JSON.stringify(removals)],
  );
  return rows;
}
