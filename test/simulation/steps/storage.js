import assert from 'node:assert/strict';

import * as thunks from '@store/thunks/index.js';

import { onInstall, pickElement, saveEdit } from './scope.js';

async function discardItem(scope, choice) {
  const { phone, model } = scope;
  const item = pickElement(phone.getOutboxItems(model.installId), choice);
  if (!item) return;
  model.markDiscarded(phone, item.deviceId);
  await saveEdit(scope, thunks.discardOutboxItem, { itemId: item.id }, () => true);
}

/** Lists the keys of the rows that launch can rebuild from the other stored data. */
function listRebuildableKeys({ disk, accountId }) {
  const keyPrefix = `lineset/accounts/${accountId}/`;
  function isRebuildable([key, text]) {
    const isIn = (table) => key.startsWith(keyPrefix + table);
    if (isIn('records/')) return disk.entries.has(`${keyPrefix}outbox/${JSON.parse(text).itemId}`);
    // Only the install's row has the reason of a rejected submit.
    if (isIn('installs/')) return !JSON.parse(text).submitError;
    return isIn('outbox/') || isIn('values/lastEdit');
  }
  return [...disk.entries].filter(isRebuildable).map(([key]) => key);
}

/** Cuts one row short, once on each phone. Nothing may be lost, so the model does not change. */
async function corruptRow({ context, phone }, choice) {
  if (phone.hasCorruptRow || !phone.isSignedIn()) return;
  const key = pickElement(listRebuildableKeys(phone), choice);
  if (!key) return;
  context.counts.faultCount += 1;
  phone.hasCorruptRow = true;
  phone.hasLostCounter = key.endsWith('values/lastEdit');
  const text = phone.disk.entries.get(key).slice(0, -1);
  phone.disk.entries.set(key, text);

  await phone.launch();
  await phone.waitUntilRunning();
  const keptRows = Object.values(phone.store.getState().tables.unreadableRows);
  assert.equal(keptRows[0]?.text, text, `The app did not open with row ${key} kept aside`);
}

/** By name: `[weight, step]`. */
export const STORAGE_STEPS = {
  openInstalls: [5, ({ phone }) => phone.openInstalls()],
  corruptRow: [2, corruptRow],
  discardItem: [1, onInstall(discardItem)],
};
