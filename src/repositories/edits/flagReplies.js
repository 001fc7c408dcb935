import { findQuestionError } from '@domain/question.js';

import { getEvidenceTime } from '../storage/evidenceTime.js';
import { getEditChanges, getRecordRemovals, RECORD_IDS } from '../storage/records.js';
import { assertInstallEditable, assertWriteAllowed } from './guards.js';
import { getSyncedChanges } from './outbox.js';
import { handleQuestionResponse } from './questions.js';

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

/** A reply whose flag a restore has lost became a question, unless it is another account's. */
export function handleFlagReplyResponse(context, response) {
  const { tables, item, record } = context;
  if (response.question) return handleQuestionResponse(context, response);
  if (response.error) return { changes: getRecordRemovals(tables, item.installId, [record]) };
  return { changes: getSyncedChanges(context, { revision: response.revision }) };
}
