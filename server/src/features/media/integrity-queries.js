import { ACTIVE_STATUSES } from '../../../domain/install-status.js';

/**
 * @typedef {{ id: string, fileName: string, contentType: string, bytes: number,
 *   checksum: number | null, isDamaged: boolean }} StoredFile
 */

/**
 * Lists the files of an install, or only that of `mediaId`.
 * @returns {Promise<StoredFile[]>}
 */
export async function listStoredFiles(client, installId, mediaId = null) {
  const { rows } = await client.query(
    `SELECT id, file_name AS "fileName", content_type AS "contentType", bytes, checksum,
       is_damaged AS "isDamaged"
     FROM media WHERE install_id = $1 AND ($2::uuid IS NULL OR id = $2)`,
    [installId, mediaId],
  );
  return rows;
}

/** @param {StoredFile[]} files */
export async function updateStoredFiles(client, files) {
  await client.query(
    `UPDATE media SET is_damaged = file."isDamaged", bytes = file.bytes, checksum = file.checksum
     FROM json_to_recordset($1)
       AS file ("fileName" uuid, "isDamaged" boolean, bytes integer, checksum bigint)
     WHERE file_name = file."fileName"`,
    [JSON.stringify(files)],
  );
}

/** Lists the installs whose images a phone may still hold: the active and the recently approved. */
export async function listRepairableInstallIds(client, retentionDays) {
  const { rows } = await client.query(
    `SELECT id FROM installs
     WHERE (status = ANY ($1) OR reviewed_at > now() - make_interval(days => $2))
       AND EXISTS (SELECT FROM media WHERE install_id = installs.id)`,
    [ACTIVE_STATUSES, retentionDays],
  );
  return rows.map(({ id }) => id);
}
