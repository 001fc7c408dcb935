import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { test } from 'node:test';
import { listZipFiles } from '../../../src/features/guide-conversion/zip-archive.js';
import { createZip, readUpload } from '../../support/guide-sources.js';

// LibreOffice links its heading styles to numbering levels whose format is `none`.
const content = await fs.readFile(new URL('../../fixtures/word-manual.docx', import.meta.url));

async function listNumberingWarnings(numberFormat) {
  const parts = {};
  for (const part of await listZipFiles(content)) parts[part.path] = await part.read();
  parts['word/numbering.xml'] = String(parts['word/numbering.xml']).replaceAll(
    '<w:numFmt w:val="none"/>',
    `<w:numFmt w:val="${numberFormat}"/>`,
  );
  const { warnings } = await readUpload('manual.docx', await createZip(parts));
  return warnings.filter((warning) => warning.includes('heading numbers'));
}

test('warns once that automatic heading numbers are left out', async () => {
  assert.equal((await listNumberingWarnings('decimal')).length, 1);
});

test('does not warn about headings that have no numbers', async () => {
  assert.deepEqual(await listNumberingWarnings('none'), []);
});
