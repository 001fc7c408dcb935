import { screen } from '@testing-library/react-native';

import { selectEvaluation } from '@store/selectors';

import { buildBundle } from '../../../dev/fakes/bundles';
import { SAMPLE_INSTALLS } from '../../../dev/seed/installs';
import { createWiring, SURVEYS } from '../../../dev/seed/surveys';
import { press } from '../../support/renderApp';
import { findHeading, queryButton, renderStep } from '../../support/survey';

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

const buildReference = (completedCount) =>
  buildBundle(SAMPLE_INSTALLS.reference, { completedCount });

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

const renderAfterKitchen = (stepId, answers) =>
  renderStep('Dining room', stepId, { bundle: buildReference(3), answers });

test('shows the values before anything is copied', async () => {
  const { getValue } = await renderAfterKitchen('thermostat-system');

  await press('Same as Kitchen');

  expect(screen.getByText('23 °C')).toBeOnTheScreen();
  expect(getValue()).toBeNull();
});

test('copies choices, wiring and setpoints, and nothing that belongs to one device', async () => {
  const { store, installId } = await renderAfterKitchen('thermostat-system');

  await press('Same as Kitchen');
  await press('Copy all 4 answers');

  const { steps } = selectEvaluation(store.getState(), installId).devices[3];
  const copies = steps.filter(({ status }) => status !== 'empty');
  expect(SURVEYS.conventionalThermostat.answers).toMatchObject(
    Object.fromEntries(copies.map(({ step, value }) => [step.id, value])),
  );
  expect(copies.map(({ step }) => step.label)).toEqual(['System', 'Wiring', 'Heat', 'Cool']);
});

test('copies one step', async () => {
  const { getValue } = await renderAfterKitchen('thermostat-heat-setpoint');

  await press('Same as Kitchen');
  await press('Copy only this step');

  expect(screen.getByDisplayValue('20')).toBeOnTheScreen();
  expect(getValue('thermostat-cool-setpoint')).toBeNull();
});

test('keeps the answers already given, and leaves out the steps that they hide', async () => {
  const coolSetpoint = { text: '25', unit: '°C' };
  const { getValue } = await renderAfterKitchen('thermostat-heat-setpoint', {
    'thermostat-system': 'Heat pump',
    'thermostat-cool-setpoint': coolSetpoint,
  });

  await press('Same as Kitchen');
  await press('Copy this answer');

  expect(getValue('thermostat-cool-setpoint')).toEqual(coolSetpoint);
});

test('offers each finished device whose values differ', async () => {
  const bundle = buildReference(12);
  const { getValue } = await renderStep('Dessert freezer', 'sensor-location', { bundle });

  await press('Same as Freezer shelf');
  await press('Bottle cooler', 'radio');
  await press('Copy all 2 answers');

  expect(getValue()).toBe('Cooler');
});

test('is not offered on a functional check', async () => {
  await renderAfterKitchen('thermostat-fan-check');

  expect(queryButton(/^Same as/)).toBeNull();
});

test('is not offered from an unfinished device', async () => {
  const bundle = buildReference(3);
  bundle.photos = [];

  await renderStep('Dining room', 'thermostat-system', { bundle });

  expect(queryButton(/^Same as/)).toBeNull();
});
