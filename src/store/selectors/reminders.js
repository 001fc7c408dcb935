import { createSelector } from '@reduxjs/toolkit';

import { canChangeDevices } from '@domain/install-status.js';
import {
  canEditInstall,
  getEvaluation,
  getSubmitBlockers,
} from '@repositories/readModels/localEvaluation.js';
import { getDeviceViews, getSignature } from '@repositories/readModels/localView.js';

/**
 * What an install needs from the technician after a result arrived in the background.
 * @typedef {{ type: 'commission_failed', deviceId: string } | { type: 'ready_to_submit' }} Reminder
 */

const isFailed = ({ device }) => device.commissionState === 'failed';

/** Evaluates the install only when it has a failed device or a signature. */
function findReminder(tables, { id, summary }) {
  if (!canEditInstall(tables, id)) return null;
  const failed =
    getDeviceViews(tables, id).some(isFailed) && getEvaluation(tables, id).devices.find(isFailed);
  if (failed) return { type: 'commission_failed', deviceId: failed.device.id };
  const isReady =
    canChangeDevices(summary.status) &&
    getSignature(tables, id) &&
    getSubmitBlockers(tables, id).length === 0;
  return isReady ? { type: 'ready_to_submit' } : null;
}

/** @type {(state: object) => Record<string, Reminder | null>} by install id */
export const selectReminders = createSelector([({ tables }) => tables], (tables) =>
  Object.fromEntries(
    Object.values(tables.installs).map((install) => [install.id, findReminder(tables, install)]),
  ),
);
