import { act, screen } from '@testing-library/react-native';

import { answerQuestion, buildGuideIndex } from '@domain/guide-search/index';
import { LIMITS } from '@domain/limits';
import { flushOutbox } from '@store/thunks';

import { buildBundle } from '../../dev/fakes/bundles';
import { failWithServerError, waitForever } from '../../dev/fakes/faults';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs';
import { GUIDE } from '../support/guide';
import { press, renderApp, setOnline, flushPromises, typeText } from '../support/renderApp';

const ANSWER = 'C is the 24 V common.';
const CITATION = 'Open in the guide: Thermostat terminals';

const guideIndex = buildGuideIndex(GUIDE.sections);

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
    answerQuestion: (request) => answerQuestion(guideIndex, request),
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

    Object.assign(api.server.questions[0], {
      status: 'replied',
      reply: 'Behind the store.',
      repliedAt: new Date().toISOString(),
    });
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

describe('after a server error', () => {
  test('shows the error beside the answer from the downloaded guide', async () => {
    const { api } = await renderSheet();
    api.askAssistant = failWithServerError;

    await askQuestion('c wire');

    expect(screen.getByText(/The server had a problem/)).toBeOnTheScreen();
    expect(screen.getByText(ANSWER)).toBeOnTheScreen();
  });

  test.each(['Retry', 'Ask the install team'])(
    '"%s" does not duplicate a question whose response was lost',
    async (buttonName) => {
      const app = await renderSheet();
      const { askAssistant } = app.api;
      app.api.askAssistant = async (request) => {
        app.api.askAssistant = askAssistant;
        await askAssistant(request);
        return failWithServerError();
      };
      await askQuestion('Where do I park?');

      await press(buttonName);
      await sendOutbox(app);

      expect(app.api.server.questions).toHaveLength(1);
    },
  );
});
