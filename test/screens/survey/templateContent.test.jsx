import { act, screen } from '@testing-library/react-native';

import { setPreference } from '@store/thunks';

import { buildBundle } from '../../../dev/fakes/bundles';
import { SAMPLE_INSTALLS } from '../../../dev/seed/installs';
import { press } from '../../support/renderApp';
import { findHeading, queryButton, renderStep } from '../../support/survey';

const EXAMPLE_PHOTO = { key: 'example.png', bytes: 1, width: 4, height: 3 };

const changePreference = ({ store }, name, value) =>
  act(() => store.dispatch(setPreference({ name, value })));

describe('a standard value', () => {
  test('is saved in one tap', async () => {
    const { getValue } = await renderStep('Kitchen', 'thermostat-heat-setpoint');

    await press('Use the standard: 20 °C');

    expect(getValue()).toEqual({ text: '20', unit: '°C' });
  });

  test('is offered in the technician’s unit', async () => {
    const { getValue } = await renderStep('Kitchen', 'thermostat-heat-setpoint');
    await press('°F', 'radio');

    await press('Use the standard: 68 °F');

    expect(getValue()).toEqual({ text: '68', unit: '°F' });
  });

  test('is not offered over a value that was entered', async () => {
    const answers = { 'thermostat-heat-setpoint': { text: '18', unit: '°C' } };

    await renderStep('Kitchen', 'thermostat-heat-setpoint', { answers });

    expect(queryButton(/^Use the standard/)).toBeNull();
  });
});

test('an example photo is shown beside the shutter', async () => {
  const bundle = buildBundle(SAMPLE_INSTALLS.reference);
  bundle.steps = bundle.steps.map((step) => ({ ...step, examplePhoto: EXAMPLE_PHOTO }));
  await renderStep('Kitchen', 'thermostat-photos', { bundle });

  await press('Take photo');

  expect(queryButton('Shutter')).not.toBeNull();
  expect(queryButton('See an example')).not.toBeNull();
});

describe('in Spanish', () => {
  test('a step shows its translated prompt', async () => {
    const app = await renderStep('Kitchen', 'thermostat-system');

    await changePreference(app, 'language', 'es');

    expect(await findHeading('¿Qué controla?')).toBeOnTheScreen();
  });

  test('a choice stores the untranslated option', async () => {
    const app = await renderStep('Kitchen', 'thermostat-system');
    await changePreference(app, 'language', 'es');

    await press('Bomba de calor', 'radio');

    expect(app.getValue()).toBe('Heat pump');
  });

  test('a step with no translation shows its own text', async () => {
    const bundle = buildBundle(SAMPLE_INSTALLS.reference);
    bundle.steps = bundle.steps.map(({ translations, ...step }) => step);
    const app = await renderStep('Kitchen', 'thermostat-system', { bundle });

    await changePreference(app, 'language', 'es');

    expect(screen.getByRole('radio', { name: 'Heat pump' })).toBeOnTheScreen();
  });
});
