import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { selectDeviceEvaluation, selectEarlyDeparture, selectOutboxItems } from '@store/selectors';
import { commissionDevice, saveAnswer, saveIncident } from '@store/thunks';
import { spacing } from '@themes/metrics';

import { buildBundle } from '../../dev/fakes/bundles';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs';
import { UNUSED_SERIALS } from '../../dev/seed/serials';
import { advanceTime, press, renderApp, setOnline, typeText } from '../support/renderApp';
import {
  fillStorage,
  findHeading,
  queryButton,
  renderOverview,
  renderStep,
  scanBarcode,
} from '../support/survey';

const buildReference = (completedCount) =>
  buildBundle(SAMPLE_INSTALLS.reference, { completedCount });
const getEvaluation = ({ store, installId, deviceId }) =>
  selectDeviceEvaluation(store.getState(), installId, deviceId);

function markNotInstalled({ store }, { install, devices }, label) {
  const deviceId = devices.find((device) => device.label === label).id;
  const incident = { id: crypto.randomUUID(), kind: 'not_installed', deviceId, reason: 'damaged' };
  return act(() => store.dispatch(saveIncident({ installId: install.id, ...incident })));
}

describe('a check that fails', () => {
  async function failCheck() {
    const app = await renderStep('Bar', 'thermostat-cool-check');
    await press('No cooling', 'radio');
    return app;
  }

  test('stays on its page, and asks about it', async () => {
    await advanceTime(await failCheck(), 1000);

    expect(await screen.findByText('Was it like this when you arrived?')).toBeOnTheScreen();
  });

  test('scrolls to the top of its details', async () => {
    await failCheck();
    ScrollView.prototype.scrollTo.mockClear();

    fireEvent(screen.getByText(/^Problem:$/), 'layout', { nativeEvent: { layout: { y: 412 } } });

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 412 - spacing.md });
  });

  test('saves the answer on arrival and the note in one finding', async () => {
    const app = await failCheck();

    await press('Yes', 'radio');
    await typeText('Note (optional)', 'Contactor is burnt.');

    expect(getEvaluation(app).incidents).toMatchObject([
      { reason: 'on_arrival', note: 'Contactor is burnt.' },
    ]);
  });

  test('keeps a note that could not be saved, and says so', async () => {
    fillStorage(await failCheck());

    await typeText('Note (optional)', 'Contactor is burnt.');

    expect(screen.getByDisplayValue('Contactor is burnt.')).toBeOnTheScreen();
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });
});

describe('a problem with the site', () => {
  async function openForm() {
    const bundle = buildReference(0);
    const app = await renderOverview(bundle);
    await setOnline(app, false);
    await press('More actions');
    await press('Report a problem with the site');
    return { ...app, installId: bundle.install.id };
  }

  test('is listed on the overview', async () => {
    await openForm();

    await typeText('What is wrong?', 'The roof leaks.');
    await press('Save problem');

    expect(await screen.findByText('Site · Problem')).toBeOnTheScreen();
  });

  test('needs a note', async () => {
    await openForm();

    await press('Save problem');

    expect(screen.getAllByText('Say what is wrong.')).not.toHaveLength(0);
  });

  test('starts empty after a form was discarded', async () => {
    await openForm();
    await typeText('What is wrong?', 'The roof leaks.');
    await press('Go back');
    await press('Discard');

    await press('More actions');
    await press('Report a problem with the site');

    expect(screen.getByLabelText('What is wrong?')).toHaveDisplayValue('');
  });

  test('deletes its photo when the form is discarded', async () => {
    const { store, installId } = await openForm();
    await press('Add photo');
    await press('Shutter');

    await press('Go back');
    await press('Discard');

    expect(selectOutboxItems(store.getState(), installId)).toMatchObject([{ kind: 'deletion' }]);
  });
});

