import { collectConsoleErrors } from '../../../e2e/support/consoleErrors.js';
import setUpTestRun from '../../../e2e/support/globalSetup.js';
import { submitCredentials } from '../../../e2e/support/Phone.js';
import { listSidewaysScrolls } from '../../../e2e/support/sidewaysScrolls.js';
import { startStack } from '../../../e2e/support/stack.js';
import { ACCOUNTS } from '../../seed/accounts.js';
import { ROUTES } from './backOfficeRoutes.js';
import { getScreenshotPath } from './output.js';

const DESKTOP_VIEWPORT = { width: 1280, height: 860 };

/** By the directory of their screenshots. */
const MAIN_VARIANTS = {
  'back-office': { viewport: DESKTOP_VIEWPORT, colorScheme: 'light' },
  'back-office-dark': { viewport: DESKTOP_VIEWPORT, colorScheme: 'dark' },
};
const ALL_VARIANTS = {
  ...MAIN_VARIANTS,
  'back-office-1024': { viewport: { width: 1024, height: 768 }, colorScheme: 'light' },
  'back-office-768': { viewport: { width: 768, height: 1024 }, colorScheme: 'light' },
};

async function openRoute(page, serverContext, [path, ...steps]) {
  await page.goto(`/office${path}`);
  for (const step of steps) {
    if (typeof step === 'function') await step(page, serverContext);
    else await page.getByRole('main').getByRole('link', { name: step }).first().click();
    await page.waitForLoadState();
  }
}

/** Resolves to the page's layout problems. */
async function captureVariants(page, pageName, variants) {
  const problems = [];
  for (const [directory, { viewport, colorScheme }] of Object.entries(variants)) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.locator('html').evaluate((element) => element.scrollTo(0, 0));
    await page.screenshot({ path: getScreenshotPath(`${directory}/${pageName}`), fullPage: true });
    problems.push(...(await listSidewaysScrolls(page)));
  }
  await page.setViewportSize(DESKTOP_VIEWPORT);
  return problems;
}

async function ensureSignedIn(page) {
  await page.goto('/office/api-keys');
  if (!page.url().includes('/sign-in')) return;
  await submitCredentials(page, ACCOUNTS.admin);
  await page.waitForURL('/office/api-keys');
}

async function capturePages(browserContext, serverContext, pageNames, variants) {
  const consoleErrors = collectConsoleErrors(browserContext);
  const page = await browserContext.newPage();
  page.on('dialog', (dialog) => dialog.accept());
  const results = [];
  for (const pageName of pageNames) {
    if (pageName !== 'sign-in') await ensureSignedIn(page);
    const problems = await openRoute(page, serverContext, ROUTES[pageName])
      .then(() => captureVariants(page, pageName, variants))
      .catch(({ message }) => [message]);
    const name = `back-office/${pageName}`;
    results.push({ name, problems: [...problems, ...consoleErrors.splice(0)] });
  }
  return results;
}

/**
 * Captures the pages whose `back-office/page` name matches `filter`, from a server of its own.
 * @returns {Promise<{ name: string, problems: string[] }[]>}
 */
export async function captureBackOfficePages(browser, { filter, hasAllVariants }) {
  const pageNames = Object.keys(ROUTES).filter((name) => filter.test(`back-office/${name}`));
  if (pageNames.length === 0) return [];

  // The back office needs the sample database that end-to-end tests use, but not their preview.
  process.env.SKIP_PREVIEW_BUILD = '1';
  const tearDownTestRun = await setUpTestRun();
  const stack = await startStack({ isSeeded: true });
  const context = await browser.newContext({ baseURL: stack.url, viewport: DESKTOP_VIEWPORT });
  try {
    const variants = hasAllVariants ? ALL_VARIANTS : MAIN_VARIANTS;
    return await capturePages(context, stack.context, pageNames, variants);
  } finally {
    await context.close();
    await stack.dispose();
    await tearDownTestRun();
  }
}
