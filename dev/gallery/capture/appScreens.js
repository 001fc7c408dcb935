import { collectConsoleErrors } from '../../../e2e/support/consoleErrors.js';
import { servePreview } from '../../../e2e/support/previewBuild.js';
import { buildGallery, GALLERY_DIRECTORY } from '../build.js';
import { VARIANTS } from '../variants.js';
import { getScreenshotPath } from './output.js';

const PAGE_COUNT = 3;
/** Long enough for React to repaint in the other scheme, and for an image to fade in. */
const REPAINT_DELAY_MS = 150;

async function openGallery(browser, galleryUrl) {
  const context = await browser.newContext();
  const consoleErrors = collectConsoleErrors(context);
  const page = await context.newPage();
  await page.goto(`${galleryUrl}/gallery.html?state=app-splash`);
  return { page, consoleErrors };
}

async function listCaptures(page, { filter, hasAllVariants }) {
  const { stateIds, mainStateIds } = await page.evaluate(() => window.linesetGallery);
  return Object.keys(VARIANTS)
    .flatMap((variantName) => {
      const ids = variantName === 'standard' || hasAllVariants ? stateIds : mainStateIds;
      return ids.map((stateId) => ({ stateId, variantName, name: `${variantName}/${stateId}` }));
    })
    .filter(({ name }) => filter.test(name));
}

async function saveScreenshot(page, name) {
  await page.waitForTimeout(REPAINT_DELAY_MS);
  await page.screenshot({ path: getScreenshotPath(name), animations: 'disabled' });
}

/** Resolves to the state's layout problems. The standard variant is captured in both schemes. */
async function captureState(page, { stateId, variantName }) {
  await page.setViewportSize(VARIANTS[variantName].viewport);
  await page.emulateMedia({ colorScheme: 'light' });
  await page.evaluate((names) => window.linesetGallery.showState(...names), [stateId, variantName]);
  if (variantName === 'standard') {
    await saveScreenshot(page, `light/${stateId}`);
    await page.emulateMedia({ colorScheme: 'dark' });
    await saveScreenshot(page, `dark/${stateId}`);
  } else {
    await saveScreenshot(page, `${variantName}/${stateId}`);
  }
  return page.evaluate(() => window.linesetGallery.findLayoutProblems());
}

/**
 * Captures the gallery's states whose `variant/state` name matches `options.filter`.
 * @returns {Promise<{ name: string, problems: string[] }[]>}
 */
export async function captureAppScreens(browser, options) {
  await buildGallery();
  const server = await servePreview({ directory: GALLERY_DIRECTORY });
  try {
    const galleries = await Promise.all(
      Array.from({ length: PAGE_COUNT }, () => openGallery(browser, server.url)),
    );
    const queue = await listCaptures(galleries[0].page, options);
    const results = [];
    const drainQueue = async ({ page, consoleErrors }) => {
      for (let capture = queue.shift(); capture; capture = queue.shift()) {
        const problems = await captureState(page, capture).catch(({ message }) => [message]);
        results.push({ name: capture.name, problems: [...problems, ...consoleErrors.splice(0)] });
      }
      await page.close();
    };
    await Promise.all(galleries.map(drainQueue));
    return results;
  } finally {
    await server.close();
  }
}
