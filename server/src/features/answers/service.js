import { isDeepStrictEqual } from 'node:util';
import { isSerialChange } from '../../../domain/commissioning.js';
import { findDeviceStep } from '../../../domain/steps.js';
import { resetCommissioning } from '../devices/commission-queries.js';
import { getDeviceStates } from '../devices/queries.js';
import { getEditingState } from '../installs/access.js';
import { withInstallWrite } from '../installs/write.js';
import { listStoredAnswers, upsertAnswers } from './queries.js';
import { validateAnswerItem } from './validation.js';

const getAnswerKey = ({ deviceId, stepId }) => `${deviceId}:${stepId}`;
const getDeviceIds = (items) => [...new Set(items.map(({ deviceId }) => deviceId))];

/** Returns whether `item` replaces `answer`, which is undefined when the step has no answer. */
function isNewer(item, answer) {
  return !answer || Date.parse(item.updatedAt) > Date.parse(answer.updatedAt);
}

/** Returns the newest of `answers` for each device and step. Of equal times, the first wins. */
function getNewestByKey(answers) {
  const newestByKey = new Map();
  for (const answer of answers) {
    const key = getAnswerKey(answer);
    if (isNewer(answer, newestByKey.get(key))) newestByKey.set(key, answer);
  }
  return newestByKey;
}

/** An item is applied if the step's final answer is the same value, or comes from the same batch. */
function getResult(item, { finalAnswer, error, batchItemIds }) {
  const { itemId } = item;
  if (isNewer(item, finalAnswer)) {
    return error ? { itemId, outcome: 'refused', error } : { itemId, outcome: 'applied' };
  }
  const { itemId: finalItemId, ...answer } = finalAnswer;
  return batchItemIds.has(finalItemId) || isDeepStrictEqual(answer.value, item.value)
    ? { itemId, outcome: 'applied' }
    : { itemId, outcome: 'superseded', answer };
}

/** Writes the items, and resets the commissioning of each device whose serial they change. */
async function writeAnswers(write, items, { steps, devices, storedByKey }) {
  const { client, install } = write;
  const serialChanges = items.filter((item) => {
    const step = findDeviceStep(steps, devices.get(item.deviceId), item.stepId);
    return isSerialChange(step, storedByKey.get(getAnswerKey(item))?.value, item.value);
  });
  if (serialChanges.length > 0) {
    await resetCommissioning(client, install.id, getDeviceIds(serialChanges));
  }
  await upsertAnswers(client, install.id, items);
  await write.markEdited();
}

/**
 * Saves a batch of answers, with a result for each item. An item of a removed device is applied
 * without effect, and a rejected item does not affect the others.
 */
export function saveAnswers(context, { accountId, installId }, items) {
  return withInstallWrite(context, { accountId, installId }, async (write) => {
    const { client, install } = write;
    const editingState = await getEditingState(context, client, install);
    const devices = await getDeviceStates(client, installId, getDeviceIds(items));
    const liveItems = items.filter((item) => !devices.get(item.deviceId)?.isRemoved);
    const storedAnswers = await listStoredAnswers(client, installId, getDeviceIds(liveItems));

    const errors = new Map(
      liveItems.map((item) => [
        item,
        validateAnswerItem(editingState, devices.get(item.deviceId), item),
      ]),
    );
    const validItems = liveItems.filter((item) => !errors.get(item));
    const finalByKey = getNewestByKey([...storedAnswers, ...validItems]);
    const newItems = validItems.filter((item) => finalByKey.get(getAnswerKey(item)) === item);
    if (newItems.length > 0) {
      const storedByKey = getNewestByKey(storedAnswers);
      await writeAnswers(write, newItems, { steps: editingState.steps, devices, storedByKey });
    }

    const batchItemIds = new Set(items.map(({ itemId }) => itemId));
    const results = items.map((item) =>
      getResult(item, {
        finalAnswer: finalByKey.get(getAnswerKey(item)),
        error: errors.get(item),
        batchItemIds,
      }),
    );
    return { results };
  });
}
