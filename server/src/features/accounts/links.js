import { withTransaction } from '../../infrastructure/database/transaction.js';
import { AppError, requireRecord } from '../../infrastructure/errors.js';
import { publishAccessRevoked } from '../../infrastructure/events/publish.js';
import { recordAccountEvent } from './audit.js';
import { deleteLink, lockUsableLink, upsertLink } from './link-queries.js';
import { findAccount } from './list-queries.js';
import { hashPassword } from './passwords.js';
import { revokeAccountSessions, updatePasswordHash } from './queries.js';
import { createSecret, hashSecret } from './secrets.js';
import { recordPasswordReset } from './sign-in-limits.js';

const LINK_LIFETIME_HOURS = { invitation: 7 * 24, password_reset: 24 };

/** Replaces the account's earlier link. Only the hash of the returned token is stored. */
export async function issueLink(client, { account, actorId }) {
  const kind = account.hasPassword ? 'password_reset' : 'invitation';
  const token = createSecret();
  await upsertLink(client, {
    tokenHash: hashSecret(token),
    accountId: account.id,
    kind,
    actorId,
    lifetimeHours: LINK_LIFETIME_HOURS[kind],
  });
  await recordAccountEvent(client, { type: `${kind}_created`, actorId, account });
  return { accountId: account.id, token };
}

/** Returns the address of an invitation or a password reset. */
export function getLinkUrl({ publicUrl }, token) {
  return `${publicUrl}/office/set-password?token=${token}`;
}

/**
 * Creates a password reset link, or a new invitation for an account that has no password yet. The
 * current password works until the link is used, so losing the link does not lock the account.
 * @returns {Promise<{ accountId: string, token: string }>}
 */
export function createPasswordLink({ pool }, { accountId, actorId }) {
  return withTransaction(pool, async (client) => {
    const account = requireRecord(await findAccount(client, accountId));
    if (!account.isActive) throw new AppError('account_inactive');
    return issueLink(client, { account, actorId });
  });
}

/** @throws {AppError} link_expired */
export async function getPasswordLink(client, token) {
  const link = await lockUsableLink(client, hashSecret(token));
  if (!link) throw new AppError('link_expired');
  return link;
}

/** Consumes a link, and ends the account's sessions. Returns the link. */
export async function setPasswordByLink(context, { token, password }) {
  const link = await withTransaction(context.pool, async (client) => {
    const usedLink = await getPasswordLink(client, token);
    const account = { id: usedLink.accountId, email: usedLink.email };
    await deleteLink(client, account.id);
    await updatePasswordHash(client, account.id, await hashPassword(password));
    await revokeAccountSessions(client, account.id);
    await recordAccountEvent(client, { type: 'password_set', actorId: account.id, account });
    return usedLink;
  });
  await recordPasswordReset(context.pool, link.email);
  publishAccessRevoked(context, link.accountId);
  return link;
}
