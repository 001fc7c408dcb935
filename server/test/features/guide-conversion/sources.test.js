import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createBitmap,
  createNumberSections,
  createZip,
  readUpload,
} from '../../support/guide-sources.js';

const MEGABYTE = 1024 * 1024;
const CENTRAL_HEADER = Buffer.from('PK\x01\x02', 'latin1');
const SIZE_OFFSET = 24;

/** Returns a one-entry zip that declares `declaredBytes` as that entry's inflated size. */
async function createZipWithSize(entryPath, content, declaredBytes) {
  const zip = await createZip({ [entryPath]: content });
  zip.writeUInt32LE(declaredBytes, zip.indexOf(CENTRAL_HEADER) + SIZE_OFFSET);
  return zip;
}

/** yazl refuses to write an unsafe path, so a placeholder of the same length is replaced. */
async function createZipWithPath(entryPath) {
  const placeholder = 'x'.repeat(entryPath.length);
  const zip = await createZip({ [placeholder]: '# A\nText' });
  return Buffer.from(zip.toString('latin1').replaceAll(placeholder, entryPath), 'latin1');
}

test('reads a zip of a directory as macOS saves it', async () => {
  const zip = await createZip({
    'Guide/a.md': '# Cañería\n![x](img/niño.png)',
    [`Guide/img/${'niño'.normalize('NFD')}.png`]: await createBitmap().png().toBuffer(),
    '__MACOSX/Guide/._a.md': '\0',
  });

  const { sections, images } = await readUpload('guide.zip', zip);

  assert.deepEqual([sections.map(({ chapter }) => chapter), images.length], [['Cañería'], 1]);
});

const INFLATING_TEXT = 'a'.repeat(MEGABYTE);
const createCodeBlock = (lineCount) => `~~~\n${'a\n'.repeat(lineCount)}~~~`;

for (const [description, fileName, createContent, expectedMessage] of [
  ['a PDF', 'a.pdf', () => '%PDF', /PDF can’t be turned into a guide. Upload .*\.docx/],
  ['an old Word file', 'a.doc', () => 'Text', /save it as a Word file \(\.docx\)/],
  ['a renamed Word file', 'a.docx', () => 'Text', /not a \.docx file, or it has a password/],
  ['a damaged zip', 'a.zip', () => 'PK', /damaged or incomplete/],
  ['a zip with no document', 'a.zip', () => createZip({ 'a.png': 'x' }), /no \.md file/],
  ['an empty file', 'a.md', () => '', /no text/],
  ['Latin-1 text', 'a.md', () => Buffer.from('20 °C', 'latin1'), /a\.md: The file is not UTF-8/],
  ['a parent path in a zip', 'a.zip', () => createZipWithPath('../a.md'), /outside itself/],
  ['an absolute path in a zip', 'a.zip', () => createZipWithPath('/tmp/a.md'), /outside itself/],
  [
    'a zip that declares 1 GB',
    'a.zip',
    () => createZipWithSize('a.md', 'x', 1024 * MEGABYTE),
    /Unpacked, the file is larger than the limit of 250 MB/,
  ],
  [
    'a zip that understates its size',
    'a.zip',
    () => createZipWithSize('a.md', INFLATING_TEXT, 10),
    /damaged/,
  ],
  [
    'a Word file that understates its size',
    'a.docx',
    () => createZipWithSize('word/document.xml', INFLATING_TEXT, 10),
    /damaged/,
  ],
  ['too much text', 'a.md', () => INFLATING_TEXT.repeat(11), /text is larger than .* 10 MB/],
  ['too much markup', 'a.md', () => '*a* '.repeat(500_001), /1,000,000 formatting marks/],
  ['too many lines', 'a.md', () => 'Text\n'.repeat(200_001), /more than 200,000 lines/],
  [
    'too many lines in all files together',
    'a.zip',
    () => createZip({ 'a.md': createCodeBlock(100_000), 'b.md': createCodeBlock(100_000) }),
    /more than 200,000 lines/,
  ],
  [
    'a section that is too long',
    'a.md',
    () => `# Wiring\n${'a'.repeat(200_001)}`,
    /“Wiring” has more than 200,000 characters/,
  ],
  [
    'a table whose headings, once for each row, are too much text',
    'a.md',
    () => `# A\n| ${'a'.repeat(100_000)} |\n| - |\n${'| b |\n'.repeat(110)}`,
    /headings counted once for every row, the text is larger than .* 10 MB/,
  ],
  [
    'too many different words',
    'a.md',
    () =>
      createNumberSections(100_001)
        .map((body) => `## A\n${body}\n`)
        .join(''),
    /different words, numbers and codes. Phones can search at most 100,000/,
  ],
  ['too many sections', 'a.md', () => '## A\nText\n'.repeat(2001), /more than 2,000 sections/],
]) {
  test(`rejects ${description}`, async () => {
    await assert.rejects(readUpload(fileName, await createContent()), expectedMessage);
  });
}
