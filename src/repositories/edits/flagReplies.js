import { findQuestionError } from '@domain/question.js';

import { getEvidenceTime } from '../storage/evidenceTime.js';
import { getEditChanges, RECORD_IDS } from '../storage/records.js';
import { assertInstallEditable, assertWriteAllowed } from './guards.js';

/** Answers a reviewer's flag in words. A submit waits for it, so the next review has it. */
export function replyToFlag(account, { installId, flag, text }) {
  return account.database.update((tables) => {
    assertInstallEditable(tables, installId);
    assertWriteAllowed(findQuestionError(text));
    const { id: flagId, deviceId, stepId } = flag;
    const createdAt = getEvidenceTime(tables, account.clock);
    const payload = { id: account.createId(), flagId, stepId, text, createdAt };
    const id = RECORD_IDS.message(payload.id);
    return getEditChanges(account, tables, [
      { id, installId, deviceId, kind: 'flagReply', payload, createdAt },
    ]);
  });
}
