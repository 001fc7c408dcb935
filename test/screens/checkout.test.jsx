import { act, screen, within } from '@testing-library/react-native';

import { addPhoto, flushOutbox, saveAnswer } from '@store/thunks';

import { createClientError } from '../../dev/fakes/api';
import { buildBundle, signBundle } from '../../dev/fakes/bundles';
import { SAMPLE_PICTURE } from '../../dev/fakes/images';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs';
import { changeInOffice, press, renderApp, setOnline, typeText } from '../support/renderApp';
import { renderOverview } from '../support/survey';

const SUBMIT = 'Submit for review';

const buildCompleteBundle = () => buildBundle(SAMPLE_INSTALLS.small, { completedCount: 2 });

function buildSignedBundle() {
  const bundle = buildCompleteBundle();
  signBundle(bundle, new Date().toISOString());
  return bundle;
}

async function renderCheckout(bundle, options) {
  const installId = bundle.install.id;
  const app = await renderApp({
    bundles: [bundle],
    routes: [{ name: 'Checkout', params: { installId } }],
    ...options,
  });
  const thermostat = { installId, deviceId: bundle.devices[1].id };
  return { ...app, thermostat, runThunk: (thunk) => act(() => app.store.dispatch(thunk)) };
}

async function renderWithRejectedPhoto() {
  const app = await renderCheckout(buildCompleteBundle());
  const { uploadPhoto } = app.api;
  app.api.uploadPhoto = () =>
    Promise.reject(createClientError(415, 'unsupported_image', 'Not a JPEG.'));
  await app.runThunk(
    addPhoto({ ...app.thermostat, stepId: 'thermostat-photos', picture: SAMPLE_PICTURE }),
  );
  await app.runThunk(flushOutbox());
  app.api.uploadPhoto = uploadPhoto;
  return app;
}

test('reads back what another phone has changed since the last pull', async () => {
  const bundle = buildCompleteBundle();
  const { api } = await renderOverview(bundle);
  api.updateBundle(bundle.install.id, ({ devices }) => (devices[1].label = 'Stock room'));

  await press('Checkout');

  expect(await screen.findByTestId('read-back-Stock room')).toBeOnTheScreen();
});

test("reads back a device's identifier and setpoints", async () => {
  const bundle = buildCompleteBundle();
  await renderCheckout(bundle);

  const card = within(screen.getByTestId('read-back-Sales floor'));

  expect(card.getByText(bundle.devices[1].serial)).toBeOnTheScreen();
  expect(card.getByText('20 °C')).toBeOnTheScreen();
});

test('lists what a disabled Submit is missing', async () => {
  await renderCheckout(buildBundle(SAMPLE_INSTALLS.small, { completedCount: 1 }));

  expect(screen.getByRole('button', { name: SUBMIT })).toBeDisabled();
  expect(
    screen.getByText(/^\d+ blank items · 1 to commission · signature needed · name needed$/),
  ).toBeOnTheScreen();
});

test('accepts a name that is typed after the signature', async () => {
  const { adapters } = await renderCheckout(buildCompleteBundle());
  await press('Tap to sign');
  act(() => adapters.signaturePad.drawStrokes());
  await press('Done');

  await typeText("Manager's name", 'Mei Tanaka');

  expect(screen.getByRole('button', { name: SUBMIT })).toBeEnabled();
});

