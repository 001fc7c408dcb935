import { fireEvent, screen } from '@testing-library/react-native';

import { buildBundle } from '../../../dev/fakes/bundles';
import { SAMPLE_INSTALLS } from '../../../dev/seed/installs';
import { createWiring } from '../../../dev/seed/surveys';
import { changeInOffice, press, typeText } from '../../support/renderApp';
import { findHeading, queryButton, renderStep } from '../../support/survey';

const SERIAL = 'A4C1380F72B9';
const CONVENTIONAL = { 'thermostat-system': 'Conventional' };
const TERMINALS_GUIDE = {
  version: 1,
  images: [],
  sections: [
    {
      id: 'two-stage',
      title: 'Two stages',
      chapter: 'Wiring',
      body: 'Y2 follows Y1.',
      imageKeys: [],
    },
  ],
};

describe('identifier', () => {
  test('saves an invalid identifier', async () => {
    const { getValue } = await renderStep('Kitchen', 'thermostat-id');

    await typeText('ID', 'A4C1');

    expect(getValue()).toBe('A4C1');
  });

  test('says that an invalid identifier counts as blank', async () => {
    await renderStep('Kitchen', 'thermostat-id');

    await typeText('ID', 'A4C1');

    expect(screen.getByText(/counts as blank/)).toBeOnTheScreen();
  });

  test('names the device that already has the serial', async () => {
    const bundle = buildBundle(SAMPLE_INSTALLS.reference);
    const updatedAt = new Date(0).toISOString();
    const deviceId = bundle.devices[3].id;
    bundle.answers.push({ deviceId, stepId: 'thermostat-id', value: SERIAL, updatedAt });
    await renderStep('Kitchen', 'thermostat-id', { bundle });

    await typeText('ID', SERIAL);

    expect(screen.getByText('Dining room already has this serial.')).toBeOnTheScreen();
  });
});

describe('setpoint', () => {
  const renderFreezer = () =>
    renderStep('Walk-in freezer', 'refrigeration-freezer-setpoint', {
      answers: { 'refrigeration-box-type': 'Freezer' },
    });

  test("shows the freezer's own range for a value outside it", async () => {
    await renderFreezer();

    await typeText('Box setpoint', '3');

    expect(screen.getByText('Enter −30 to −10 °C.')).toBeOnTheScreen();
  });

  test('a stepper stops at the end of the range', async () => {
    const { getValue } = await renderFreezer();
    await typeText('Box setpoint', '-10.5');

    await press('Increase');

    expect(getValue().text).toBe('−10');
  });

  test("keeps an answer's unit when its number is cleared and typed again", async () => {
    const { getValue } = await renderStep('Kitchen', 'thermostat-cool-setpoint', {
      answers: { 'thermostat-cool-setpoint': { text: '74', unit: '°F' } },
    });
    await typeText('Cool', '');

    await typeText('Cool', '76');

    expect(getValue()).toEqual({ text: '76', unit: '°F' });
  });

  test('remembers the unit for the next setpoint', async () => {
    const { getValue } = await renderStep('Kitchen', 'thermostat-heat-setpoint');
    await press('°F', 'radio');
    await press('Next');

    await typeText('Cool', '74');

    expect(getValue('thermostat-cool-setpoint')).toEqual({ text: '74', unit: '°F' });
  });
});

describe('wiring', () => {
  test('sets a pair in two taps', async () => {
    const { getValue } = await renderStep('Kitchen', 'thermostat-wiring', {
      answers: CONVENTIONAL,
    });

    await press(/^R, /);
    await press('Red', 'radio');

    expect(getValue()).toEqual(createWiring({ R: 'red' }));
  });

  test('accepts a typed colour', async () => {
    const { getValue } = await renderStep('Kitchen', 'thermostat-wiring', {
      answers: CONVENTIONAL,
    });

    await press(/^C, /);
    await typeText('Another colour', ' Tan ');
    await press('Save');

    expect(getValue()).toEqual(createWiring({ C: 'Tan' }));
  });

  test('names the required terminal whose wire was removed', async () => {
    const answers = { ...CONVENTIONAL, 'thermostat-wiring': createWiring({ R: 'red', C: 'blue' }) };
    await renderStep('Kitchen', 'thermostat-wiring', { answers });

    await press(/^C, /);
    await press('Remove this wire');

    expect(screen.getByText('This device needs a wire on C.')).toBeOnTheScreen();
  });

  test("a warning links to its rule's guide section", async () => {
    const answers = { ...CONVENTIONAL, 'thermostat-wiring': createWiring({ Y2: 'brown' }) };
    await renderStep('Kitchen', 'thermostat-wiring', { answers, guide: TERMINALS_GUIDE });
    expect(screen.getByText(/^Y2 needs Y1/)).toBeOnTheScreen();

    await press('Two stages', 'link');

    expect(await screen.findByText('Y2 follows Y1.')).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  test('Next opens the step that the choice just revealed', async () => {
    await renderStep('Kitchen', 'thermostat-system');

    fireEvent.press(screen.getByRole('radio', { name: 'Heat pump' }));
    await press('Next');

    expect(queryButton(/^O\/B, /)).toBeOnTheScreen();
  });

  test('Back on the first step returns to the overview', async () => {
    await renderStep('Kitchen', 'thermostat-id', { hasOverview: true });

    await press('Back');

    expect(await findHeading('Harbor Grill #214')).toBeOnTheScreen();
  });

  test('reports that the office removed the open device', async () => {
    const app = await renderStep('Kitchen', 'thermostat-id');

    await changeInOffice(app, app.installId, (bundle) => {
      const index = bundle.devices.findIndex(({ id }) => id === app.deviceId);
      bundle.removed.devices = bundle.devices.splice(index, 1);
    });

    expect(await findHeading('This device was removed')).toBeOnTheScreen();
  });
});

describe('review', () => {
  test('a submitted step is read-only', async () => {
    await renderStep('Pantry', 'gateway-id', { bundle: buildBundle(SAMPLE_INSTALLS.submitted) });

    expect(screen.getByText(/is submitted/)).toBeOnTheScreen();
    expect(screen.getByLabelText('ID')).toHaveProp('readOnly', true);
    expect(queryButton('Scan barcode')).toBeNull();
  });

  test("a flagged step shows the reviewer's comment and is editable", async () => {
    const bundle = buildBundle(SAMPLE_INSTALLS.returned);
    await renderStep('Sales floor', 'thermostat-wiring', { bundle });

    expect(screen.getByText(/^To fix: The photo shows green on G/)).toBeOnTheScreen();
    expect(queryButton(/^G, add/)).toBeOnTheScreen();
  });

  test('an unflagged step of a returned install is read-only', async () => {
    const bundle = buildBundle(SAMPLE_INSTALLS.returned);
    await renderStep('Sales floor', 'thermostat-system', { bundle });

    expect(screen.getByRole('radio', { name: 'Heat pump' })).toBeDisabled();
  });

  test('advice reaches the open step', async () => {
    const app = await renderStep('Kitchen', 'thermostat-photos');
    const flag = {
      id: 'flag',
      kind: 'advice',
      deviceId: app.deviceId,
      stepId: 'thermostat-photos',
      comment: 'Too dark.',
      createdAt: new Date().toISOString(),
    };

    await changeInOffice(app, app.installId, ({ flags }) => void flags.push(flag));

    expect(await screen.findByText('Advice from the install team: Too dark.')).toBeOnTheScreen();
  });
});
