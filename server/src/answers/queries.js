import { ANSWER_JSON } from '../installs/bundle.js';

/**
 * Writes, in one statement, each item that is newer than the stored answer. No two items may be
 * for the same answer. Returns the number of rows written.
 */
export async function upsertAnswers(client, installId, items) {
  const { rowCount } = await client.query({
    name: 'upsert-answers',
    text: `INSERT INTO answers (install_id, device_id, step_id, value, updated_at, item_id)
           SELECT $1, "deviceId", "stepId", value, "updatedAt", "itemId"
           FROM json_to_recordset($2) AS item (
             "deviceId" uuid, "stepId" text, value json, "updatedAt" timestamptz, "itemId" uuid)
           ON CONFLICT (install_id, device_id, step_id) DO UPDATE
             SET value = excluded.value, updated_at = excluded.updated_at, item_id = excluded.item_id
             WHERE answers.updated_at < excluded.updated_at`,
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
