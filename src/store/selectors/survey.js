import { createSelector } from '@reduxjs/toolkit';

import {
  canEditStep,
  getDeviceEvaluation,
  getEvaluation,
  getSteps,
} from '@repositories/readModels/localEvaluation.js';
import { getDeviceView } from '@repositories/readModels/localView.js';
import { getClearance, getFlags } from '@repositories/readModels/reviewFeedback.js';
import { findRecord, RECORD_IDS } from '@repositories/storage/records.js';
import { EMPTY_ARRAY, getOutboxItems } from '@repositories/storage/tables.js';

import { selectLanguageCode } from './app.js';
import { addUploadState } from './outbox.js';

export function selectEvaluation(state, installId) {
  return getEvaluation(state.tables, installId, selectLanguageCode(state));
}

export function selectDeviceEvaluation(state, installId, deviceId) {
  return getDeviceEvaluation(state.tables, installId, deviceId, selectLanguageCode(state));
}

/** Lists a device's answers, including those of hidden steps. */
export function selectDeviceAnswers({ tables }, installId, deviceId) {
  return getDeviceView(tables, installId, deviceId)?.answers ?? EMPTY_ARRAY;
}

export function selectSteps(state, installId) {
  return getSteps(state.tables, installId, selectLanguageCode(state)) ?? EMPTY_ARRAY;
}

export function selectFlags(state, installId) {
  return getFlags(state.tables, installId, selectLanguageCode(state));
}

export function selectClearance({ tables }, installId, deviceId) {
  return getClearance(tables, installId, deviceId);
}

export function selectIsStepEditable({ tables }, installId, deviceId, stepId) {
  return canEditStep(tables, { installId, deviceId, stepId });
}

export function selectIsCommissionSending({ tables, activity }, installId, deviceId) {
  const record = findRecord(tables, { installId, deviceId }, RECORD_IDS.commission(deviceId));
  return record !== undefined && record.itemId in activity.sendProgress;
}

export const selectStepPhotos = createSelector(
  [
    ({ tables }, installId, deviceId) => getDeviceView(tables, installId, deviceId)?.photos,
    ({ tables }, installId) => getOutboxItems(tables, installId),
    ({ activity }) => activity.sendProgress,
    (_state, _installId, _deviceId, stepId) => stepId,
  ],
  (photos, items, sendProgress, stepId) =>
    (photos ?? EMPTY_ARRAY)
      .filter((photo) => photo.stepId === stepId)
      .map((photo) => addUploadState(photo, items, sendProgress)),
);
