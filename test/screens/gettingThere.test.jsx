import { screen, within } from '@testing-library/react-native';

import { createClientError } from '../../dev/fakes/api';
import { buildBundle } from '../../dev/fakes/bundles';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs';
import { press, renderApp, setOnline } from '../support/renderApp';
import { renderOverview } from '../support/survey';

const getCard = () => within(screen.getByTestId('site-Northgate Pharmacy'));

/** Renders Sites with one site that is not downloaded, and reconnects, which starts a pull. */
async function pullSite(sampleFields, apiOverrides) {
  const bundles = [buildBundle({ ...SAMPLE_INSTALLS.small, ...sampleFields })];
  const app = await renderApp({ bundles, isDownloaded: false, apiOverrides });
  await setOnline(app, false);
  await setOnline(app, true);
}

describe('automatic downloads', () => {
  test.each([
    ['today', 0],
    ['tomorrow', 1],
  ])('downloads a site that is due %s', async (_day, dayOffset) => {
    await pullSite({ dayOffset });

    expect(await getCard().findByText(/^Ready offline/)).toBeOnTheScreen();
  });

  test('does not download a later site', async () => {
    await pullSite({ dayOffset: 2 });

    expect(getCard().getByText('Not downloaded')).toBeOnTheScreen();
  });

  test('does not download a submitted site', async () => {
    await pullSite({ dayOffset: 0, status: 'submitted' });

    expect(getCard().getByText('Not downloaded')).toBeOnTheScreen();
  });

  test("shows a failure on the site's card", async () => {
    const getGuide = () =>
      Promise.reject(createClientError(404, 'guide_not_found', 'No guide yet.'));

    await pullSite({ dayOffset: 0 }, { getGuide });

    expect(await getCard().findByText('Not downloaded. No guide yet.')).toBeOnTheScreen();
  });
});

describe('the address', () => {
  async function openSiteDetails() {
    const app = await renderOverview(buildBundle(SAMPLE_INSTALLS.reference));
    await press('Site details');
    return app.adapters.system;
  }

  test('opens the maps app', async () => {
    const system = await openSiteDetails();

    await press(/Open in Maps/);

    expect(system.openedTargets).toEqual([expect.stringMatching(/^maps:418 Pier Ave, Tacoma/)]);
  });

  test('is repeated when the phone has no maps app', async () => {
    const system = await openSiteDetails();
    system.openMaps = () => Promise.reject(new Error('No activity handles the intent'));

    await press(/Open in Maps/);

    expect(screen.getByText(/no maps app\. The address is 418 Pier Ave/)).toBeOnTheScreen();
  });
});
