import { act, screen } from '@testing-library/react-native';

import { saveAnswer } from '@store/thunks';

import { createFakeSystem } from '../../dev/fakes/adapters';
import { buildBundle } from '../../dev/fakes/bundles';
import { clearDevices, ringFlaggedPhoto, setQueuePosition } from '../../dev/fakes/reviews';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs';
import {
  advanceTime,
  changeInOffice,
  press,
  renderApp,
  setOnline,
  typeText,
} from '../support/renderApp';

const CLEARED_TEXT = 'Looks good to Renée Cole';

const renderScreen = (bundle, name, params, options) =>
  renderApp({
    bundles: [bundle],
    routes: [{ name, params: { installId: bundle.install.id, ...params } }],
    ...options,
  });

async function renderRingedFlag(flagFields, options) {
  const bundle = buildBundle(SAMPLE_INSTALLS.returned);
  const flag = Object.assign(ringFlaggedPhoto(bundle), flagFields);
  const { deviceId, stepId } = flag;
  const app = await renderScreen(bundle, 'Survey', { deviceId, stepId }, options);
  return { ...app, flag, serverBundle: app.api.server.bundles[0] };
}

async function renderAwaitingReview(queuePosition) {
  const bundle = buildBundle(SAMPLE_INSTALLS.submitted);
  const prepare = ({ api }) => setQueuePosition(api, queuePosition);
  const app = await renderScreen(bundle, 'Checkout', {}, { prepare });
  return { ...app, installId: bundle.install.id };
}

async function sendReply(text) {
  await press('Reply to the reviewer');
  await typeText('Your reply', text);
  await press('Send reply');
}

test('shows a cleared device on its row until it is edited, offline too', async () => {
  const bundle = buildBundle(SAMPLE_INSTALLS.inProgress);
  const [device] = bundle.devices;
  clearDevices(bundle, [device]);
  const app = await renderScreen(bundle, 'Install');
  await setOnline(app, false);
  expect(screen.getByText(CLEARED_TEXT)).toBeOnTheScreen();

  const target = { installId: bundle.install.id, deviceId: device.id, stepId: 'gateway-uplink' };
  await act(() => app.store.dispatch(saveAnswer({ ...target, value: 'Cellular' })));

  expect(screen.queryByText(CLEARED_TEXT)).toBeNull();
});

test('Retake replaces the ringed photo, and keeps the other', async () => {
  const { flag, serverBundle } = await renderRingedFlag();
  const listPhotoIds = () =>
    serverBundle.photos
      .filter(({ deviceId, stepId }) => deviceId === flag.deviceId && stepId === flag.stepId)
      .map(({ id }) => id);
  const [ringedId, otherId] = listPhotoIds();

  await press('Retake this photo');
  await press('Shutter');

  expect(listPhotoIds()).toEqual([otherId, expect.not.stringMatching(ringedId)]);
  expect(screen.queryByTestId('ring')).toBeNull();
});

test('announces a flag that is added to the return', async () => {
  const app = await renderRingedFlag();

  await changeInOffice(app, app.serverBundle.install.id, ({ flags }) =>
    flags.push({ ...flags[1], id: 'added', comment: 'One more' }),
  );

  expect(screen.getByText(/^The install team flagged a step/)).toBeOnTheScreen();
});

test('shows a saved reason in Spanish', async () => {
  const adapters = { system: createFakeSystem({ languageCode: 'es' }) };

  await renderRingedFlag({ spanishComment: 'Esta foto está desenfocada.' }, { adapters });

  expect(screen.getByText(/Esta foto está desenfocada/)).toBeOnTheScreen();
});

test('keeps a reply offline, and sends it with the signal', async () => {
  const app = await renderRingedFlag();
  await setOnline(app, false);
  await sendReply('That is a reflection.');
  expect(screen.getByText('Not sent yet')).toBeOnTheScreen();

  await setOnline(app, true);

  expect(app.serverBundle.flags[0].messages).toMatchObject([{ text: 'That is a reflection.' }]);
  expect(screen.getByText('Sent to the reviewer')).toBeOnTheScreen();
});

