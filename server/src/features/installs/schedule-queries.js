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

/** @param {{ installId: string, technicianId: string | null }[]} changes */
export async function updateTechnicians(client, changes) {
  await client.query(
    `UPDATE installs SET technician_id = "technicianId", last_contact_at = NULL,
       former_technician_ids =
         array_remove(array_remove(former_technician_ids, "technicianId") || technician_id, NULL),
       assignment_ends = CASE WHEN technician_id IS NULL THEN assignment_ends
         ELSE assignment_ends || jsonb_build_object(technician_id, format_instant(now())) END
     FROM json_to_recordset($1) AS change ("installId" uuid, "technicianId" uuid)
     WHERE id = "installId"`,
    [JSON.stringify(changes)],
  );
}

/** @param {{ installId: string, scheduledDate: string }[]} changes */
export async function updateScheduledDates(client, changes) {
  await client.query(
    `UPDATE installs SET scheduled_date = "scheduledDate"
     FROM json_to_recordset($1) AS change ("installId" uuid, "scheduledDate" date)
     WHERE id = "installId"`,
    [JSON.stringify(changes)],
  );
}

/**
 * Cancels installs. A `reason` of null undoes the cancellation.
 * @param {{ installId: string, reason: string | null }[]} changes
 */
export async function updateCancellations(client, changes) {
  await client.query(
    `UPDATE installs
     SET cancellation_reason = reason, cancelled_at = CASE WHEN reason IS NOT NULL THEN now() END
     FROM json_to_recordset($1) AS change ("installId" uuid, reason text)
     WHERE id = "installId"`,
    [JSON.stringify(changes)],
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
