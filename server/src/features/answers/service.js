import { isDeepStrictEqual } from 'node:util';
import { isSerialChange } from '../../../domain/commissioning.js';
import { findDeviceStep } from '../../../domain/steps.js';
import { listEdits } from '../../../domain/versions.js';
import { AppError } from '../../infrastructure/errors.js';
import { recordDeviceChanges } from '../change-feed/recording.js';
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
  const values = listEdits(item).map(({ value }) => value);
  const errors = values.map((value) =>
    validateAnswerItem(editingState, device, { ...item, value }),
  );
  return errors.find(Boolean);
}

/** An item is applied if the step's final answer has its value, or comes from the same batch. */
function getResult({ isAssignee }, item, { error, answer, batchValues }) {
  const { itemId } = item;
  if (error) return { itemId, outcome: 'refused', error };
  const isApplied =
    !answer || !isAssignee || batchValues.some((value) => isDeepStrictEqual(value, answer.value));
  return isApplied ? { itemId, outcome: 'applied' } : { itemId, outcome: 'superseded', answer };
}

/** Writes the answers, and resets the commissioning of each device whose serial they change. */
async function writeAnswers(write, answers, { steps, devices, storedByKey }) {
  const { client, install } = write;
  const serialChanges = answers.filter((answer) => {
    const step = findDeviceStep(steps, devices.get(answer.deviceId), answer.stepId);
    return isSerialChange(step, storedByKey.get(getAnswerKey(answer))?.value, answer.value);
  });
  if (serialChanges.length > 0) {
    await resetCommissioning(client, install.id, getDeviceIds(serialChanges));
  }
  await upsertAnswers(client, install.id, answers);
  const commissionedIds = getDeviceIds(answers).filter((deviceId) => devices.get(deviceId).serial);
  if (commissionedIds.length > 0) await recordDeviceChanges(client, install.id, commissionedIds);
  await write.markEdited();
}

async function applyAnswers(context, write, items) {
  const { client, install } = write;
  const editingState = await getEditingState(context, client, install);
  const devices = await getDeviceStates(client, install.id, getDeviceIds(items));
  const storedAnswers = await listStoredAnswers(client, install.id, getDeviceIds(items));
  const storedByKey = new Map(storedAnswers.map((answer) => [getAnswerKey(answer), answer]));

  const changedByKey = new Map();
  const valuesByKey = new Map();
  const errors = new Map();
  const getAnswer = (key) => changedByKey.get(key) ?? storedByKey.get(key);
  for (const item of items.filter(({ deviceId }) => !devices.get(deviceId)?.isDeleted)) {
    const { deviceId, stepId } = item;
    const key = getAnswerKey(item);
    const storedEdits = listEdits(getAnswer(key));
    const edits = mergeSentEdit(write, storedEdits, item, 'value');
    const isNew = edits !== storedEdits;
    const error = isNew && findItemError(write, editingState, devices.get(deviceId), item);
    if (error) {
      errors.set(item, error);
      continue;
    }
    valuesByKey.set(key, [...(valuesByKey.get(key) ?? []), item.value]);
    if (isNew) changedByKey.set(key, { deviceId, stepId, ...toStoredFields(edits, 'value') });
  }
  if (changedByKey.size > 0) {
    const { steps } = editingState;
    await writeAnswers(write, [...changedByKey.values()], { steps, devices, storedByKey });
  }

  return items.map((item) => {
    const key = getAnswerKey(item);
    const batchValues = valuesByKey.get(key) ?? [item.value];
    return getResult(write, item, { error: errors.get(item), answer: getAnswer(key), batchValues });
  });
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
