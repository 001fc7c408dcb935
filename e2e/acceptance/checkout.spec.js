import { SAMPLE_INSTALLS } from '../../dev/seed/installs.js';
import { ReviewPage } from '../back-office/pages/ReviewPage.js';
import { CheckoutPage } from '../pages/CheckoutPage.js';
import { SitesPage } from '../pages/SitesPage.js';
import { SurveyPage } from '../pages/SurveyPage.js';
import { expect, test } from '../support/fixtures.js';

test('10. Submit is disabled until the signature and the name are given', async ({ phone }) => {
  const survey = new SurveyPage(phone);
  const checkout = new CheckoutPage(phone);
  await phone.signIn();
  await new SitesPage(phone).openSite(SAMPLE_INSTALLS.inProgress.site.name);
  await checkout.openCheckout();
  await checkout.getBlankItem('Shop front', 'Wiring photos').click();
  await survey.takePhotos(['thermostat-wiring']);
  await survey.leaveSurvey();

  await expect(checkout.getStatus('Signature needed · name needed')).toBeVisible();
  await expect(checkout.submitButton).toBeDisabled();

  await checkout.sign();
  await expect(checkout.getStatus('Name needed')).toBeVisible();
  await expect(checkout.submitButton).toBeDisabled();

  await checkout.enterManagerName('Noor Haddad');
  await expect(checkout.submitButton).toBeEnabled();
});

test('11. a returned install shows the comment and reopens the flagged steps', async ({
  page,
  phone,
  openBackOffice,
}) => {
  const siteName = SAMPLE_INSTALLS.submitted.site.name;
  const sites = new SitesPage(phone);
  const survey = new SurveyPage(phone);
  await phone.signIn();
  await sites.downloadSite(siteName);
  await page.goto('about:blank');
  const review = new ReviewPage(await openBackOffice());
  await review.openReview(siteName);
  await review.returnInstall('One setpoint to correct.', [
    { deviceLabel: 'Seating area', stepLabel: 'Heat', comment: 'The order says 19 °C.' },
  ]);

  await phone.openApp();
  await sites.openSite(siteName);

  await expect(survey.getText(/^Returned$/)).toBeVisible();
  await expect(survey.getText('One setpoint to correct.')).toBeVisible();
  await survey.getButton('Fix next step').click();
  await expect(survey.getField('Heat')).toBeEditable();
  await survey.jumpToStep('Cool');
  await expect(survey.getField('Cool')).not.toBeEditable();
});
