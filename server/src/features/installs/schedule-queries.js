export async function insertInstalls(client, installs, templateVersion) {
  await client.query(
    `INSERT INTO installs (id, site_id, technician_id, scheduled_date, follow_up_of_id,
       template_version)
     SELECT install.*, $2 FROM json_to_recordset($1) AS install (
       id uuid, "siteId" uuid, "technicianId" uuid, "scheduledDate" date,
       "followUpOfId" uuid)`,
    [JSON.stringify(installs), templateVersion],
  );
}

export async function updateTechnician(client, installId, technicianId) {
  await client.query(
    `UPDATE installs SET technician_id = $2, last_contact_at = NULL,
       former_technician_ids = array_remove(array_remove(former_technician_ids, $2) || technician_id, NULL),
       assignment_ends = CASE WHEN technician_id IS NULL THEN assignment_ends
         ELSE assignment_ends || jsonb_build_object(technician_id, format_instant(now())) END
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

/** Cancels the install. A `reason` of null undoes the cancellation. */
export async function updateCancellation(client, installId, reason) {
  await client.query(
    `UPDATE installs
     SET cancellation_reason = $2::text, cancelled_at = CASE WHEN $2 IS NOT NULL THEN now() END
     WHERE id = $1`,
    [installId, reason],
  );
}
