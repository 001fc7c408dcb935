import { ACCOUNTS } from '../../dev/seed/accounts.js';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs.js';
import { CheckoutPage } from '../pages/CheckoutPage.js';
import { SitesPage } from '../pages/SitesPage.js';
import { SurveyPage } from '../pages/SurveyPage.js';
import { expect, test } from '../support/fixtures.js';
import { InstallsPage } from './pages/InstallsPage.js';
import { ReviewPage } from './pages/ReviewPage.js';

// The install's only blank is the second wiring photo of "Shop front".
const SITE_NAME = SAMPLE_INSTALLS.inProgress.site.name;

let survey;
let checkout;

test.beforeEach(async ({ phone }) => {
  survey = new SurveyPage(phone);
  checkout = new CheckoutPage(phone);
  await phone.signIn();
  await new SitesPage(phone).openSite(SITE_NAME);
});

/** Ends on Checkout. */
async function takeMissingPhoto() {
  await checkout.openCheckout();
  await checkout.getBlankItem('Shop front', 'Wiring photos').click();
  await survey.takePhotos(['thermostat-wiring']);
  await survey.leaveSurvey();
}

test('advice shows on the phone until it is withdrawn', async ({ openBackOffice }) => {
  const advice = { deviceLabel: 'Office shelf', stepLabel: 'ID', comment: 'Recheck the label.' };
  const review = new ReviewPage(await openBackOffice());
  await review.openReview(SITE_NAME);

  await review.sendAdvice(advice);
  await expect(survey.getText(advice.comment)).toBeVisible();
  await review.expectAccessible();

  await review.withdrawAdvice(advice);
  await expect(survey.getText(advice.comment)).toBeHidden();
});

test('a device that the office removes leaves Checkout while its photo is unsent', async ({
  phone,
  openBackOffice,
}) => {
  const installs = new InstallsPage(await openBackOffice());
  await installs.openInstall(SITE_NAME);
  await phone.setAirplaneMode(true);
  await takeMissingPhoto();
  await checkout.enterManagerName('Noor Haddad');
  await checkout.sign();

  await installs.removeDevice('Shop front', 'The wall is being rebuilt.');
  await phone.setAirplaneMode(false);

  await expect(survey.getText('Shop front was removed')).toBeVisible();
  await checkout.submitButton.click();
  await expect(checkout.getStatus('Awaiting review')).toBeVisible();
  await expect(survey.getText(/^Everything has uploaded/)).toBeVisible();
});

test('a photo taken offline reaches the office after a reassignment', async ({
  phone,
  openBackOffice,
}) => {
  const officePage = await openBackOffice();
  const installs = new InstallsPage(officePage);
  await installs.openInstall(SITE_NAME);
  await phone.setAirplaneMode(true);
  await takeMissingPhoto();

  await installs.reassignInstall(ACCOUNTS.unassignedTechnician);
  await phone.setAirplaneMode(false);

  await expect(survey.getText(/no longer assigned to you\. Nothing is left to send/)).toBeVisible();
  const review = new ReviewPage(officePage);
  await review.openReview(SITE_NAME);
  await expect(review.getStep('Shop front', 'Wiring photos').locator('img')).toHaveCount(2);
});
