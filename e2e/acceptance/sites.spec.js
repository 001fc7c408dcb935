import { ACCOUNTS } from '../../dev/seed/accounts.js';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs.js';
import { READY_OFFLINE, SitesPage } from '../pages/SitesPage.js';
import { SurveyPage } from '../pages/SurveyPage.js';
import { expect, test } from '../support/fixtures.js';
import { getSampleSurveys } from '../support/sampleSurvey.js';

test('1. an account without the technician role has no installer access', async ({
  page,
  phone,
}) => {
  await phone.signIn(ACCOUNTS.nonTechnician);

  await expect(page.getByText('This account has no installer access')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await expect(page.getByTestId('site-list')).toHaveCount(0);
});

test('2. a technician with no assignments sees "No sites assigned"', async ({ page, phone }) => {
  await phone.signIn(ACCOUNTS.unassignedTechnician);

  await expect(page.getByText('No sites assigned')).toBeVisible();
});

test('3. a downloaded site opens offline, with its steps and guide images', async ({
  page,
  phone,
}) => {
  const { name } = SAMPLE_INSTALLS.small.site;
  const [gateway] = getSampleSurveys(SAMPLE_INSTALLS.small);
  const sites = new SitesPage(phone);
  const survey = new SurveyPage(phone);
  await phone.signIn();

  await sites.downloadSite(name);
  await phone.setAirplaneMode(true);
  await phone.openApp();
  await sites.openSite(name);

  await expect(survey.getText(READY_OFFLINE)).toBeVisible();
  await survey.openDevice(gateway.label);
  for (const { step } of gateway.entries) {
    await expect(survey.getHeading(step.prompt)).toBeVisible();
    await survey.pressNext();
  }
  await survey.leaveSurvey();
  await survey.getButton('Guide').click();
  await page.getByRole('button', { name: /^Thermostat terminals/ }).click();
  const diagram = page.locator('img').filter({ visible: true }).first();
  await expect.poll(() => diagram.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});
