import { isDeepStrictEqual } from 'node:util';
import { isSerialChange, NOT_COMMISSIONED } from '../../../domain/commissioning.js';
import { findDeviceStep } from '../../../domain/steps.js';
import { listEdits } from '../../../domain/versions.js';
import { AppError } from '../../infrastructure/errors.js';
import { recordDeviceChanges } from '../change-feed/recording-queries.js';
import { resetCommissioning } from '../devices/commission-queries.js';
import { getEditingState } from '../installs/access.js';
import { mergeSentEdit, toStoredFields } from '../installs/edits.js';
import { withInstallWrite } from '../installs/write.js';
import { listDevicesWithAnswers, upsertAnswers } from './queries.js';
import { validateAnswerItem } from './validation.js';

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

/** Returns the state of a device's step, and adds it to `stepStates` at the step's first item. */
function getStepState({ device, stepStates }, stepId) {
  if (!stepStates.has(stepId)) {
    const storedAnswer = device.answers.find((answer) => answer.stepId === stepId);
    stepStates.set(stepId, createStepState(storedAnswer));
  }
  return stepStates.get(stepId);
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

/** Returns each item's result, and the changed steps of each device that has any. */
function mergeItems(write, editingState, devices, items) {
  const batchesByDeviceId = new Map(
    devices.map((device) => [device.id, { device, stepStates: new Map() }]),
  );
  const outcomes = items.map((item) => {
    const batch = batchesByDeviceId.get(item.deviceId);
    const device = batch?.device;
    if (device?.isDeleted) return { item, state: createStepState() };
    const state = batch ? getStepState(batch, item.stepId) : createStepState();
    return { item, state, error: mergeItem(write, editingState, { item, device, state }) };
  });

  const isChanged = ({ answer, storedAnswer }) => answer !== storedAnswer;
  return {
    results: outcomes.map((outcome) => getResult(write, outcome)),
    changes: [...batchesByDeviceId.values()]
      .map(({ device, stepStates }) => ({
        device,
        changedStates: [...stepStates.values()].filter(isChanged),
      }))
      .filter(({ changedStates }) => changedStates.length > 0),
  };
}

function resetsCommissioning({ steps }, { device, changedStates }) {
  if (device.commissionState === NOT_COMMISSIONED.commissionState) return false;
  return changedStates.some(({ storedAnswer, answer }) =>
    isSerialChange(findDeviceStep(steps, device, answer.stepId), storedAnswer?.value, answer.value),
  );
}

async function applyAnswers(context, write, items) {
  const { client, install } = write;
  const editingState = await getEditingState(context, client, install);
  const deviceIds = [...new Set(items.map(({ deviceId }) => deviceId))];
  const devices = await listDevicesWithAnswers(client, install.id, deviceIds);
  const { results, changes } = mergeItems(write, editingState, devices, items);
  if (changes.length === 0) return results;

  const listChangedIds = (predicate) => changes.filter(predicate).map(({ device }) => device.id);
  const resetIds = listChangedIds((change) => resetsCommissioning(editingState, change));
  if (resetIds.length > 0) await resetCommissioning(client, install.id, resetIds);
  const answers = changes.flatMap(({ changedStates }) => changedStates.map(({ answer }) => answer));
  await upsertAnswers(client, install.id, answers);
  const commissionedIds = listChangedIds(({ device }) => device.serial);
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