test('asks before Next drops a reply that was typed and not sent', async () => {
  await renderRingedFlag();
  await press('Reply to the reviewer');
  await typeText('Your reply', 'That is a reflection.');

  await press('Next');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('asks before the page of a device that is not installed drops a typed reply', async () => {
  const bundle = buildBundle({
    ...SAMPLE_INSTALLS.withExceptions,
    status: 'returned',
    review: { flags: [{ deviceLabel: 'Pie case', stepId: 'sensor-id', comment: 'Why?' }] },
  });
  await renderScreen(bundle, 'Survey', { deviceId: bundle.flags[0].deviceId });
  await press('Reply to the reviewer');
  await typeText('Your reply', 'The case is cracked.');

  await press('Checkout');

  expect(screen.getByText(/^Your reply to the reviewer hasn't been sent/)).toBeOnTheScreen();
});

test('asks before "Can’t install this device" drops a typed reply', async () => {
  const bundle = buildBundle(SAMPLE_INSTALLS.small);
  const target = { deviceId: bundle.devices[0].id, stepId: 'gateway-id' };
  const createdAt = new Date().toISOString();
  bundle.flags = [
    { ...target, id: crypto.randomUUID(), kind: 'advice', comment: 'Why?', createdAt },
  ];
  await renderScreen(bundle, 'Survey', target);
  await press('Reply to the reviewer');
  await typeText('Your reply', 'The case is cracked.');

  await press("Can't install this device");

  expect(screen.getByText(/^Your reply to the reviewer hasn't been sent/)).toBeOnTheScreen();
});

test('does not ask about a typed reply whose flag has been withdrawn', async () => {
  const app = await renderRingedFlag();
  await press('Reply to the reviewer');
  await typeText('Your reply', 'That is a reflection.');
  await changeInOffice(app, app.serverBundle.install.id, ({ flags }) => flags.shift());

  await press('Next');

  expect(screen.queryByText('Leave without saving?')).toBeNull();
});

test('asks for a reply, not a question, when an empty one is sent', async () => {
  await renderRingedFlag();

  await sendReply(' ');

  expect(screen.getByText('Type your reply first.')).toBeOnTheScreen();
});

test('gives a new date in the history as the calendar does', async () => {
  const bundle = buildBundle(SAMPLE_INSTALLS.submitted);
  bundle.history.push({
    ...bundle.history[0],
    id: 'move',
    type: 'rescheduled',
    detail: '2027-01-08',
  });

  await renderScreen(bundle, 'Install');

  expect(screen.getByText('Fri 8 Jan')).toBeOnTheScreen();
});

test('follows the queue until a reviewer opens the install', async () => {
  const app = await renderAwaitingReview({ reviewerName: null, aheadCount: 2 });
  expect(await screen.findByText('2 installs are ahead of yours.')).toBeOnTheScreen();

  setQueuePosition(app.api, { reviewerName: 'Renée Cole', aheadCount: 0 });
  await advanceTime(app, 10_000);

  expect(await screen.findByText('Renée Cole has it open now.')).toBeOnTheScreen();
});

test('shows no queue position offline', async () => {
  const app = await renderAwaitingReview({ reviewerName: null, aheadCount: 0 });
  await screen.findByText('Yours is next in line.');

  await setOnline(app, false);

  expect(screen.queryByText('Yours is next in line.')).toBeNull();
});

test('says that it is safe to leave only once the install is approved', async () => {
  const app = await renderAwaitingReview(null);
  expect(screen.queryByText(/^Safe to leave/)).toBeNull();

  await changeInOffice(app, app.installId, ({ install }) => (install.status = 'approved'));

  expect(screen.getByText(/^Safe to leave/)).toBeOnTheScreen();
});

test.each([
  ['approved', 'notifySuccess'],
  ['returned', 'notifyError'],
])('vibrates when the install is %s', async (status, methodName) => {
  const app = await renderAwaitingReview(null);
  const vibration = jest.spyOn(app.adapters.haptics, methodName);

  await changeInOffice(app, app.installId, ({ install }) => (install.status = status));

  expect(vibration).toHaveBeenCalledTimes(1);
});
