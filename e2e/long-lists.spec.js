import { SAMPLE_INSTALLS } from '../dev/seed/installs.js';
import { CheckoutPage } from './pages/CheckoutPage.js';
import { SitesPage } from './pages/SitesPage.js';
import { expect, test } from './support/fixtures.js';

/** Longer than the batches in which a list would mount every row. */
const LIST_BATCHES_MS = 1000;

test('Checkout mounts only its first cards below a summary of several screens', async ({
  phone,
  page,
}) => {
  const { site, devices } = SAMPLE_INSTALLS.reference;
  await phone.signIn();
  await new SitesPage(phone).openSite(site.name);
  await page.setViewportSize({ width: 390, height: 300 });

  await new CheckoutPage(phone).openCheckout();
  await page.getByTestId('read-back-list').waitFor();
  await page.waitForTimeout(LIST_BATCHES_MS);

  const cardCount = await page.getByTestId(/^read-back-(?!list)/).count();
  expect(cardCount).toBeLessThan(devices.length / 2);
});
