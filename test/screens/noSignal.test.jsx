import { screen, within } from '@testing-library/react-native';

import { NOT_COMMISSIONED } from '@domain/commissioning';
import { commissionDevice } from '@store/thunks';

import { buildBundle, signBundle } from '../../dev/fakes/bundles';
import { failWithServerError } from '../../dev/fakes/faults';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs';
import { press, renderApp, setOnline } from '../support/renderApp';
import { queryButton } from '../support/survey';

const AUTO_SUBMIT = 'Submit once commissioned';

const getCard = () => within(screen.getByTestId('site-Northgate Pharmacy'));
const getServerStatus = ({ api }) => api.server.bundles[0].install.status;

/** Renders Checkout offline, with both devices of a finished site queued for commissioning. */
function renderQueuedCheckout({ isSigned = true, isRejected = false } = {}) {
  const bundle = buildBundle(SAMPLE_INSTALLS.small, { completedCount: 2 });
  const installId = bundle.install.id;
  const rejectedSerials = isRejected ? [bundle.devices[1].serial] : [];
  bundle.devices.forEach((device) => Object.assign(device, NOT_COMMISSIONED));
  if (isSigned) signBundle(bundle, new Date().toISOString());
  return renderApp({
    bundles: [bundle],
    rejectedSerials,
    routes: [{ name: 'Checkout', params: { installId } }],
    async prepare({ store, adapters }) {
      adapters.connectivity.setOnline(false);
      for (const { id } of bundle.devices)
        await store.dispatch(commissionDevice({ installId, deviceId: id }));
    },
  });
}

async function leaveAndReconnect(options) {
  const app = await renderQueuedCheckout(options);
  await press(AUTO_SUBMIT);
  await press('Back to Sites');
  await setOnline(app, true);
  return app;
}

test('Submit is disabled with the true reason', async () => {
  await renderQueuedCheckout();

  expect(queryButton('Submit for review')).toBeDisabled();
  expect(screen.getByText('2 devices need signal to be commissioned')).toBeOnTheScreen();
});

test('does not blame the platform for a commissioning that a failing server delays', async () => {
  const app = await renderQueuedCheckout();
  app.api.commissionDevice = failWithServerError;

  await setOnline(app, true);

  expect(screen.getByText('2 devices are waiting to be commissioned')).toBeOnTheScreen();
});

test('does not offer to submit by itself while the signature is missing', async () => {
  await renderQueuedCheckout({ isSigned: false });

  expect(queryButton(AUTO_SUBMIT)).toBeNull();
});

test('a step does not call a queued submit submitted', async () => {
  await renderQueuedCheckout();
  await press(AUTO_SUBMIT);

  await press(/^Back office/);

  expect(screen.getByText(/^This install is queued to be submitted/)).toBeOnTheScreen();
});

test('submits by itself once commissioning succeeds', async () => {
  const app = await leaveAndReconnect();

  expect(getServerStatus(app)).toBe('submitted');
});

test('a cancelled automatic submit is not sent', async () => {
  const app = await renderQueuedCheckout();
  await press(AUTO_SUBMIT);

  await press('Cancel submit');
  await setOnline(app, true);

  expect(getServerStatus(app)).toBe('in_progress');
});

test('a rejection moves the site to Needs attention with the reason', async () => {
  await leaveAndReconnect({ isRejected: true });

  expect(screen.getByRole('heading', { name: 'Needs attention' })).toBeOnTheScreen();
  expect(getCard().getByText(/^Sales floor wasn't commissioned\. .* registry/)).toBeOnTheScreen();
});

test('a rejection cancels the automatic submit', async () => {
  const app = await renderQueuedCheckout({ isRejected: true });
  const submitInstall = jest.spyOn(app.api, 'submitInstall');
  await press(AUTO_SUBMIT);

  await setOnline(app, true);

  expect(submitInstall).not.toHaveBeenCalled();
});

test('without the automatic submit, Sites says that the site is not submitted', async () => {
  const app = await renderQueuedCheckout();
  await press('Go back');

  await setOnline(app, true);

  expect(getCard().getByText(/^Finished and signed, but not submitted/)).toBeOnTheScreen();
});
