import assert from 'node:assert/strict';
import { test } from 'node:test';

import { evaluateInstall } from '../../domain/evaluation.js';
import { listExceptions } from '../../domain/exceptions.js';
import { INCIDENT_DEFAULTS } from '../../domain/incidents.js';
import { buildReadBack, diffReadBacks } from '../../domain/read-back.js';
import { findSubmitBlockers } from '../../domain/submit.js';
import { buildAnswer, buildDevice, buildStep, SERIAL_STEP } from '../support/domain-builders.js';

const SERIAL = 'A4C1380F72B9';
const RELEASE_1_CHECK = buildStep('fan', 'choice', {
  isFunctionalCheck: true,
  options: ['Air', 'No air', 'No fan'],
});
const CHECK = {
  ...RELEASE_1_CHECK,
  outcomes: { Air: 'passed', 'No air': 'problem', 'No fan': 'not_tested' },
};

const buildIncident = (kind, fields) => ({
  ...INCIDENT_DEFAULTS,
  id: kind,
  kind,
  deviceId: 'bar',
  ...fields,
});

function evaluateBar({ answer, incidents = [], check = CHECK }) {
  return evaluateInstall({
    steps: [SERIAL_STEP, check],
    devices: [buildDevice('bar', { commissionState: 'commissioned' })],
    answers: [buildAnswer('bar', 'serial', SERIAL), buildAnswer('bar', 'fan', answer ?? null)],
    photos: [],
    incidents,
  });
}

const listTypes = (state) => listExceptions(evaluateBar(state)).map(({ type }) => type);
const listBlockerCodes = (state) =>
  findSubmitBlockers({ evaluation: evaluateBar(state), signature: { managerName: 'Dana' } }).map(
    ({ code }) => code,
  );
const listChangeTypes = (signed, current) =>
  diffReadBacks(buildReadBack(evaluateBar(signed)), buildReadBack(evaluateBar(current))).map(
    ({ type }) => type,
  );

for (const [answer, expected] of [
  ['Air', []],
  ['No air', ['finding']],
  ['No fan', ['not_tested']],
]) {
  test(`lists the answer "${answer}" as [${expected}]`, () => {
    assert.deepEqual(listTypes({ answer }), expected);
  });
}

test('lists every answer to a check that has no outcomes', () => {
  assert.deepEqual(listTypes({ answer: 'Air', check: RELEASE_1_CHECK }), ['unrated']);
});

test("drops a check's finding once the check passes", () => {
  const incidents = [buildIncident('finding', { stepId: 'fan', note: 'Belt is off' })];

  assert.deepEqual(listTypes({ answer: 'Air', incidents }), []);
});

test('a problem does not block the submit', () => {
  assert.deepEqual(listBlockerCodes({ answer: 'No air' }), []);
});

test('a device that is not installed has no blanks', () => {
  assert.equal(evaluateBar({ incidents: [buildIncident('not_installed')] }).blankCount, 0);
});

test('an install with no installed device cannot be submitted', () => {
  assert.deepEqual(listBlockerCodes({ incidents: [buildIncident('not_installed')] }), [
    'no_devices',
  ]);
});

test('another device can take the serial of one that is not installed', () => {
  const { devices } = evaluateInstall({
    steps: [SERIAL_STEP],
    devices: [buildDevice('bar'), buildDevice('patio')],
    answers: [buildAnswer('bar', 'serial', SERIAL), buildAnswer('patio', 'serial', SERIAL)],
    photos: [],
    incidents: [buildIncident('not_installed')],
  });

  assert.equal(devices[0].serial, SERIAL);
});

test("a replacement shows the device's serial after a correction", () => {
  const incidents = [buildIncident('replacement', { previousSerial: 'OLD', serial: 'MISTYPED' })];

  assert.equal(listExceptions(evaluateBar({ answer: 'Air', incidents }))[0].serial, SERIAL);
});

test('a unit that two phones replaced is not its own replacement', () => {
  const incidents = ['SPARE', SERIAL].map((serial) =>
    buildIncident('replacement', { id: serial, previousSerial: 'OLD', serial }),
  );

  const exceptions = listExceptions(evaluateBar({ answer: 'Air', incidents }));

  assert.deepEqual(
    exceptions.map(({ serial }) => serial),
    ['SPARE', SERIAL],
  );
});

test('the signed read-back holds a problem with its note', () => {
  const incidents = [buildIncident('finding', { stepId: 'fan', note: 'Belt is off' })];

  const [{ exceptions }] = buildReadBack(evaluateBar({ answer: 'No air', incidents }));

  assert.equal(exceptions[0].text, 'fan: No air · Belt is off');
});

test('a problem that appears after signing is a change', () => {
  assert.deepEqual(listChangeTypes({ answer: 'Air' }, { answer: 'No air' }), ['exception_added']);
});

test("a site's problem that is removed after signing is a change", () => {
  const incidents = [buildIncident('finding', { deviceId: null, note: 'Roof leaks' })];

  assert.deepEqual(listChangeTypes({ incidents }, {}), ['exception_removed']);
});

test('leaving a device out after signing is one change', () => {
  const incidents = [buildIncident('not_installed')];

  assert.deepEqual(listChangeTypes({}, { incidents }), ['exception_added']);
});

test('a release 1 signature does not differ by the checks that it never held', () => {
  const readBack = buildReadBack(evaluateBar({ answer: 'Air', check: RELEASE_1_CHECK }));
  const signedReadBack = readBack.map((entry) => ({ ...entry, exceptions: undefined }));

  assert.deepEqual(diffReadBacks(signedReadBack, readBack), []);
});
