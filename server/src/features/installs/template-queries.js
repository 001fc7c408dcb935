import { INSTALL_STATUS } from '../../../domain/install-status.js';

/** SQL for whether every device of `installs i` has one of the equipment types in an array. */
function hasOnlyTypes(equipmentTypes) {
  return `NOT EXISTS (SELECT FROM devices d
    WHERE d.install_id = i.id AND d.removed_at IS NULL AND d.equipment_type <> ALL (${equipmentTypes}))`;
}

/**
 * Counts the installs that have not started, by whether a move to `equipmentTypes` includes them.
 * Cancelled installs count only in `cancelledCount`, and only if the move includes them.
 */
export async function countUnstartedInstalls(client, equipmentTypes) {
  const { rows } = await client.query(
    `SELECT count(*) FILTER (WHERE NOT is_cancelled AND is_surveyed AND NOT is_pinned) AS "movableCount",
       count(*) FILTER (WHERE is_cancelled AND is_surveyed AND NOT is_pinned) AS "cancelledCount",
       count(*) FILTER (WHERE NOT is_cancelled AND is_surveyed AND is_pinned) AS "pinnedCount",
       count(*) FILTER (WHERE NOT is_cancelled AND NOT is_surveyed) AS "unsurveyedCount"
     FROM (
       SELECT cancelled_at IS NOT NULL AS is_cancelled, is_template_pinned AS is_pinned,
         ${hasOnlyTypes('$2::text[]')} AS is_surveyed
       FROM installs i WHERE status = $1) unstarted`,
    [INSTALL_STATUS.ASSIGNED, equipmentTypes],
  );
  return rows[0];
}

/**
 * Moves the unpinned installs that have not started, and whose devices it covers, to a template
 * version. A cancelled install moves too, because its cancellation can be undone.
 */
export async function moveUnstartedInstalls(client, { version, equipmentTypes }) {
  const { rows } = await client.query(
    `UPDATE installs
     SET template_version = $2, revision = revision + 1,
       former_template_versions = former_template_versions || template_version
     WHERE id IN (
       SELECT id FROM installs i
       WHERE status = $1 AND template_version < $2 AND NOT is_template_pinned
         AND ${hasOnlyTypes('$3::text[]')}
       ORDER BY id FOR NO KEY UPDATE)
     RETURNING id, technician_id AS "technicianId", cancelled_at AS "cancelledAt"`,
    [INSTALL_STATUS.ASSIGNED, version, equipmentTypes],
  );
  return rows;
}

/** Excludes the install from every later move. */
export async function pinTemplateVersion(client, installId) {
  await client.query(
    'UPDATE installs SET is_template_pinned = true WHERE id = $1 AND NOT is_template_pinned',
    [installId],
  );
}

/**
 * Returns a locked install to a template version that it had, unless that version has no survey for
 * one of its devices.
 * @returns {Promise<{ templateVersion: number, revision: number } | null>} the changed fields
 */
export async function restoreTemplateVersion(client, installId, version) {
  const surveyedTypes = `ARRAY(SELECT json_array_elements(steps) ->> 'equipmentType'
    FROM template_versions WHERE version = $2)`;
  const { rows } = await client.query(
    `UPDATE installs i
     SET template_version = $2, revision = revision + 1,
       former_template_versions = former_template_versions || template_version
     WHERE id = $1 AND $2 = ANY (former_template_versions) AND ${hasOnlyTypes(surveyedTypes)}
     RETURNING template_version AS "templateVersion", revision`,
    [installId, version],
  );
  return rows[0] ?? null;
}
