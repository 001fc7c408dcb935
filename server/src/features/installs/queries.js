const APPROVED_INSTALL_LISTING_DAYS = 30;

const INSTALL_COLUMNS = `id, site_id AS "siteId", technician_id AS "technicianId",
  former_technician_ids AS "formerTechnicianIds", scheduled_date AS "scheduledDate", status,
  template_version AS "templateVersion", revision, review_comment AS "reviewComment",
  signature_updated_at AS "signatureUpdatedAt"`;

/** SQL for the API's Install, given `installs i`. */
export const INSTALL_JSON = `json_build_object(
  'id', i.id, 'siteId', i.site_id, 'technicianId', i.technician_id,
  'scheduledDate', i.scheduled_date, 'status', i.status, 'templateVersion', i.template_version,
  'reviewComment', i.review_comment, 'reviewedAt', format_instant(i.reviewed_at),
  'revision', i.revision,
  'site', (
    SELECT json_build_object('id', s.id, 'name', s.name, 'addressLine', s.address_line,
      'city', s.city, 'contactName', s.contact_name, 'contactPhone', s.contact_phone,
      'accessNotes', s.access_notes)
    FROM sites s WHERE s.id = i.site_id),
  'deviceCount', (SELECT count(*) FROM devices WHERE install_id = i.id AND removed_at IS NULL),
  'flagCount', (
    SELECT count(*) FROM flags f
    JOIN devices d ON d.install_id = f.install_id AND d.id = f.device_id AND d.removed_at IS NULL
    WHERE f.install_id = i.id AND f.kind = 'return' AND f.closed_at IS NULL))`;

export async function findInstall(client, installId) {
  const { rows } = await client.query({
    name: 'find-install',
    text: `SELECT ${INSTALL_COLUMNS} FROM installs WHERE id = $1`,
    values: [installId],
  });
  return rows[0] ?? null;
}

/**
 * Returns the install, or null, and locks it until the transaction ends. Every write to an install
 * or its records takes this lock first, so writes to one install run one at a time.
 */
export async function lockInstall(client, installId) {
  const { rows } = await client.query({
    name: 'lock-install',
    text: `SELECT ${INSTALL_COLUMNS} FROM installs WHERE id = $1 FOR NO KEY UPDATE`,
    values: [installId],
  });
  return rows[0] ?? null;
}

/** Call after any change to what the bundle holds. Returns the new revision. */
export async function incrementRevision(client, installId) {
  const { rows } = await client.query(
    'UPDATE installs SET revision = revision + 1 WHERE id = $1 RETURNING revision',
    [installId],
  );
  return rows[0].revision;
}

/** Lists the technician's installs. An approved one leaves the list some days after its review. */
export async function listAssignedInstalls(client, technicianId) {
  const { rows } = await client.query(
    `SELECT ${INSTALL_JSON} AS install
     FROM installs i
     WHERE i.technician_id = $1
       AND (i.status IN ('assigned', 'in_progress', 'submitted', 'returned')
         OR i.status = 'approved' AND i.reviewed_at > now() - make_interval(days => $2))
     ORDER BY i.scheduled_date, i.id`,
    [technicianId, APPROVED_INSTALL_LISTING_DAYS],
  );
  return rows.map(({ install }) => install);
}

/** Records a pull, to the minute, so that most pulls write nothing. */
export async function updateLastContact(client, installId) {
  await client.query(
    `UPDATE installs SET last_contact_at = now()
     WHERE id = $1 AND (last_contact_at IS NULL OR last_contact_at < now() - interval '1 minute')`,
    [installId],
  );
}

/** Increments the revision, records the contact, and starts an install that is only assigned. */
export async function markInstallEdited(client, installId) {
  const { rows } = await client.query({
    name: 'mark-install-edited',
    text: `UPDATE installs
           SET revision = revision + 1, last_contact_at = now(),
             status = CASE status WHEN 'assigned' THEN 'in_progress' ELSE status END
           WHERE id = $1
           RETURNING revision`,
    values: [installId],
  });
  return rows[0].revision;
}

export async function listOpenFlags(client, installId) {
  const { rows } = await client.query(
    `SELECT device_id AS "deviceId", step_id AS "stepId", kind
     FROM flags WHERE install_id = $1 AND closed_at IS NULL`,
    [installId],
  );
  return rows;
}

/** Moves the install to review and closes its flags. */
export async function markInstallSubmitted(client, installId) {
  await client.query(
    `WITH closed_flags AS (
       UPDATE flags SET closed_at = now() WHERE install_id = $1 AND closed_at IS NULL)
     UPDATE installs SET status = 'submitted', submitted_at = now(), review_comment = NULL
     WHERE id = $1`,
    [installId],
  );
}
