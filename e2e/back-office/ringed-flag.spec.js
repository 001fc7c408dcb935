import { ACCOUNTS } from '../../dev/seed/accounts.js';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs.js';
import { CheckoutPage } from '../pages/CheckoutPage.js';
import { SitesPage } from '../pages/SitesPage.js';
import { SurveyPage } from '../pages/SurveyPage.js';
import { expect, test } from '../support/fixtures.js';
import { ReviewPage } from './pages/ReviewPage.js';

const SITE_NAME = SAMPLE_INSTALLS.submitted.site.name;
const REVIEWER_NAME = ACCOUNTS.reviewer.displayName;
const POINT = { x: 0.7, y: 0.25 };

/** Returns the centre of `ring` as fractions of `frame`. */
async function getRingPoint(ring, frame) {
  const [ringBox, frameBox] = [await ring.boundingBox(), await frame.boundingBox()];
  return {
    x: (ringBox.x + ringBox.width / 2 - frameBox.x) / frameBox.width,
    y: (ringBox.y + ringBox.height / 2 - frameBox.y) / frameBox.height,
  };
}

test('a ringed flag reaches the phone, and its retake reaches the reviewer', async ({
  phone,
  openBackOffice,
}) => {
  const survey = new SurveyPage(phone);
  const checkout = new CheckoutPage(phone);
  const review = new ReviewPage(await openBackOffice());

  await test.step('the reviewer clears one device and rings a photo of another', async () => {
    await review.openReview(SITE_NAME);
    await review.waitForPhotos('Pantry');
    await review.getDevice('Pantry').getByRole('button', { name: 'Looks good' }).click();
    await expect(review.content).toContainText('1 device cleared');
    await phone.signIn();
    await new SitesPage(phone).openSite(SITE_NAME);
    await expect(survey.getText(`${REVIEWER_NAME} has it open now.`)).toBeVisible();
    await expect(survey.getText(`Looks good to ${REVIEWER_NAME}`)).toBeVisible();

    const mediaId = await review.ringPhoto('Seating area', 'Wiring photos', POINT);
    const download = phone.page.waitForEvent(
      'requestfinished',
      (request) => request.method() === 'GET' && request.url().includes(mediaId),
    );
    await review.pressButton('Bare copper showing');
    await review.pressButton('Return and next');
    await expect(review.successNotice).toHaveText(`${SITE_NAME} is returned to the technician.`);
    await review.openSection('Review queue');
    await download;
  });

  await test.step('the technician sees the ring offline, replies and retakes', async () => {
    await phone.setAirplaneMode(true);
    await survey.getButton('Fix next step').click();
    await expect(survey.getText(/Bare copper is showing on this terminal/)).toBeVisible();
    const photo = survey.getButton('Open photo 1, which has a ring');
    await expect(photo.locator('img').first()).not.toHaveJSProperty('naturalWidth', 0);
    expect(await getRingPoint(photo.getByTestId('ring'), photo)).toEqual({
      x: expect.closeTo(POINT.x, 1),
      y: expect.closeTo(POINT.y, 1),
    });

    await survey.getButton('Reply to the reviewer').click();
    await survey.getField('Your reply').fill('Trimmed it.');
    await survey.getButton('Send reply').click();
    await survey.getButton('Retake this photo').click();
    await survey.getButton('Shutter').click();
    await expect(survey.getText('2 photos')).toBeVisible();
    await survey.leaveSurvey();
    await phone.setAirplaneMode(false);
    await checkout.openCheckout();
    await checkout.submitButton.click();
    await expect(survey.getText(/^Everything has uploaded/)).toBeVisible();
  });

  await test.step('the queue shows it again, with the new photo first', async () => {
    await expect(review.getRow(SITE_NAME)).toContainText('Phone online now');
    await review.followLink(SITE_NAME);
    const changes = review.getChangesSinceReturn();
    await expect(changes).toContainText('1 photo added, 1 removed');
    await expect(changes).toContainText('Trimmed it.');
    await expect(changes.getByRole('img', { name: /New photo/ })).toBeVisible();
    await expect(review.content).toContainText('3 devices unchanged since the return');

    await review.approveInstall();
    await expect(survey.getText(/^Safe to leave/)).toBeVisible();
  });
});
