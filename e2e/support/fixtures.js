import { test as baseTest, expect } from '@playwright/test';

import { ACCOUNTS } from '../../dev/seed/accounts.js';
import { collectConsoleErrors } from './consoleErrors.js';
import { Phone, submitCredentials } from './Phone.js';
import { startStack } from './stack.js';

const DESKTOP_VIEWPORT = { width: 1280, height: 900 };

export { expect };

export const test = baseTest.extend({
  /** `test.use({ isSeeded: false })` starts from an empty database. */
  isSeeded: [true, { option: true }],

  /** The camera's size. A browser takes about a second to resize a photo above 2048 px. */
  photoLongEdgePixels: [640, { option: true }],

  /** This test's own server: `{ url, previewUrl, env, context }`. */
  async server({ isSeeded }, use) {
    const stack = await startStack({ isSeeded });
    await use(stack);
    await stack.dispose();
  },

  /** Fails the test if a page logged an error. A test that expects one removes it from the list. */
  async consoleErrors({}, use) {
    const errors = [];
    await use(errors);
    expect(errors, 'console errors').toEqual([]);
  },

  // Depending on `server` makes Playwright close the pages before it stops the server.
  async context({ server, context, consoleErrors }, use) {
    collectConsoleErrors(context, consoleErrors);
    await use(context);
  },

  async phone({ page, server, photoLongEdgePixels }, use) {
    await use(new Phone(page, server.previewUrl, { photoLongEdgePixels }));
  },

  /** `openBackOffice(account)` resolves with a desktop page that is signed in to the back office. */
  async openBackOffice({ browser, server, consoleErrors }, use) {
    const contexts = [];
    await use(async (account = ACCOUNTS.reviewer) => {
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: DESKTOP_VIEWPORT,
        locale: 'en-US',
      });
      contexts.push(context);
      collectConsoleErrors(context, consoleErrors);
      const page = await context.newPage();
      await page.goto('/office');
      const signInUrl = page.url();
      await submitCredentials(page, account);
      await page.waitForURL((url) => url.href !== signInUrl);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
