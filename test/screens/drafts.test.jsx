import { screen } from '@testing-library/react-native';

import { buildBundle } from '../../dev/fakes/bundles';
import { buildQuestion } from '../../dev/fakes/questions';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs';
import {
  press,
  pressInDrawer,
  renderApp,
  setOnline,
  terminateApp,
  typeText,
} from '../support/renderApp';
import { fillStorage, renderStep } from '../support/survey';

describe("a conversation's draft", () => {
  const bundle = buildBundle(SAMPLE_INSTALLS.small);
  const installId = bundle.install.id;
  const question = buildQuestion({ installId, text: 'Which port?' });
  const renderConversation = (adapters) =>
    renderApp({
      adapters,
      bundles: [bundle],
      questions: [question],
      routes: [{ name: 'Conversation', params: { installId, questionId: question.id } }],
    });

  async function typeMessage() {
    const app = await renderConversation();
    await typeText('Message', 'The switch has 8 ports.');
    return app;
  }

  test('has its text after a termination', async () => {
    const app = await typeMessage();

    await renderConversation(await terminateApp(app));

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('The switch has 8 ports.');
  });

  test('has its photo after a termination', async () => {
    const app = await renderConversation();
    await setOnline(app, false);
    await press('Add photo');
    await press('Shutter');

    await renderConversation(await terminateApp(app));

    expect(screen.getByRole('button', { name: 'Open photo 1' })).toBeOnTheScreen();
  });

  test('does not come back once it is sent', async () => {
    const app = await typeMessage();
    await press('Send message');

    await renderConversation(await terminateApp(app));

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test('does not come back once it is discarded', async () => {
    const app = await typeMessage();
    await press('Go back');
    await press('Discard');

    await renderConversation(await terminateApp(app));

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test('stays in its field when a full disk refuses the message', async () => {
    fillStorage(await typeMessage());

    await press('Send message');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('The switch has 8 ports.');
  });
});

describe("a question's draft", () => {
  const bundle = buildBundle(SAMPLE_INSTALLS.small);
  const renderIdStep = (adapters) => renderStep('Back office', 'gateway-id', { bundle, adapters });

  async function typeQuestion() {
    const app = await renderIdStep();
    await press('Ask');
    await typeText('Your question', 'Is the blue');
    await press('Close');
    return app;
  }

  async function openQuestionField() {
    await press('Ask');
    return screen.getByLabelText('Your question');
  }

  test('has its text after a termination', async () => {
    const app = await typeQuestion();

    await renderIdStep(await terminateApp(app));

    expect(await openQuestionField()).toHaveDisplayValue('Is the blue');
  });

  test('is not deleted by a sign-out without a warning', async () => {
    await typeQuestion();
    await press('Go back');

    await pressInDrawer('Sign out');

    expect(screen.getByText(/^You typed a message or a note/)).toBeOnTheScreen();
  });

  test('is not on the next step', async () => {
    await typeQuestion();

    await press('Next');

    expect(await openQuestionField()).toHaveDisplayValue('');
  });

  test('is still on its step after a visit to the next one', async () => {
    await typeQuestion();

    await press('Next');
    await press('Back');

    expect(await openQuestionField()).toHaveDisplayValue('Is the blue');
  });
});

describe("the draft of a reply to a reviewer's flag", () => {
  const bundle = buildBundle(SAMPLE_INSTALLS.small);
  const target = { deviceId: bundle.devices[0].id, stepId: 'gateway-id' };
  const createdAt = new Date().toISOString();
  bundle.flags = [
    { ...target, id: crypto.randomUUID(), kind: 'advice', comment: 'Why?', createdAt },
  ];
  const renderFlag = (adapters) => renderStep('Back office', 'gateway-id', { bundle, adapters });

  async function typeReply() {
    const app = await renderFlag();
    await press('Reply to the reviewer');
    await typeText('Your reply', 'The label is torn.');
    return app;
  }

  test('has its text after a termination', async () => {
    const app = await typeReply();

    await renderFlag(await terminateApp(app));

    expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('The label is torn.');
  });

  test('does not come back once the technician has left without it', async () => {
    await typeReply();
    await press('Next');
    await press('Leave');

    await press('Back');

    expect(screen.queryByLabelText('Your reply')).toBeNull();
  });
});
