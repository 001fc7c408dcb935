import { ACCOUNTS } from '../../dev/seed/accounts.js';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs.js';
import { DEVICES_PER_PAGE } from '../../server/src/back-office/review-pages.js';
import { expect, test } from '../support/fixtures.js';
import { getServerBundle } from '../support/serverBundle.js';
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
  await review.openSection('Review queue');
  await review.expectAccessible();
  await review.followLink(SUBMITTED_SITE);
  await review.expectAccessible();

  await review.approveInstall();

  await review.followLink('Back to the queue');
  await expect(review.getRow(SUBMITTED_SITE)).toHaveCount(0);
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

test('a tablet review by keyboard clears, rings, returns and opens the next', async ({
  openBackOffice,
  server,
}) => {
  const page = await openBackOffice();
  await page.setViewportSize({ width: 820, height: 1100 });
  const review = await openReview(page, SUBMITTED_SITE);
  await page.waitForLoadState();
  const pressKeys = async (...keys) => {
    for (const key of keys) await page.keyboard.press(key);
  };

  await review.waitForPhotos('Pantry');
  await pressKeys('j', 'g');
  await expect(review.content).toContainText('1 device cleared');
  await expect(review.getDevice('Basement panel')).toBeFocused();
  await pressKeys('j', 'f', 'ArrowRight', '1');
  await review.expectAccessible();
  await pressKeys('Control+Enter');

  await expect(review.heading).toHaveText(SAMPLE_INSTALLS.withExceptions.site.name);
  expect((await getServerBundle(server, SUBMITTED_SITE)).flags).toMatchObject([
    { comment: 'This photo is out of focus.', rings: [{ x: 0.52, y: 0.5 }] },
  ]);
});

test('typing a flag on a tablet does not scroll the page', async ({ openBackOffice }) => {
  const page = await openBackOffice();
  await page.setViewportSize({ width: 768, height: 1024 });
  await openReview(page, SUBMITTED_SITE);
  await page.waitForLoadState();
  const getScrollTop = () => page.locator('html').evaluate(({ scrollTop }) => scrollTop);
  await page.keyboard.press('j');
  const scrollTop = await getScrollTop();

  await page.keyboard.type('fcBlurred');

  await expect(page.getByLabel('What needs fixing?')).toHaveValue('Blurred');
  expect(await getScrollTop()).toBe(scrollTop);
});

test('J moves on to a removed device', async ({ openBackOffice, server }) => {
  await server.context.pool.query("UPDATE devices SET removed_at = now() WHERE label = 'Pantry'");
  const page = await openBackOffice();
  const review = await openReview(page, SUBMITTED_SITE);
  await page.waitForLoadState();
  await page.locator('#signature').focus();

  await page.keyboard.press('j');

  await expect(review.getDevice('Pantry')).toBeFocused();
});

test('a flag survives paging and Back, until it is sent', async ({ openBackOffice, server }) => {
  const { install } = await getServerBundle(server, SUBMITTED_SITE);
  await server.context.pool.query(
    `INSERT INTO devices (install_id, equipment_type, label, origin)
     SELECT $1, 'temp_sensor', 'Sensor ' || number, 'office' FROM generate_series(1, $2) AS number`,
    [install.id, DEVICES_PER_PAGE],
  );
  const page = await openBackOffice();
  const review = await openReview(page, SUBMITTED_SITE);
  const field = review.getFlagEditor(FLAG.deviceLabel, FLAG.stepLabel).getByRole('textbox');
  await review.flagStep(FLAG);

  await review.followLink('Next');
  await expect(review.content).toContainText('Devices 26 to 30');
  await field.fill('Edited on page 2.');
  await page.goBack();

  await expect(review.content).toContainText('Devices 1 to 25');
  await expect(field).toHaveValue('Edited on page 2.');
  await review.pressButton('Return');
  await expect(review.successNotice).toBeVisible();
  await page.reload();
  await expect(field).toHaveCount(0);
});

test('the second of two reviewers adds a flag to the return', async ({ openBackOffice }) => {
  const first = await openReview(await openBackOffice(), SUBMITTED_SITE);
  const second = await openReview(await openBackOffice(ACCOUNTS.admin), SUBMITTED_SITE);
  await expect(second.content).toContainText(`${ACCOUNTS.reviewer.displayName} has this open too`);
  await second.flagStep({ deviceLabel: 'Pantry', stepLabel: 'ID', comment: 'Check the label.' });
  await first.returnInstall('One thing to fix.', [FLAG]);

  await second.pressButton('Return and next');
  await second.pressButton('Add to the return');

  await expect(second.getStep('Pantry', 'ID')).toContainText('To fix: Check the label.');
  await expect(second.getStep('Seating area', 'Wiring')).toContainText('To fix: AUX looks loose.');
});

test('a wiring warning is listed first, and opens its guide section', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice();
  const review = await openReview(page, SAMPLE_INSTALLS.returned.site.name);
  await expect(page.getByRole('region', { name: /^Look at these first/ })).toContainText(
    'Sales floor · Wiring',
  );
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

test('a declined follow-up stays declined on the next page', async ({ openBackOffice }) => {
  const page = await openBackOffice();
  const review = await openReview(page, SAMPLE_INSTALLS.withExceptions.site.name);
  await review.getField('follow-up').uncheck();

  await page.reload();

  await expect(review.getField('follow-up')).not.toBeChecked();
});

test('an unsent flag survives a second visit to the URL that follows a post', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice();
  const review = await openReview(page, SUBMITTED_SITE);
  await review.flagStep(FLAG);
  const draftKey = await page.locator('#decision').getAttribute('data-draft-key');

  await page.goto(`${page.url()}?sent=${draftKey}`);

  await expect(review.getFlagEditor(FLAG.deviceLabel, FLAG.stepLabel)).toBeVisible();
});

test('a second tab shows a flag without overwriting what is typed', async ({ openBackOffice }) => {
  const page = await openBackOffice();
  const review = await openReview(page, SUBMITTED_SITE);
  const secondTab = await page.context().newPage();
  await secondTab.goto(page.url());
  await page.evaluate(() => {
    window.storageEventCount = 0;
    window.addEventListener('storage', () => (window.storageEventCount += 1));
  });

  await review.flagStep(FLAG);

  const editor = new ReviewPage(secondTab).getFlagEditor(FLAG.deviceLabel, FLAG.stepLabel);
  await expect(editor.getByRole('textbox')).toHaveValue(FLAG.comment);
  expect(await page.evaluate(() => window.storageEventCount)).toBe(0);
});

test('a form that awaits its response is not submitted again', async ({ openBackOffice }) => {
  const page = await openBackOffice();
  await openReview(page, SUBMITTED_SITE);

  const results = await page.locator('#decision').evaluate((form) => {
    const submitForm = () =>
      form.dispatchEvent(new Event('submit', { bubbles: true, cancelable: true }));
    return [submitForm(), submitForm()];
  });

  expect(results).toEqual([true, false]);
});

test('the queue says when it has stopped updating', async ({ openBackOffice, consoleErrors }) => {
  const page = await openBackOffice();
  await page.clock.install();
  await page.goto('/office/reviews');
  await page.context().clearCookies();

  await page.clock.fastForward(5_000);

  await expect(page.getByText('This page has stopped updating')).toBeVisible();
  // The browser logs the refused redirect.
  consoleErrors.splice(0);
});
