import { ACTIVE_STATUSES } from '../../../domain/install-status.js';
import {
  matchesSearch,
  selectPage,
  toSearchPattern,
} from '../../infrastructure/database/pagination.js';

const ACCOUNT_COLUMNS = `id, email, display_name AS "displayName", role, is_active AS "isActive",
  password_hash IS NOT NULL AS "hasPassword", created_at AS "createdAt",
  (SELECT expires_at FROM account_links WHERE account_id = accounts.id AND expires_at > now())
    AS "linkExpiresAt"`;

export function listAccounts(client, { search, ...position }) {
  return selectPage(
    client,
    {
      columns: ACCOUNT_COLUMNS,
      from: 'accounts',
      where: `$1::text IS NULL OR ${matchesSearch('display_name')} OR ${matchesSearch('email')}`,
      values: [toSearchPattern(search)],
      sortKeys: ['display_name', 'id'],
    },
    position,
  );
}

export async function findAccount(client, accountId) {
  const { rows } = await client.query(
    `SELECT ${ACCOUNT_COLUMNS},
       (SELECT count(*) FROM installs WHERE technician_id = $1 AND status = ANY ($2))
         AS "unfinishedInstallCount"
     FROM accounts WHERE id = $1`,
    [accountId, ACTIVE_STATUSES],
  );
  return rows[0] ?? null;
}

/** Lists the accounts that an install can be assigned to, invited ones included. */
export async function listActiveTechnicians(client) {
  const { rows } = await client.query(
    `SELECT id, display_name AS "displayName", email FROM accounts
     WHERE role = 'technician' AND is_active ORDER BY display_name, id`,
  );
  return rows;
}
