import { withTransaction } from '../../infrastructure/database/transaction.js';
import { requireRecord } from '../../infrastructure/errors.js';
import { recordAuditEvent } from '../audit/queries.js';
import { assertAssignee } from './access.js';
import { publishInstallStatus } from './notifications.js';
import { incrementRevision, lockInstall, markInstallEdited } from './queries.js';
import { insertIdempotencyKey } from './write-queries.js';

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
 * @param {{ accountId: string, installId: string, itemId?: string }} requestContext `itemId` is omitted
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

/**
 * Runs one change by the office under the install's lock. The revision and the audit row commit
 * with it, and the technician's phone is notified after the commit.
 * @param {{ installId: string, actorId: string, idempotencyKey?: string }} target a key that was
 *   applied before changes nothing
 * @param {(client: import('pg').PoolClient, install: object) =>
 *   Promise<{ type: string, detail?: object } | null>} applyChange resolves with the audit event,
 *   or with `null` when there was nothing to change
 */
export async function changeInstall(context, { installId, actorId, idempotencyKey }, applyChange) {
  const isChanged = await withTransaction(context.pool, async (client) => {
    const install = requireRecord(await lockInstall(client, installId));
    const isReplay =
      idempotencyKey && !(await insertIdempotencyKey(client, installId, idempotencyKey));
    const event = isReplay ? null : await applyChange(client, install);
    if (!event) return false;
    await incrementRevision(client, installId);
    await recordAuditEvent(client, { ...event, installId, actorId });
    return true;
  });
  if (isChanged) await publishInstallStatus(context, installId);
}
