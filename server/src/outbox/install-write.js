import { recordAuditEvent } from '../audit/queries.js';
import { withTransaction } from '../database/transaction.js';
import { assertAssignee } from '../installs/access.js';
import { lockInstall, markInstallEdited } from '../installs/queries.js';
import { insertIdempotencyKey } from './queries.js';

/**
 * @typedef {object} InstallWrite
 * @property {import('pg').PoolClient} client in the transaction that holds the install's lock
 * @property {object} install as it was before the write
 * @property {boolean} isReplay the item was applied before: do no work, and return the current state
 * @property {() => Promise<void>} markEdited call when the write changes what the bundle holds
 */

/**
 * Runs a technician's write in one transaction: locks the install, authorizes, records the item's
 * id, and calls `applyWrite`. A refusal that `applyWrite` throws rolls the item's id back too.
 * @template T
 * @param {{ accountId: string, installId: string, itemId?: string }} sender `itemId` is omitted
 *   when the written rows record it themselves
 * @param {(write: InstallWrite) => Promise<T>} applyWrite
 * @returns {Promise<T & { revision: number }>}
 */
export function withInstallWrite({ pool }, { accountId, installId, itemId }, applyWrite) {
  return withTransaction(pool, async (client) => {
    const install = await lockInstall(client, installId);
    assertAssignee(install, accountId);
    const isReplay = Boolean(itemId) && !(await insertIdempotencyKey(client, installId, itemId));

    let { revision } = install;
    async function markEdited() {
      revision = await markInstallEdited(client, installId);
      if (install.status === 'assigned') {
        await recordAuditEvent(client, { type: 'started', actorId: accountId, installId });
      }
    }

    const result = await applyWrite({ client, install, isReplay, markEdited });
    return { revision, ...result };
  });
}

/** Returns the `sender` of `withInstallWrite` for an authenticated request. */
export function getSender(request, installId) {
  return { accountId: request.account.id, installId, itemId: request.get('Idempotency-Key') };
}
