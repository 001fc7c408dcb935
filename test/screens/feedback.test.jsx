import { screen } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';

import { buildBundle } from '../../dev/fakes/bundles';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs';
import { changeInOffice, press, renderApp, typeText } from '../support/renderApp';
import { renderOverview, renderStep } from '../support/survey';

const APPROVAL_TOAST = 'Café Lumière: Approved';

const approveInstall = (app, { install: { id } }) =>
  changeInOffice(app, id, ({ install }) => {
    install.status = 'approved';
  });

test('shows a toast for a status that the open screen does not show', async () => {
  const bundle = buildBundle(SAMPLE_INSTALLS.submitted);

  await approveInstall(await renderStep('Pantry', 'gateway-id', { bundle }), bundle);

  expect(screen.getByText(APPROVAL_TOAST)).toBeOnTheScreen();
});

test('shows no toast for the status on the open overview', async () => {
  const bundle = buildBundle(SAMPLE_INSTALLS.submitted);

  await approveInstall(await renderOverview(bundle), bundle);

  expect(screen.queryByText(APPROVAL_TOAST)).toBeNull();
});

test("positions toasts at the bottom, away from a step's prompt", async () => {
  await renderApp();

  expect(screen.UNSAFE_getByType(Toast).props.position).toBe('bottom');
});

test("wraps a device's name in the header instead of cutting it", async () => {
  await renderStep('Walk-in freezer', 'refrigeration-serial');

  expect(screen.getByRole('heading', { name: 'Walk-in freezer' })).toHaveProp('numberOfLines', 2);
});

test("rejects another device's name", async () => {
  await renderOverview(buildBundle(SAMPLE_INSTALLS.small));
  await press('Options for Sales floor');
  await press('Rename');

  await typeText('Device name', 'back  office');
  await press('Save');

  expect(await screen.findByText('Another device already has this name.')).toBeOnTheScreen();
});

test('the site search ignores the kind of apostrophe', async () => {
  const site = { ...SAMPLE_INSTALLS.small.site, name: "Rio's Tacos" };
  await renderApp({ bundles: [buildBundle({ ...SAMPLE_INSTALLS.small, site })] });
  await press('Search sites');

  await typeText('Site, city or contact', 'Rio’s');

  expect(screen.getByText("Rio's Tacos")).toBeOnTheScreen();
});
