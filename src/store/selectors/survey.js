import { weakMapMemoize } from '@reduxjs/toolkit';

import {
  canEditStep,
  getDeviceEvaluation,
  getEvaluation,
} from '@repositories/readModels/localEvaluation.js';
import { getDeviceView } from '@repositories/readModels/localView.js';
import { isItemFailed } from '@repositories/edits/outbox.js';
import { findRecord, RECORD_IDS } from '@repositories/storage/records.js';
import { EMPTY_ARRAY, getBundle, getOutboxItems } from '@repositories/storage/tables.js';

import { getStableArray } from './stableArray.js';

export function selectEvaluation({ tables }, installId) {
  return getEvaluation(tables, installId);
}

export function selectDeviceEvaluation({ tables }, installId, deviceId) {
  return getDeviceEvaluation(tables, installId, deviceId);
}

export function selectSteps({ tables }, installId) {
  return getBundle(tables, installId)?.steps ?? EMPTY_ARRAY;
}

export function selectFlags({ tables }, installId) {
  return getBundle(tables, installId)?.flags ?? EMPTY_ARRAY;
}

export function selectIsStepEditable({ tables }, installId, deviceId, stepId) {
  return canEditStep(tables, { installId, deviceId, stepId });
}

export function selectIsCommissionSending({ tables, activity }, installId, deviceId) {
  const record = findRecord(tables, { installId, deviceId }, RECORD_IDS.commission(deviceId));
  return record !== undefined && record.itemId in activity.sendProgress;
}

/** @returns {'queued' | 'uploading' | 'failed'} */
export function getItemState(item, sendProgress) {
  if (item.id in sendProgress) return 'uploading';
  return isItemFailed(item) ? 'failed' : 'queued';
}

const addUploadState = weakMapMemoize((media, attempts, itemState) => ({
  ...media,
  attempts,
  uploadState: itemState === 'queued' ? 'pending' : itemState,
}));

/** Adds the state of its outbox item to a photo or a signature that has not uploaded. */
export function selectMediaWithUploadState({ tables, activity }, installId, media) {
  if (media.uploadState === 'uploaded') return media;
  const recordId = RECORD_IDS.media(media.id);
  const item = getOutboxItems(tables, installId).find(({ refId }) => refId === recordId);
  return addUploadState(media, item.attempts, getItemState(item, activity.sendProgress));
}

export function selectStepPhotos(state, installId, deviceId, stepId) {
  const photos = getDeviceView(state.tables, installId, deviceId)?.photos ?? EMPTY_ARRAY;
  return getStableArray(
    photos
      .filter((photo) => photo.stepId === stepId)
      .map((photo) => selectMediaWithUploadState(state, installId, photo)),
  );
}
