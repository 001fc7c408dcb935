import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const AXE_PATH = createRequire(import.meta.url).resolve('axe-core/axe.min.js');
const AXE_SOURCE = readFileSync(AXE_PATH, 'utf8');

// Preloading copies stylesheets into inline styles, which the content security policy blocks.
const AXE_OPTIONS = { preload: false, resultTypes: ['violations'] };

/** Runs axe's default rules on the main frame of `page`. */
export async function listAxeViolations(page) {
  await page.evaluate(AXE_SOURCE);
  return page.evaluate(async (options) => (await window.axe.run(options)).violations, AXE_OPTIONS);
}
