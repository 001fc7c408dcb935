import { screen } from '@testing-library/react-native';

import { press, typeText } from '../support/renderApp';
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
