import { isSerialChange } from '@domain/commissioning.js';
import { removeOtherLabelFields } from '@domain/identifier.js';
import { findDeviceStep } from '@domain/steps.js';
import { listEdits } from '@domain/versions.js';
import { findSaveAnswerError } from '@domain/write-guards.js';

import { getEditingState } from '../readModels/localEvaluation.js';
import { getDeviceView } from '../readModels/localView.js';
import { getEvidenceTime } from '../storage/evidenceTime.js';
import { findRecord, getEditChanges, getNextSequence, RECORD_IDS } from '../storage/records.js';
import { assertWriteAllowed, requireDeviceView } from './guards.js';
import { getSyncedChanges, putFailedAttempt } from './outbox.js';

function isSameValue(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Returns the edit that sets an answer, or null for no change. The caller runs the write guard. */
export function createAnswerEdit(
  account,
  tables,
  { installId, deviceId, step, value: enteredValue },
) {
  const value = removeOtherLabelFields(step, enteredValue);
  const { answers } = getDeviceView(tables, installId, deviceId);
  const stepId = step.id;
  const previous = answers.find((answer) => answer.stepId === stepId);
  const previousValue = previous?.value ?? null;
  if (isSameValue(previousValue, value)) return null;

  const id = RECORD_IDS.answer(deviceId, stepId);
  const updatedAt = getEvidenceTime(tables, account.clock);
  const serialChangeSequence = isSerialChange(step, previousValue, value)
    ? getNextSequence(tables)
    : findRecord(tables, { installId, deviceId }, id)?.serialChangeSequence;
  const payload = { stepId, value, updatedAt };
  return {
    id,
    installId,
    deviceId,
    kind: 'answer',
    payload,
    createdAt: updatedAt,
    seenEdits: listEdits(previous),
    serialChangeSequence,
  };
}

/**
 * Saves an answer, valid or not. A `value` of null deletes it. It replaces the answer's conflicts too.
 * @param {import('../account.js').Account} account
 */
export function saveAnswer(account, { installId, deviceId, stepId, value }) {
  return account.database.update((tables) => {
    const { device } = requireDeviceView(tables, { installId, deviceId });
    const editingState = getEditingState(tables, installId);
    assertWriteAllowed(findSaveAnswerError(editingState, device, { deviceId, stepId, value }));

    const step = findDeviceStep(editingState.steps, device, stepId);
    const edit = createAnswerEdit(account, tables, { installId, deviceId, step, value });
    return edit ? getEditChanges(account, tables, [edit]) : [];
  });
}

export function handleAnswerResponse(context, { revision, outcome, answer, error }) {
  const { item, record } = context;
  if (outcome === 'refused') return { changes: [putFailedAttempt(item, error, true)] };
  if (outcome === 'applied') return { changes: getSyncedChanges(context, { revision }) };

  const { deviceId: _deviceId, ...payload } = answer;
  const { stepId, value } = answer;
  const isOverwritten = record.itemId === item.id && !isSameValue(value, item.payload.value);
  return {
    changes: getSyncedChanges(context, { revision, payload }),
    notice: isOverwritten && { type: 'answer_superseded', stepId },
  };
}
