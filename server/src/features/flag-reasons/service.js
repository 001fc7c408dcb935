import { withTransaction } from '../../infrastructure/database/transaction.js';
import { AppError, requireRecord } from '../../infrastructure/errors.js';
import { assertUnchanged } from '../../infrastructure/stale-edits.js';
import { recordAuditEvent } from '../audit/queries.js';
import {
  findFlagReason,
  insertFlagReason,
  markFlagReasonDeleted,
  updateFlagReason,
} from './queries.js';

export const MAX_REASON_LABEL_LENGTH = 40;

/**
 * @typedef {object} FlagReason
 * @property {string} [id] omitted for a new reason
 * @property {string} label what the reviewer picks
 * @property {string} comment what the technician reads
 * @property {string | null} spanishComment
 * @property {'photo' | 'answer' | 'any'} scope the steps that it is offered on
 */

/** @param {FlagReason & { actorId: string, shownValues?: object }} reason */
export async function saveFlagReason({ pool }, { actorId, shownValues, ...reason }) {
  try {
    await withTransaction(pool, async (client) => {
      if (reason.id) {
        assertUnchanged(
          requireRecord(await findFlagReason(client, reason.id)),
          reason,
          shownValues,
        );
        await updateFlagReason(client, reason);
      } else {
        await insertFlagReason(client, reason);
      }
      const detail = { text: reason.label };
      await recordAuditEvent(client, { type: 'flag_reason_saved', actorId, detail });
    });
  } catch (error) {
    throw error.constraint === 'flag_reasons_label_key' ? new AppError('reason_exists') : error;
  }
}

/** Stops offering a reason. The flags that used it keep their text, and are still counted. */
export function deleteFlagReason({ pool }, { reasonId, actorId }) {
  return withTransaction(pool, async (client) => {
    const reason = await markFlagReasonDeleted(client, reasonId);
    if (!reason) return;
    const detail = { text: reason.label };
    await recordAuditEvent(client, { type: 'flag_reason_deleted', actorId, detail });
  });
}
