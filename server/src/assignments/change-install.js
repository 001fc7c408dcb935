import { recordAuditEvent } from '../audit/queries.js';
import { withTransaction } from '../database/transaction.js';
import { publishInstallStatus } from '../events/publish.js';
import { incrementRevision, lockInstall } from '../installs/queries.js';
import { OfficeError, requireRecord } from '../office-errors.js';
import { insertIdempotencyKey } from '../outbox/queries.js';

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

/**
 * @param {(status: string) => boolean} isAllowed
 * @param {string} action completes the message "…so you can’t"
 */
export function assertStatus({ status }, isAllowed, action) {
  if (!isAllowed(status)) throw new OfficeError('status_conflict', { status, action });
}
