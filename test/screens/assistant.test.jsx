import { act, screen } from '@testing-library/react-native';

import { LIMITS } from '@domain/limits';
import { selectQuestions } from '@store/selectors';
import { ASK_TIMEOUT_MS, flushOutbox } from '@store/thunks';

import { buildBundle } from '../../dev/fakes/bundles';
import { failWithServerError, waitForever } from '../../dev/fakes/faults';
import { addMessage } from '../../dev/fakes/questions';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs';
import { GUIDE } from '../support/guide';
import {
  advanceTime,
  press,
  renderApp,
  setOnline,
  flushPromises,
  typeText,
} from '../support/renderApp';

const ANSWER = 'C is the 24 V common.';
const CITATION = 'Open in the guide: Thermostat terminals';

async function renderSheet(options) {
  const bundle = buildBundle(SAMPLE_INSTALLS.small, { completedCount: 2 });
  const params = {
    installId: bundle.install.id,
    deviceId: bundle.devices[1].id,
    stepId: 'thermostat-wiring',
  };
  const app = await renderApp({
    guide: GUIDE,
    bundles: [bundle],
    routes: [{ name: 'Survey', params }],
    ...options,
  });
  await press('Ask');
  return app;
}

async function askQuestion(text) {
  await typeText('Your question', text);
  await press('Send question');
}

async function sendOutbox({ store }) {
  await act(() => store.dispatch(flushOutbox()));
  await flushPromises();
}

describe('online', () => {
  test('shows the step as context', async () => {
    await renderSheet();

    expect(screen.getByText('Sales floor · Wiring')).toBeOnTheScreen();
  });

  test('does not offer the step’s section when the guide no longer has it', async () => {
    await renderSheet({ guide: { ...GUIDE, sections: [] } });

    expect(screen.queryByLabelText(/^Open in the guide/)).toBeNull();
  });

  test('a double tap on Send shows no error', async () => {
    await renderSheet();
    await askQuestion('c wire');

    await press('Send question');

    expect(screen.queryByText('Type a question first.')).toBeNull();
  });

  test('a suggestion asks about a terminal of the step', async () => {
    await renderSheet();

    await press('Terminal C');

    expect(screen.getByText(ANSWER)).toBeOnTheScreen();
  });

  test('shows that it is waiting for the server', async () => {
    const { api } = await renderSheet();
    api.askAssistant = waitForever;

    await askQuestion('c wire');

    expect(screen.getByText('Looking in the guide…')).toBeOnTheScreen();
  });

  test('a citation opens the guide with the passage highlighted', async () => {
    await renderSheet();
    await askQuestion('c wire');

    await press(CITATION);

    expect(screen.getByTestId('cited-passage')).toHaveTextContent(ANSWER);
  });

  test('one tap returns to the step from a section reached through a link', async () => {
    await renderSheet();
    await askQuestion('c wire');
    await press(CITATION);
    await press('the fault list', 'link');

    await press('Back to Sales floor · Wiring');

    expect(
      screen.getByRole('heading', { name: 'Which wire is on each terminal?' }),
    ).toBeOnTheScreen();
  });

  test('an off-guide question is sent to the install team', async () => {
    await renderSheet();

    await askQuestion('Where do I park?');

    expect(screen.getByText('Sent to the install team')).toBeOnTheScreen();
  });

  test('an answered question can be escalated', async () => {
    const app = await renderSheet();
    await askQuestion('c wire');

    await press('Not what you needed? Ask the install team');
    await sendOutbox(app);

    expect(app.api.server.questions).toMatchObject([{ text: 'c wire', status: 'open' }]);
  });

  test('a reply appears in the open sheet', async () => {
    const { api, socket } = await renderSheet();
    await askQuestion('Where do I park?');

    addMessage(api.server.questions[0], { text: 'Behind the store.' });
    await act(async () => socket.emitChange());

    expect(await screen.findByText('Behind the store.')).toBeOnTheScreen();
  });
});

