import { SAMPLE_INSTALLS } from '../../dev/seed/installs.js';
import { REJECTED_SERIAL, UNUSED_SERIALS } from '../../dev/seed/serials.js';
import { ReviewPage } from '../back-office/pages/ReviewPage.js';
import { SitesPage } from '../pages/SitesPage.js';
import { SurveyPage } from '../pages/SurveyPage.js';
import { expect, test } from '../support/fixtures.js';
import { findSampleSurvey } from '../support/sampleSurvey.js';

const { small, reference, inProgress } = SAMPLE_INSTALLS;

async function openSite(phone, { site }) {
  await phone.signIn();
  await new SitesPage(phone).openSite(site.name);
  return new SurveyPage(phone);
}

test.describe('with photos above the size limit', () => {
  test.use({ photoLongEdgePixels: 2400 });

  test('4. answers and photos saved offline upload on reconnecting', async ({
    phone,
    openBackOffice,
  }) => {
    const { label, serial, entries } = findSampleSurvey(small, 'Sales floor');
    const survey = await openSite(phone, small);
    await phone.setAirplaneMode(true);
    await survey.openDevice(label);
    await survey.answerSteps(entries);
    await survey.leaveSurvey();
    await survey.getButton('Checkout').click();
    const unsentCountText = survey.getText(/^\d+ items still on this phone$/);
    expect(parseInt(await unsentCountText.textContent(), 10)).toBeGreaterThanOrEqual(3);

    await phone.setAirplaneMode(false);

    await expect(survey.getText(/still on this phone/)).toBeHidden();
    const review = new ReviewPage(await openBackOffice());
    await review.openReview(small.site.name);
    await expect(review.getStep(label, 'ID')).toContainText(serial);
    await expect(review.getStep(label, 'Heat check')).toContainText('Warm air at the vents');
    await expect(review.getStep(label, 'Wiring photos').locator('img')).toHaveCount(2);
  });
});

test('5. a setpoint out of range shows an error and is blank in the read-back', async ({
  phone,
  page,
}) => {
  const { label, entries } = findSampleSurvey(reference, 'Walk-in cooler');
  const setpointIndex = entries.findIndex(({ step }) => step.kind === 'setpoint');
  const survey = await openSite(phone, reference);
  await survey.openDevice(label);
  await survey.answerSteps(entries.slice(0, setpointIndex));

  await survey.getField('Box setpoint').fill('25');

  await expect(survey.getText('Enter −2 to 10 °C.')).toBeVisible();
  await survey.leaveSurvey();
  await survey.getButton('Checkout').click();
  const blankItem = page.getByRole('button', {
    name: 'Walk-in cooler, Box setpoint, Out of range',
  });
  await page.getByTestId('read-back-list').hover();
  // The read-back renders only the rows near the viewport.
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(blankItem).toBeVisible({ timeout: 1000 });
  }).toPass({ timeout: 20_000 });
});

test('6. a red item in Checkout opens its photo step', async ({ phone }) => {
  const survey = await openSite(phone, inProgress);
  await survey.getButton('Checkout').click();

  await survey.getButton('Shop front, Wiring photos, 1 of 2').click();

  await expect(survey.getHeading('Shop front')).toBeVisible();
  await expect(survey.getHeading('Photograph the wiring')).toBeVisible();
  await expect(survey.getButton('Take photo')).toBeVisible();
});

test('9. a rejected serial fails, and commissions once it is corrected', async ({
  phone,
  page,
}) => {
  const { label, entries } = findSampleSurvey(small, 'Back office');
  const [serialEntry, ...otherEntries] = entries;
  const survey = await openSite(phone, small);
  await survey.openDevice(label);
  await survey.answerSteps([{ ...serialEntry, value: REJECTED_SERIAL }, ...otherEntries]);

  await survey.getButton('Commission').click();

  await expect(survey.getHeading('Commissioning failed')).toBeVisible();
  await expect(survey.getText(`${REJECTED_SERIAL} isn’t in the device registry`)).toBeVisible();

  await page.getByRole('button', { name: /^ID/ }).click();
  await survey.getField('ID').fill(UNUSED_SERIALS.gateway[0]);
  await survey.jumpToStep('Commission');
  await survey.commissionDevice();
  await survey.leaveSurvey();

  await expect(survey.getButton('Back office, 5 / 5 · Commissioned')).toBeVisible();
});
