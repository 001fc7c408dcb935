import { selectDeviceStates } from '../devices/queries.js';
import { ANSWER_JSON } from '../installs/bundle.js';

/** Writes the items in one statement. No two of them may have the same device and step. */
export async function upsertAnswers(client, installId, items) {
  await client.query({
    name: 'upsert-answers',
    text: `INSERT INTO answers (install_id, device_id, step_id, value, updated_at, version,
             author_id, conflicts)
           SELECT $1, item.* FROM json_to_recordset($2) AS item (
             "deviceId" uuid, "stepId" text, value json, "updatedAt" timestamptz, version json,
             "authorId" uuid, conflicts json)
           ON CONFLICT (install_id, device_id, step_id) DO UPDATE
             SET value = excluded.value, updated_at = excluded.updated_at,
               version = excluded.version, author_id = excluded.author_id,
               conflicts = excluded.conflicts`,
    values: [installId, JSON.stringify(items)],
  });
}

/** Lists the `DeviceState` of each known device, with its `answers` as the API's Answers. */
export async function listDevicesWithAnswers(client, installId, deviceIds) {
  const { rows } = await client.query({
    name: 'list-devices-with-answers',
    text: `SELECT state.*, (
             SELECT coalesce(json_agg(${ANSWER_JSON}), '[]')
             FROM answers a WHERE a.install_id = $1 AND a.device_id = state.id) AS answers
           FROM (${selectDeviceStates('$2')}) state`,
    values: [installId, deviceIds],
  });
  return rows;
}
