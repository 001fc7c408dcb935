import { LIMITS } from '@domain/limits.js';

import { getEvidenceTime } from '../storage/evidenceTime.js';
import { putResendCounts } from '../storage/installs.js';
import { findRecord, getEditChanges, RECORD_IDS } from '../storage/records.js';

function toQuestionEdit({ id, installId, deviceId, stepId, kind, text, createdAt }, queuedAt) {
  return {
    id: RECORD_IDS.question(id),
    installId,
    deviceId: null,
    kind: 'question',
    payload: { id, deviceId, stepId, kind, text, createdAt },
    createdAt: queuedAt,
  };
}

/**
 * Queues the questions that the server had before the request and no longer lists.
 * @param {object[]} questions the pulled list, newest first
 */
export function resendLostQuestions(account, questions, tablesAtRequest) {
  const listedIds = new Set(questions.map(({ id }) => id));
  const oldestListedAt = questions[LIMITS.listedQuestions - 1]?.createdAt ?? '';
  return account.database.update((tables) => {
    const edits = Object.values(tablesAtRequest.questions)
      .filter(({ id, createdAt }) => !listedIds.has(id) && createdAt > oldestListedAt)
      .map((question) => toQuestionEdit(question, getEvidenceTime(tables, account.clock)))
      .filter(
        (edit) => tables.installs[edit.installId]?.isListed && !findRecord(tables, edit, edit.id),
      );
    if (edits.length === 0) return [];

    const countEdits = (id) => edits.filter(({ installId }) => installId === id).length;
    return [
      ...getEditChanges(account, tables, edits),
      ...[...new Set(edits.map(({ installId }) => installId))].map((id) =>
        putResendCounts(tables.installs[id], { itemCount: countEdits(id) }),
      ),
    ];
  });
}
