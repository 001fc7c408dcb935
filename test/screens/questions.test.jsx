import { act, screen } from '@testing-library/react-native';

import { selectUnreadReplyCount } from '@store/selectors';

import { createClientError } from '../../dev/fakes/api';
import { buildBundle } from '../../dev/fakes/bundles';
import { buildQuestion } from '../../dev/fakes/questions';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs';
import { flushPromises, press, renderApp, setOnline } from '../support/renderApp';

const pharmacy = buildBundle(SAMPLE_INSTALLS.small);
const grill = buildBundle(SAMPLE_INSTALLS.reference);

const REPLY = {
  status: 'replied',
  reply: 'Use **port 7**.',
  repliedAt: '2027-01-08T10:00:00.000Z',
};

function buildGatewayQuestion({ install, devices }, fields) {
  return buildQuestion({
    installId: install.id,
    deviceId: devices[0].id,
    stepId: 'gateway-id',
    text: `Which port at ${install.site.city}?`,
    createdAt: '2027-01-08T09:00:00.000Z',
    ...fields,
  });
}

function renderQuestions(questions, params) {
  return renderApp({
    bundles: [pharmacy, grill],
    questions,
    routes: [{ name: 'Questions', params }],
  });
}

test('explains how to ask when there are no questions', async () => {
  await renderQuestions([]);

  expect(screen.getByRole('heading', { name: 'No questions yet' })).toBeOnTheScreen();
});

test('shows an unanswered question as Open', async () => {
  await renderQuestions([buildGatewayQuestion(pharmacy)]);

  expect(screen.getByText('Open')).toBeOnTheScreen();
});

test("lists only the install's questions when opened from an install", async () => {
  await renderQuestions([buildGatewayQuestion(pharmacy), buildGatewayQuestion(grill)], {
    installId: grill.install.id,
  });

  expect(screen.getByText('Which port at Tacoma?')).toBeOnTheScreen();
  expect(screen.queryByText('Which port at Seattle?')).toBeNull();
});

test('shows a reply offline, with its markup as text', async () => {
  await setOnline(await renderQuestions([buildGatewayQuestion(pharmacy, REPLY)]), false);

  expect(screen.getByText('Use **port 7**.')).toBeOnTheScreen();
});

test('says that a reply is lost, on a phone that never had it', async () => {
  const closedAt = '2027-01-08T11:00:00.000Z';

  await renderQuestions([buildGatewayQuestion(pharmacy, { ...REPLY, reply: null, closedAt })]);

  expect(screen.getByText('The server no longer has this reply.')).toBeOnTheScreen();
  expect(screen.queryByText('New reply')).toBeNull();
});

test('a reply stays new until its conversation is opened', async () => {
  const { store } = await renderQuestions([buildGatewayQuestion(pharmacy, REPLY)]);

  expect(selectUnreadReplyCount(store.getState())).toBe(1);
  expect(screen.getByText('New reply')).toBeOnTheScreen();
});

test('a reply is no longer new after its conversation was opened', async () => {
  await renderQuestions([buildGatewayQuestion(pharmacy, REPLY)]);
  await press(/Which port/);

  await press('Go back');

  expect(screen.getByText('Replied')).toBeOnTheScreen();
});

test("labels a report that a device can't be installed", async () => {
  await renderQuestions([buildGatewayQuestion(pharmacy, { kind: 'cannot_install' })]);

  expect(screen.getByText("Northgate Pharmacy · Can't install")).toBeOnTheScreen();
});

describe('after a reassignment', () => {
  async function reassignInstall({ api, socket }) {
    const reject = () => Promise.reject(createClientError(403, 'install_reassigned', 'Moved.'));
    Object.assign(api, { getInstallStatus: reject, getBundle: reject });
    api.server.bundles.shift();
    await act(socket.emitChange);
    await flushPromises();
  }
  const params = { installId: pharmacy.install.id };

  test('the list does not say that nothing was asked', async () => {
    await reassignInstall(await renderQuestions([buildGatewayQuestion(pharmacy)], params));

    expect(screen.getByText(/^The questions stay with the install/)).toBeOnTheScreen();
  });

  test('an open conversation promises no reply', async () => {
    const app = await renderQuestions([buildGatewayQuestion(pharmacy)], params);
    await press(/Which port/);

    await reassignInstall(app);

    expect(screen.getByText('This install is no longer assigned to you.')).toBeOnTheScreen();
  });
});
