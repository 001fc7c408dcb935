import { expect, test } from './support/fixtures.js';

test.use({ isSeeded: false, viewport: { width: 1280, height: 900 } });

const getAppFrame = (page) => page.frame({ url: /app\.html$/ });

const requestHealth = (page, serverUrl) =>
  getAppFrame(page).evaluate(
    (url) =>
      fetch(url).then(
        ({ status }) => status,
        () => 'network error',
      ),
    `${serverUrl}/health`,
  );

test.beforeEach(({ page, server }) => page.goto(`${server.previewUrl}/dev.html`));

test("the preview's airplane mode cuts requests, also after a reload", async ({ page, server }) => {
  expect(await requestHealth(page, server.url)).toBe(204);

  await page.getByRole('switch', { name: 'Airplane mode' }).check();
  await page.reload();

  await expect(page.getByRole('switch', { name: 'Airplane mode' })).toBeChecked();
  expect(await requestHealth(page, server.url)).toBe('network error');
});

test('the preview shows only the app at a phone-sized viewport', async ({ page }) => {
  await expect(page.getByRole('heading', { name: 'Test logins' })).toBeVisible();

  await page.setViewportSize({ width: 390, height: 844 });

  await expect(page.getByRole('heading', { name: 'Test logins' })).toBeHidden();
  expect(await page.getByTitle('Lineset').boundingBox()).toMatchObject({ width: 390, height: 844 });
});
