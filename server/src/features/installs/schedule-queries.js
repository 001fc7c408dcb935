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
