import { act, screen } from '@testing-library/react-native';

import { activityActions } from '@store/slices/activitySlice';

import { buildBundle } from '../../dev/fakes/bundles';
import { buildQuestion } from '../../dev/fakes/questions';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs';
import { press, renderApp, flushPromises, typeText } from '../support/renderApp';
import { renderStep } from '../support/survey';

async function showNotice({ store }, notice) {
  await act(async () => store.dispatch(activityActions.noticeAdded(notice)));
  await flushPromises();
}

test('closes an open sheet when a toast opens another screen', async () => {
  const app = await renderStep('Kitchen', 'thermostat-id');
  await press(/^All steps/);
  await showNotice(app, { type: 'question_replied', installId: app.installId, questionId: 'id' });

  await press(/replied/);

  expect(screen.getByRole('heading', { name: 'Question' })).toBeOnTheScreen();
});

test('keeps a typed message when a toast opens another conversation', async () => {
  const bundle = buildBundle(SAMPLE_INSTALLS.small);
  const installId = bundle.install.id;
  const question = buildQuestion({ installId, text: 'Which port?' });
  const app = await renderApp({
    bundles: [bundle],
    questions: [question],
    routes: [{ name: 'Conversation', params: { installId, questionId: question.id } }],
  });
  await typeText('Message', 'The switch has 8 ports.');
  await showNotice(app, { type: 'question_replied', installId, questionId: 'other' });

  await press(/replied/);
  await press('Go back');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('The switch has 8 ports.');
});

test("closes a device's menu when a toast opens another install", async () => {
  const bundles = [buildBundle(SAMPLE_INSTALLS.small), buildBundle(SAMPLE_INSTALLS.reference)];
  const [installId, otherInstallId] = bundles.map(({ install }) => install.id);
  const app = await renderApp({ bundles, routes: [{ name: 'Install', params: { installId } }] });
  await press('Options for Sales floor');
  await showNotice(app, { type: 'flag_added', installId: otherInstallId });

  await press(/Harbor Grill/);

  expect(screen.queryByRole('heading', { name: 'Sales floor' })).not.toBeOnTheScreen();
});

test("does not carry a manager's name into another install's Checkout", async () => {
  const otherBundle = buildBundle(SAMPLE_INSTALLS.small, { completedCount: 2 });
  const bundle = buildBundle(SAMPLE_INSTALLS.reference);
  const app = await renderApp({
    bundles: [bundle, otherBundle],
    routes: [{ name: 'Checkout', params: { installId: bundle.install.id } }],
  });
  await typeText("Manager's name", 'Dana Ortiz');
  await showNotice(app, {
    type: 'commission_failed',
    installId: otherBundle.install.id,
    deviceId: otherBundle.devices[1].id,
  });

  await press(/Sales floor/);
  await press('Checkout');

  expect(screen.getByLabelText("Manager's name")).toHaveDisplayValue('');
});
