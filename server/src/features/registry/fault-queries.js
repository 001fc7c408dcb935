/**
 * Marks a replaced unit, so that it cannot be commissioned. A serial of another type, or one that is
 * bound to another device, was entered by mistake and is left as it is.
 */
export async function markSerialFaulty(client, { serial, equipmentType, reason }) {
  await client.query(
    `UPDATE registry_serials SET faulty_at = now(), fault_reason = $3
     WHERE serial = $1 AND equipment_type = $2 AND NOT EXISTS (SELECT FROM devices WHERE serial = $1)`,
    [serial, equipmentType, reason],
  );
}

/** Returns where the unit was last replaced, or null if that device has been deleted. */
export async function findReplacement(client, serial) {
  const { rows } = await client.query(
    `SELECT incidents.install_id AS "installId", sites.name AS "siteName", incidents.note
     FROM incidents
     JOIN installs ON installs.id = incidents.install_id
     JOIN sites ON sites.id = installs.site_id
     WHERE previous_serial = $1 ORDER BY received_at DESC LIMIT 1`,
    [serial],
  );
  return rows[0] ?? null;
}

/** @returns {Promise<boolean>} false when the serial was not marked as faulty */
export async function unmarkSerialFaulty(client, serial) {
  const { rowCount } = await client.query(
    `UPDATE registry_serials SET faulty_at = NULL, fault_reason = NULL
     WHERE serial = $1 AND faulty_at IS NOT NULL`,
    [serial],
  );
  return rowCount > 0;
}
