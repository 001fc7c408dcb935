import { getMediaKey } from '../../domain/media-key.js';

export async function findMedia(client, installId, mediaId) {
  const { rows } = await client.query(
    `SELECT id, kind, file_name AS "fileName", content_type AS "contentType",
       device_id AS "deviceId", step_id AS "stepId"
     FROM media WHERE install_id = $1 AND id = $2`,
    [installId, mediaId],
  );
  return rows[0] ?? null;
}

/** Inserts a photo or a signature, and returns its remote key. */
export async function insertMedia(client, media) {
  await client.query({
    name: 'insert-media',
    text: `INSERT INTO media (install_id, id, kind, file_name, content_type, bytes, captured_at,
             device_id, step_id, manager_name, read_back)
           VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)`,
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
    ],
  });
  return getMediaKey(media.installId, media.id);
}
