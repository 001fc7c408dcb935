import { createSelector } from '@reduxjs/toolkit';

import { localizeSignedException } from '@domain/read-back-exceptions.js';
import { findChangesSinceSigning } from '@domain/read-back.js';
import { localizeStep } from '@domain/step-text.js';
import {
  getEvaluation,
  getSteps,
  getSubmitBlockers,
} from '@repositories/readModels/localEvaluation.js';
import { getManagerName, getSignature } from '@repositories/readModels/localView.js';
import { EMPTY_ARRAY, getOutboxItems } from '@repositories/storage/tables.js';

import { selectLanguageCode } from './app.js';
import { addUploadState } from './outbox.js';

export const selectSignature = createSelector(
  [
    ({ tables }, installId) => getSignature(tables, installId),
    ({ tables }, installId) => getOutboxItems(tables, installId),
    ({ activity }) => activity.sendProgress,
  ],
  (signature, items, sendProgress) => signature && addUploadState(signature, items, sendProgress),
);

export function selectManagerName({ tables }, installId) {
  return getManagerName(tables, installId);
}

export function selectSubmitBlockers({ tables }, installId) {
  return getSubmitBlockers(tables, installId) ?? EMPTY_ARRAY;
}

export const selectChangesSinceSigning = createSelector(
  [
    ({ tables }, installId) => getEvaluation(tables, installId),
    ({ tables }, installId) => getSignature(tables, installId)?.readBack,
    ({ tables }, installId) => getSteps(tables, installId),
    selectLanguageCode,
  ],
  (evaluation, signedReadBack, steps, language) => {
    if (!signedReadBack) return EMPTY_ARRAY;
    return findChangesSinceSigning(signedReadBack, evaluation).map((change) => {
      const { exception, stepId } = change;
      if (exception) {
        return { ...change, exception: localizeSignedException(exception, steps, language) };
      }
      const step = steps.find(({ id }) => id === stepId);
      return step ? { ...change, stepLabel: localizeStep(step, language).label } : change;
    });
  },
);
