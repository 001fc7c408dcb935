import { screen } from '@testing-library/react-native';

import { buildBundle } from '../../dev/fakes/bundles';
import { failWithFullDisk } from '../../dev/fakes/faults';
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
import { fillStorage, renderOverview, renderStep } from '../support/survey';

const TYPED_TEXT = 'Half typed';

const bundle = buildBundle(SAMPLE_INSTALLS.small, { completedCount: 2 });
const installId = bundle.install.id;
const question = buildQuestion({ installId, text: 'Which port?' });
const flag = {
  id: crypto.randomUUID(),
  deviceId: bundle.devices[0].id,
  stepId: 'gateway-id',
  kind: 'advice',
  comment: 'Why?',
  createdAt: new Date().toISOString(),
};

// Each form has the `label` of its field, and the `buttonNames` that lead to it after `render`.

const MESSAGE_FORM = {
  label: 'Message',
  buttonNames: [],
  render: (adapters) =>
    renderApp({
      adapters,
      bundles: [bundle],
      questions: [question],
      routes: [{ name: 'Conversation', params: { installId, questionId: question.id } }],
    }),
};

const QUESTION_FORM = {
  label: 'Your question',
  buttonNames: ['Ask'],
  render: (adapters) => renderStep('Back office', 'gateway-id', { bundle, adapters }),
};

const REPLY_FORM = {
  label: 'Your reply',
  buttonNames: ['Reply to the reviewer'],
  render: (adapters) =>
    renderStep('Back office', 'gateway-id', { bundle: { ...bundle, flags: [flag] }, adapters }),
};

const RENAME_FORM = {
  label: 'Device name',
  buttonNames: ['Options for Sales floor', 'Rename'],
  render: (adapters) => renderOverview(bundle, { adapters }),
};

const WIRE_COLOR_FORM = {
  label: 'Another colour',
  buttonNames: [/^C, /],
  render: (adapters) => renderStep('Sales floor', 'thermostat-wiring', { bundle, adapters }),
};

async function openForm({ render, buttonNames }, adapters) {
  const app = await render(adapters);
  for (const name of buttonNames) await press(name);
  return app;
}

async function typeInForm(form) {
  const app = await openForm(form);
  await typeText(form.label, TYPED_TEXT);
  return app;
}

const relaunchInForm = async (form, app) => openForm(form, await terminateApp(app));

const getField = ({ label }) => screen.getByLabelText(label);

test.each([MESSAGE_FORM, QUESTION_FORM, RENAME_FORM, WIRE_COLOR_FORM])(
  'the field $label has its text after a termination',
  async (form) => {
    await relaunchInForm(form, await typeInForm(form));

    expect(getField(form)).toHaveDisplayValue(TYPED_TEXT);
  },
);

describe.each([
  { ...MESSAGE_FORM, sendName: 'Send message' },
  { ...QUESTION_FORM, sendName: 'Send question' },
])('a termination during $sendName', (form) => {
  test('keeps the text until it is stored', async () => {
    const app = await typeInForm(form);
    const freeStorage = fillStorage(app);
    await press(form.sendName);
    freeStorage();

    await relaunchInForm(form, app);

    expect(getField(form)).toHaveDisplayValue(TYPED_TEXT);
  });

  test('does not bring back a text that is stored', async () => {
    const app = await typeInForm(form);
    await setOnline(app, false);
    const spy = jest.spyOn(app.adapters.keyValueStorage, 'removeItems');
    spy.mockImplementation(failWithFullDisk);
    await press(form.sendName);
    spy.mockRestore();

    await relaunchInForm(form, app);

    expect(getField(form)).toHaveDisplayValue('');
  });
});

describe("a conversation's draft", () => {
  test('has its photo after a termination', async () => {
    const app = await openForm(MESSAGE_FORM);
    await setOnline(app, false);
    await press('Add photo');
    await press('Shutter');

    await relaunchInForm(MESSAGE_FORM, app);

    expect(screen.getByRole('button', { name: 'Open photo 1' })).toBeOnTheScreen();
  });

  test('is not dropped by Back without a question', async () => {
    await typeInForm(MESSAGE_FORM);

    await press('Go back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('does not stop Back once it is sent', async () => {
    await typeInForm(MESSAGE_FORM);
    await press('Send message');

    await press('Go back');

    expect(screen.queryByText('Leave without saving?')).toBeNull();
  });

  test('does not come back once it is discarded', async () => {
    const app = await typeInForm(MESSAGE_FORM);
    await press('Go back');
    await press('Discard');

    await relaunchInForm(MESSAGE_FORM, app);

    expect(getField(MESSAGE_FORM)).toHaveDisplayValue('');
  });

  test('stays in its field when a full disk refuses the message', async () => {
    fillStorage(await typeInForm(MESSAGE_FORM));

    await press('Send message');

    expect(getField(MESSAGE_FORM)).toHaveDisplayValue(TYPED_TEXT);
  });
});

describe("a question's draft", () => {
  beforeEach(async () => {
    await typeInForm(QUESTION_FORM);
    await press('Close');
  });

  test('is not deleted by a sign-out without a warning', async () => {
    await press('Go back');

    await pressInDrawer('Sign out');

    expect(screen.getByText(/^You typed a message or a note/)).toBeOnTheScreen();
  });

  test('is not on the next step', async () => {
    await press('Next');
    await press('Ask');

    expect(getField(QUESTION_FORM)).toHaveDisplayValue('');
  });

  test('is still on its step after a visit to the next one', async () => {
    await press('Next');
    await press('Back');
    await press('Ask');

    expect(getField(QUESTION_FORM)).toHaveDisplayValue(TYPED_TEXT);
  });
});

describe("the draft of a reply to a reviewer's flag", () => {
  test('is open after a termination', async () => {
    const app = await typeInForm(REPLY_FORM);

    await REPLY_FORM.render(await terminateApp(app));

    expect(getField(REPLY_FORM)).toHaveDisplayValue(TYPED_TEXT);
  });

  test('does not come back once the technician has left without it', async () => {
    await typeInForm(REPLY_FORM);
    await press('Next');
    await press('Leave');

    await press('Back');

    expect(screen.queryByLabelText(REPLY_FORM.label)).toBeNull();
  });
});

test("the draft of a device's name says that it is not saved", async () => {
  await relaunchInForm(RENAME_FORM, await typeInForm(RENAME_FORM));

  expect(screen.getByText('Not saved yet. Its name is still Sales floor.')).toBeOnTheScreen();
});

test("the draft of a wire's colour ends when a colour is picked", async () => {
  await typeInForm(WIRE_COLOR_FORM);
  await press('Green', 'radio');

  await press(/^C, /);

  expect(getField(WIRE_COLOR_FORM)).toHaveDisplayValue('');
});
