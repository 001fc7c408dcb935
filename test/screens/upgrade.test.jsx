import { screen } from '@testing-library/react-native';

import { createManualClock } from '../../dev/fakes/clock';
import { createFakeFiles } from '../../dev/fakes/files';
import { createFakeKeyValueStorage } from '../../dev/fakes/storage';
import { createFakeConnectivity } from '../../dev/fakes/subscriptions';
import {
  ADDED_DEVICE_ID,
  CAPTURED_AT_MS,
  createRelease1Storage,
  createRemovalRequestEntry,
  OPEN_INSTALL_ID,
  PLANNED_DEVICE_ID,
  SUBMITTED_INSTALL_ID,
} from '../support/release1Store';
import { press, renderApp } from '../support/renderApp';

const open = { installId: OPEN_INSTALL_ID };
const submitted = { installId: SUBMITTED_INSTALL_ID };
const getStepParams = (stepId, deviceId = PLANNED_DEVICE_ID) => ({ ...open, deviceId, stepId });

function renderOffline(name, params) {
  const request = createRemovalRequestEntry(ADDED_DEVICE_ID, 'Cracked');
  const { entries, contents } = createRelease1Storage(request);
  return renderApp({
    isSignedIn: false,
    routes: name ? [{ name, params }] : [],
    adapters: {
      keyValueStorage: createFakeKeyValueStorage(entries),
      files: createFakeFiles(contents),
      connectivity: createFakeConnectivity(false),
      clock: createManualClock(CAPTURED_AT_MS),
    },
  });
}

describe('a release 1 store, offline', () => {
  test.each([
    ['Sites', null, null, /Harbor Grill/],
    ['the overview', 'Install', open, /Patio/],
    ['the overview of a queued submit', 'Install', submitted, /Submit queued/],
    ['an identifier', 'Survey', getStepParams('serial'), /Change serial/],
    ['wiring', 'Survey', getStepParams('wiring'), /Power/],
    ['a setpoint', 'Survey', getStepParams('setpoint'), /°F/],
    ['photos', 'Survey', getStepParams('photos'), /photos/],
    ['a choice', 'Survey', getStepParams('system'), /Heat pump/],
    ['a commissioned device', 'Survey', getStepParams('commission'), /Commissioned/],
    ['a queued device', 'Survey', getStepParams('commission', ADDED_DEVICE_ID), /Queued/],
    ['Checkout', 'Checkout', open, /5125F6D9A956/],
    ['Checkout of a queued submit', 'Checkout', submitted, /BA37EB4EF9B2/],
    ['the unsent items', 'Outbox', {}, /Patio/],
    ['the guide', 'Guide', open, /Switching off the power/],
    ['a guide section', 'GuideSection', { sectionId: 'safety' }, /at the breaker/],
    ['the questions', 'Questions', open, /Cracked/],
    ['a new problem', 'Incident', { ...open, kind: 'finding' }, /Harbor Grill/],
  ])('shows %s', async (_title, name, params, text) => {
    await renderOffline(name, params);

    expect(await screen.findAllByText(text)).not.toEqual([]);
  });

  test.each([/Which breaker/, /Is a C wire/])('opens the conversation %s', async (text) => {
    await renderOffline('Questions', open);

    await press(text);

    expect(await screen.findByLabelText('Send message')).toBeOnTheScreen();
  });

  test('opens the assistant on a step', async () => {
    await renderOffline('Survey', getStepParams('wiring'));

    await press(/^Ask/);

    expect(await screen.findByText(/Dining room · wiring/)).toBeOnTheScreen();
  });
});
