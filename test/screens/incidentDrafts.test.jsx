import { screen } from '@testing-library/react-native';

import { INCIDENT_DEFAULTS } from '@domain/incidents';
import { selectHasDraftText, selectOutboxItems } from '@store/selectors';

import { buildBundle } from '../../dev/fakes/bundles';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs';
import { UNUSED_SERIALS } from '../../dev/seed/serials';
import { changeInOffice, press, setOnline, terminateApp, typeText } from '../support/renderApp';
import { renderOverview, renderStep, scanBarcode } from '../support/survey';

const NOTE_LABEL = 'What is wrong?';
const STORED_NOTE = 'The roof leaks.';
const TYPED_NOTE = 'The roof leaks above the till.';

const bundle = buildBundle(SAMPLE_INSTALLS.small, { completedCount: 2 });
const installId = bundle.install.id;
bundle.incidents = [
  {
    ...INCIDENT_DEFAULTS,
    id: crypto.randomUUID(),
    kind: 'finding',
    note: STORED_NOTE,
    recordedAt: '2027-01-08T16:00:00.000Z',
    updatedAt: '2027-01-08T16:00:00.000Z',
    version: { otherPhone: 1 },
    conflicts: [],
  },
];

const relaunchApp = async (app) => renderOverview(bundle, { adapters: await terminateApp(app) });

const changeInstall = (app, fields) =>
  changeInOffice(app, installId, ({ install }) => Object.assign(install, fields));

describe('an edit of a saved problem', () => {
  const changeOnOtherPhone = (app, fields) =>
    changeInOffice(app, installId, ({ incidents }) =>
      Object.assign(incidents[0], fields, { version: { otherPhone: 2 } }),
    );

  async function editNote() {
    const app = await renderOverview(bundle);
    await press(/^Site · Problem/);
    await typeText(NOTE_LABEL, TYPED_NOTE);
    return app;
  }

  test('is in its form after a termination', async () => {
    await relaunchApp(await editNote());

    await press(/^Site · Problem/);

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue(TYPED_NOTE);
  });

  test.each([
    ['saved', ['Save']],
    ['discarded', ['Go back', 'Discard']],
    ['removed with its problem', ['Remove this problem', 'Remove']],
  ])('leaves no draft once it is %s', async (_outcome, buttonNames) => {
    const { store } = await editNote();

    for (const name of buttonNames) await press(name);

    expect(selectHasDraftText(store.getState())).toBe(false);
  });

  test('leaves no draft once it is typed back', async () => {
    const { store } = await editNote();

    await typeText(NOTE_LABEL, STORED_NOTE);

    expect(selectHasDraftText(store.getState())).toBe(false);
  });

  test('shows what another phone has written since the termination', async () => {
    await changeOnOtherPhone(await relaunchApp(await editNote()), { note: 'It is dry.' });

    await press('Open draft');

    expect(screen.getByText(/It now says “It is dry.”/)).toBeOnTheScreen();
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue(TYPED_NOTE);
  });

  test("can be replaced by the other phone's", async () => {
    await changeOnOtherPhone(await editNote(), { note: 'It is dry.' });

    await press('Use that version');

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('It is dry.');
  });

  test('is saved as a new problem when another phone has removed the old one', async () => {
    await changeOnOtherPhone(await editNote(), { isWithdrawn: true });

    await press('Save problem');

    expect(screen.getByText(TYPED_NOTE)).toBeOnTheScreen();
  });

  test('is called unsaved when another phone submits the install', async () => {
    await changeInstall(await editNote(), { status: 'submitted' });

    expect(screen.getByText(/so what you entered is not saved/)).toBeOnTheScreen();
  });

  test('can be opened again when the submitted install is returned', async () => {
    const app = await editNote();
    await changeInstall(app, { status: 'submitted' });
    await press('Done');

    await changeInstall(app, { status: 'returned' });
    await press('Open draft');

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue(TYPED_NOTE);
  });
});

describe('a new problem after a termination', () => {
  async function interruptForm() {
    const app = await renderOverview(bundle);
    await press('Options for Sales floor');
    await press('Report a problem');
    await typeText(NOTE_LABEL, TYPED_NOTE);
    await setOnline(app, false);
    await press('Add photo');
    await press('Shutter');
    return relaunchApp(app);
  }

  test('has its note and its photo', async () => {
    await interruptForm();

    await press('Open draft');

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue(TYPED_NOTE);
    expect(screen.getByLabelText(/^Photo 1/)).toBeOnTheScreen();
  });

  test('is called unsaved at Checkout', async () => {
    await interruptForm();

    await press('Checkout');

    expect(screen.getByText('Sales floor: problem not saved.')).toBeOnTheScreen();
  });

  test('stays readable when its device is deleted', async () => {
    await changeInOffice(await interruptForm(), installId, (changedBundle) => {
      changedBundle.deletedDeviceIds = [changedBundle.devices.pop().id];
    });

    expect(screen.getByText('A deleted device: problem not saved.')).toBeOnTheScreen();
    expect(screen.getByText(`“${TYPED_NOTE}”`)).toBeOnTheScreen();
  });

  test('can be discarded with its photo once the install is submitted', async () => {
    const app = await interruptForm();
    await changeInstall(app, { status: 'submitted' });
    await setOnline(app, false);

    await press('Discard draft');
    await press('Discard');

    expect(screen.queryByText(/problem not saved/)).toBeNull();
    expect(selectOutboxItems(app.store.getState(), installId)).toMatchObject([
      { kind: 'deletion' },
    ]);
  });
});

test("a replacement has the new unit's ID after a termination", async () => {
  const [serial] = UNUSED_SERIALS.thermostat;
  const app = await renderStep('Sales floor', 'commission', { bundle });
  await press('Replace this unit');
  await press("Won't power up", 'radio');
  await press('Scan the new unit');
  await scanBarcode(app, serial);

  await relaunchApp(app);
  await press('Open draft');

  expect(screen.getByLabelText("New unit's ID")).toHaveDisplayValue(serial);
});
