import { MINUTE_MS } from '../support/visit.js';
import { pickElement } from './technicianSteps.js';

const FLAGGABLE_STEP_IDS = ['serial', 'wiring', 'setpoint', 'photos', 'note'];

/** Resolves to whether the office's action was allowed in the install's present state. */
function attemptAction(action) {
  return action.then(
    () => true,
    (error) => (error.name === 'AppError' ? false : Promise.reject(error)),
  );
}

async function pickFlag({ visit }, choice) {
  const deviceId = pickElement((await visit.getServerBundle()).devices, choice)?.id;
  return (
    deviceId && { deviceId, stepId: pickElement(FLAGGABLE_STEP_IDS, choice), comment: 'Check' }
  );
}

async function reviewInstall(context, choice) {
  const { backend, visit, model } = context;
  const { installId } = visit;
  const flag = await pickFlag(context, choice);
  if (!flag || !model.isAssigned) return;
  const decision =
    choice % 8 === 7
      ? backend.approveInstall({ installId })
      : backend.returnInstall({ installId, comment: 'One fix', flags: [flag] });
  if (await attemptAction(decision)) context.phone.socket.emitChange();
}

async function flagStep(context, choice) {
  const flag = await pickFlag(context, choice);
  const { installId } = context.visit;
  if (flag) await attemptAction(context.backend.flagStep({ installId, ...flag }));
}

async function removeDevice(context, choice) {
  const { deviceId } = (await pickFlag(context, choice)) ?? {};
  const removal = { installId: context.visit.installId, deviceId, reason: 'Not on site' };
  if (deviceId && (await attemptAction(context.backend.removeDevice(removal)))) {
    context.model.removedDeviceIds.add(deviceId);
  }
}

async function replyToQuestion({ backend, visit: { installId } }, choice) {
  const questionId = pickElement(await backend.listQuestions(installId), choice)?.id;
  const reply = { installId, questionId, reply: 'Use breaker 4' };
  if (questionId) await attemptAction(backend.replyToQuestion(reply));
}

/** Takes the install away from the technician, or, a minute later at least, gives it back. */
export async function toggleAssignment(context) {
  const { backend, visit, model } = context;
  if (!model.isAssigned) await context.advanceTime(MINUTE_MS);
  const { id: technicianId } = model.isAssigned ? await backend.createAccount() : visit.technician;
  if (await attemptAction(backend.reassignInstall({ installId: visit.installId, technicianId }))) {
    model.isAssigned = !model.isAssigned;
    model.wasReassigned = true;
  }
}

/** By name: `[weight, step]`. */
export const OFFICE_STEPS = {
  reviewInstall: [7, reviewInstall],
  flagStep: [1, flagStep],
  removeDevice: [1, removeDevice],
  replyToQuestion: [1, replyToQuestion],
  toggleAssignment: [1, toggleAssignment],
};
