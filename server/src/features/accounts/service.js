import { withTransaction } from '../../infrastructure/database/transaction.js';
import { AppError, requireRecord } from '../../infrastructure/errors.js';
import { publishAccessRevoked } from '../../infrastructure/events/publish.js';
import { assertUnchanged } from '../../infrastructure/stale-edits.js';
import { recordAccountEvent } from './audit.js';
import { normalizeEmail } from './email.js';
import { createFirmResolver } from './firms.js';
import { deleteLink } from './link-queries.js';
import { issueLink } from './links.js';
import { findAccount } from './list-queries.js';
import { hashPassword } from './passwords.js';
import {
  insertAccount,
  lockAccount,
  lockAdminIds,
  revokeAccountSessions,
  updateAccountDetails,
  updateIsActive,
  updateRole,
} from './queries.js';

export const ACCOUNT_LIMITS = Object.freeze({ displayName: 80, firm: 80 });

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
