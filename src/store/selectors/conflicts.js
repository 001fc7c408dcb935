import { createSelector } from '@reduxjs/toolkit';

import { listConflicts } from '@domain/conflicts.js';
import { getDeviceViews, getIncidents, getSignature } from '@repositories/readModels/localView.js';
import { EMPTY_ARRAY, getBundle } from '@repositories/storage/tables.js';

import { selectSteps } from './survey.js';

/** @type {(state: object, installId: string) => import('@domain/conflicts.js').Conflict[]} */
export const selectConflicts = createSelector(
  [
    ({ tables }, installId) => getBundle(tables, installId),
    ({ tables }, installId) => getDeviceViews(tables, installId),
    ({ tables }, installId) => getSignature(tables, installId),
    ({ tables }, installId) => getIncidents(tables, installId),
    selectSteps,
  ],
  (bundle, deviceViews, signature, incidents, steps) => {
    if (!bundle) return EMPTY_ARRAY;
    const conflicts = listConflicts({
      ...bundle,
      steps,
      devices: deviceViews.map(({ device }) => device),
      answers: deviceViews.flatMap(({ answers }) => answers),
      incidents,
      signature,
      conflictingSignatures: signature?.conflicts ?? [],
    });
    return conflicts.length > 0 ? conflicts : EMPTY_ARRAY;
  },
);
