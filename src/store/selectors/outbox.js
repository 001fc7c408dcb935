import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { COMMISSION_STEP_ID } from '@domain/steps.js';
import { isItemFailed } from '@repositories/edits/outbox.js';
import { getAttachments } from '@repositories/readModels/attachments.js';
import { getSteps } from '@repositories/readModels/localEvaluation.js';
import { getDeviceView, getDeviceViews, getSignature } from '@repositories/readModels/localView.js';
import { findDeviceRecord, RECORD_IDS } from '@repositories/storage/records.js';
import {
  compareBySequence,
  EMPTY_ARRAY,
  getOutboxItems,
  listAllOutboxItems,
} from '@repositories/storage/tables.js';

import { selectLanguageCode } from './app.js';

/** @returns {'queued' | 'uploading' | 'failed'} */
function getItemState(item, sendProgress) {
  if (item.id in sendProgress) return 'uploading';
  return isItemFailed(item) ? 'failed' : 'queued';
}

/** Adds the state of its outbox item to a photo or a signature that has not uploaded. */
export function addUploadState(media, items, sendProgress) {
  if (media.uploadState === 'uploaded') return media;
  const item = items.find(({ refId }) => refId === RECORD_IDS.media(media.id));
  const itemState = getItemState(item, sendProgress);
  const uploadState = itemState === 'queued' ? 'pending' : itemState;
  return { ...media, attempts: item.attempts, uploadState };
}

export const selectUploadSummary = createSelector(
  [
    ({ tables }, installId) => getOutboxItems(tables, installId),
    ({ activity }) => activity.sendProgress,
    ({ tables }, installId) => getDeviceViews(tables, installId) ?? EMPTY_ARRAY,
    ({ tables }, installId) => getAttachments(tables, installId),
    ({ tables }, installId) => getSignature(tables, installId),
  ],
  (items, sendProgress, deviceViews, attachments, signature) => {
    const countItems = (itemState) =>
      items.filter((item) => getItemState(item, sendProgress) === itemState).length;
    const getRemainingBytes = ({ id, payload }) =>
      (payload.bytes ?? 0) * (1 - (sendProgress[id] ?? 0));
    const media = [
      ...deviceViews.flatMap(({ photos }) => photos),
      ...attachments,
      signature,
    ].filter(Boolean);
    return {
      queuedCount: countItems('queued'),
      uploadingCount: countItems('uploading'),
      failedCount: countItems('failed'),
      uploadedMediaCount: media.filter(({ uploadState }) => uploadState === 'uploaded').length,
      totalMediaCount: media.length,
      remainingBytes: Math.round(items.reduce((sum, item) => sum + getRemainingBytes(item), 0)),
    };
  },
);

/** A deleted device has no view, so its label comes from the deletion's record. */
function findDeviceLabel(tables, installId, deviceId) {
  if (!deviceId) return null;
  const label = getDeviceView(tables, installId, deviceId)?.device.label;
  return label ?? findDeviceRecord(tables, { installId, deviceId })?.payload.label ?? null;
}

const getDeviceId = (item) => item.deviceId ?? item.payload.deviceId ?? null;

const toOutboxItemView = weakMapMemoize((item, steps, itemState, deviceLabel) => {
  const stepId = item.kind === 'commission' ? COMMISSION_STEP_ID : (item.payload.stepId ?? null);
  return {
    id: item.id,
    installId: item.installId,
    kind: item.kind,
    state: itemState,
    deviceId: getDeviceId(item),
    deviceLabel,
    stepId,
    stepLabel: steps.find(({ id }) => id === stepId)?.label ?? null,
    createdAt: item.createdAt,
    attempts: item.attempts,
    lastError: item.lastError,
  };
});

/** Lists the outbox, oldest first: one install's, or every install's without `installId`. */
export const selectOutboxItems = createSelector(
  [
    ({ tables }) => tables,
    ({ activity }) => activity.sendProgress,
    selectLanguageCode,
    (_state, id) => id,
  ],
  (tables, sendProgress, language, installId) => {
    const items = installId
      ? getOutboxItems(tables, installId)
      : listAllOutboxItems(tables).sort(compareBySequence);
    return items.map((item) =>
      toOutboxItemView(
        item,
        getSteps(tables, item.installId, language) ?? EMPTY_ARRAY,
        getItemState(item, sendProgress),
        findDeviceLabel(tables, item.installId, getDeviceId(item)),
      ),
    );
  },
);
