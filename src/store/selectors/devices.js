import { createSelector } from '@reduxjs/toolkit';

import { groupByEquipmentType } from '@domain/equipment.js';
import { getDeviceViews } from '@repositories/readModels/localView.js';

import { selectEvaluation } from './survey.js';

/** Lists every device of an install, without evaluating it; empty until it is downloaded. */
export const selectDevices = createSelector(
  [({ tables }, installId) => getDeviceViews(tables, installId)],
  (deviceViews) => (deviceViews ?? []).map(({ device }) => device),
);

/**
 * Lists the device ids by equipment type, for a list whose rows select their own evaluation.
 * `listName` is `devices` for the installed ones, or `allDevices`.
 * @type {(state: object, installId: string, listName: string) =>
 *   { equipmentType: string, deviceIds: string[] }[] | null} null until the install is downloaded
 */
export const selectDeviceGroups = createSelector(
  [(state, installId, listName) => selectEvaluation(state, installId)?.[listName]],
  (evaluations) =>
    evaluations
      ? groupByEquipmentType(evaluations).map(({ equipmentType, devices }) => ({
          equipmentType,
          deviceIds: devices.map(({ device }) => device.id),
        }))
      : null,
);

/** Both counts are 0 until the install is downloaded. */
export function selectStepCounts(state, installId) {
  const { doneStepCount = 0, totalStepCount = 0 } = selectEvaluation(state, installId) ?? {};
  return { doneStepCount, totalStepCount };
}
