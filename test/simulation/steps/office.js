import assert from 'node:assert/strict';

import { deliverLateRequests, TYPING_PAUSE_MS } from './environment.js';
import { pickElement } from './scope.js';

const FLAGGABLE_STEP_IDS = ['serial', 'wiring', 'setpoint', 'photos', 'note'];
const MAX_INSTALL_COUNT = 3;

/** Resolves to whether the office's action was allowed in the install's present state. */
export function attemptAction(action) {
  return action.then(
    () => true,
    (error) => (error.name === 'AppError' ? false : Promise.reject(error)),
  );
}

/** Runs `step` unless a restore has lost the install, and then announces the change or not. */
export const onBundle = (step) => async (scope, choice) => {
  const { context, model } = scope;
  const bundle = await context.backend.getBundle(model.installId);
  if (!bundle) return;
  await step({ ...scope, backend: context.backend, installId: model.installId, bundle }, choice);
  if (choice % 3 > 0) context.phones.forEach((phone) => phone.socket.emitChange());
};

function pickFlag(bundle, choice) {
  const deviceId = pickElement(bundle.devices, choice)?.id;
  return (
    deviceId && { deviceId, stepId: pickElement(FLAGGABLE_STEP_IDS, choice), comment: 'Check' }
  );
}

/** Records what the steps of the install's new flags contain. */
async function recordFlaggedContents({ backend, model, installId }) {
  const { flags, answers, photos, incidents } = await backend.getBundle(installId);
  for (const { id, deviceId, stepId } of flags.filter(
    (flag) => !model.flaggedContents.has(flag.id),
  )) {
    const isOfStep = (row) => row.deviceId === deviceId && row.stepId === stepId;
    const isLeavingOut = (incident) =>
      incident.deviceId === deviceId && incident.kind === 'not_installed' && !incident.isWithdrawn;
    model.flaggedContents.set(id, {
      value: answers.find(isOfStep)?.value ?? null,
      photoIds: photos.filter(isOfStep).map((photo) => photo.id),
      notInstalledIds: incidents.filter(isLeavingOut).map((incident) => incident.id),
    });
  }
}

async function reviewInstall(scope, choice) {
  const { backend, model, installId, bundle } = scope;
  const flag = pickFlag(bundle, choice);
  if (!flag) return;
  if (choice % 8 === 7) {
    await attemptAction(backend.approveInstall({ installId }));
  } else if (
    await attemptAction(backend.returnInstall({ installId, comment: 'One fix', flags: [flag] }))
  ) {
    Object.assign(model, { isUnderReview: false, isReviewKnownToPhone: false });
    await recordFlaggedContents(scope);
  }
}

async function flagStep(scope, choice) {
  const { backend, installId, bundle } = scope;
  const flag = pickFlag(bundle, choice);
  if (flag && (await attemptAction(backend.flagStep({ installId, ...flag })))) {
    await recordFlaggedContents(scope);
  }
}

async function removeDevice({ backend, model, installId, bundle }, choice) {
  const deviceId = pickElement(bundle.devices, choice)?.id;
  const removal = { installId, deviceId, reason: 'Not on site' };
  if (deviceId && (await attemptAction(backend.removeDevice(removal)))) {
    model.removedDeviceIds.add(deviceId);
  }
}

async function replyToQuestion({ backend, installId }, choice) {
  const questionId = pickElement(await backend.listQuestions(installId), choice)?.id;
  const reply = { installId, questionId, reply: 'Use breaker 4' };
  if (questionId) await attemptAction(backend.replyToQuestion(reply));
}

/** Gives the install to the other technician, whose phone downloads it if it can. */
async function reassignInstall({ context, backend, model, installId, bundle }) {
  const formerId = bundle.install.technicianId;
  const technician = context.technicians.find(({ id }) => id !== formerId);
  const reassignment = backend.reassignInstall({ installId, technicianId: technician.id });
  if (await attemptAction(reassignment)) {
    assert.ok((await reassignment).includes(formerId), 'The former assignee was not notified');
    Object.assign(model, { wasReassigned: true, isGracePeriodOver: false });
  }
  const phone = context.phones.find((each) => each.technician === technician);
  phone?.socket.emitChange();
  await phone?.deliverAll();
  await phone?.openInstalls();
}

async function endGracePeriod({ backend, model, installId }) {
  if (!model.wasReassigned) return;
  await backend.endGracePeriod(installId);
  Object.assign(model, { isGracePeriodOver: true, wasGracePeriodOver: true });
}

/** The phone sends what it has while its account is deactivated, and signs in again afterwards. */
async function deactivateTemporarily({ context, phone }) {
  const account = { accountId: phone.technician.id };
  await context.backend.deactivateAccount(account);
  context.deactivatedTechnician = phone.technician;
  await deliverLateRequests({ phone });
  await phone.runTimers(TYPING_PAUSE_MS);
  await phone.deliverAll();
  await context.backend.reactivateAccount(account);
  context.deactivatedTechnician = null;
  await phone.openInstalls();
}

async function createInstall({ context }) {
  if (context.models.length === MAX_INSTALL_COUNT) return;
  await context.createInstall(1);
  context.phones.forEach((phone) => phone.socket.emitChange());
}

/** The server is stopped for a restore, so no request or response outlives it. */
async function restoreBackup({ context }, choice) {
  const { backend, phones, models, backupId } = context;
  const pendingRequests = phones.flatMap((phone) => phone.pendingRequests.splice(0));
  phones.forEach((phone) => phone.lateRequests.splice(0));
  await context.recordFileNames();
  const installIds = context.listInstallIds();
  await backend.restoreInstalls({
    backupId,
    installIds,
    isRevisionRaised: choice % 2 === 0,
    isRevisionRepeated: choice % 4 === 1,
  });
  pendingRequests.forEach(({ reject }) => reject(new TypeError('Network request failed')));
  for (const model of models) {
    Object.assign(model, { wasRestored: true, isGracePeriodOver: false });
    model.rejectedSubmitIds.clear();
  }
  context.counts.restoreCount += 1;
}

/** By name: `[weight, step]`. */
export const OFFICE_STEPS = {
  reviewInstall: [6, onBundle(reviewInstall)],
  flagStep: [2, onBundle(flagStep)],
  removeDevice: [1, onBundle(removeDevice)],
  replyToQuestion: [1, onBundle(replyToQuestion)],
  reassignInstall: [3, onBundle(reassignInstall)],
  endGracePeriod: [1, onBundle(endGracePeriod)],
  deactivateTemporarily: [1, deactivateTemporarily],
  createInstall: [1, createInstall],
  createBackup: [2, ({ context }) => context.createBackup()],
  restoreBackup: [3, restoreBackup],
};
