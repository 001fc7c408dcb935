import { recordAuditEvent } from '../audit/queries.js';
import { withTransaction } from '../database/transaction.js';
import { hashPassword } from './passwords.js';
import { insertAccount } from './queries.js';

/**
 * Creates an account that can sign in at once.
 * @param {{ email: string, displayName: string, role: string, password: string, orgId?: string }} fields
 * @throws {import('../errors.js').ApiError} email_taken
 */
export async function createAccount({ pool }, { password, ...fields }) {
  const passwordHash = await hashPassword(password);
  return withTransaction(pool, async (client) => {
    const account = await insertAccount(client, { ...fields, passwordHash });
    await recordAuditEvent(client, {
      type: 'account_created',
      detail: { accountId: account.id, email: account.email, role: account.role },
    });
    return account;
  });
}
