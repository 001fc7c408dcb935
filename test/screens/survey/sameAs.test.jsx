import { buildBundle } from '../../../dev/fakes/bundles';
import { SAMPLE_INSTALLS } from '../../../dev/seed/installs';
import { createWiring } from '../../../dev/seed/surveys';
import { press } from '../../support/renderApp';
import { findHeading, renderStep } from '../../support/survey';

const THREE_WIRES = createWiring({ R: 'red', Y1: 'yellow', G: 'green' });
const OUT_OF_RANGE = { text: '68', unit: '°C' };

async function copyAllOnWiringStep() {
  const app = await renderStep('Dining room', 'thermostat-wiring', {
    bundle: buildBundle(SAMPLE_INSTALLS.reference, { completedCount: 3 }),
    answers: {
      'thermostat-system': 'Conventional',
      'thermostat-wiring': THREE_WIRES,
      'thermostat-heat-setpoint': OUT_OF_RANGE,
    },
  });
  await press('Same as Kitchen');
  await press(/^Copy (all|this)/);
  return app;
}

test('keeps unfinished wiring', async () => {
  const { getValue } = await copyAllOnWiringStep();

  expect(getValue()).toEqual(THREE_WIRES);
});

test('keeps a setpoint that is out of range', async () => {
  const { getValue } = await copyAllOnWiringStep();

  expect(getValue('thermostat-heat-setpoint')).toEqual(OUT_OF_RANGE);
});

test('copies the empty steps', async () => {
  const { getValue } = await copyAllOnWiringStep();

  expect(getValue('thermostat-cool-setpoint')).toEqual({ text: '23', unit: '°C' });
});

test('stays on a step that is still unfinished', async () => {
  await copyAllOnWiringStep();

  expect(await findHeading('Which wire is on each terminal?')).toBeOnTheScreen();
});

test('keeps the answer of a step that the copy makes visible again', async () => {
  const { getValue } = await renderStep('Dining room', 'thermostat-system', {
    bundle: buildBundle(SAMPLE_INSTALLS.reference, { completedCount: 3 }),
    answers: { 'thermostat-wiring': THREE_WIRES },
  });

  await press('Same as Kitchen');
  await press(/^Copy all/);

  expect(getValue('thermostat-wiring')).toEqual(THREE_WIRES);
});
