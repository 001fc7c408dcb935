import { act, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createClientError } from '../../dev/fakes/api';
import { buildBundle } from '../../dev/fakes/bundles';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs';
import { press, renderApp, setOnline, flushPromises, typeText } from '../support/renderApp';

const buildBundles = (...names) => names.map((name) => buildBundle(SAMPLE_INSTALLS[name]));
const getCard = (siteName) => within(screen.getByTestId(`site-${siteName}`));

test('groups sites by what needs doing first', async () => {
  await renderApp({ bundles: buildBundles('small', 'reference', 'returned') });

  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);

  expect(headings).toEqual(['Sites', 'Needs attention', 'Today', 'Upcoming']);
});

test('shows "No sites assigned" for an empty list', async () => {
  await renderApp();

  expect(screen.getByText('No sites assigned')).toBeOnTheScreen();
});

test('offers Retry when the first load fails', async () => {
  const getInstalls = () => Promise.reject(createClientError(400, 'invalid_request', 'Refused'));

  await renderApp({ apiOverrides: { getInstalls } });

  expect(await screen.findByText("Couldn't load your sites")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('pull to refresh shows a return with its comment', async () => {
  const [bundle] = buildBundles('submitted');
  const { api } = await renderApp({ bundles: [bundle] });
  api.updateBundle(bundle.install.id, ({ install }) => {
    Object.assign(install, {
      status: 'returned',
      reviewComment: 'Retake one photo.',
      reviewedAt: new Date().toISOString(),
    });
  });

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await press(/^Café Lumière(?!:)/);

  expect(await screen.findByText('Retake one photo.')).toBeOnTheScreen();
});

test('Download makes a site ready offline', async () => {
  await renderApp({ bundles: buildBundles('small'), isDownloaded: false });

  await press('Download Northgate Pharmacy');

  expect(await screen.findByText(/^Ready offline · synced \d\d:\d\d$/)).toBeOnTheScreen();
});

test('a failed download shows its reason', async () => {
  const { api } = await renderApp({ bundles: buildBundles('small'), isDownloaded: false });
  api.getGuide = () => Promise.reject(createClientError(404, 'guide_not_found', 'No guide yet.'));

  await press('Download Northgate Pharmacy');

  expect(
    getCard('Northgate Pharmacy').getByText('Not downloaded. No guide yet.'),
  ).toBeOnTheScreen();
});

test('Download all fetches the sites due by tomorrow and no later one', async () => {
  const later = buildBundle({ ...SAMPLE_INSTALLS.inProgress, dayOffset: 2 });
  await renderApp({ bundles: [...buildBundles('reference', 'small'), later], isDownloaded: false });

  await press('Download all');
  await flushPromises();

  expect(screen.getAllByText(/^Ready offline/)).toHaveLength(2);
  expect(getCard('Cedar Street Bakery').getByText('Not downloaded')).toBeOnTheScreen();
});

test('shows the offline banner without a connection', async () => {
  const app = await renderApp();

  await setOnline(app, false);

  expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
});

test('disables Download without a connection', async () => {
  const app = await renderApp({ bundles: buildBundles('small'), isDownloaded: false });

  await setOnline(app, false);

  expect(screen.getByRole('button', { name: 'Download Northgate Pharmacy' })).toBeDisabled();
});

test('search ignores case and accents', async () => {
  await renderApp({ bundles: buildBundles('small', 'submitted') });

  await press('Search sites');
  await typeText('Site, city or contact', 'cafe LUMI');

  expect(screen.getByText('Café Lumière')).toBeOnTheScreen();
  expect(screen.queryByText('Northgate Pharmacy')).toBeNull();
});

test('search says when nothing matches', async () => {
  await renderApp({ bundles: buildBundles('small') });

  await press('Search sites');
  await typeText('Site, city or contact', 'Spokane');

  expect(screen.getByText('No matching sites')).toBeOnTheScreen();
});

test("adds the date to yesterday's sync time when the app returns, still offline", async () => {
  const app = await renderApp({ bundles: buildBundles('reference') });
  const { clock, appLifecycle } = app.adapters;
  await setOnline(app, false);
  clock.shiftWallClock(25 * 60 * 60 * 1000);

  await act(async () => appLifecycle.setActive(true));

  expect(screen.getByText(/^Ready offline · synced \w{3} \d+ \w{3}, /)).toBeOnTheScreen();
});

test.each([
  ['an error with no code', new TypeError('undefined is not a function')],
  ["a native module's error", Object.assign(new Error('Call rejected'), { code: 'ERR_NATIVE' })],
])("shows no programmer's text when a download fails with %s", async (_description, error) => {
  const getBundle = () => Promise.reject(error);
  await renderApp({
    bundles: buildBundles('small'),
    isDownloaded: false,
    apiOverrides: { getBundle },
  });

  await press('Download Northgate Pharmacy');

  expect(getCard('Northgate Pharmacy').getByText(/That didn't work/)).toBeOnTheScreen();
});
