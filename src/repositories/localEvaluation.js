import { weakMapMemoize } from '@reduxjs/toolkit';

import { isInstallOpen, isStepEditable } from '@domain/editing.js';
import { evaluateDevice, findDuplicateSerials, summarizeEvaluations } from '@domain/evaluation.js';
import { findSubmitBlockers } from '@domain/submit.js';

import { getDeviceView, getDeviceViews, getManagerName, getSignature } from './localView.js';
import { findSubmitRecord } from './records.js';
import { getBundle } from './tables.js';

// The domain rules, applied to the local view and memoized per device.

const getSerialStepIds = weakMapMemoize(
  (steps) => new Set(steps.filter((step) => step.isSerial).map((step) => step.id)),
);

const findSerialAnswer = weakMapMemoize((deviceView, steps) =>
  deviceView.answers.find(({ stepId }) => getSerialStepIds(steps).has(stepId)),
);

/** The last result for each bundle's steps. Most edits change no serial and no label. */
const duplicateCache = new WeakMap();

const findDuplicates = weakMapMemoize((deviceViews, steps) => {
  const devices = deviceViews.map(({ device }) => device);
  const answers = deviceViews.map((view) => findSerialAnswer(view, steps)).filter(Boolean);
  const inputs = [...answers, ...devices.map(({ label }) => label)];

  const cached = duplicateCache.get(steps);
  const isUnchanged =
    cached?.inputs.length === inputs.length &&
    inputs.every((input, index) => input === cached.inputs[index]);
  if (isUnchanged) return cached.duplicates;

  const duplicates = findDuplicateSerials({ devices, steps, answers });
  duplicateCache.set(steps, { inputs, duplicates });
  return duplicates;
});

const evaluateDeviceView = weakMapMemoize((deviceView, steps, duplicateOfLabel) =>
  evaluateDevice({ ...deviceView, steps, duplicateOfLabel }),
);

const evaluateDeviceViews = weakMapMemoize((deviceViews, steps) => {
  const duplicates = findDuplicates(deviceViews, steps);
  return summarizeEvaluations(
    deviceViews.map((view) => evaluateDeviceView(view, steps, duplicates.get(view.device.id))),
  );
});

const listSubmitBlockers = weakMapMemoize((evaluation, signature, managerName) =>
  findSubmitBlockers({ evaluation, signature, managerName }),
);

/** @returns {import('@domain/evaluation.js').InstallEvaluation | null} */
export function getEvaluation(tables, installId) {
  const bundle = getBundle(tables, installId);
  return bundle && evaluateDeviceViews(getDeviceViews(tables, installId), bundle.steps);
}

/** @returns {import('@domain/evaluation.js').DeviceEvaluation | null} */
export function getDeviceEvaluation(tables, installId, deviceId) {
  const deviceView = getDeviceView(tables, installId, deviceId);
  if (!deviceView) return null;
  const { steps } = getBundle(tables, installId);
  const duplicates = findDuplicates(getDeviceViews(tables, installId), steps);
  return evaluateDeviceView(deviceView, steps, duplicates.get(deviceId));
}

export function getSubmitBlockers(tables, installId) {
  const evaluation = getEvaluation(tables, installId);
  const signature = getSignature(tables, installId);
  return evaluation && listSubmitBlockers(evaluation, signature, getManagerName(tables, installId));
}

/** A queued submit makes the install read-only, as a reassignment does. */
export function canEditInstall(tables, installId) {
  const install = tables.installs[installId];
  return (
    getBundle(tables, installId) !== null &&
    install.isListed &&
    isInstallOpen(install.summary.status) &&
    !findSubmitRecord(tables, installId)
  );
}

export function canEditStep(tables, { installId, deviceId, stepId }) {
  if (!canEditInstall(tables, installId)) return false;
  const { steps, ...bundle } = getBundle(tables, installId);
  const { status, reviewedAt } = tables.installs[installId].summary;
  // The list can announce a second return while the bundle still has the flags of the first.
  const flags = bundle.install.reviewedAt === reviewedAt ? bundle.flags : [];
  return isStepEditable({ status, flags, steps }, deviceId, stepId);
}
