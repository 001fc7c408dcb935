// Usage: npm run screenshots -- [filter] [--all-variants] [--docs]
//   filter          a regular expression for names such as standard/sites-list or back-office/review
//   --all-variants  captures every state, not only the main ones, in each variant, and the back
//                   office at tablet widths
//   --docs          also rewrites docs/images from the screenshots
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import { findChromium } from '../../support/prerequisites.js';
import { captureAppScreens } from './appScreens.js';
import { captureBackOfficePages } from './backOfficePages.js';
import { writeDocsImages } from './docsImages.js';
import { OUTPUT_DIRECTORY } from './output.js';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { 'all-variants': { type: 'boolean' }, docs: { type: 'boolean' } },
});
const options = {
  filter: new RegExp(positionals[0] ?? ''),
  hasAllVariants: values['all-variants'],
};

// Listing the app's states takes a build of the gallery.
const isBackOfficeOnly = /^back-office[^|]*$/.test(options.filter.source);

async function captureAll() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    return [
      ...(isBackOfficeOnly ? [] : await captureAppScreens(browser, options)),
      ...(await captureBackOfficePages(browser, options)),
    ];
  } finally {
    await browser.close();
  }
}

const results = await captureAll();
if (results.length === 0) throw new Error(`No state or page matches the filter ${options.filter}`);
if (values.docs) await writeDocsImages();

const failures = results.filter(({ problems }) => problems.length > 0);
for (const { name, problems } of failures) console.error([name, ...problems].join('\n  '));
console.log(`Captured ${results.length} views in ${OUTPUT_DIRECTORY}; ${failures.length} failed.`);
process.exitCode = failures.length > 0 ? 1 : 0;
