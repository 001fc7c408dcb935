import assert from 'node:assert/strict';
import { test } from 'node:test';

import { evaluateInstall } from '../../domain/evaluation.js';
import {
  buildAnswer,
  buildDevice,
  buildStep,
  HEAT_PUMP_WIRING_STEP,
  SERIAL_STEP,
  SETPOINT_STEP,
  SYSTEM_STEP,
} from '../support/domain-builders.js';

function evaluateKitchen(steps, values = {}) {
  const answers = Object.entries(values).map(([stepId, value]) =>
    buildAnswer('Kitchen', stepId, value),
  );
  return evaluateInstall({ steps, devices: [buildDevice('Kitchen')], answers, photos: [] })
    .devices[0];
}

const getStepIds = (stepEvaluations) => stepEvaluations.map(({ step }) => step.id);

test('counts a required step with no answer as blank', () => {
  assert.equal(evaluateKitchen([SERIAL_STEP]).blankCount, 1);
});

test('does not count an empty optional step as blank', () => {
  assert.equal(evaluateKitchen([{ ...SETPOINT_STEP, required: false }]).blankCount, 0);
});

test('counts an invalid optional step as blank', () => {
  const evaluation = evaluateKitchen([{ ...SETPOINT_STEP, required: false }], {
    setpoint: { text: '25', unit: '°C' },
  });

  assert.equal(evaluation.blankCount, 1);
});

test('leaves out a step whose condition does not hold', () => {
  const evaluation = evaluateKitchen([SYSTEM_STEP, HEAT_PUMP_WIRING_STEP], { system: 'Furnace' });

  assert.deepEqual(getStepIds(evaluation.steps), ['system']);
});

test('hides a step that depends on a hidden step', () => {
  const backup = buildStep('backup', 'choice', {
    order: 1,
    options: ['Electric'],
    showWhen: { stepId: 'system', options: ['Heat pump'] },
  });
  const stages = buildStep('stages', 'note', {
    order: 2,
    showWhen: { stepId: 'backup', options: ['Electric'] },
  });

  const evaluation = evaluateKitchen([SYSTEM_STEP, backup, stages], {
    system: 'Furnace',
    backup: 'Electric',
  });

  assert.deepEqual(getStepIds(evaluation.steps), ['system']);
});

test('blocks commissioning on identifier steps but not on setpoints', () => {
  const evaluation = evaluateKitchen([SERIAL_STEP, SETPOINT_STEP]);

  assert.deepEqual(getStepIds(evaluation.commissionBlockers), ['serial']);
});

test('blocks commissioning on a blank choice that decides the wiring step', () => {
  const evaluation = evaluateKitchen([SYSTEM_STEP, HEAT_PUMP_WIRING_STEP]);

  assert.deepEqual(getStepIds(evaluation.commissionBlockers), ['system']);
});

test('does not block commissioning on a hidden wiring step', () => {
  const evaluation = evaluateKitchen([SYSTEM_STEP, HEAT_PUMP_WIRING_STEP], { system: 'Furnace' });

  assert.deepEqual(evaluation.commissionBlockers, []);
});

test('counts a skipped optional step as done once nothing is blank', () => {
  const steps = [SERIAL_STEP, buildStep('note', 'note', { required: false })];

  assert.equal(evaluateKitchen(steps).doneStepCount, 0);
  assert.equal(evaluateKitchen(steps, { serial: 'A4C1380F72B9' }).doneStepCount, 2);
});

test('invalidates the later of two equal serials and names the other device', () => {
  const { devices } = evaluateInstall({
    steps: [SERIAL_STEP],
    devices: [buildDevice('Kitchen'), buildDevice('Bar')],
    answers: [
      buildAnswer('Kitchen', 'serial', 'a4:c1:38:0f:72:b9', '2027-01-10T11:00:00.000Z'),
      buildAnswer('Bar', 'serial', 'A4C1380F72B9', '2027-01-10T10:00:00.000Z'),
    ],
    photos: [],
  });

  assert.deepEqual(
    devices.map(({ steps }) => steps[0].problem),
    [{ code: 'serial_duplicate', otherDeviceLabel: 'Bar' }, null],
  );
});

test('counts the longest branch of an unanswered choice in the total', () => {
  assert.equal(evaluateKitchen([SYSTEM_STEP, HEAT_PUMP_WIRING_STEP]).totalStepCount, 3);
});

test('drops from the total the branch that a choice rules out', () => {
  const evaluation = evaluateKitchen([SERIAL_STEP, SYSTEM_STEP, HEAT_PUMP_WIRING_STEP], {
    system: 'Furnace',
  });

  assert.equal(evaluation.totalStepCount, 3);
});

for (const commissionState of ['commissioned', 'queued']) {
  test(`a ${commissionState} device keeps a serial that another answered earlier`, () => {
    const { devices } = evaluateInstall({
      steps: [SERIAL_STEP],
      devices: [buildDevice('Kitchen', { commissionState }), buildDevice('Bar')],
      answers: [
        buildAnswer('Kitchen', 'serial', 'A4C1380F72B9', '2027-01-10T11:00:00.000Z'),
        buildAnswer('Bar', 'serial', 'A4C1380F72B9', '2027-01-10T10:00:00.000Z'),
      ],
      photos: [],
    });

    assert.deepEqual(
      devices.map(({ serial }) => serial),
      ['A4C1380F72B9', null],
    );
  });
}
