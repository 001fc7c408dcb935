import { readFile } from 'node:fs/promises';

import { SAMPLE_INSTALLS } from '../../dev/seed/installs.js';
import { REJECTED_SERIAL } from '../../dev/seed/serials.js';
import { InstallsPage } from '../back-office/pages/InstallsPage.js';
import { ReviewPage } from '../back-office/pages/ReviewPage.js';
import { CheckoutPage } from '../pages/CheckoutPage.js';
import { SitesPage } from '../pages/SitesPage.js';
import { SurveyPage } from '../pages/SurveyPage.js';
import { expect, test } from '../support/fixtures.js';
import { getSampleSurveys } from '../support/sampleSurvey.js';

const { site } = SAMPLE_INSTALLS.small;
const [GATEWAY, THERMOSTAT] = getSampleSurveys(SAMPLE_INSTALLS.small);

test('5. a visit with no signal submits by itself, once a rejected serial is corrected', async ({
  phone,
  openBackOffice,
}) => {
  test.slow();
  const sites = new SitesPage(phone);
  const survey = new SurveyPage(phone);
  const checkout = new CheckoutPage(phone);

  async function leaveAndReconnect() {
    await expect(checkout.submitButton).toBeDisabled();
    await survey.getButton('Submit once commissioned').click();
    await survey.getButton('Back to Sites').click();
    await phone.setAirplaneMode(false);
  }

  await test.step('finish the visit offline, with one wrong serial', async () => {
    const [serialEntry, ...otherEntries] = GATEWAY.entries;
    await phone.signIn();
    await sites.openSite(site.name);
    await phone.setAirplaneMode(true);
    await survey.openDevice(GATEWAY.label);
    await survey.answerSteps([{ ...serialEntry, value: REJECTED_SERIAL }, ...otherEntries]);
    await survey.commissionDevice();
    await survey.getHeading(THERMOSTAT.label).waitFor();
    await survey.answerSteps(THERMOSTAT.entries);
    await survey.commissionDevice();
    await checkout.openCheckout();
    await checkout.enterManagerName(site.contactName);
    await checkout.sign();
    await expect(checkout.getStatus('2 devices need signal to be commissioned')).toBeVisible();
    await leaveAndReconnect();
  });

  await test.step('the site needs attention, with the reason', async () => {
    await expect(sites.getCard(site.name)).toContainText(
      /Back office wasn't commissioned\. .* registry/,
    );
  });

  await test.step('correct the serial offline', async () => {
    await phone.setAirplaneMode(true);
    await sites.openSite(site.name);
    await survey.openDevice(GATEWAY.label);
    await phone.page.getByRole('button', { name: /^ID/ }).click();
    await survey.scanBarcode(GATEWAY.serial);
    await survey.commissionDevice();
    await checkout.openCheckout();
    await leaveAndReconnect();
    await expect(sites.getCard(site.name)).toContainText('Awaiting review');
  });

  await test.step('the reviewer approves it, and the report is issued', async () => {
    const office = await openBackOffice();
    const review = new ReviewPage(office);
    await review.openSection('Installs');
    await review.content.getByRole('link', { name: /^All \d/ }).click();
    await review.followLink(site.name);
    await review.followLink('Review');
    await expect(review.getStep(GATEWAY.label, 'ID')).toContainText(GATEWAY.serial);
    await review.approveInstall();
    const installs = new InstallsPage(office);
    await installs.openInstall(site.name);
    const report = await installs.downloadReport();
    expect(await readFile(await report.path(), 'latin1')).toMatch(/^%PDF-/);
  });
});
