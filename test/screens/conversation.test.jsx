import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectUnreadReplyCount } from '@store/selectors';

import { buildBundle } from '../../dev/fakes/bundles';
import { failWithServerError } from '../../dev/fakes/faults';
import { addMessage, buildQuestion } from '../../dev/fakes/questions';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs';
import {
  advanceTime,
  flushPromises,
  press,
  renderApp,
  setOnline,
  typeText,
} from '../support/renderApp';

const bundle = buildBundle(SAMPLE_INSTALLS.small);
const installId = bundle.install.id;
const PHOTO_ID = '00000000-0000-4000-8000-0000000000aa';

function buildPortQuestion() {
  return buildQuestion({
    installId,
    deviceId: bundle.devices[0].id,
    stepId: 'gateway-id',
    text: 'Which port?',
    createdAt: '2027-01-08T09:00:00.000Z',
  });
}

async function renderConversation(teamMessage = { text: 'Port 7.' }) {
  const question = addMessage(buildPortQuestion(), teamMessage);
  const app = await renderApp({
    bundles: [bundle],
    questions: [question],
    routes: [{ name: 'Conversation', params: { installId, questionId: question.id } }],
  });
  return { ...app, getServerQuestion: () => app.api.server.questions[0] };
}

async function sendText(text) {
  await typeText('Message', text);
  await press('Send message');
}

test('opening a conversation marks its reply read on the server', async () => {
  const { getServerQuestion } = await renderConversation();

  await flushPromises();

  expect(getServerQuestion().readRepliedAt).toBe(getServerQuestion().repliedAt);
});

test('a reply that the server knows as read is not unread after a new sign-in', async () => {
  const question = addMessage(buildPortQuestion(), { text: 'Port 7.' });

  const { store } = await renderApp({
    bundles: [bundle],
    questions: [{ ...question, readRepliedAt: question.repliedAt }],
  });

  expect(selectUnreadReplyCount(store.getState())).toBe(0);
});

test('a reply that the server has lost stays, and says so', async () => {
  const { api, socket, getServerQuestion } = await renderConversation();
  api.server.questions = [{ ...buildPortQuestion(), id: getServerQuestion().id }];

  await act(async () => socket.emitChange());
  await flushPromises();

  expect(screen.getByText('Port 7.')).toBeOnTheScreen();
  expect(screen.getByText(/No longer on the server/)).toBeOnTheScreen();
});

test("a reply's toast opens that conversation", async () => {
  const { api, socket } = await renderApp({ bundles: [bundle], questions: [buildPortQuestion()] });
  addMessage(api.server.questions[0], { text: 'Port 7.' });
  await act(async () => socket.emitChange());

  await press(/replied/);

  expect(screen.getByRole('heading', { name: 'Back office · ID' })).toBeOnTheScreen();
});

test("opening a conversation shows another phone's message", async () => {
  const { api } = await renderApp({
    bundles: [bundle],
    questions: [buildPortQuestion()],
    routes: [{ name: 'Questions', params: { installId } }],
  });
  addMessage(api.server.questions[0], { isFromTeam: false, text: 'Both are free.' });

  await press(/Which port/);

  expect(await screen.findByText('Both are free.')).toBeOnTheScreen();
});

test('a message reaches the team', async () => {
  const { getServerQuestion } = await renderConversation();

  await sendText('It is taken');

  expect(getServerQuestion()).toMatchObject({
    status: 'open',
    messages: [{}, { text: 'It is taken' }],
  });
});

test('a message that is written offline shows as waiting', async () => {
  await setOnline(await renderConversation(), false);

  await sendText('It is taken');

  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
});

test('an empty message is not sent', async () => {
  await renderConversation();

  await sendText(' ');

  expect(screen.getByText('Type a message, or add a photo.')).toBeOnTheScreen();
});

test("shows the team's ring on a photo", async () => {
  const ring = { mediaId: PHOTO_ID, x: 0.5, y: 0.2 };

  await renderConversation({ text: 'This one.', photoIds: [PHOTO_ID], rings: [ring] });

  expect(screen.getByTestId('ring')).toHaveStyle({ left: 110, top: 33 });
});

test("a ring on the team's photo is sent with the next message", async () => {
  const { getServerQuestion } = await renderConversation({ text: 'Which?', photoIds: [PHOTO_ID] });
  await press('Open photo 1');
  await press('Point at a spot');
  fireEvent(screen.getByTestId('ring-surface'), 'responderGrant', {
    nativeEvent: { locationX: 0, locationY: 0 },
  });
  await press('Use this spot');

  await press('Send message');

  expect(getServerQuestion().messages[1].rings).toEqual([{ mediaId: PHOTO_ID, x: 0, y: 0 }]);
});

test('a photo can be sent with no text', async () => {
  const { api, getServerQuestion } = await renderConversation();
  await press('Add photo');
  await press('Shutter');

  await press('Send message');

  const [attachment] = api.server.bundles[0].attachments;
  expect(getServerQuestion().messages[1].photoIds).toEqual([attachment.id]);
});

test('leaving a conversation deletes the photo of its unsent message', async () => {
  const { api } = await renderConversation();
  await press('Add photo');
  await press('Shutter');

  await press('Go back');
  await press('Discard');

  expect(api.server.bundles[0].attachments).toEqual([]);
});

test('the technician can close a conversation', async () => {
  await renderConversation();

  await press('That answered it. Close this question');

  expect(await screen.findByText(/^Closed by Dana Whitfield/)).toBeOnTheScreen();
});

test("a passage that the team sent opens with its text, though the phone's guide lacks it", async () => {
  await renderConversation({ quote: { sectionId: 'ports', title: 'Ports', text: 'Use port 7.' } });

  await press('Open in the guide: Ports');

  expect(screen.getByTestId('cited-passage')).toHaveTextContent('Use port 7.');
});

test('says that the server, not the signal, delays a closing', async () => {
  const app = await renderConversation();
  app.api.sendMessage = failWithServerError;

  await press('That answered it. Close this question');
  await advanceTime(app, 60_000);

  expect(screen.getByText(/^The server is failing/)).toBeOnTheScreen();
});
