import { validateAnswer } from '../../../domain/answer.js';
import { parseSetpoint } from '../../../domain/setpoint.js';
import { getStepsOfType, getVisibleSteps } from '../../../domain/steps.js';
import { getTemplateSteps } from '../templates/service.js';

/** Hidden steps and invalid answers are left out, so that a platform never applies one. */
function listValidAnswers(steps, { equipmentType, answers }, kind) {
  const values = new Map(Object.entries(answers));
  return getVisibleSteps(getStepsOfType(steps, equipmentType), (stepId) => values.get(stepId))
    .filter((step) => step.kind === kind)
    .map((step) => ({ step, value: values.get(step.id) ?? null }))
    .filter(({ step, value }) => validateAnswer(step, value).status === 'valid');
}

function formatDevice(steps, { installId, deviceId, platformDeviceId, state }) {
  const { serial, replacedSerial, equipmentType, label, commissionedAt, site } = state;
  return {
    id: deviceId,
    platformDeviceId,
    serial,
    replacedSerial,
    equipmentType,
    label,
    commissionedAt,
    installId,
    site,
    wiring: listValidAnswers(steps, state, 'wiring').flatMap(({ step, value }) =>
      value.map(({ terminal, color }) => ({ stepId: step.id, terminal, color })),
    ),
    setpoints: listValidAnswers(steps, state, 'setpoint').map(({ step, value }) => ({
      stepId: step.id,
      label: step.label,
      value: parseSetpoint(value.text),
      unit: value.unit,
      isDifference: step.isDifference ?? false,
    })),
  };
}

/** Returns the API's Change for a row of `listEventsAfter`. */
export async function formatEvent(context, event) {
  const { token, type, occurredAt, installId, deviceId, state } = event;
  const change = { id: token, type, occurredAt };
  if (!deviceId) return { ...change, install: { id: installId, ...state } };
  const steps = await getTemplateSteps(context, context.pool, state.templateVersion);
  return { ...change, device: formatDevice(steps, event) };
}
