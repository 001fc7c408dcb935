import { act, screen } from '@testing-library/react-native';

import { changeInOffice, press, typeText } from '../../support/renderApp';
import { fillStorage, findHeading, renderStep } from '../../support/survey';

test('saves a note on every change', async () => {
  const { getValue } = await renderStep('Kitchen', 'thermostat-note');

  await typeText('Note (optional)', 'Spare wire');

  expect(getValue()).toBe('Spare wire');
});

test('says Saved only once the write has finished', async () => {
  const { adapters } = await renderStep('Kitchen', 'thermostat-note');
  let finishWrite;
  jest
    .spyOn(adapters.keyValueStorage, 'setItems')
    .mockReturnValueOnce(new Promise((resolve) => (finishWrite = resolve)));

  await typeText('Note (optional)', 'Spare wire');
  expect(screen.getByText(/· Saving$/)).toBeOnTheScreen();
  await act(async () => finishWrite());

  expect(await screen.findByText(/· Saved$/)).toBeOnTheScreen();
});

test('shows a failed save', async () => {
  fillStorage(await renderStep('Kitchen', 'thermostat-note'));

  await typeText('Note (optional)', 'Spare wire');

  expect(screen.getByText(/· Not saved$/)).toBeOnTheScreen();
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
});

test('keeps the text that failed to save', async () => {
  fillStorage(await renderStep('Kitchen', 'thermostat-note'));

  await typeText('Note (optional)', 'Spare wire');

  expect(screen.getByDisplayValue('Spare wire')).toBeOnTheScreen();
});

test('"Save again" writes the text that failed to save', async () => {
  const app = await renderStep('Kitchen', 'thermostat-note');
  const freeStorage = fillStorage(app);
  await typeText('Note (optional)', 'Spare wire');
  freeStorage();

  await press('Save again');

  expect(app.getValue()).toBe('Spare wire');
});

test.each(['Next', 'Go back'])('asks before "%s" drops an unsaved change', async (button) => {
  fillStorage(await renderStep('Kitchen', 'thermostat-note'));
  await typeText('Note (optional)', 'Spare wire');

  await press(button);
  await press('Stay');

  expect(screen.getByDisplayValue('Spare wire')).toBeOnTheScreen();
});

test('leaves an unsaved change once that is confirmed', async () => {
  fillStorage(await renderStep('Kitchen', 'thermostat-note', { hasOverview: true }));
  await typeText('Note (optional)', 'Spare wire');

  await press('Go back');
  await press('Leave');

  expect(await findHeading('Harbor Grill #214')).toBeOnTheScreen();
});

test('a failed save does not carry over to the next step', async () => {
  fillStorage(await renderStep('Kitchen', 'thermostat-id'));
  await typeText('ID', 'A4C1');
  await press('Next');
  await press('Leave');

  await press('Next');

  expect(await screen.findByText(/^Step 3 of \d+ · Saved$/)).toBeOnTheScreen();
});

test('shows an answer that arrives from another phone', async () => {
  const app = await renderStep('Kitchen', 'thermostat-note');
  const updatedAt = new Date().toISOString();
  const answer = { deviceId: app.deviceId, stepId: 'thermostat-note', value: 'Hi', updatedAt };

  await changeInOffice(app, app.installId, ({ answers }) => void answers.push(answer));

  expect(await screen.findByDisplayValue('Hi')).toBeOnTheScreen();
});
