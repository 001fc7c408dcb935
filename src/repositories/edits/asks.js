import { answerQuestion } from '@domain/guide-search/index.js';

import { getGuideIndex } from '../readModels/guideIndex.js';
import { getEvidenceTime } from '../storage/evidenceTime.js';
import { getBundle, putRow, removeRow } from '../storage/tables.js';
import { assertQuestionValid } from './questions.js';

/**
 * @typedef {object} Ask A question to the assistant, stored before anything is sent. It stays on
 *   this phone; an escalation is a question with the same id.
 * @property {string} id
 * @property {string} installId
 * @property {string} deviceId
 * @property {string} stepId
 * @property {string} equipmentType
 * @property {string} text
 * @property {string[]} photoIds
 * @property {import('@domain/conversation.js').Ring[]} rings
 * @property {string} createdAt
 * @property {'phone' | 'server'} source Whose copy of the guide gave `result`.
 * @property {{ answer: string | null, citations: string[], equipmentTypes: string[],
 *   quotes: import('@domain/conversation.js').Quote[], suggestions: string[] }} result
 */

function toResult({ answer, citations, quotes, equipmentTypes, suggestions }) {
  return { answer, citations, quotes, equipmentTypes, suggestions };
}

/** Stores a question with the answer of the guide on this phone. */
export async function saveAsk(account, { photoIds = [], rings = [], ...ask }) {
  assertQuestionValid(ask.text);
  await account.database.update((tables) => {
    const steps = getBundle(tables, ask.installId)?.steps;
    const result = toResult(answerQuestion(getGuideIndex(tables), { ...ask, steps }));
    const createdAt = getEvidenceTime(tables, account.clock);
    return [putRow('asks', { ...ask, photoIds, rings, createdAt, source: 'phone', result })];
  });
}

export function storeServerAnswer(account, ask, response) {
  const row = { ...ask, source: 'server', result: toResult(response) };
  return account.database.update(() => [putRow('asks', row)]);
}

export function deleteAsk(account, { askId }) {
  return account.database.update(({ asks }) =>
    asks[askId] ? [removeRow('asks', asks[askId])] : [],
  );
}
