import { ANSWER_JSON } from '../installs/bundle.js';

/**
 * Writes, in one statement, each item that is newer than the stored answer. No two items may be
 * for the same answer. Returns the number of rows written. The caller holds the install's lock, so
 * MERGE is safe, and it avoids the extra write that ON CONFLICT makes for each row.
 */
export async function upsertAnswers(client, installId, items) {
  const { rowCount } = await client.query({
    name: 'upsert-answers',
    text: `MERGE INTO answers
           USING json_to_recordset($2) AS item (
             "deviceId" uuid, "stepId" text, value json, "updatedAt" timestamptz, "itemId" uuid)
           ON install_id = $1 AND device_id = "deviceId" AND step_id = "stepId"
           WHEN MATCHED AND updated_at < "updatedAt" THEN
             UPDATE SET value = item.value, updated_at = "updatedAt", item_id = "itemId"
           WHEN NOT MATCHED THEN
             INSERT (install_id, device_id, step_id, value, updated_at, item_id)
             VALUES ($1, "deviceId", "stepId", item.value, "updatedAt", "itemId")`,
    values: [installId, JSON.stringify(items)],
  });
  return rowCount;
}

/** @returns {Promise<{ itemId: string, answer: object }[]>} the devices' answers */
export async function listStoredAnswers(client, installId, deviceIds) {
  const { rows } = await client.query(
    `SELECT a.item_id AS "itemId", ${ANSWER_JSON} AS answer
     FROM answers a WHERE a.install_id = $1 AND a.device_id = ANY ($2)`,
    [installId, deviceIds],
  );
  return rows;
}
