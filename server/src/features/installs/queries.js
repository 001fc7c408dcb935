import { ACTIVE_STATUSES, INSTALL_STATUS } from '../../../domain/install-status.js';
import { EARLY_DEPARTURE_JSON } from './incident-queries.js';

/** SQL, given a row of `devices`: whether it is neither removed nor marked as not installed. */
export const IS_DEVICE_COUNTED = `removed_at IS NULL AND NOT EXISTS (
  SELECT FROM incidents
  WHERE install_id = devices.install_id AND device_id = devices.id AND kind = 'not_installed'
    AND withdrawn_at IS NULL)`;

const CLOSED_INSTALL_LISTING_DAYS = 30;

const INSTALL_COLUMNS = `id, site_id AS "siteId", technician_id AS "technicianId",
  former_technician_ids AS "formerTechnicianIds", scheduled_date AS "scheduledDate", status,
  template_version AS "templateVersion", revision, review_comment AS "reviewComment",
  submitted_at AS "submittedAt", cancelled_at AS "cancelledAt",
  signature_version AS "signatureVersion", assignment_ends AS "assignmentEnds",
  revision_token AS "revisionToken"`;

/** SQL for the API's Install, given `installs i`. */
export const INSTALL_JSON = `json_build_object(
  'id', i.id, 'siteId', i.site_id, 'technicianId', i.technician_id,
  'scheduledDate', i.scheduled_date, 'status', i.status, 'templateVersion', i.template_version,
  'reviewComment', i.review_comment, 'reviewedAt', format_instant(i.reviewed_at),
  'revision', i.revision, 'revisionToken', i.revision_token,
  'cancellation', CASE WHEN i.cancelled_at IS NOT NULL THEN
    json_build_object('reason', i.cancellation_reason, 'at', format_instant(i.cancelled_at)) END,
  'site', (
    SELECT json_build_object('id', s.id, 'name', s.name, 'addressLine', s.address_line,
      'city', s.city, 'contactName', s.contact_name, 'contactPhone', s.contact_phone,
      'accessNotes', s.access_notes, 'storeNumber', s.store_number, 'state', s.state,
      'postalCode', s.postal_code)
    FROM sites s WHERE s.id = i.site_id),
  'earlyDeparture', ${EARLY_DEPARTURE_JSON},
  'deviceCount', (SELECT count(*) FROM devices WHERE install_id = i.id AND ${IS_DEVICE_COUNTED}),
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

/** Returns the install, or null, and locks it until the transaction ends. */
export async function lockInstall(client, installId) {
  const { rows } = await client.query({
    name: 'lock-install',
    text: `SELECT ${INSTALL_COLUMNS} FROM installs WHERE id = $1 FOR NO KEY UPDATE`,
    values: [installId],
  });
  return rows[0] ?? null;
}

export async function listInstallsByIds(client, installIds) {
  const { rows } = await client.query(
    `SELECT ${INSTALL_COLUMNS} FROM installs WHERE id = ANY ($1)`,
    [installIds],
  );
  return rows;
}

/** Returns and locks the installs in id order, so that two such transactions cannot deadlock. */
export async function lockInstalls(client, installIds) {
  const { rows } = await client.query(
    `SELECT ${INSTALL_COLUMNS} FROM installs WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE`,
    [installIds],
  );
  return rows;
}

export async function incrementRevisions(client, installIds) {
  await client.query('UPDATE installs SET revision = revision + 1 WHERE id = ANY ($1)', [
    installIds,
  ]);
}

/** Call after any change to what the bundle holds. Returns the new revision. */
export async function incrementRevision(client, installId) {
  const { rows } = await client.query({
    name: 'increment-revision',
    text: 'UPDATE installs SET revision = revision + 1 WHERE id = $1 RETURNING revision',
    values: [installId],
  });
  return rows[0].revision;
}

/** Lists the technician's installs. An approved or cancelled one leaves the list after some days. */
export async function listAssignedInstalls(client, technicianId, includeCancelled = false) {
  const { rows } = await client.query(
    `SELECT ${INSTALL_JSON} AS install
     FROM installs i
     WHERE i.technician_id = $1
       AND (i.status = ANY ($2)
         OR i.status = $3 AND i.reviewed_at > now() - make_interval(days => $4))
       AND (i.cancelled_at IS NULL OR $5 AND i.cancelled_at > now() - make_interval(days => $4))
     ORDER BY i.scheduled_date, i.id`,
    [
      technicianId,
      ACTIVE_STATUSES,
      INSTALL_STATUS.APPROVED,
      CLOSED_INSTALL_LISTING_DAYS,
      includeCancelled,
    ],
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

/** Sets the status, records the contact, and returns the new revision. */
export async function markInstallEdited(client, installId, status) {
  const { rows } = await client.query({
    name: 'mark-install-edited',
    text: `UPDATE installs SET status = $2, revision = revision + 1, last_contact_at = now()
           WHERE id = $1 RETURNING revision`,
    values: [installId, status],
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

export async function markInstallSubmitted(client, installId) {
  await client.query(
    'UPDATE installs SET status = $2, submitted_at = now(), review_comment = NULL WHERE id = $1',
    [installId, INSTALL_STATUS.SUBMITTED],
  );
}

export async function markInstallReviewed(client, { installId, decision, comment }) {
  await client.query(
    'UPDATE installs SET status = $2, review_comment = $3, reviewed_at = now() WHERE id = $1',
    [installId, decision, comment],
  );
}

export async function updateSignatureVersion(client, installId, version) {
  await client.query('UPDATE installs SET signature_version = $2 WHERE id = $1', [
    installId,
    version,
  ]);
}
