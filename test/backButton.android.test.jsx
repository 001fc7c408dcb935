import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { buildBundle } from '../dev/fakes/bundles';
import { SAMPLE_INSTALLS } from '../dev/seed/installs';
import { press, pressInDrawer, renderApp, flushPromises } from './support/renderApp';
import { queryButton, renderStep } from './support/survey';

async function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushPromises();
}

const renderSecondStep = () => renderStep('Network closet', 'gateway-uplink');

test('goes to the previous step of a survey', async () => {
  await renderSecondStep();

  await pressBackButton();

  expect(screen.getByText(/^Step 1 of/)).toBeOnTheScreen();
});

test('closes a sheet and stays on the step', async () => {
  await renderSecondStep();
  await press('Ask');

  await pressBackButton();

  expect(screen.queryByText('Ask about this step')).toBeNull();
  expect(screen.getByText(/^Step 2 of/)).toBeOnTheScreen();
});

test('closes a dialog and leaves the viewer below it open', async () => {
  const bundle = buildBundle(SAMPLE_INSTALLS.inProgress);
  await renderStep('Office shelf', 'gateway-photos', { bundle });
  await press(/^Photo 1/);
  await press('Delete photo');

  await pressBackButton();

  expect(screen.queryByText('Delete this photo?')).toBeNull();
  expect(queryButton('Delete photo')).toBeOnTheScreen();
});

test('closes the search on Sites', async () => {
  await renderApp({ bundles: [buildBundle(SAMPLE_INSTALLS.small)] });
  await press('Search sites');

  await pressBackButton();

  expect(queryButton('Search sites')).toBeOnTheScreen();
});

test('returns from Settings to Sites', async () => {
  await renderApp();
  await pressInDrawer('Settings');

  await pressBackButton();

  expect(screen.getByRole('heading', { name: 'Sites' })).toBeOnTheScreen();
});
