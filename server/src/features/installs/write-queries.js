/** Records an outbox item's id. Returns false if it was recorded before. */
export async function insertIdempotencyKey(client, installId, itemId) {
  const { rowCount } = await client.query({
    name: 'insert-idempotency-key',
    text: `INSERT INTO idempotency_keys (install_id, item_id) VALUES ($1, $2)
           ON CONFLICT DO NOTHING`,
    values: [installId, itemId],
  });
  return rowCount === 1;
}

/** Records one key for each of `installIds`. Returns the ids of those that did not have it yet. */
export async function insertIdempotencyKeys(client, installIds, itemId) {
  const { rows } = await client.query(
    `INSERT INTO idempotency_keys (install_id, item_id) SELECT unnest($1::uuid[]), $2::uuid
     ON CONFLICT DO NOTHING RETURNING install_id AS "installId"`,
    [installIds, itemId],
  );
  return new Set(rows.map(({ installId }) => installId));
}

export async function deleteIdempotencyKey(client, installId, itemId) {
  await client.query('DELETE FROM idempotency_keys WHERE install_id = $1 AND item_id = $2', [
    installId,
    itemId,
  ]);
}

export async function insertTombstone(client, installId, recordId, { isDevice = false } = {}) {
  await client.query(
    `INSERT INTO tombstones (install_id, record_id, is_device) VALUES ($1, $2, $3)
     ON CONFLICT (install_id, record_id) DO UPDATE SET is_device = tombstones.is_device OR $3`,
    [installId, recordId, isDevice],
  );
}

export async function hasTombstone(client, installId, recordId) {
  const { rowCount } = await client.query(
    'SELECT FROM tombstones WHERE install_id = $1 AND record_id = $2',
    [installId, recordId],
  );
  return rowCount === 1;
}
