import { withTransaction } from '../../infrastructure/database/transaction.js';
import { AppError, requireRecord } from '../../infrastructure/errors.js';
import { publishAccessRevoked } from '../../infrastructure/events/publish.js';
import { assertUnchanged } from '../../infrastructure/stale-edits.js';
import { recordAuditEvent } from '../audit/queries.js';
import { normalizeEmail } from './email.js';
import { createFirmResolver } from './firms.js';
import { deleteLink, lockUsableLink, upsertLink } from './link-queries.js';
import { findAccount } from './list-queries.js';
import { hashPassword } from './passwords.js';
import {
  insertAccount,
  lockAccount,
  lockAdminIds,
  revokeAccountSessions,
  updateAccountDetails,
  updateIsActive,
  updatePasswordHash,
  updateRole,
} from './queries.js';
import { createSecret, hashSecret } from './secrets.js';
import { recordPasswordReset } from './sign-in-limits.js';

export const ACCOUNT_LIMITS = Object.freeze({ displayName: 80, firm: 80 });

const LINK_LIFETIME_HOURS = { invitation: 7 * 24, password_reset: 24 };

function recordAccountEvent(client, { type, actorId, account, ...detail }) {
  return recordAuditEvent(client, {
    type,
    actorId,
    detail: { accountId: account.id, email: account.email, ...detail },
  });
}

/**
 * Creates an account that can sign in at once.
 * @param {{ email: string, displayName: string, role: string, password: string, orgId?: string }} fields
 * @throws {AppError} email_taken
 */
export async function createAccount({ pool }, { password, ...fields }) {
  const passwordHash = await hashPassword(password);
  return withTransaction(pool, async (client) => {
    const account = await insertAccount(client, { ...fields, passwordHash });
    await recordAccountEvent(client, { type: 'account_created', account, role: account.role });
    return account;
  });
}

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

async function assertNotLastAdmin(client, accountId) {
  const adminIds = await lockAdminIds(client);
  if (adminIds.length === 1 && adminIds[0] === accountId) throw new AppError('last_admin');
}

/** @returns {Promise<{ accountId: string, token: string }>} */
export function inviteAccount({ pool }, { actorId, firm, ...fields }) {
  return withTransaction(pool, async (client) => {
    const resolveFirm = await createFirmResolver(client);
    const account = await insertAccount(client, { ...fields, firm: resolveFirm(firm) });
    return issueLink(client, { account, actorId });
  });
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

/** Writes an account's name, email and firm in the caller's transaction. Returns whether any changed. */
export async function applyAccountDetails(client, { account, details, actorId }) {
  const changes = Object.keys(details)
    .filter((name) => details[name] !== account[name])
    .map((name) => `${account[name] ?? 'none'} to ${details[name] ?? 'none'}`);
  if (changes.length === 0) return false;

  await updateAccountDetails(client, account.id, details);
  if (details.email !== account.email) await deleteLink(client, account.id);
  const text = `${details.email}: ${changes.join('; ')}`;
  await recordAccountEvent(client, { type: 'account_updated', actorId, account, text });
  return true;
}

/**
 * Corrects an account's name, email and firm. A new email cancels the account's link, which may have
 * been sent to the wrong person.
 * @returns {Promise<boolean>} whether a field changed
 */
export function updateAccount({ pool }, { accountId, actorId, shownValues, ...fields }) {
  return withTransaction(pool, async (client) => {
    await lockAccount(client, accountId);
    const account = requireRecord(await findAccount(client, accountId));
    const resolveFirm = await createFirmResolver(client, accountId);
    const details = {
      ...fields,
      email: normalizeEmail(fields.email),
      firm: resolveFirm(fields.firm),
    };
    assertUnchanged(account, details, shownValues);
    return applyAccountDetails(client, { account, details, actorId });
  });
}

/** @returns {Promise<boolean>} whether the role changed, which ends the account's sessions */
export async function changeRole(context, { accountId, role, actorId, shownValues }) {
  const isChanged = await withTransaction(context.pool, async (client) => {
    await lockAdminIds(client);
    await lockAccount(client, accountId);
    const account = requireRecord(await findAccount(client, accountId));
    assertUnchanged(account, { role }, shownValues);
    if (account.role === role) return false;
    // A link that was sent for one role must not open an account with another.
    await deleteLink(client, accountId);
    await assertNotLastAdmin(client, account.id);
    await updateRole(client, accountId, role);
    await revokeAccountSessions(client, accountId);
    const text = `${account.email}: ${account.role} to ${role}`;
    await recordAccountEvent(client, { type: 'role_changed', actorId, account, text });
    return true;
  });
  if (isChanged) publishAccessRevoked(context, accountId);
  return isChanged;
}

export async function deactivateAccount(context, { accountId, actorId }) {
  await withTransaction(context.pool, async (client) => {
    const account = requireRecord(await findAccount(client, accountId));
    if (!account.isActive) return;
    await deleteLink(client, accountId);
    await assertNotLastAdmin(client, account.id);
    await updateIsActive(client, accountId, false);
    await revokeAccountSessions(client, accountId);
    await recordAccountEvent(client, { type: 'account_deactivated', actorId, account });
  });
  publishAccessRevoked(context, accountId);
}

export function reactivateAccount({ pool }, { accountId, actorId }) {
  return withTransaction(pool, async (client) => {
    const account = requireRecord(await findAccount(client, accountId));
    if (account.isActive) return;
    await updateIsActive(client, accountId, true);
    await recordAccountEvent(client, { type: 'account_reactivated', actorId, account });
  });
}
