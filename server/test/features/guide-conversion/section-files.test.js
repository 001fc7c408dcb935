import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import path from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { captureProblems, createSectionText, createSvg } from '../../support/content-files.js';
import { createBitmap, readFiles } from '../../support/guide-sources.js';

function readGuideWithImage(fileName, content) {
  return readFiles({
    'wiring.md': createSectionText('wiring', `![Terminals](${fileName})`),
    [fileName]: content,
  });
}

test('orders sections by path, with numbers compared by value', async () => {
  const { sections } = await readFiles({
    '10-last/1.md': createSectionText('third'),
    '2-first/10.md': createSectionText('second'),
    '2-first/9.md': createSectionText('first'),
  });

  assert.deepEqual(
    sections.map(({ id }) => id),
    ['first', 'second', 'third'],
  );
});

test('ignores hidden files', async () => {
  const { sections } = await readFiles({ 'a.md': createSectionText('a'), '._a.md': 'Metadata' });

  assert.equal(sections.length, 1);
});

test('reads a section with a BOM and CRLF like a clean one', async () => {
  const text = createSectionText('wiring', 'First.\n\n![Terminals](a.svg)\n\nSecond.');

  const guide = await readFiles({
    'a.md': `\uFEFF${text.replaceAll('\n', '\r\n')}`,
    'a.svg': createSvg(),
  });

  assert.deepEqual(guide, await readFiles({ 'a.md': text, 'a.svg': createSvg() }));
});

test('renders an SVG as a PNG that is 1200 pixels wide', async () => {
  const { images } = await readGuideWithImage('a.svg', createSvg());

  const { format, width, height } = await sharp(images[0].content).metadata();
  assert.deepEqual({ format, width, height }, { format: 'png', width: 1200, height: 300 });
});

test('keys an image by the hash of its content', async () => {
  const { images } = await readGuideWithImage('a.png', await createBitmap(100).png().toBuffer());

  const hash = createHash('sha256').update(images[0].content).digest('hex');
  assert.equal(images[0].key, `${hash}.png`);
});

test('scales a large JPEG down and keeps its format', async () => {
  const { images } = await readGuideWithImage('a.jpg', await createBitmap(4096).jpeg().toBuffer());

  assert.deepEqual([images[0].width, path.extname(images[0].key)], [2048, '.jpg']);
});

test('replaces each image path with its key, except in code', async () => {
  const { sections, images } = await readFiles({
    'a.md': createSectionText('a', '![Red](red.svg) `![Red](red.svg)` ![Blue](my%20blue.svg)'),
    'red.svg': createSvg('red'),
    'my blue.svg': createSvg('blue'),
  });

  const expectedBody = `![Red](${images[0].key}) \`![Red](red.svg)\` ![Blue](${images[1].key})`;
  assert.equal(sections[0].body, expectedBody);
});

test('lists an image once when two sections use it', async () => {
  const { images } = await readFiles({
    'a.md': createSectionText('a', '![Terminals](a.svg)'),
    'b.md': createSectionText('b', '![Terminals](a.svg)'),
    'a.svg': createSvg(),
  });

  assert.equal(images.length, 1);
});

const INVALID_BODIES = [
  ['a link to an unknown section', '[Safety](#safety)', /no section "safety"/],
  ['a broken link in a table', '| A |\n| - |\n| [Safety](#safety) |', /no section "safety"/],
  ['a missing image', '![Terminals](a.png)', /does not exist/],
  ['an image outside the directory', '![Terminals](../a.png)', /outside the guide directory/],
  ['an empty section', '', /no text/],
];

for (const [description, body, expectedMessage] of INVALID_BODIES) {
  test(`rejects ${description}`, async () => {
    await assert.rejects(readFiles({ 'a.md': createSectionText('a', body) }), expectedMessage);
  });
}

test('rejects a file that is not an image', async () => {
  await assert.rejects(readGuideWithImage('a.png', 'Text'), /not a PNG, JPEG, GIF, WebP or SVG/);
});

test('rejects a truncated image', async () => {
  const png = await createBitmap(1000).png().toBuffer();

  await assert.rejects(readGuideWithImage('a.png', png.subarray(0, 200)), /Image "a.png"/);
});

test('rejects an SVG that links to another image', async () => {
  const svg = createSvg().replace('<rect', '<image href="photo.png"/><rect');

  await assert.rejects(readGuideWithImage('a.svg', svg), /links to another image/);
});

test('rejects a repeated section id', async () => {
  const guide = readFiles({ 'a.md': createSectionText('a'), 'b.md': createSectionText('a') });

  await assert.rejects(guide, /b\.md: id: "a" is already the id of .*a\.md/);
});

test('rejects front matter that is not YAML', async () => {
  await assert.rejects(readFiles({ 'a.md': '---\ntitle: [\n---\nText' }), /a\.md: .*line \d/);
});

test('rejects a directory with no section', async () => {
  await assert.rejects(readFiles({}), /no \.md file/);
});

test('reports every problem with its file and its field or line', async () => {
  const problems = await captureProblems(
    readFiles({
      'a.md': '---\nid: a\nchapter: Basics\n---\nText',
      'b.md': createSectionText('b', '[A](#a)\n\n[C](#c)'),
    }),
  );

  const locations = problems.map(({ file, field }) => `${path.basename(file)} ${field}`);
  assert.deepEqual(locations, ['a.md title', 'b.md line 8']);
});

test('keeps the text as it was written', async () => {
  const body =
    '# Power\nSwitch off:\n* at the _unit_\n* at the\n  panel\n\n\n| A  | B |\n|----|---|\n| 1  | 2 |';

  const { sections } = await readFiles({ 'a.md': createSectionText('a', body) });

  assert.equal(sections[0].body, body);
});

for (const title of ['Error code #4 on the display', '#4 is shown', 'Step 1: wiring', '404']) {
  test(`reads the unquoted title "${title}" whole`, async () => {
    const text = `---\nid: a\ntitle: ${title}\nchapter: Faults # a comment\n---\nText`;

    const { sections } = await readFiles({ 'a.md': text });

    assert.deepEqual([sections[0].title, sections[0].chapter], [title, 'Faults']);
  });
}

test('rejects example questions for a passage that the section lacks', async () => {
  const examples = 'examples:\n  - passage: Not there\n    questions: [Why?]';
  const text = createSectionText('a').replace('chapter:', `${examples}\nchapter:`);

  await assert.rejects(readFiles({ 'a.md': text }), /examples: No passage contains "Not there"/);
});
