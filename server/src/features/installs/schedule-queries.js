import { IS_ACTIVE } from './filters.js';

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

/** Lists those of `installIds` whose site has another install that is active, or is one of them. */
export async function listIdsSharingSite(client, installIds) {
  const { rows } = await client.query(
    `SELECT id FROM installs AS restored
     WHERE id = ANY ($1) AND EXISTS (
       SELECT FROM installs
       WHERE site_id = restored.site_id AND id <> restored.id AND (id = ANY ($1) OR ${IS_ACTIVE}))`,
    [installIds],
  );
  return rows.map(({ id }) => id);
}

export async function findFollowUpId(client, installId) {
  const { rows } = await client.query('SELECT id FROM installs WHERE follow_up_of_id = $1', [
    installId,
  ]);
  return rows[0]?.id ?? null;
}
