import { weakMapMemoize } from '@reduxjs/toolkit';

import { isStepEditable } from '@domain/editing.js';
import {
  evaluateDevice,
  findDuplicateSerials,
  getSerialClaim,
  summarizeEvaluations,
} from '@domain/evaluation.js';
import { isInstallOpen } from '@domain/install-status.js';
import { localizeStep } from '@domain/step-text.js';
import { findSubmitBlockers } from '@domain/submit.js';

import {
  getDeviceView,
  getDeviceViews,
  getIncidents,
  getManagerName,
  getSignature,
  getSiteIncidents,
} from './localView.js';
import { findSubmitRecord } from '../storage/records.js';
import { getBundle } from '../storage/tables.js';

// The domain rules, applied to the local view and memoized per device.

const localizeSteps = weakMapMemoize((steps, language) =>
  steps.some(({ translations }) => translations?.[language])
    ? steps.map((step) => localizeStep(step, language))
    : steps,
);

const getViewSerialClaim = weakMapMemoize((deviceView, steps) =>
  getSerialClaim({ ...deviceView, steps }),
);

const findDuplicates = weakMapMemoize((deviceViews, steps) =>
  findDuplicateSerials(deviceViews.map((view) => getViewSerialClaim(view, steps)).filter(Boolean)),
);

const evaluateDeviceView = weakMapMemoize((deviceView, steps, duplicateOfLabel) =>
  evaluateDevice({ ...deviceView, steps, duplicateOfLabel }),
);

const evaluateDeviceViews = weakMapMemoize((deviceViews, steps, siteIncidents) => {
  const duplicates = findDuplicates(deviceViews, steps);
  return summarizeEvaluations(
    deviceViews.map((view) => evaluateDeviceView(view, steps, duplicates.get(view.device.id))),
    siteIncidents,
  );
});

const listSubmitBlockers = weakMapMemoize((evaluation, signature, managerName) =>
  findSubmitBlockers({ evaluation, signature, managerName }),
);

/** Screens pass their `language` here and below. What is stored is built without one. */
export function getSteps(tables, installId, language) {
  const bundle = getBundle(tables, installId);
  return bundle && localizeSteps(bundle.steps, language);
}

/** @returns {import('@domain/evaluation.js').InstallEvaluation | null} */
export function getEvaluation(tables, installId, language) {
  const steps = getSteps(tables, installId, language);
  const siteIncidents = getSiteIncidents(tables, installId);
  return steps && evaluateDeviceViews(getDeviceViews(tables, installId), steps, siteIncidents);
}

/** @returns {import('@domain/evaluation.js').DeviceEvaluation | null} */
export function getDeviceEvaluation(tables, installId, deviceId, language) {
  const deviceView = getDeviceView(tables, installId, deviceId);
  if (!deviceView) return null;
  const steps = getSteps(tables, installId, language);
  const duplicates = findDuplicates(getDeviceViews(tables, installId), steps);
  return evaluateDeviceView(deviceView, steps, duplicates.get(deviceId));
}

export function getSubmitBlockers(tables, installId) {
  const evaluation = getEvaluation(tables, installId);
  const signature = getSignature(tables, installId);
  return evaluation && listSubmitBlockers(evaluation, signature, getManagerName(tables, installId));
}

/** A queued submit makes the install read-only, as a reassignment or a cancellation does. */
export function canEditInstall(tables, installId) {
  const install = tables.installs[installId];
  return (
    getBundle(tables, installId) !== null &&
    install.isListed &&
    !install.summary.cancellation &&
    isInstallOpen(install.summary.status) &&
    !findSubmitRecord(tables, installId)
  );
}

/** @returns {import('@domain/write-guards.js').EditingState} */
export function getEditingState(tables, installId) {
  const { install, flags, steps } = getBundle(tables, installId);
  const { status, reviewedAt } = tables.installs[installId].summary;
  // The list can announce a second return while the bundle still has the flags of the first.
  return {
    status,
    steps,
    incidents: getIncidents(tables, installId),
    flags: install.reviewedAt === reviewedAt ? flags : [],
  };
}

export function canEditStep(tables, { installId, deviceId, stepId }) {
  return (
    canEditInstall(tables, installId) &&
    isStepEditable(getEditingState(tables, installId), deviceId, stepId)
  );
}
