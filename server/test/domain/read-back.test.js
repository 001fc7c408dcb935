import assert from 'node:assert/strict';
import { test } from 'node:test';

import { evaluateInstall } from '../../domain/evaluation.js';
import { buildReadBack, diffReadBacks, formatAnswer } from '../../domain/read-back.js';
import { buildAnswer, buildDevice, SETPOINT_STEP } from '../support/domain-builders.js';

function createReadBack(devices, setpointText = '3') {
  const answers = devices.map(({ id }) =>
    buildAnswer(id, 'setpoint', { text: setpointText, unit: '°C' }),
  );
  return buildReadBack(evaluateInstall({ steps: [SETPOINT_STEP], devices, answers, photos: [] }));
}

const cooler = buildDevice('Cooler');

test('reads a setpoint back in the unit that was typed', () => {
  assert.equal(formatAnswer(SETPOINT_STEP, { text: '-0,5', unit: '°F' }), '−0.5 °F');
});

test('finds no change between equal read-backs', () => {
  assert.deepEqual(diffReadBacks(createReadBack([cooler]), createReadBack([cooler])), []);
});

test('lists a changed setpoint with both values', () => {
  const [change] = diffReadBacks(createReadBack([cooler], '3'), createReadBack([cooler], '2'));

  assert.deepEqual([change.type, change.before, change.after], ['value_changed', '3 °C', '2 °C']);
});

test('lists removed and added devices', () => {
  const changes = diffReadBacks(createReadBack([cooler]), createReadBack([buildDevice('Freezer')]));

  assert.deepEqual(
    changes.map(({ type, deviceLabel }) => [type, deviceLabel]),
    [
      ['device_removed', 'Cooler'],
      ['device_added', 'Freezer'],
    ],
  );
});

test('lists a renamed device', () => {
  const [change] = diffReadBacks(
    createReadBack([cooler]),
    createReadBack([{ ...cooler, label: 'Dairy' }]),
  );

  assert.deepEqual(
    [change.type, change.before, change.after],
    ['device_renamed', 'Cooler', 'Dairy'],
  );
});
