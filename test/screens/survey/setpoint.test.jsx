import { screen } from '@testing-library/react-native';

import { createFakeSystem } from '../../../dev/fakes/adapters';
import { press, typeText } from '../../support/renderApp';
import { renderStep } from '../../support/survey';

const FREEZER_STEP_ID = 'refrigeration-freezer-setpoint';

const renderFreezer = (answers) =>
  renderStep('Walk-in freezer', FREEZER_STEP_ID, {
    answers: { 'refrigeration-box-type': 'Freezer', ...answers },
  });
const renderCooler = () =>
  renderStep('Walk-in cooler', 'refrigeration-cooler-setpoint', {
    answers: { 'refrigeration-box-type': 'Cooler' },
  });
const renderHeat = (options) => renderStep('Kitchen', 'thermostat-heat-setpoint', options);
const querySignKey = () => screen.queryByRole('switch', { name: 'Below zero' });

describe('the unit', () => {
  const SAVED_FREEZER = { [FREEZER_STEP_ID]: { text: '−21', unit: '°C' } };

  test('switching it converts the number', async () => {
    const { getValue } = await renderFreezer(SAVED_FREEZER);

    await press('°F', 'radio');

    expect(getValue()).toEqual({ text: '−5.8', unit: '°F' });
  });

  test('switching it back restores the number', async () => {
    const { getValue } = await renderFreezer(SAVED_FREEZER);

    await press('°F', 'radio');
    await press('°C', 'radio');

    expect(getValue()).toEqual({ text: '−21', unit: '°C' });
  });

  test('"Did you mean" keeps the number and changes the unit', async () => {
    const { getValue } = await renderHeat();
    await typeText('Heat', '68');

    await press('Did you mean 68 °F?');

    expect(getValue()).toEqual({ text: '68', unit: '°F' });
  });

  test("defaults to that of the phone's region", async () => {
    const system = createFakeSystem({ temperatureUnit: '°F' });
    const { getValue } = await renderHeat({ adapters: { system } });

    await typeText('Heat', '68');

    expect(getValue()).toEqual({ text: '68', unit: '°F' });
  });
});

describe('the sign', () => {
  test('the sign key makes the value negative', async () => {
    const { getValue } = await renderCooler();
    await typeText('Box setpoint', '1,5');

    await press('Below zero', 'switch');

    expect(getValue()).toEqual({ text: '−1,5', unit: '°C' });
  });

  test('a range above zero has no sign key', async () => {
    await renderHeat();

    expect(querySignKey()).toBeNull();
  });

  test('a range below zero has no sign key', async () => {
    await renderFreezer();

    expect(querySignKey()).toBeNull();
  });

  test('a number in a range below zero is negative', async () => {
    const { getValue } = await renderFreezer();

    await typeText('Box setpoint', '18');

    expect(getValue()).toEqual({ text: '−18', unit: '°C' });
  });

  test('a sign with no number shows no error', async () => {
    await renderCooler();

    await press('Below zero', 'switch');

    expect(screen.getByLabelText('Box setpoint')).toHaveDisplayValue('−');
    expect(screen.queryByText('Enter a number.')).toBeNull();
  });

  test('deleting the last digit deletes the answer', async () => {
    const { getValue } = await renderFreezer();
    await typeText('Box setpoint', '1');

    await typeText('Box setpoint', '−');

    expect(getValue()).toBeNull();
  });
});

test.each(['thermostat-heat-setpoint', 'thermostat-cool-setpoint'])(
  '%s warns when Cool is below Heat',
  async (stepId) => {
    const answers = {
      'thermostat-heat-setpoint': { text: '80', unit: '°F' },
      'thermostat-cool-setpoint': { text: '60', unit: '°F' },
    };

    await renderStep('Kitchen', stepId, { answers });

    expect(screen.getByText(/^Cool must be at least 2 °C/)).toBeOnTheScreen();
  },
);
