/**
 * Both flags are false for an owner that has not arrived yet.
 * @returns {Promise<{ isIncident: boolean, isTeamMessage: boolean, attachmentCount: number }>}
 */
export async function getOwnerState(client, installId, ownerId) {
  const { rows } = await client.query(
    `SELECT EXISTS (SELECT FROM incidents WHERE install_id = $1 AND id = $2) AS "isIncident",
       EXISTS (SELECT FROM messages WHERE install_id = $1 AND id = $2 AND is_from_team)
         AS "isTeamMessage",
       (SELECT count(*) FROM media WHERE install_id = $1 AND owner_id = $2) AS "attachmentCount"`,
    [installId, ownerId],
  );
  return rows[0];
}

/** @returns {Promise<{ id: string, fileName: string }[]>} the deleted rows */
export async function deleteAttachmentRows(client, installId, ownerIds) {
  const { rows } = await client.query(
    `DELETE FROM media WHERE install_id = $1 AND owner_id = ANY ($2)
     RETURNING id, file_name AS "fileName"`,
    [installId, ownerIds],
  );
  return rows;
}
