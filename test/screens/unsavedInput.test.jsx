import { screen } from '@testing-library/react-native';

import { buildBundle } from '../../dev/fakes/bundles';
import { buildQuestion } from '../../dev/fakes/questions';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs';
import { press, renderApp, typeText } from '../support/renderApp';
import { fillStorage, renderStep } from '../support/survey';

const LEAVE_TITLE = 'Leave without saving?';

describe("a failed check's note that could not be saved", () => {
  async function typeNoteOnFullDisk() {
    const app = await renderStep('Bar', 'thermostat-cool-check');
    await press('No cooling', 'radio');
    const freeStorage = fillStorage(app);
    await typeText('Note (optional)', 'Contactor is burnt.');
    return freeStorage;
  }

  test('is not left by Next without a question', async () => {
    await typeNoteOnFullDisk();

    await press('Next');

    expect(screen.getByText(LEAVE_TITLE)).toBeOnTheScreen();
  });

  test('is not called saved in the header', async () => {
    await typeNoteOnFullDisk();

    expect(screen.getByText(/· Not saved/)).toBeOnTheScreen();
  });

  test('no longer matters once the check has passed', async () => {
    const freeStorage = await typeNoteOnFullDisk();
    freeStorage();
    await press('Cold air at the vents', 'radio');

    await press('Next');

    expect(screen.queryByText(LEAVE_TITLE)).toBeNull();
  });
});

describe('Back in a conversation', () => {
  async function typeMessage() {
    const bundle = buildBundle(SAMPLE_INSTALLS.small);
    const installId = bundle.install.id;
    const question = buildQuestion({ installId, text: 'Which port?' });
    await renderApp({
      bundles: [bundle],
      questions: [question],
      routes: [{ name: 'Conversation', params: { installId, questionId: question.id } }],
    });
    await typeText('Message', 'The switch has 8 ports.');
  }

  test('asks before it drops a typed message', async () => {
    await typeMessage();

    await press(/^(Go )?back$/i);

    expect(screen.getByText(LEAVE_TITLE)).toBeOnTheScreen();
  });

  test('does not ask once the message is sent', async () => {
    await typeMessage();
    await press('Send message');

    await press(/^(Go )?back$/i);

    expect(screen.queryByText(LEAVE_TITLE)).toBeNull();
  });
});
