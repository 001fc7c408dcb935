import { findAnswerShapeError } from '@domain/answer-shape.js';
import { parseIdentifier } from '@domain/identifier.js';

import { createCodedError } from '../errors.js';
import { requireEditableStep } from './guards.js';
import { findRecord, getEditChanges, getNextTimestamp, RECORD_IDS } from '../storage/records.js';

export function isSameValue(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Retyping a serial in another case, or with separators, does not change it. */
function isSerialChange(step, previousValue, value) {
  const parseSerial = (text) => (text === null ? null : parseIdentifier(text, step.pattern));
  return step.isSerial && parseSerial(previousValue) !== parseSerial(value);
}

/**
 * Saves an answer, valid or not. A `value` of null deletes it.
 * @param {import('../account.js').Account} account
 */
export function saveAnswer(account, { installId, deviceId, stepId, value }) {
  return account.database.update((tables) => {
    const { step, deviceView } = requireEditableStep(tables, { installId, deviceId, stepId });
    const shapeError = findAnswerShapeError(step, value);
    if (shapeError) {
      const message = `value does not fit step ${stepId} of kind ${step.kind}`;
      throw createCodedError(shapeError.code, message, shapeError);
    }

    const previous = deviceView.answers.find((answer) => answer.stepId === stepId);
    const previousValue = previous?.value ?? null;
    if (isSameValue(previousValue, value)) return [];

    const id = RECORD_IDS.answer(deviceId, stepId);
    const updatedAt = getNextTimestamp(tables, account.clock, previous?.updatedAt);
    const serialChangedAt = isSerialChange(step, previousValue, value)
      ? updatedAt
      : findRecord(tables, { installId, deviceId }, id)?.serialChangedAt;
    const payload = { stepId, value, updatedAt };
    return getEditChanges(account, tables, [
      { id, installId, deviceId, kind: 'answer', payload, createdAt: updatedAt, serialChangedAt },
    ]);
  });
}
