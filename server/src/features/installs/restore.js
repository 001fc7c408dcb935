import { getDatabaseIdentity, getTimelineId } from '../../infrastructure/database/identity.js';
import { withTransaction } from '../../infrastructure/database/transaction.js';

/**
 * Raises every revision at the first start on a restored or upgraded database, because the 1.0.0 app
 * ignores a revision that is lower than one it has seen. The new revision is the current time in
 * microseconds. That rises faster than an install changes, so it exceeds every earlier revision,
 * also one from after another restore of the same dump.
 */
export function raiseRevisionsAfterRestore(pool) {
  return withTransaction(pool, async (client) => {
    const identity = `${await getDatabaseIdentity(client)}/${await getTimelineId(client)}`;
    const { rowCount } = await client.query(
      'UPDATE last_database SET identity = $1, recorded_at = now() WHERE identity <> $1',
      [identity],
    );
    if (rowCount === 0) return;
    await client.query(
      'UPDATE installs SET revision = greatest(revision + 1, extract(epoch FROM now()) * 1000000)',
    );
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
