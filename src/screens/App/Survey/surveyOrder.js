import { groupByEquipmentType } from '@domain/equipment';
import { COMMISSION_STEP_ID } from '@domain/steps';

import { needsCommissioning } from './commissionStatus';

/** Returns the step ids of a device's pages: its visible steps, then Commission. */
function getPageIds(evaluation) {
  return [...evaluation.steps.map(({ step }) => step.id), COMMISSION_STEP_ID];
}

/** Returns the index of a step's page, or 0 when `stepId` is unknown or hidden. */
export function getPageIndex(evaluation, stepId) {
  return Math.max(getPageIds(evaluation).indexOf(stepId), 0);
}

/** Returns the step id `offset` pages from `stepId`, or `undefined` past either end. */
export function getAdjacentStepId(evaluation, stepId, offset) {
  return getPageIds(evaluation)[getPageIndex(evaluation, stepId) + offset];
}

/**
 * Returns the page after `stepId` that is unanswered: the adjacent step if it is empty,
 * optional or not; otherwise the next blank step; otherwise Commission.
 */
export function getNextUnansweredStepId(evaluation, stepId) {
  const unanswered = evaluation.steps
    .slice(getPageIndex(evaluation, stepId) + 1)
    .find(({ isBlank, status }, index) => isBlank || (index === 0 && status === 'empty'));
  return unanswered?.step.id ?? COMMISSION_STEP_ID;
}

/**
 * Returns Commission for a failed device, because that page has the reason. Otherwise returns the
 * first blank step, or Commission if only that remains, or else `null`.
 */
export function findIncompleteStepId({ device, steps }) {
  if (device.commissionState === 'failed') return COMMISSION_STEP_ID;
  const blank = steps.find(({ isBlank }) => isBlank);
  if (blank) return blank.step.id;
  return needsCommissioning(device) ? COMMISSION_STEP_ID : null;
}

/** Returns an install's device evaluations in the overview's order, which starts at the gateway. */
export function getOrderedDevices(installEvaluation) {
  return groupByEquipmentType(installEvaluation.devices).flatMap(({ devices }) => devices);
}

/** Returns the other installed devices, starting after `deviceId` and wrapping around; without one, all. */
export function getDevicesAfter(installEvaluation, deviceId) {
  const devices = groupByEquipmentType(installEvaluation.allDevices).flatMap(
    (group) => group.devices,
  );
  const index = devices.findIndex(({ device }) => device.id === deviceId);
  return [...devices.slice(index + 1), ...devices.slice(0, Math.max(index, 0))].filter(
    ({ notInstalled }) => !notInstalled,
  );
}
