import { SAMPLE_INSTALLS } from '../../dev/seed/installs.js';
import { expect, test } from '../support/fixtures.js';
import { ReviewPage } from './pages/ReviewPage.js';

const SUBMITTED_SITE = SAMPLE_INSTALLS.submitted.site.name;
const IN_PROGRESS_SITE = SAMPLE_INSTALLS.inProgress.site.name;
const FLAG = { deviceLabel: 'Seating area', stepLabel: 'Wiring', comment: 'AUX looks loose.' };

async function openReview(page, siteName) {
  const review = new ReviewPage(page);
  await review.openReview(siteName);
  return review;
}

test('an approved install leaves the queue', async ({ openBackOffice }) => {
  const review = new ReviewPage(await openBackOffice());
  await review.expectAccessible();
  await review.followLink(SUBMITTED_SITE);
  await review.expectAccessible();

  await review.approveInstall();

  await review.followLink('Back to the queue');
  await expect(review.content).toContainText('Nothing to review');
});

test('a return shows its flag on the step', async ({ openBackOffice }) => {
  const review = await openReview(await openBackOffice(), SUBMITTED_SITE);

  await review.returnInstall('One thing to fix.', [FLAG]);

  await expect(review.getStep('Seating area', 'Wiring')).toContainText('To fix: AUX looks loose.');
  await expect(review.getChangesSinceReturn()).toContainText('Not changed');
  await review.expectAccessible('dark');
});

test('the photo viewer works by keyboard', async ({ openBackOffice }) => {
  const page = await openBackOffice();
  const review = await openReview(page, SUBMITTED_SITE);
  const photoLink = review.getStep('Seating area', 'Wiring photos').getByRole('link').first();
  const viewer = page.getByRole('dialog');

  await photoLink.press('Enter');
  await page.keyboard.press('ArrowRight');
  await viewer.getByRole('button', { name: 'Zoom' }).press('Enter');

  const photo = viewer.getByRole('img', { name: 'Seating area · Wiring photos · 2 of 2' });
  expect((await photo.boundingBox()).width).toBeGreaterThan(page.viewportSize().width);
  await review.expectAccessible();
  await page.keyboard.press('Escape');
  await expect(photoLink).toBeFocused();
});

test('leaving with an unsent flag asks first', async ({ openBackOffice }) => {
  const page = await openBackOffice();
  const review = await openReview(page, SUBMITTED_SITE);
  await review.flagStep(FLAG);
  const dialogTypes = [];
  page.on('dialog', (dialog) => {
    dialogTypes.push(dialog.type());
    return dialog.accept();
  });

  await review.openSection('Sites');

  expect(dialogTypes).toEqual(['beforeunload']);
});

test('a wiring warning opens its guide section', async ({ openBackOffice }) => {
  const page = await openBackOffice();
  const review = await openReview(page, SAMPLE_INSTALLS.returned.site.name);
  const guidePage = page.waitForEvent('popup');

  await review.getStep('Sales floor', 'Wiring').getByRole('link', { name: 'guide' }).click();

  await expect((await guidePage).getByRole('article')).toContainText('Y1 without G');
});

test('an open review says when the install has changed', async ({ openBackOffice, server }) => {
  const page = await openBackOffice();
  await page.clock.install();
  const review = await openReview(page, IN_PROGRESS_SITE);

  await server.context.pool.query('UPDATE installs SET revision = revision + 1');
  await page.clock.fastForward(10_000);

  await expect(review.content.getByRole('link', { name: 'Show the latest' })).toBeVisible();
});
