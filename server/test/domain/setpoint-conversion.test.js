import assert from 'node:assert/strict';
import { test } from 'node:test';

import { validateAnswer } from '../../domain/answer.js';
import { evaluateInstall } from '../../domain/evaluation.js';
import { convertSetpoint, convertSetpointValue, findIntendedUnit } from '../../domain/setpoint.js';
import { buildAnswer, buildDevice, buildStep, SETPOINT_STEP } from '../support/domain-builders.js';

const HEAT = buildStep('heat', 'setpoint', { min: 10, max: 30, unit: '°C' });
const COOL = { ...HEAT, id: 'cool', gapRule: { stepId: 'heat', minGap: 2, message: 'Too close.' } };
const DIFFERENTIAL = { ...HEAT, min: 0.5, max: 5, isDifference: true };

const createCelsius = (text) => ({ text, unit: '°C' });
const createFahrenheit = (text) => ({ text, unit: '°F' });

function evaluateCool(heat, cool) {
  const answers = [buildAnswer('Bar', 'heat', heat), buildAnswer('Bar', 'cool', cool)];
  const bundle = { steps: [HEAT, COOL], devices: [buildDevice('Bar')], answers, photos: [] };
  return evaluateInstall(bundle).devices[0].steps[1];
}

test('converts −21 °C to −5.8 °F', () => {
  assert.deepEqual(
    convertSetpointValue(SETPOINT_STEP, createCelsius('-21'), '°F'),
    createFahrenheit('−5.8'),
  );
});

for (const [unit, otherUnit] of [
  ['°C', '°F'],
  ['°F', '°C'],
]) {
  test(`a round trip restores every tenth of a ${unit}`, () => {
    const numbers = Array.from({ length: 2000 }, (_, index) => (index - 600) / 10);

    const results = numbers.map((number) =>
      convertSetpoint(HEAT, convertSetpoint(HEAT, number, unit, otherUnit), otherUnit, unit),
    );

    assert.deepEqual(results, numbers);
  });
}

test('does not convert a step that is not a temperature', () => {
  const hours = { text: '6', unit: 'h' };

  assert.equal(convertSetpointValue({ ...HEAT, unit: 'h' }, hours, '°F'), hours);
});

test('suggests °F for 68 °C', () => {
  assert.equal(findIntendedUnit(HEAT, createCelsius('68')), '°F');
});

test('suggests no unit for a number that is out of range in both', () => {
  assert.equal(findIntendedUnit(HEAT, createCelsius('40')), null);
});

test('accepts a difference of 2 °F', () => {
  assert.equal(validateAnswer(DIFFERENTIAL, createFahrenheit('2')).status, 'valid');
});

test('rejects a difference of 36 °F, with a range that has no offset', () => {
  const { problem } = validateAnswer(DIFFERENTIAL, createFahrenheit('36'));

  assert.deepEqual(problem, { code: 'setpoint_out_of_range', min: 0.9, max: 9, unit: '°F' });
});

test('warns when Cool is below Heat', () => {
  assert.deepEqual(evaluateCool(createFahrenheit('80'), createFahrenheit('60')).warnings, [
    COOL.gapRule,
  ]);
});

test('a broken gap rule leaves the answer valid', () => {
  assert.equal(evaluateCool(createCelsius('20'), createCelsius('21')).isBlank, false);
});

test('accepts the exact gap across units', () => {
  assert.deepEqual(evaluateCool(createFahrenheit('68'), createCelsius('22')).warnings, []);
});

test('does not warn while the other setpoint is invalid', () => {
  assert.deepEqual(evaluateCool(createCelsius('68'), createCelsius('22')).warnings, []);
});
