/** Lists the accounts that an install can be assigned to, invited ones included. */
export async function listActiveTechnicians(client) {
  const { rows } = await client.query(
    `SELECT id, display_name AS "displayName", email FROM accounts
     WHERE role = 'technician' AND is_active ORDER BY display_name, id`,
  );
  return rows;
}

export async function findActiveTechnician(client, accountId) {
  const { rows } = await client.query(
    `SELECT id, display_name AS "displayName" FROM accounts
     WHERE id = $1 AND role = 'technician' AND is_active`,
    [accountId],
  );
  return rows[0] ?? null;
}

/** @returns {Promise<string | null>} the install's id, or `null` when no template is published */
export async function insertInstall(client, { id, siteId, technicianId, scheduledDate }) {
  const { rows } = await client.query(
    `INSERT INTO installs (id, site_id, technician_id, scheduled_date, template_version)
     SELECT coalesce($1, gen_random_uuid()), $2, $3, $4, version
     FROM template_versions ORDER BY version DESC LIMIT 1
     RETURNING id`,
    [id, siteId, technicianId, scheduledDate],
  );
  return rows[0]?.id ?? null;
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

export async function updateTechnician(client, installId, technicianId) {
  await client.query(
    `UPDATE installs SET technician_id = $2, last_contact_at = NULL,
       former_technician_ids = array_remove(former_technician_ids, $2) || technician_id
     WHERE id = $1`,
    [installId, technicianId],
  );
}

export async function updateScheduledDate(client, installId, scheduledDate) {
  await client.query('UPDATE installs SET scheduled_date = $2 WHERE id = $1', [
    installId,
    scheduledDate,
  ]);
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
