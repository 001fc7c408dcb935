import { weakMapMemoize } from '@reduxjs/toolkit';

import { isInstallOpen, isStepEditable } from '@domain/editing.js';
import { evaluateDevice, findDuplicateSerials, summarizeEvaluations } from '@domain/evaluation.js';
import { parseIdentifier } from '@domain/identifier.js';
import { findSubmitBlockers } from '@domain/submit.js';

import { getDeviceView, getDeviceViews, getManagerName, getSignature } from './localView.js';
import { findSubmitRecord } from '../storage/records.js';
import { getBundle } from '../storage/tables.js';

// The domain rules, applied to the local view and memoized per device.

const readSerial = weakMapMemoize(({ device, answers }, steps) => {
  const step = steps.find((each) => each.isSerial && each.equipmentType === device.equipmentType);
  const text = answers.find(({ stepId }) => stepId === step?.id)?.value;
  return text ? parseIdentifier(text, step.pattern) : null;
});

/** Applies the rule only to devices that share a serial, since it parses each serial again. */
const findDuplicates = weakMapMemoize((deviceViews, steps) => {
  const serials = deviceViews.map((view) => readSerial(view, steps));
  const counts = new Map();
  for (const serial of serials) counts.set(serial, (counts.get(serial) ?? 0) + 1);

  const views = deviceViews.filter((_, index) => serials[index] && counts.get(serials[index]) > 1);
  const answers = views.flatMap((view) => view.answers);
  return findDuplicateSerials({ devices: views.map(({ device }) => device), steps, answers });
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
