import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { test } from 'node:test';
import { createZip, readUpload } from '../../support/guide-sources.js';

// Saved by LibreOffice Writer.
const content = await fs.readFile(new URL('../../fixtures/word-manual.docx', import.meta.url));
const { sections, images, warnings } = await readUpload('manual.docx', content);

const getBody = (title) => sections.find((section) => section.title === title).body;

test('takes chapters and sections from the heading styles', () => {
  assert.deepEqual(
    sections.map(({ id }) => id),
    [
      'frostline-wc-7-installation-manual',
      'safety',
      'installation-mounting-the-probe',
      'installation-wiring-the-terminals',
      'troubleshooting-error-codes',
      'troubleshooting-specifications',
    ],
  );
});

test('keeps a picture with its description', () => {
  assert.ok(
    getBody('Mounting the probe').includes(`![The probe in the return air](${images[0].key})`),
  );
});

test('continues the numbering of steps after a picture', () => {
  assert.match(getBody('Mounting the probe'), /^3\. Route the cable/m);
});

test('repeats a merged cell in each of its rows', () => {
  assert.match(getBody('Wiring the terminals'), /^\| 1, 2 \| Defrost heater/m);
});

test('does not take the first row of a table of values for headings', () => {
  assert.match(getBody('Specifications'), /^\| - \| - \|\n\| Supply \| 230 V AC \|$/m);
});

test('unwraps a one-cell table', () => {
  assert.match(getBody('Safety'), /^\*\*Warning:\*\* isolate/);
});

test('moves a footnote to where it is cited', () => {
  assert.match(getBody('Safety'), /supply\. \(Local rules may also require a permit\.\)$/);
});

test('turns a link to a bookmark into a section link', () => {
  assert.match(getBody('Error codes'), /\(#installation-wiring-the-terminals\)/);
});

test('warns about the page header, and quotes it', () => {
  assert.equal(warnings[0], 'manual.docx: The page header was left out: "FrostLine Inc & Co".');
});

test('takes bold paragraphs for headings when no heading style is used', async () => {
  const createParagraph = (text, format = '') =>
    `<w:p><w:r><w:rPr>${format}</w:rPr><w:t>${text}</w:t></w:r></w:p>`;
  const body = ['Mounting', 'Wiring'].map(
    (title) => createParagraph(title, '<w:b/>') + createParagraph('Text'),
  );
  const namespace = 'http://schemas.openxmlformats.org/wordprocessingml/2006/main';
  const xml = `<w:document xmlns:w="${namespace}"><w:body>${body.join('')}</w:body></w:document>`;

  const guide = await readUpload('a.docx', await createZip({ 'word/document.xml': xml }));

  assert.deepEqual(
    guide.sections.map(({ title }) => title),
    ['Mounting', 'Wiring'],
  );
});
