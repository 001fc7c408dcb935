import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { test } from 'node:test';
import { listZipFiles } from '../../../src/features/guide-conversion/zip-archive.js';
import { createZip, readUpload } from '../../support/guide-sources.js';

// LibreOffice links its heading styles to numbering levels whose format is `none`.
const content = await fs.readFile(new URL('../../fixtures/word-manual.docx', import.meta.url));

async function readParts() {
  const parts = {};
  for (const part of await listZipFiles(content)) parts[part.path] = await part.read();
  return parts;
}

async function listNumberingWarnings(numberFormat) {
  const parts = await readParts();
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

const createParagraph = (text, properties = '') =>
  `<w:p><w:pPr>${properties}</w:pPr><w:r><w:t>${text}</w:t></w:r></w:p>`;

const createItem = (text, listId, level = 0) =>
  createParagraph(
    text,
    `<w:numPr><w:ilvl w:val="${level}"/><w:numId w:val="${listId}"/></w:numPr>`,
  );

const RESTARTED_LIST =
  '<w:num w:numId="9"><w:abstractNumId w:val="2"/><w:lvlOverride w:ilvl="0"><w:startOverride w:val="1"/></w:lvlOverride></w:num>';

/** Converts one section of `paragraphs`. List 2 is numbered, and list 9 restarts it. */
async function convertParagraphs(...paragraphs) {
  const parts = await readParts();
  const heading = createParagraph('Mounting', '<w:pStyle w:val="Heading1"/>');
  parts['word/document.xml'] = String(parts['word/document.xml']).replace(
    /<w:body>.*<\/w:body>/s,
    `<w:body>${heading}${paragraphs.join('')}</w:body>`,
  );
  parts['word/numbering.xml'] = String(parts['word/numbering.xml']).replace(
    '</w:numbering>',
    `${RESTARTED_LIST}</w:numbering>`,
  );
  const { sections } = await readUpload('manual.docx', await createZip(parts));
  return sections[0].body;
}

test('continues a numbered list after a paragraph', async () => {
  const body = await convertParagraphs(
    createItem('Drill.', 2),
    createParagraph('Mind the pipes.'),
    createItem('Screw.', 2),
  );

  assert.equal(body, '1. Drill.\n\nMind the pipes.\n\n2. Screw.');
});

test('restarts a numbered list where Word restarts it', async () => {
  const body = await convertParagraphs(
    createItem('Drill.', 2),
    createParagraph('Outdoors:'),
    createItem('Seal.', 9),
  );

  assert.equal(body, '1. Drill.\n\nOutdoors:\n\n1. Seal.');
});

test('does not count the items of a nested list', async () => {
  const body = await convertParagraphs(
    createItem('Drill.', 2),
    createItem('Left hole.', 2, 1),
    createParagraph('Mind the pipes.'),
    createItem('Screw.', 2),
  );

  assert.match(body, /^2\. Screw\.$/m);
});
