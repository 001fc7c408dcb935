import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';

const MODULE_URL = new URL(
  '../../../src/features/guide-conversion/render-image.js',
  import.meta.url,
);

const createSvg = (fontFamily, text) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="60" height="20">
     <text y="15" font-family="${fontFamily}">${text}</text>
   </svg>`;

/** Returns the images' keys. A process reads its fonts once, so this starts one that finds none. */
function renderWithoutSystemFonts(svgTexts) {
  const script = `
    import fs from 'node:fs';
    import { renderGuideImage } from '${MODULE_URL}';
    const { existsSync } = fs;
    fs.existsSync = (path) => !/^\\/(etc|usr\\/share)\\/fonts/.test(path) && existsSync(path);
    for (const text of process.argv.slice(1)) {
      console.log((await renderGuideImage(Buffer.from(text))).key);
    }`;
  const nodeArguments = ['--input-type=module', '--eval', script, ...svgTexts];
  return execFileSync(process.execPath, nodeArguments, { encoding: 'utf8' }).trim().split('\n');
}

test(
  'draws an SVG’s text in Roboto, not as boxes, on a machine with no fonts',
  { skip: process.platform !== 'linux' && 'only Linux uses fontconfig' },
  () => {
    const [serifKey, robotoKey, otherLetterKey] = renderWithoutSystemFonts([
      createSvg('serif', 'C'),
      createSvg('Roboto', 'C'),
      createSvg('Roboto', 'R'),
    ]);

    assert.equal(serifKey, robotoKey);
    assert.notEqual(robotoKey, otherLetterKey);
  },
);