describe('the question box', () => {
  test('rejects an empty question', async () => {
    await renderSheet();

    await askQuestion('   ');

    expect(screen.getByText('Type a question first.')).toBeOnTheScreen();
  });

  test('rejects an over-long question and keeps its text', async () => {
    const text = 'a'.repeat(LIMITS.questionLength + 1);
    await renderSheet();

    await askQuestion(text);

    expect(screen.getByText('Shorten this to 1,000 characters. It has 1,001.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue(text);
  });

  test('keeps unsent text when the sheet is closed', async () => {
    await renderSheet();
    await typeText('Your question', 'Is the blue');

    await press('Close');
    await press('Ask');

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Is the blue');
  });

  test('shows markup in a question as text', async () => {
    await renderSheet();

    await askQuestion('**park** <b>here</b>?');

    expect(screen.getByText('**park** <b>here</b>?')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('answers from the downloaded guide and still offers to send', async () => {
    await setOnline(await renderSheet(), false);

    await askQuestion('c wire');

    expect(screen.getByText(ANSWER)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send when online' })).toBeOnTheScreen();
  });

  test('a queued question shows as waiting, not as sent', async () => {
    await setOnline(await renderSheet(), false);
    await askQuestion('Where do I park?');

    await press('Send when online');

    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
    expect(screen.queryByText('Sent to the install team')).toBeNull();
  });

  test('a queued question is sent on reconnecting', async () => {
    const app = await renderSheet();
    await setOnline(app, false);
    await askQuestion('Where do I park?');
    await press('Send when online');

    await setOnline(app, true);

    expect(await screen.findByText('Sent to the install team')).toBeOnTheScreen();
  });
});

describe('when the server fails', () => {
  test('answers from the downloaded guide', async () => {
    const { api } = await renderSheet();
    api.askAssistant = failWithServerError;

    await askQuestion('c wire');

    expect(screen.getByText(ANSWER)).toBeOnTheScreen();
  });

  test('answers from the downloaded guide within 2 s of a hang', async () => {
    const app = await renderSheet();
    app.api.askAssistant = waitForever;
    await askQuestion('c wire');

    await advanceTime(app, 2_000);

    expect(screen.getByText(ANSWER)).toBeOnTheScreen();
  });

  test('sends an unanswered question after a hang, though the step was left', async () => {
    const app = await renderSheet();
    app.api.askAssistant = waitForever;
    await askQuestion('Where do I park?');
    await press('Close');
    await press('Back');

    await advanceTime(app, ASK_TIMEOUT_MS);

    expect(app.api.server.questions).toMatchObject([{ text: 'Where do I park?' }]);
  });

  test('does not duplicate a question whose response was lost', async () => {
    const app = await renderSheet();
    const { askAssistant } = app.api;
    app.api.askAssistant = (request) => askAssistant(request).then(failWithServerError);

    await askQuestion('Where do I park?');
    await sendOutbox(app);

    expect(app.api.server.questions).toHaveLength(1);
  });
});

describe('an answer', () => {
  test('says which equipment it is about', async () => {
    await renderSheet();

    await askQuestion('c wire');

    expect(screen.getByText('About: Thermostat')).toBeOnTheScreen();
  });

  test('that was given offline goes to the team with its question', async () => {
    const app = await renderSheet();
    await setOnline(app, false);
    await askQuestion('c wire');
    await press('Send when online');

    await setOnline(app, true);

    expect(app.api.server.questions).toMatchObject([{ answer: ANSWER }]);
  });

  test.each([
    [
      'moves its passage',
      (section) => ({ ...section, body: `Read this first.\n\n${section.body}` }),
    ],
    ['rewords its passage', (section) => ({ ...section, body: 'C is the return.' })],
    ['removes its section', (section) => ({ ...section, id: `new-${section.id}` })],
  ])('opens its quoted text after a new guide %s', async (_change, changeSection) => {
    const { api, socket } = await renderSheet();
    await askQuestion('c wire');
    api.server.guide = { ...GUIDE, version: 2, sections: GUIDE.sections.map(changeSection) };
    await act(async () => socket.emitChange());
    await flushPromises();

    await press(CITATION);

    expect(screen.getByTestId('cited-passage')).toHaveTextContent(ANSWER);
  });
});

describe('with no sure answer', () => {
  const QUESTION = 'common for a humidifier bypass';

  test('the closest section is a link', async () => {
    await renderSheet();
    await askQuestion(QUESTION);

    await press(/Thermostat terminals/, 'link');

    expect(screen.getByRole('heading', { name: 'Thermostat terminals' })).toBeOnTheScreen();
  });

  test('a suggestion shows its closest passage', async () => {
    await renderSheet();

    await askQuestion(QUESTION);

    expect(screen.getByText(ANSWER)).toBeOnTheScreen();
  });

  test('the question can be withdrawn after reading a suggestion', async () => {
    const { api } = await renderSheet();
    await askQuestion(QUESTION);
    await press(/Thermostat terminals/, 'link');
    await press('Back to Sales floor · Wiring');

    await press('That answered it. Withdraw my question');

    expect(api.server.questions).toMatchObject([{ escalated: false }]);
  });

  test('says that the server, not the signal, delays a withdrawal', async () => {
    const app = await renderSheet();
    await askQuestion(QUESTION);
    app.api.sendMessage = failWithServerError;

    await press('That answered it. Withdraw my question');
    await advanceTime(app, 60_000);

    expect(screen.getByText(/^The server is failing/)).toBeOnTheScreen();
  });

  test('a question that is asked offline is offered in Questions', async () => {
    const app = await renderSheet();
    await setOnline(app, false);

    await askQuestion(QUESTION);

    expect(selectQuestions(app.store.getState())).toMatchObject([{ status: 'not_sent' }]);
  });
});

test('a question with a photo goes to the team, though the guide answers it', async () => {
  const { api } = await renderSheet();
  await press('Add photo');
  await press('Shutter');

  await askQuestion('c wire');

  const [attachment] = api.server.bundles[0].attachments;
  expect(api.server.questions).toMatchObject([{ photoIds: [attachment.id] }]);
});
