import { isDeepStrictEqual } from 'node:util';
import { parseIdentifier } from '../../../domain/identifier.js';
import { resetCommissioning } from '../devices/commission-queries.js';
import { getDeviceStates } from '../devices/queries.js';
import { getEditingState } from '../installs/access.js';
import { withInstallWrite } from '../installs/write.js';
import { findDeviceStep } from '../templates/service.js';
import { listStoredAnswers, upsertAnswers } from './queries.js';
import { validateAnswerItem } from './validation.js';

const getAnswerKey = ({ deviceId, stepId }) => `${deviceId}:${stepId}`;
const getDeviceIds = (items) => [...new Set(items.map(({ deviceId }) => deviceId))];

function isLater(first, second) {
  return Date.parse(first.updatedAt) > Date.parse(second.updatedAt);
}

/** One statement can't write a row twice, so only the newest item for each answer is written. */
function getNewestItems(items) {
  const newestByKey = new Map();
  for (const item of items) {
    const key = getAnswerKey(item);
    if (!newestByKey.has(key) || isLater(item, newestByKey.get(key))) {
      newestByKey.set(key, item);
    }
  }
  return [...newestByKey.values()];
}

async function getStoredAnswersByKey(client, installId, items) {
  const rows = await listStoredAnswers(client, installId, getDeviceIds(items));
  return new Map(rows.map((row) => [getAnswerKey(row.answer), row]));
}

/** Whether the item is the answer to the device's serial step, and ends its commissioning result. */
function isSerialChange(steps, device, { stepId, value }) {
  if (device.commissionState === 'not_started') {
    return false;
  }
  const step = findDeviceStep(steps, device, stepId);
  if (!step.isSerial) {
    return false;
  }
  return device.serial === null || parseIdentifier(value ?? '', step.pattern) !== device.serial;
}

/** Releases the serial of each device whose serial answer the items are about to replace. */
async function releaseChangedSerials(client, installId, { steps, devices, items }) {
  const changes = items.filter((item) => isSerialChange(steps, devices.get(item.deviceId), item));
  if (changes.length === 0) {
    return;
  }
  const storedByKey = await getStoredAnswersByKey(client, installId, changes);
  const winningChanges = changes.filter((item) => {
    const stored = storedByKey.get(getAnswerKey(item));
    return !stored || isLater(item, stored.answer);
  });
  await resetCommissioning(client, installId, getDeviceIds(winningChanges));
}

/**
 * Returns the result of an item that may not have been written by this request. An item counts as
 * applied if the stored value is the same edit, or a later edit from the same batch.
 */
function getResult(item, { stored, error, batchItemIds }) {
  const { itemId } = item;
  if (!stored || isLater(item, stored.answer)) {
    return error ? { itemId, outcome: 'refused', error } : { itemId, outcome: 'applied' };
  }
  const isOwnValue =
    batchItemIds.has(stored.itemId) || isDeepStrictEqual(stored.answer.value, item.value);
  return isOwnValue
    ? { itemId, outcome: 'applied' }
    : { itemId, outcome: 'superseded', answer: stored.answer };
}

/**
 * Saves a batch of answers, with a result for each item. An item of a removed device is applied
 * without effect, and a refused item does not affect the others.
 */
export function saveAnswers(context, { accountId, installId }, items) {
  return withInstallWrite(context, { accountId, installId }, async (write) => {
    const { client, install } = write;
    const editingState = await getEditingState(context, client, install);
    const devices = await getDeviceStates(client, installId, getDeviceIds(items));

    const isRemoved = (item) => devices.get(item.deviceId)?.isRemoved;
    const liveItems = items.filter((item) => !isRemoved(item));
    const errors = new Map(
      liveItems.map((item) => [
        item,
        validateAnswerItem(editingState, devices.get(item.deviceId), item),
      ]),
    );
    const newestItems = getNewestItems(liveItems.filter((item) => !errors.get(item)));

    const { steps } = editingState;
    await releaseChangedSerials(client, installId, { steps, devices, items: newestItems });
    const writtenCount = await upsertAnswers(client, installId, newestItems);
    if (writtenCount > 0) {
      await write.markEdited();
    }

    // In the usual case every item was written, and the stored answers need not be read.
    if (writtenCount === liveItems.length) {
      return { results: items.map(({ itemId }) => ({ itemId, outcome: 'applied' })) };
    }
    const storedByKey = await getStoredAnswersByKey(client, installId, liveItems);
    const batchItemIds = new Set(items.map(({ itemId }) => itemId));
    const results = items.map((item) =>
      getResult(item, {
        stored: storedByKey.get(getAnswerKey(item)),
        error: errors.get(item),
        batchItemIds,
      }),
    );
    return { results };
  });
}
