import { getDatabaseIdentity } from '../../infrastructure/database/identity.js';
import { withTransaction } from '../../infrastructure/database/transaction.js';

/** More revisions than an install gets between a backup and its restore. */
const RESTORE_INCREMENT = 1_000_000;

/**
 * Raises every revision at the first start on a restored or upgraded database, because the 1.0.0 app
 * ignores a revision that is lower than one it has seen. The increment also grows by one each second,
 * so that a second restore of the same dump passes the first.
 */
export function raiseRevisionsAfterRestore(pool) {
  return withTransaction(pool, async (client) => {
    const identity = await getDatabaseIdentity(client);
    const { rows } = await client.query(
      `SELECT greatest(0, extract(epoch FROM now() - recorded_at))::integer AS "elapsedSeconds"
       FROM last_database WHERE identity <> $1 FOR UPDATE`,
      [identity],
    );
    if (rows.length === 0) return;
    const increment = RESTORE_INCREMENT + rows[0].elapsedSeconds;
    await client.query('UPDATE installs SET revision = revision + $1', [increment]);
    await client.query('UPDATE last_database SET identity = $1, recorded_at = now()', [identity]);
  });
}

/** Returns the instant of the server's first start on this copy of the database. */
export async function getRestoreTime(client) {
  const { rows } = await client.query({
    name: 'get-restore-time',
    text: 'SELECT format_instant(recorded_at) AS "restoredAt" FROM last_database',
  });
  return rows[0].restoredAt;
}
