import { SAMPLE_INSTALLS } from '../dev/seed/installs.js';
import { SitesPage } from './pages/SitesPage.js';
import { SurveyPage } from './pages/SurveyPage.js';
import { expect, test } from './support/fixtures.js';

let survey;

test.beforeEach(async ({ phone }) => {
  survey = new SurveyPage(phone);
  await phone.signIn();
  await new SitesPage(phone).openSite(SAMPLE_INSTALLS.reference.site.name);
  await survey.openDevice('Kitchen');
});

test('a second tap on an option does not answer the next check', async ({ phone, page }) => {
  await survey.jumpToStep('Fan check');

  await phone.doubleTap(page.getByRole('radio', { name: 'No air' }), 400);

  await survey.jumpToStep('Cool check');
  await expect(survey.getHeading('Does it cool?')).toBeVisible();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
});

test('a double tap on Next advances one step', async ({ phone }) => {
  await phone.doubleTap(survey.getButton('Next'), 200);

  await expect(survey.getText(/^Step 2 of/)).toBeVisible();
});
