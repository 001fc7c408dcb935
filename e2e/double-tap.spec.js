import { SAMPLE_INSTALLS } from '../dev/seed/installs.js';
import { SitesPage } from './pages/SitesPage.js';
import { SurveyPage } from './pages/SurveyPage.js';
import { expect, test } from './support/fixtures.js';

test('a double tap acts once', async ({ phone, page }) => {
  const survey = new SurveyPage(phone);
  await phone.signIn();
  await new SitesPage(phone).openSite(SAMPLE_INSTALLS.reference.site.name);
  await survey.openDevice('Kitchen');

  await test.step('on Next, it advances one step', async () => {
    await phone.doubleTap(survey.getButton('Next'), 200);

    await expect(survey.getText(/^Step 2 of/)).toBeVisible();
  });

  await test.step('on an option, it does not answer the next check', async () => {
    await survey.jumpToStep('Fan check');

    await phone.doubleTap(page.getByRole('radio', { name: 'No air' }), 400);

    await survey.jumpToStep('Cool check');
    await expect(survey.getHeading('Does it cool?')).toBeVisible();
    await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  });
});
