import { createStandInKey } from '../dev/platform/apiKey.js';
import { startStandInPlatform } from '../dev/platform/standIn.js';
import { SAMPLE_INSTALLS } from '../dev/seed/installs.js';
import { ReviewPage } from './back-office/pages/ReviewPage.js';
import { CheckoutPage } from './pages/CheckoutPage.js';
import { SitesPage } from './pages/SitesPage.js';
import { SurveyPage } from './pages/SurveyPage.js';
import { test as baseTest, expect } from './support/fixtures.js';
import { findSampleSurvey } from './support/sampleSurvey.js';

const { small } = SAMPLE_INSTALLS;

const test = baseTest.extend({
  async platform({ server }, use) {
    const apiKey = await createStandInKey(server.context);
    const platform = startStandInPlatform({ serverUrl: server.url, apiKey });
    await use(platform);
    await platform.stop();
  },
});

async function commissionDevice(survey, label) {
  await survey.answerSteps(findSampleSurvey(small, label).entries);
  await survey.commissionDevice();
}

test('a commissioned device comes online, and a silent one is listed without blocking Submit', async ({
  platform,
  phone,
  page,
  openBackOffice,
}) => {
  const [survey, checkout] = [new SurveyPage(phone), new CheckoutPage(phone)];
  const card = page.getByTestId('connection-card').filter({ visible: true });
  await phone.signIn();
  await new SitesPage(phone).openSite(small.site.name);

  await test.step('the gateway stays silent', async () => {
    platform.setNewDevicesSilent(true);
    await survey.openDevice('Back office');
    await commissionDevice(survey, 'Back office');
    await expect(survey.getHeading('Sales floor')).toBeVisible();
    await expect.poll(() => platform.getState(1).devices[0]?.label).toBe('Back office');
  });

  await test.step('the thermostat comes online', async () => {
    platform.setNewDevicesSilent(false);
    await commissionDevice(survey, 'Sales floor');
    await expect(survey.getText(`Registered to ${small.site.name}.`)).toBeVisible();
    await expect(card).toContainText(/^OnlineHeard .* °CReading now/);
  });

  await test.step('Checkout lists the gateway, and submits', async () => {
    await checkout.openCheckout();
    await expect(page.getByTestId('unheard-devices')).toHaveText('Back officeNot heard from yet');
    await checkout.enterManagerName(small.site.contactName);
    await checkout.sign();
    await checkout.submitButton.click();
    await expect(checkout.getStatus('Awaiting review')).toBeVisible();
  });

  await test.step('the reviewer sees it', async () => {
    const review = new ReviewPage(await openBackOffice());
    await review.openReview(small.site.name);
    const exceptions = review.page.getByRole('region', { name: 'Look at these first' });
    await expect(exceptions.getByRole('link')).toHaveText(['Back office · Not heard from yet']);
  });

  await test.step('the list empties live when the gateway is heard', async () => {
    const gateway = platform.getState(2).devices.find(({ isSilent }) => isSilent);
    platform.setDeviceSilent(gateway.id, false);
    await expect(page.getByTestId('unheard-devices')).toBeHidden();
  });
});
