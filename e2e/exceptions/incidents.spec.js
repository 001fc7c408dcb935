import { UNUSED_SERIALS } from '../../dev/seed/serials.js';
import { InstallsPage } from '../back-office/pages/InstallsPage.js';
import { expect, test } from '../support/fixtures.js';
import { getServerBundle } from '../support/serverBundle.js';
import { Journey, SITE } from './Journey.js';

let journey;
let survey;
let checkout;

test.beforeEach(async ({ phone, openBackOffice }) => {
  journey = new Journey({ phone, openBackOffice });
  ({ survey, checkout } = journey);
  await journey.openSiteOffline();
});

const getExceptions = ({ page }) => page.getByRole('region', { name: /^Look at these first/ });

async function leaveDeviceOut(label) {
  await journey.tap(`Options for ${label}`);
  await journey.tap("Can't install this device");
  await journey.choose('Arrived damaged or dead');
  await journey.tap('Mark as not installed');
  await expect(survey.getText('Not installed · Arrived damaged or dead')).toBeVisible();
}

test('1. a failed check heads the read-back, the review and the report', async () => {
  await survey.openDevice('Shop front');
  await survey.jumpToStep('Cool check');
  await journey.choose('No cooling');
  await expect(survey.getText('Try this first: Thermostat faults')).toBeVisible();
  await journey.choose('Yes');
  await survey.getField('Note (optional)').fill('Contactor is burnt.');
  await journey.attachPhoto();
  await survey.leaveSurvey();
  await expect(survey.getText('1 problem')).toBeVisible();

  await checkout.openCheckout();
  await expect(survey.getText('Shop front · No cooling')).toBeVisible();
  await journey.takeMissingPhoto();
  await journey.signAndReconnect();
  const review = await journey.submitForReview();

  await expect(getExceptions(review)).toContainText(
    /No cooling[^]*Already like this[^]*Contactor is burnt/,
  );
  await expect(getExceptions(review).locator('img')).toHaveCount(1);
  await review.expectAccessible();
  expect(await journey.readReport(review)).toMatch(
    /Problems and untested checks Shop front No cooling/,
  );
});

test('2. a device that is not installed no longer blocks, and gets a follow-up', async () => {
  await leaveDeviceOut('Shop front');

  await checkout.openCheckout();
  await expect(survey.getText('Shop front · Not installed')).toBeVisible();
  await journey.signAndReconnect();
  const review = await journey.submitForReview();
  await expect(getExceptions(review)).toContainText('Shop front · Not installed');
  await review.approveInstall();

  expect(await journey.readReport(review)).toContain('Approved, with 1 device not installed');
  await review.followLink('Follow-up install');
  await expect(review.getRow('Shop front')).toBeVisible();
  await expect(review.content).toContainText('Unassigned');
});

test('2 and 3. an undone Not installed and a replaced unit keep their answers', async ({
  phone,
  server,
}) => {
  const { devices } = await getServerBundle(server, SITE.name);
  const previousSerial = devices.find(({ label }) => label === 'Dough cooler').serial;
  const [serial] = UNUSED_SERIALS.temp_sensor;
  await leaveDeviceOut('Office shelf');
  await survey.openDevice('Office shelf');
  await journey.tap('Undo: install this device');
  await survey.commissionDevice();
  await survey.leaveSurvey();

  await survey.openDevice('Dough cooler');
  await survey.jumpToStep('Commission');
  await journey.tap('Replace this unit');
  await journey.choose('Wrong readings');
  await journey.tap('Scan the new unit');
  await phone.showBarcode(serial);
  await journey.tap('Replace unit');
  await survey.commissionDevice();
  await survey.leaveSurvey();

  await checkout.openCheckout();
  await journey.takeMissingPhoto();
  await journey.signAndReconnect();
  const review = await journey.submitForReview();

  await expect(getExceptions(review)).toContainText(`${previousSerial} replaced by ${serial}`);
  await expect(getExceptions(review)).not.toContainText('Office shelf');
  const report = await journey.readReport(review);
  expect(report).toContain('Not installed None.');
  expect(report).toContain(`${previousSerial} replaced by ${serial}`);
  await review.page.goto(`/office/registry/${previousSerial}`);
  await review.pressButton('Clear the fault');
  await expect(review.content).toContainText('Available');
});

test('4. leaving early tells the office, until the visit resumes', async ({
  phone,
  openBackOffice,
}) => {
  await journey.tap('More actions');
  await journey.tap('Leave early');
  await journey.tap('Nobody can sign');
  await survey.getField('Note for the install team').fill('Noor is back on Monday.');
  await journey.attachPhoto();
  await journey.tap('Leave the site');
  await expect(journey.sites.getCard(SITE.name)).toContainText('Left early: nobody to sign');
  await phone.setAirplaneMode(false);
  await expect(journey.sites.getCard(SITE.name).getByLabel(/not sent/)).toHaveCount(0);

  const installs = new InstallsPage(await openBackOffice());
  await installs.content.getByRole('link', { name: /visits ended early/ }).click();
  await expect(installs.getRow(SITE.name)).toContainText(
    /Nobody to sign[^]*Noor is back on Monday/,
  );

  await journey.sites.openSite(SITE.name);
  await journey.tap('Resume the visit');
  await expect(async () => {
    await installs.page.reload();
    expect(await installs.getRow(SITE.name).count()).toBe(0);
  }).toPass();
});
