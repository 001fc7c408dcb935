import { collectConsoleErrors } from '../../../e2e/support/consoleErrors.js';
import setUpTestRun from '../../../e2e/support/globalSetup.js';
import { submitCredentials } from '../../../e2e/support/Phone.js';
import { startStack } from '../../../e2e/support/stack.js';
import { ACCOUNTS } from '../../seed/accounts.js';
import { SAMPLE_INSTALLS } from '../../seed/installs.js';
import { SEEDED_SERIALS } from '../../seed/serials.js';
import { getScreenshotPath } from './output.js';

const VIEWPORT = { width: 1280, height: 860 };

/** Each page's path under /office, followed by the links that lead from there to the page. */
const PAGES = {
  'sign-in': ['/sign-in'],
  overview: ['/'],
  'first-reviews': ['/', 'Approved first time'],
  'review-queue': ['/reviews'],
  review: ['/reviews', SAMPLE_INSTALLS.submitted.site.name],
  'review-exceptions': ['/reviews', SAMPLE_INSTALLS.withExceptions.site.name],
  'review-on-site': ['/reviews', SAMPLE_INSTALLS.inProgress.site.name],
  'flag-reasons': ['/flag-reasons'],
  'flag-reason': ['/flag-reasons', 'Out of focus'],
  installs: ['/installs'],
  'install-left-early': ['/installs', SAMPLE_INSTALLS.leftEarly.site.name],
  install: ['/installs', SAMPLE_INSTALLS.returned.site.name],
  'install-cancel': ['/installs', SAMPLE_INSTALLS.small.site.name, 'Cancel install'],
  'installs-bulk-move': ['/installs/bulk?action=move&view=due&isAllSelected=on'],
  'install-site-choice': ['/installs/new'],
  'install-new': ['/installs/new', SAMPLE_INSTALLS.small.site.name],
  questions: ['/questions'],
  question: ['/questions', 'Reply and teach the assistant'],
  'question-gaps': ['/questions/gaps'],
  sites: ['/sites'],
  site: ['/sites', SAMPLE_INSTALLS.reference.site.name],
  'site-new': ['/sites/new'],
  registry: ['/registry'],
  'registry-faulty': [`/registry/${SEEDED_SERIALS.thermostat.at(-1)}`],
  'import-installs': ['/imports/installs'],
  'import-accounts': ['/imports/accounts'],
  'import-serials': ['/imports/serials'],
  published: ['/published'],
  'published-guide': ['/published/guide/1/thermostat-terminals'],
  'guide-draft': ['/drafts/guide'],
  'guide-upload': ['/drafts/guide/upload'],
  'guide-editor': ['/drafts/guide/sections/thermostat-terminals'],
  'guide-chapter': ['/drafts/guide/chapters/thermostat-terminals'],
  surveys: ['/drafts/surveys'],
  'survey-new-step': ['/drafts/surveys/thermostat/new-step'],
  'survey-identifier': ['/drafts/surveys/thermostat/steps/thermostat-id'],
  'survey-wiring': ['/drafts/surveys/thermostat/steps/thermostat-heat-pump-wiring'],
  'survey-setpoint': ['/drafts/surveys/thermostat/steps/thermostat-cool-setpoint'],
  'survey-photo': ['/drafts/surveys/thermostat/steps/thermostat-photos'],
  'survey-check': ['/drafts/surveys/thermostat/steps/thermostat-cool-check'],
  'published-templates': ['/published/templates/1'],
  accounts: ['/accounts'],
  account: ['/accounts', ACCOUNTS.technician.displayName],
  'account-edit': ['/accounts', ACCOUNTS.technician.displayName, 'Edit account'],
  'account-new': ['/accounts/new'],
  'api-keys': ['/api-keys'],
  'api-key-new': ['/api-keys/new'],
  audit: ['/audit'],
  'not-found': ['/missing'],
};

async function capturePage(page, name, [path, ...linkNames]) {
  await page.goto(`/office${path}`);
  for (const linkName of linkNames) {
    await page.getByRole('main').getByRole('link', { name: linkName }).first().click();
  }
  await page.waitForLoadState();
  await page.screenshot({ path: getScreenshotPath(name), fullPage: true });
}

async function ensureSignedIn(page) {
  await page.goto('/office/reviews');
  if (!page.url().includes('/sign-in')) return;
  await submitCredentials(page, ACCOUNTS.admin);
  await page.waitForURL('/office/reviews');
}

async function capturePages(context, entries) {
  const consoleErrors = collectConsoleErrors(context);
  const page = await context.newPage();
  const results = [];
  for (const [name, route] of entries) {
    if (route !== PAGES['sign-in']) await ensureSignedIn(page);
    await capturePage(page, name, route).catch(({ message }) => consoleErrors.push(message));
    results.push({ name, problems: consoleErrors.splice(0) });
  }
  return results;
}

/**
 * Captures the pages whose `back-office/page` name matches `filter`, from a server of its own.
 * @returns {Promise<{ name: string, problems: string[] }[]>}
 */
export async function captureBackOfficePages(browser, { filter }) {
  const entries = Object.entries(PAGES)
    .map(([pageName, route]) => [`back-office/${pageName}`, route])
    .filter(([name]) => filter.test(name));
  if (entries.length === 0) return [];

  // The back office needs the sample database that end-to-end tests use, but not their preview.
  process.env.SKIP_PREVIEW_BUILD = '1';
  const tearDownTestRun = await setUpTestRun();
  const stack = await startStack({ isSeeded: true });
  const context = await browser.newContext({ baseURL: stack.url, viewport: VIEWPORT });
  try {
    return await capturePages(context, entries);
  } finally {
    await context.close();
    await stack.dispose();
    await tearDownTestRun();
  }
}
