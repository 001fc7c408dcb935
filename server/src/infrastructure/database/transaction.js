/**
 * Runs `callback` in a transaction, and resolves with its result only after the commit.
 * @template T
 * @param {import('pg').Pool} pool
 * @param {(client: import('pg').PoolClient) => Promise<T>} callback
 * @returns {Promise<T>}
 */
export async function withTransaction(pool, callback) {
  const client = await pool.connect();
  let rollbackError;
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch((cause) => {
      rollbackError = cause;
    });
    throw error;
  } finally {
    // With an error, the pool discards the connection instead of reusing it.
    client.release(rollbackError);
  }
}

/** Like `withTransaction`, and every statement of `callback` reads the same snapshot. */
export function withSnapshot(pool, callback) {
  return withTransaction(pool, async (client) => {
    await client.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ');
    return callback(client);
  });
}

/** Waits for the lock with this name, across all instances, and holds it until the transaction ends. */
export async function acquireAdvisoryLock(client, name) {
  await client.query('SELECT pg_advisory_xact_lock(hashtext($1))', [name]);
}
