import { isDeepStrictEqual } from 'node:util';
import { isSerialChange, NOT_COMMISSIONED } from '../../../domain/commissioning.js';
import { findDeviceStep } from '../../../domain/steps.js';
import { listEdits } from '../../../domain/versions.js';
import { AppError } from '../../infrastructure/errors.js';
import { recordDeviceChanges } from '../change-feed/recording-queries.js';
import { resetCommissioning } from '../devices/commission-queries.js';
import { getDeviceStates } from '../devices/queries.js';
import { getEditingState } from '../installs/access.js';
import { mergeSentEdit, toStoredFields } from '../installs/edits.js';
import { withInstallWrite } from '../installs/write.js';
import { listStoredAnswers, upsertAnswers } from './queries.js';
import { validateAnswerItem } from './validation.js';

const getAnswerKey = ({ deviceId, stepId }) => `${deviceId}:${stepId}`;
const getDeviceIds = (items) => [...new Set(items.map(({ deviceId }) => deviceId))];

function findItemError({ isAssignee }, editingState, device, item) {
  if (!isAssignee && item.value === null) return new AppError('install_reassigned');
  const validate = ({ value }) =>
    validateAnswerItem(editingState, device, {
      deviceId: item.deviceId,
      stepId: item.stepId,
      value,
    });
  return validate(item) ?? item.conflicts?.map(validate).find(Boolean);
}

/**
 * @typedef {object} StepState of one device's step, while a batch is applied
 * @property {object} [storedAnswer] the answer before the batch
 * @property {object} [answer] the answer after the items so far
 * @property {unknown[]} batchValues the values of the step's accepted items
 */

/** @returns {StepState} */
function createStepState(storedAnswer) {
  return { storedAnswer, answer: storedAnswer, batchValues: [] };
}

/** Merges an item into its step's state, unless it returns an error. */
function mergeItem(write, editingState, { item, device, state }) {
  const storedEdits = listEdits(state.answer);
  const edits = mergeSentEdit(write, storedEdits, item, 'value');
  if (edits !== storedEdits) {
    const error = findItemError(write, editingState, device, item);
    if (error) return error;
    const { deviceId, stepId } = item;
    const { value, updatedAt, version, authorId, conflicts } = toStoredFields(edits, 'value');
    state.answer = { deviceId, stepId, value, updatedAt, version, authorId, conflicts };
  }
  state.batchValues.push(item.value);
  return null;
}

/** An item is applied if the step's final answer has its value, or comes from the same batch. */
function getResult({ isAssignee }, { item: { itemId }, state, error }) {
  if (error) return { itemId, outcome: 'refused', error };
  const { answer, batchValues } = state;
  const isApplied =
    !answer || !isAssignee || batchValues.some((value) => isDeepStrictEqual(value, answer.value));
  return isApplied ? { itemId, outcome: 'applied' } : { itemId, outcome: 'superseded', answer };
}

/** @param {StepState} state */
function resetsCommissioning({ storedAnswer, answer }, { steps }, devices) {
  const device = devices.get(answer.deviceId);
  if (device.commissionState === NOT_COMMISSIONED.commissionState) return false;
  const step = findDeviceStep(steps, device, answer.stepId);
  return isSerialChange(step, storedAnswer?.value, answer.value);
}

/** Returns each item's result, the answers to write, and the devices whose serial they change. */
function mergeItems(write, items, { editingState, devices, storedAnswers }) {
  const statesByKey = new Map(
    storedAnswers.map((answer) => [getAnswerKey(answer), createStepState(answer)]),
  );
  const outcomes = items.map((item) => {
    const device = devices.get(item.deviceId);
    if (device?.isDeleted) return { item, state: createStepState() };
    const key = getAnswerKey(item);
    const state = statesByKey.get(key) ?? createStepState();
    statesByKey.set(key, state);
    return { item, state, error: mergeItem(write, editingState, { item, device, state }) };
  });

  const changedStates = [...statesByKey.values()].filter(
    ({ answer, storedAnswer }) => answer !== storedAnswer,
  );
  const resetStates = changedStates.filter((state) =>
    resetsCommissioning(state, editingState, devices),
  );
  return {
    results: outcomes.map((outcome) => getResult(write, outcome)),
    answers: changedStates.map(({ answer }) => answer),
    resetDeviceIds: getDeviceIds(resetStates.map(({ answer }) => answer)),
  };
}

async function applyAnswers(context, write, items) {
  const { client, install } = write;
  const deviceIds = getDeviceIds(items);
  const editingState = await getEditingState(context, client, install);
  const devices = await getDeviceStates(client, install.id, deviceIds);
  const storedAnswers = await listStoredAnswers(client, install.id, deviceIds);
  const stored = { editingState, devices, storedAnswers };
  const { results, answers, resetDeviceIds } = mergeItems(write, items, stored);
  if (answers.length === 0) return results;

  if (resetDeviceIds.length > 0) await resetCommissioning(client, install.id, resetDeviceIds);
  await upsertAnswers(client, install.id, answers);
  const commissionedIds = getDeviceIds(answers).filter((deviceId) => devices.get(deviceId).serial);
  if (commissionedIds.length > 0) await recordDeviceChanges(client, install.id, commissionedIds);
  await write.markEdited();
  return results;
}

/**
 * Saves a batch of answers, with a result for each item. An item of a deleted device is applied
 * without effect, and a rejected item does not affect the others.
 */
export function saveAnswers(context, { accountId, installId, templateVersion }, items) {
  return withInstallWrite(
    context,
    { accountId, installId, templateVersion },
    async (write) => ({ results: await applyAnswers(context, write, items) }),
    { allowFormerAssignee: true },
  );
}
