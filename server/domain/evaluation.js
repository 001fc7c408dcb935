import { validateAnswer } from './answer.js';
import { getCheckOutcome } from './checks.js';
import { parseIdentifier } from './identifier.js';
import { findActiveIncident } from './incidents.js';
import { isGapTooSmall } from './setpoint.js';
import {
  countLongestPath,
  getControllingStepIds,
  getStepsOfType,
  getVisibleSteps,
} from './steps.js';
import { findWiringWarnings } from './wiring.js';

/**
 * @typedef {object} StepEvaluation
 * @property {object} step
 * @property {unknown} value the answer's value; the photo count for a photo step
 * @property {string | null} updatedAt when the answer or the newest photo was saved
 * @property {string[]} [photoIds] of a photo step
 * @property {'empty' | 'valid' | 'invalid'} status
 * @property {import('./answer.js').Problem | null} problem
 * @property {ReturnType<typeof getCheckOutcome>} outcome of a check's answer
 * @property {boolean} isBlank required with no valid answer, or invalid
 * @property {object[]} warnings the wiring and gap rules that the answer breaks
 *
 * @typedef {object} DeviceEvaluation
 * @property {object} device
 * @property {StepEvaluation[]} steps the visible steps, in survey order
 * @property {string | null} serial the normalized serial, when its answer is valid
 * @property {import('./incidents.js').Incident[]} incidents withdrawn ones included
 * @property {import('./incidents.js').Incident | null} notInstalled
 * @property {StepEvaluation[]} commissionBlockers the steps to fix before commissioning
 * @property {number} blankCount
 * @property {number} doneStepCount
 * @property {number} totalStepCount the visible steps, the most that unanswered choices can add,
 *   and Commission
 *
 * @typedef {object} InstallEvaluation
 * @property {DeviceEvaluation[]} devices the installed set, which the counts cover
 * @property {DeviceEvaluation[]} allDevices with those that are not installed
 * @property {import('./incidents.js').Incident[]} siteIncidents
 * @property {number} blankCount
 * @property {number} uncommissionedCount
 * @property {number} queuedCount the uncommissioned devices whose request a phone has queued
 * @property {number} doneStepCount
 * @property {number} totalStepCount
 *
 * @typedef {{ serial: string, device: object, updatedAt: string }} SerialClaim
 */

/** The kinds of step that must be valid before a device is commissioned. */
export const COMMISSIONING_KINDS = ['identifier', 'wiring'];

/** Of the devices that share a serial, the one with the highest rank holds it. */
const HOLDER_RANKS = { commissioned: 2, queued: 1 };

function readStepValue(step, answers, photos) {
  if (step.kind === 'photo') {
    const stepPhotos = photos.filter(({ stepId }) => stepId === step.id);
    const updatedAt =
      stepPhotos
        .map(({ takenAt }) => takenAt)
        .sort()
        .pop() ?? null;
    return { value: stepPhotos.length, updatedAt, photoIds: stepPhotos.map(({ id }) => id) };
  }
  const answer = answers.find(({ stepId }) => stepId === step.id);
  return { value: answer?.value ?? null, updatedAt: answer?.updatedAt ?? null };
}

function evaluateStep(step, { answers, photos, duplicateOfLabel }) {
  const { value, ...details } = readStepValue(step, answers, photos);
  const { status, problem } =
    step.isSerial && duplicateOfLabel
      ? {
          status: 'invalid',
          problem: { code: 'serial_duplicate', otherDeviceLabel: duplicateOfLabel },
        }
      : validateAnswer(step, value);
  const isBlank = status === 'invalid' || (status === 'empty' && step.required);
  const warnings = step.kind === 'wiring' && value ? findWiringWarnings(step, value) : [];
  const outcome = getCheckOutcome(step, value);
  return { step, value, ...details, status, problem, outcome, isBlank, warnings };
}

function addGapWarning(stepEvaluation, _index, stepEvaluations) {
  const { step, value, status } = stepEvaluation;
  if (!step.gapRule || status !== 'valid') return stepEvaluation;
  const lower = stepEvaluations.find((other) => other.step.id === step.gapRule.stepId);
  const isBroken = lower?.status === 'valid' && isGapTooSmall(step, value, lower.value);
  return isBroken ? { ...stepEvaluation, warnings: [step.gapRule] } : stepEvaluation;
}

/** A blank choice blocks too when it decides which identifier or wiring step applies. */
function findCommissionBlockers(deviceSteps, stepEvaluations) {
  const blockingIds = deviceSteps
    .filter((step) => COMMISSIONING_KINDS.includes(step.kind))
    .flatMap((step) => [step.id, ...getControllingStepIds(deviceSteps, step.id)]);
  return stepEvaluations.filter(({ step, isBlank }) => isBlank && blockingIds.includes(step.id));
}

/** A skipped optional step counts as done once nothing on the device is blank. */
function countDoneSteps(device, stepEvaluations, blankCount) {
  const answeredCount =
    blankCount === 0
      ? stepEvaluations.length
      : stepEvaluations.filter(({ status }) => status === 'valid').length;
  return answeredCount + (device.commissionState === 'commissioned' ? 1 : 0);
}

/**
 * Applies every survey rule to one device.
 * @param {object} input
 * @param {object} input.device
 * @param {object[]} input.steps the install's template steps, of any equipment type
 * @param {object[]} input.answers this device's answers
 * @param {object[]} input.photos this device's photos
 * @param {object[]} [input.incidents] this device's incidents
 * @param {string} [input.duplicateOfLabel] this device's entry in `findDuplicateSerials`
 * @returns {DeviceEvaluation}
 */