test.each([
  ['an empty pad', []],
  [
    'a single dot',
    [
      [
        { x: 40, y: 40 },
        { x: 41, y: 40 },
      ],
    ],
  ],
])('rejects %s as a signature', async (_description, strokes) => {
  const { adapters } = await renderCheckout(buildCompleteBundle());
  await press('Tap to sign');
  act(() => adapters.signaturePad.drawStrokes(strokes));

  await press('Done');

  expect(screen.getByText(/^That isn't a signature yet/)).toBeOnTheScreen();
});

test('keeps the signature pad outside every scroll view', async () => {
  await renderCheckout(buildCompleteBundle());
  await press('Tap to sign');

  const ancestorTypes = [];
  for (let node = screen.getByTestId('signature-pad'); node; node = node.parent) {
    ancestorTypes.push(node.type);
  }

  expect(ancestorTypes).not.toContain('RCTScrollView');
});

test('clears the signature after a confirmation', async () => {
  await renderCheckout(buildSignedBundle());

  await press('Clear');
  await press('Clear', 'button', within(screen.getByLabelText('Clear the signature?')));

  expect(screen.getByRole('button', { name: 'Tap to sign' })).toBeOnTheScreen();
});

test('lists a setpoint that changed after signing', async () => {
  const { thermostat, runThunk } = await renderCheckout(buildSignedBundle());

  await runThunk(
    saveAnswer({
      ...thermostat,
      stepId: 'thermostat-heat-setpoint',
      value: { text: '19', unit: '°C' },
    }),
  );

  expect(screen.getByText('Sales floor · Heat: 20 °C → 19 °C')).toBeOnTheScreen();
});

test('says that everything has uploaded once the server accepts the submit', async () => {
  const { runThunk } = await renderCheckout(buildSignedBundle());

  await press(SUBMIT);
  await runThunk(flushOutbox());

  expect(screen.getByText('Awaiting review')).toBeOnTheScreen();
  expect(screen.getByText(/^Everything has uploaded/)).toBeOnTheScreen();
});

test('shows an offline submit as queued, not as awaiting review', async () => {
  const app = await renderCheckout(buildSignedBundle());
  await setOnline(app, false);

  await press(SUBMIT);

  expect(screen.getByText('Submit queued')).toBeOnTheScreen();
  expect(screen.queryByText('Awaiting review')).toBeNull();
});

test('cancels a queued submit', async () => {
  const app = await renderCheckout(buildSignedBundle());
  await setOnline(app, false);
  await press(SUBMIT);

  await press('Cancel submit');

  expect(screen.getByRole('button', { name: SUBMIT })).toBeEnabled();
});

test('names the device, the step and the reason of a failed upload', async () => {
  await renderWithRejectedPhoto();

  await press(/^1 item still on this phone/);

  expect(screen.getByText('Sales floor · Wiring photos')).toBeOnTheScreen();
  expect(screen.getByText('Not a JPEG.')).toBeOnTheScreen();
});

test('Retry sends a failed upload', async () => {
  await renderWithRejectedPhoto();

  await press('Retry');

  expect(await screen.findByLabelText('Failed: 0')).toBeOnTheScreen();
  expect(screen.getByText('Everything has reached the server.')).toBeOnTheScreen();
});

test('discards a failed upload after a confirmation', async () => {
  await renderWithRejectedPhoto();
  await press(/^1 item still on this phone/);

  await press('Discard');
  await press('Discard', 'button', within(screen.getByLabelText('Discard this item?')));

  expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen();
});

test('offers a jump to the sign-off when nothing else is missing', async () => {
  await renderCheckout(buildCompleteBundle());

  expect(screen.getByRole('button', { name: 'Sign-off' })).toBeEnabled();
});

test('asks before it submits a returned install with no flagged step changed', async () => {
  const { api } = await renderCheckout(buildBundle(SAMPLE_INSTALLS.returned));

  await press(SUBMIT);

  expect(screen.getByText('Submit without a fix?')).toBeOnTheScreen();
  expect(api.server.bundles[0].install.status).toBe('returned');
});

test('opens a flagged step of a returned install', async () => {
  await renderCheckout(buildBundle(SAMPLE_INSTALLS.returned));

  await press(/^Sales floor · Wiring/);

  expect(screen.getByText('To fix:')).toBeOnTheScreen();
});

test("shows the stored manager's name when another phone replaces the typed one", async () => {
  const bundle = buildSignedBundle();
  const app = await renderCheckout(bundle);
  await typeText("Manager's name", 'Dana Ortiz');
  await app.runThunk(flushOutbox());

  await changeInOffice(app, bundle.install.id, ({ signature }) => {
    signature.managerName = 'Renée Roy';
  });

  expect(screen.getByLabelText("Manager's name")).toHaveDisplayValue('Renée Roy');
});
