import * as thunks from '@store/thunks/index.js';

import { onInstall, pickElement, saveEdit } from './scope.js';

async function discardItem(scope, choice) {
  const { phone, model } = scope;
  const item = pickElement(phone.getOutboxItems(model.installId), choice);
  if (!item) return;
  model.markDiscarded(phone, item.deviceId);
  await saveEdit(scope, thunks.discardOutboxItem, { itemId: item.id }, () => true);
}

/** By name: `[weight, step]`. */
export const STORAGE_STEPS = {
  openInstalls: [5, ({ phone }) => phone.openInstalls()],
  discardItem: [1, onInstall(discardItem)],
};