describe('a device that is not installed', () => {
  test('needs a reason', async () => {
    const app = await renderStep('Bar', 'thermostat-id');

    await press("Can't install this device");
    await press('Mark as not installed');

    expect(getEvaluation(app).notInstalled).toBeNull();
  });

  test('takes effect offline', async () => {
    await setOnline(await renderStep('Bar', 'thermostat-id'), false);

    await press("Can't install this device");
    await press('Not delivered', 'radio');
    await press('Mark as not installed');

    expect(await findHeading('Not installed')).toBeOnTheScreen();
  });

  test('asks before an undo deletes its note', async () => {
    await renderStep('Pie case', 'sensor-id', {
      bundle: buildBundle({ ...SAMPLE_INSTALLS.withExceptions, status: 'in_progress' }),
    });

    await press('Undo: install this device');

    expect(screen.getByText('Install this device after all?')).toBeOnTheScreen();
  });

  test('is skipped by Continue', async () => {
    const bundle = buildReference(0);
    await markNotInstalled(await renderOverview(bundle), bundle, 'Network closet');

    await press('Continue');

    expect(await findHeading('Electrical room')).toBeOnTheScreen();
  });

  test('is skipped by a batch scan', async () => {
    const bundle = buildReference(2);
    await markNotInstalled(await renderOverview(bundle), bundle, 'Kitchen');

    await press('Scan a batch, Thermostats · 3');

    expect(await screen.findByText('Now scan: Dining room')).toBeOnTheScreen();
  });

  test('is skipped by Commission ready devices', async () => {
    const bundle = buildReference(1);

    await markNotInstalled(await renderOverview(bundle), bundle, 'Network closet');

    expect(queryButton(/^Commission/)).toBeNull();
  });

  test('loses a commissioning request that is still queued', async () => {
    const bundle = buildReference(0);
    const answers = { 'gateway-id': UNUSED_SERIALS.gateway[0] };
    const app = await renderStep('Network closet', 'commission', { bundle, answers });
    const { store, installId, deviceId } = app;
    await setOnline(app, false);
    await act(() => store.dispatch(commissionDevice({ installId, deviceId })));

    await markNotInstalled(app, bundle, 'Network closet');

    const kinds = selectOutboxItems(store.getState(), installId).map(({ kind }) => kind);
    expect(kinds).not.toContain('commission');
  });
});

describe('replacing a unit', () => {
  async function openScanner() {
    const app = await renderStep('Kitchen', 'commission', { bundle: buildReference(3) });
    await press('Replace this unit');
    await press("Won't power up", 'radio');
    await press('Scan the new unit');
    return app;
  }

  test('changes the serial and keeps every other answer', async () => {
    const app = await openScanner();
    const [serial] = UNUSED_SERIALS.thermostat;

    await scanBarcode(app, serial);
    await press('Replace unit');

    expect(getEvaluation(app)).toMatchObject({ serial, blankCount: 0 });
  });

  test("rejects the old unit's label", async () => {
    const app = await openScanner();

    await scanBarcode(app, getEvaluation(app).serial);

    expect(screen.getByText('That is the old unit. Scan the new one.')).toBeOnTheScreen();
  });
});

describe('leaving early', () => {
  async function leaveEarly(bundle) {
    const app = await renderOverview(bundle);
    await press('More actions');
    await press('Leave early');
    await press(/^I couldn't get in/);
    await typeText('Note for the install team', 'Closed on Mondays.');
    await press('Leave the site');
    return app;
  }

  test("says why on the site's card", async () => {
    await leaveEarly(buildReference(0));

    expect(await screen.findByText('Left early: no access')).toBeOnTheScreen();
  });

  test('is cleared by the next answer', async () => {
    const bundle = buildReference(0);
    const { store } = await leaveEarly(bundle);
    const target = { installId: bundle.install.id, deviceId: bundle.devices[0].id };

    await act(() =>
      store.dispatch(saveAnswer({ ...target, stepId: 'gateway-uplink', value: 'Cellular' })),
    );

    expect(selectEarlyDeparture(store.getState(), target.installId)).toBeNull();
  });
});

describe('Checkout', () => {
  const renderCheckout = (bundle) =>
    renderApp({
      bundles: [bundle],
      routes: [{ name: 'Checkout', params: { installId: bundle.install.id } }],
    });

  test('offers Leave early when no device is installed', async () => {
    const bundle = buildBundle(SAMPLE_INSTALLS.small);
    const app = await renderCheckout(bundle);

    for (const { label } of bundle.devices) await markNotInstalled(app, bundle, label);

    expect(queryButton('Leave early')).toBeOnTheScreen();
    expect(queryButton('Submit for review')).toBeDisabled();
  });

  test('lists the answers to checks that have no outcomes', async () => {
    const bundle = buildReference(1);
    bundle.steps = bundle.steps.map((step) => ({ ...step, outcomes: undefined }));

    await renderCheckout(bundle);

    expect(screen.getByText('Cloud light: Solid green')).toBeOnTheScreen();
  });
});
