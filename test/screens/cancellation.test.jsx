import { act, screen, within } from '@testing-library/react-native';

import { buildBundle } from '../../dev/fakes/bundles';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs';
import { flushPromises, press, renderApp, typeText } from '../support/renderApp';

const CANCELLATION = { reason: 'The store is closed.', at: '2027-01-08T16:00:00.000Z' };
const { name: SITE_NAME } = SAMPLE_INSTALLS.small.site;

async function cancelListedInstall() {
  const bundle = buildBundle(SAMPLE_INSTALLS.small);
  const { api, socket } = await renderApp({ bundles: [bundle] });
  api.updateBundle(bundle.install.id, ({ install }) => {
    install.cancellation = CANCELLATION;
  });
  await act(() => socket.emitChange());
  await flushPromises();
}

test('announces a cancellation', async () => {
  await cancelListedInstall();

  expect(await screen.findByText(`${SITE_NAME} was cancelled.`)).toBeOnTheScreen();
});

test('marks a cancelled site in the list', async () => {
  await cancelListedInstall();

  expect(within(screen.getByTestId(`site-${SITE_NAME}`)).getByText('Cancelled')).toBeOnTheScreen();
});

test('shows the reason on the install', async () => {
  await cancelListedInstall();

  await press(/^Northgate Pharmacy(?!:| was)/);

  expect(await screen.findByText(/“The store is closed.”/)).toBeOnTheScreen();
});

describe('the pages of a cancelled install', () => {
  function renderCancelledScreen(name, stepId) {
    const bundle = buildBundle(SAMPLE_INSTALLS.small);
    bundle.install.cancellation = CANCELLATION;
    const params = { installId: bundle.install.id, deviceId: bundle.devices[0].id, stepId };
    return renderApp({ bundles: [bundle], routes: [{ name, params }] });
  }

  test('Commission says why it has no button', async () => {
    await renderCancelledScreen('Survey', 'commission');

    expect(screen.getByText('The install team cancelled this install.')).toBeOnTheScreen();
  });

  test('Checkout says beside its button why it cannot be submitted', async () => {
    await renderCancelledScreen('Checkout');

    expect(
      screen.getByText(
        'The install team cancelled this install. Everything has reached the server.',
      ),
    ).toBeOnTheScreen();
  });

  test('Commission does not ask to finish the steps', async () => {
    await renderCancelledScreen('Survey', 'commission');

    expect(screen.queryByText(/^Finish the steps/)).toBeNull();
  });

  test('Commission does not ask to fill in the blanks', async () => {
    await renderCancelledScreen('Survey', 'commission');

    expect(screen.getByText('Left blank')).toBeOnTheScreen();
  });

  test('the assistant does not say to carry on', async () => {
    await renderCancelledScreen('Survey', 'gateway-id');
    await press('Ask');
    await typeText('Your question', 'Where do I park?');

    await press('Send question');

    expect(screen.getByText('Sent to the install team')).toBeOnTheScreen();
    expect(screen.queryByText(/^Carry on/)).toBeNull();
  });

  test('Checkout does not offer to fill in the blanks', async () => {
    await renderCancelledScreen('Checkout');

    expect(screen.getByText(/blank items\.$/)).toBeOnTheScreen();
    expect(screen.queryByText(/fill it in/)).toBeNull();
  });
});