export function evaluateDevice({
  device,
  steps,
  answers,
  photos,
  incidents = [],
  duplicateOfLabel,
}) {
  const deviceSteps = getStepsOfType(steps, device.equipmentType);
  const getValue = (stepId) => answers.find((answer) => answer.stepId === stepId)?.value;
  const stepEvaluations = getVisibleSteps(deviceSteps, getValue)
    .map((step) => evaluateStep(step, { answers, photos, duplicateOfLabel }))
    .map(addGapWarning);
  const validSerial = stepEvaluations.find(
    ({ step, status }) => step.isSerial && status === 'valid',
  );
  const blankCount = stepEvaluations.filter(({ isBlank }) => isBlank).length;

  return {
    device,
    steps: stepEvaluations,
    serial: validSerial ? parseIdentifier(validSerial.value, validSerial.step.pattern) : null,
    incidents,
    notInstalled: findActiveIncident(incidents, 'not_installed'),
    commissionBlockers: findCommissionBlockers(deviceSteps, stepEvaluations),
    blankCount,
    doneStepCount: countDoneSteps(device, stepEvaluations, blankCount),
    totalStepCount:
      (blankCount === 0 ? stepEvaluations.length : countLongestPath(deviceSteps, getValue)) + 1,
  };
}

/**
 * Returns a device's valid serial, for `findDuplicateSerials`. One that is not installed has none.
 * @param {{ device: object, steps: object[], answers: object[], incidents: object[] }} input as in
 *   `evaluateDevice`
 * @returns {SerialClaim | null}
 */
export function getSerialClaim({ device, steps, answers, incidents }) {
  const step = steps.find(
    ({ isSerial, equipmentType }) => isSerial && equipmentType === device.equipmentType,
  );
  const answer = answers.find(({ stepId }) => stepId === step?.id);
  if (!answer?.value || findActiveIncident(incidents, 'not_installed')) return null;
  const serial = parseIdentifier(answer.value, step.pattern);
  return serial === null ? null : { serial, device, updatedAt: answer.updatedAt };
}

function compareSerialClaims(first, second) {
  const getRank = ({ device }) => HOLDER_RANKS[device.commissionState] ?? 0;
  return (
    getRank(second) - getRank(first) ||
    Date.parse(first.updatedAt) - Date.parse(second.updatedAt) ||
    (first.device.id < second.device.id ? -1 : 1)
  );
}

/**
 * Finds the devices whose serial another device holds: one that is commissioned or queued with it,
 * or else the one that was answered first.
 * @param {SerialClaim[]} claims
 * @returns {Map<string, string>} the holder's label, by the other device's id
 */
export function findDuplicateSerials(claims) {
  const holdersBySerial = new Map();
  for (const claim of claims) {
    const holder = holdersBySerial.get(claim.serial);
    if (!holder || compareSerialClaims(claim, holder) < 0) holdersBySerial.set(claim.serial, claim);
  }
  const duplicates = new Map();
  for (const claim of claims) {
    const holder = holdersBySerial.get(claim.serial);
    if (holder !== claim) duplicates.set(claim.device.id, holder.device.label);
  }
  return duplicates;
}

/**
 * @param {DeviceEvaluation[]} allDevices
 * @param {import('./incidents.js').Incident[]} siteIncidents
 * @returns {InstallEvaluation}
 */
export function summarizeEvaluations(allDevices, siteIncidents) {
  const devices = allDevices.filter(({ notInstalled }) => !notInstalled);
  const sumOf = (field) => devices.reduce((sum, evaluation) => sum + evaluation[field], 0);
  return {
    devices,
    allDevices,
    siteIncidents,
    blankCount: sumOf('blankCount'),
    queuedCount: devices.filter(({ device }) => device.commissionState === 'queued').length,
    uncommissionedCount: devices.filter(({ device }) => device.commissionState !== 'commissioned')
      .length,
    doneStepCount: sumOf('doneStepCount'),
    totalStepCount: sumOf('totalStepCount'),
  };
}

/** Groups answers or photos into a `Map` from device id to records. */
export function groupByDeviceId(records) {
  const groups = new Map();
  for (const record of records) {
    if (!groups.has(record.deviceId)) groups.set(record.deviceId, []);
    groups.get(record.deviceId).push(record);
  }
  return groups;
}

/**
 * Applies every survey rule to an install.
 * @param {{ steps: object[], devices: object[], answers: object[], photos: object[],
 *   incidents?: object[] }} bundle
 * @returns {InstallEvaluation}
 */
export function evaluateInstall({ steps, devices, answers, photos, incidents = [] }) {
  const answersByDeviceId = groupByDeviceId(answers);
  const photosByDeviceId = groupByDeviceId(photos);
  const incidentsByDeviceId = groupByDeviceId(incidents);
  const inputs = devices.map((device) => ({
    device,
    steps,
    answers: answersByDeviceId.get(device.id) ?? [],
    photos: photosByDeviceId.get(device.id) ?? [],
    incidents: incidentsByDeviceId.get(device.id) ?? [],
  }));
  const duplicates = findDuplicateSerials(inputs.map(getSerialClaim).filter(Boolean));
  return summarizeEvaluations(
    inputs.map((input) =>
      evaluateDevice({ ...input, duplicateOfLabel: duplicates.get(input.device.id) }),
    ),
    incidentsByDeviceId.get(null) ?? [],
  );
}
