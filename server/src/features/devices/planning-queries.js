/** @returns {Promise<{ label: string }[]>} */
export async function listDeviceLabels(client, installId) {
  const { rows } = await client.query(
    'SELECT label FROM devices WHERE install_id = $1 AND removed_at IS NULL',
    [installId],
  );
  return rows;
}

export async function updatePlannedLabel(client, { installId, deviceId, label }) {
  await client.query(
    'UPDATE devices SET label = $3, updated_at = now() WHERE install_id = $1 AND id = $2',
    [installId, deviceId, label],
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

/** @returns {Promise<{ label: string } | null>} `null` when the install has no such device */
export async function markDeviceRemoved(client, { installId, deviceId, reason }) {
  const { rows } = await client.query(
    `UPDATE devices SET removed_at = now(), removal_reason = $3
     WHERE install_id = $1 AND id = $2 AND removed_at IS NULL
     RETURNING label`,
    [installId, deviceId, reason],
  );
  return rows[0] ?? null;
}
