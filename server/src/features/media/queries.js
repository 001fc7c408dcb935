import { selectDeviceStates } from '../devices/queries.js';

export async function findMedia(client, installId, mediaId) {
  const { rows } = await client.query(
    `SELECT id, kind, file_name AS "fileName", content_type AS "contentType",
       device_id AS "deviceId", step_id AS "stepId", manager_name AS "managerName",
       owner_id AS "ownerId"
     FROM media WHERE install_id = $1 AND id = $2`,
    [installId, mediaId],
  );
  return rows[0] ?? null;
}

/** Inserts a photo, an attachment or a signature. */
export async function insertMedia(client, media) {
  await client.query({
    name: 'insert-media',
    text: `INSERT INTO media (install_id, id, kind, file_name, content_type, bytes, captured_at,
             device_id, step_id, manager_name, read_back, author_id, owner_id, time_zone, checksum)
           VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)`,
    values: [
      media.installId,
      media.id,
      media.kind,
      media.fileName,
      media.contentType,
      media.bytes,
      media.capturedAt,
      media.deviceId,
      media.stepId,
      media.managerName,
      media.readBack && JSON.stringify(media.readBack),
      media.authorId,
      media.ownerId,
      media.timeZone,
      media.checksum,
    ],
  });
}

/** Reads, in one statement, the stored state of an upload's id and device, and its step's photo count. */
export async function getPhotoUploadState(client, { installId, id, deviceId, stepId }) {
  const { rows } = await client.query({
    name: 'get-photo-upload-state',
    text: `SELECT
             (SELECT kind FROM media WHERE install_id = $1 AND id = $2) AS "storedKind",
             EXISTS (SELECT FROM tombstones WHERE install_id = $1 AND record_id = $2) AS "isDeleted",
             (SELECT count(*) FROM media WHERE install_id = $1 AND device_id = $3 AND step_id = $4)
               AS "stepPhotoCount",
             (SELECT to_json(state) FROM (${selectDeviceStates('ARRAY[$3]')}) state) AS device`,
    values: [installId, id, deviceId, stepId],
  });
  return rows[0];
}

export async function deleteMediaRow(client, installId, mediaId) {
  await client.query('DELETE FROM media WHERE install_id = $1 AND id = $2', [installId, mediaId]);
}

/** Returns the file names that are no longer referenced. */
export async function deleteDevicePhotos(client, installId, deviceId) {
  const { rows } = await client.query(
    'DELETE FROM media WHERE install_id = $1 AND device_id = $2 RETURNING file_name AS "fileName"',
    [installId, deviceId],
  );
  return rows.map(({ fileName }) => fileName);
}

/** Returns the ids that have neither arrived nor been deleted. */
export async function listMissingMediaIds(client, installId, mediaIds) {
  const { rows } = await client.query(
    `SELECT unnest($2::uuid[]) AS id
     EXCEPT SELECT id FROM media WHERE install_id = $1
     EXCEPT SELECT record_id FROM tombstones WHERE install_id = $1`,
    [installId, mediaIds],
  );
  return rows.map(({ id }) => id);
}

export async function hasAnyMedia(client) {
  const { rowCount } = await client.query('SELECT FROM media LIMIT 1');
  return rowCount > 0;
}

export async function listUnreferencedFileNames(client, fileNames) {
  const { rows } = await client.query(
    `SELECT name FROM unnest($1::uuid[]) AS name
     WHERE NOT EXISTS (SELECT FROM media WHERE file_name = name)`,
    [fileNames],
  );
  return rows.map(({ name }) => name);
}

/**
 * Lists the ids of the attachments that no incident, question or message shows: their owner never
 * arrived, or was removed by a phone that had not seen them. A resumed early departure keeps its own.
 * A draft's photo uploads before its owner, so one with no owner is listed only once the install
 * has been submitted after it, approved or cancelled.
 */
export async function listUnownedAttachmentIds(client, installId) {
  const { rows } = await client.query(
    `SELECT media.id FROM media JOIN installs ON installs.id = media.install_id
     WHERE install_id = $1 AND kind = 'attachment' AND (
       media.created_at <= submitted_at OR status = 'approved' OR cancelled_at IS NOT NULL
       OR owner_id IN (SELECT id FROM incidents WHERE install_id = $1)
     ) AND owner_id NOT IN (
       SELECT id FROM incidents
       WHERE install_id = $1 AND (withdrawn_at IS NULL OR kind = 'early_departure')
       UNION ALL SELECT id FROM questions WHERE install_id = $1
       UNION ALL SELECT id FROM messages WHERE install_id = $1)`,
    [installId],
  );
  return rows.map(({ id }) => id);
}
