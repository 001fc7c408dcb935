import { ACTIVE_STATUSES } from '../../../domain/install-status.js';
import {
  matchesSearch,
  selectPage,
  toSearchPattern,
} from '../../infrastructure/database/pagination.js';
import { AppError } from '../../infrastructure/errors.js';

const ACCOUNT_COLUMNS = `id, email, display_name AS "displayName", role, firm, is_active AS "isActive",
  password_hash IS NOT NULL AS "hasPassword", created_at AS "createdAt",
  (SELECT expires_at FROM account_links WHERE account_id = accounts.id AND expires_at > now())
    AS "linkExpiresAt"`;

export function listAccounts(client, { search, ...position }) {
  return selectPage(
    client,
    {
      columns: ACCOUNT_COLUMNS,
      from: 'accounts',
      where: `$1::text IS NULL OR ${['display_name', 'email', 'firm'].map((column) => matchesSearch(column)).join(' OR ')}`,
      values: [toSearchPattern(search)],
      sortKeys: ['display_name', 'id'],
    },
    position,
  );
}

export async function findAccount(client, accountId) {
  const { rows } = await client.query(
    `SELECT ${ACCOUNT_COLUMNS},
       (SELECT count(*) FROM installs
        WHERE technician_id = $1 AND status = ANY ($2) AND cancelled_at IS NULL) AS "unfinishedInstallCount"
     FROM accounts WHERE id = $1`,
    [accountId, ACTIVE_STATUSES],
  );
  return rows[0] ?? null;
}

/** Lists the accounts that an install can be assigned to, invited ones included. */
export async function listActiveTechnicians(client) {
  const { rows } = await client.query(
    `SELECT id, display_name AS "displayName", email, firm FROM accounts
     WHERE role = 'technician' AND is_active ORDER BY display_name, id`,
  );
  return rows;
}

/**
 * Returns the display name of each id that is not null.
 * @throws {AppError} technician_unavailable, unless each is an active technician's
 */
export async function getTechnicianNames(client, technicianIds) {
  const ids = new Set(technicianIds.filter(Boolean));
  const { rows } = await client.query(
    `SELECT id, display_name FROM accounts WHERE id = ANY ($1) AND role = 'technician' AND is_active`,
    [[...ids]],
  );
  if (rows.length < ids.size) throw new AppError('technician_unavailable');
  return new Map(rows.map((row) => [row.id, row.display_name]));
}

/** Lists every technician, deactivated ones included, for a list's filter. */
export async function listTechnicians(client) {
  const { rows } = await client.query(
    `SELECT id, display_name AS "displayName", firm FROM accounts
     WHERE role = 'technician' OR EXISTS (SELECT FROM installs WHERE technician_id = accounts.id)
     ORDER BY display_name, id`,
  );
  return rows;
}

export async function listFirms(client, excludedAccountId = null) {
  const { rows } = await client.query(
    'SELECT DISTINCT firm FROM accounts WHERE firm IS NOT NULL AND id IS DISTINCT FROM $1 ORDER BY firm',
    [excludedAccountId],
  );
  return rows.map(({ firm }) => firm);
}
