import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import path from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { readGuideDirectory } from '../../../src/features/publishing/index.js';
import {
  captureProblems,
  createSectionText,
  createSvg,
  writeDirectory,
} from '../../support/content-files.js';

async function readGuide(contentByPath) {
  return readGuideDirectory(await writeDirectory(contentByPath));
}

function readGuideWithImage(fileName, content) {
  return readGuide({
    'wiring.md': createSectionText('wiring', `![Terminals](${fileName})`),
    [fileName]: content,
  });
}

function createBitmap(width) {
  return sharp({ create: { width, height: 100, channels: 3, background: 'red' } });
}

test('orders sections by path, with numbers compared by value', async () => {
  const { sections } = await readGuide({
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
  const { sections } = await readGuide({ 'a.md': createSectionText('a'), '._a.md': 'Metadata' });

  assert.equal(sections.length, 1);
});

test('reads a section with a BOM and CRLF like a clean one', async () => {
  const text = createSectionText('wiring', 'First.\n\n![Terminals](a.svg)\n\nSecond.');

  const guide = await readGuide({
    'a.md': `\uFEFF${text.replaceAll('\n', '\r\n')}`,
    'a.svg': createSvg(),
  });

  assert.deepEqual(guide, await readGuide({ 'a.md': text, 'a.svg': createSvg() }));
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
  const { sections, images } = await readGuide({
    'a.md': createSectionText('a', '![Red](red.svg) `![Red](red.svg)` ![Blue](my%20blue.svg)'),
    'red.svg': createSvg('red'),
    'my blue.svg': createSvg('blue'),
  });

  const expectedBody = `![Red](${images[0].key}) \`![Red](red.svg)\` ![Blue](${images[1].key})`;
  assert.equal(sections[0].body, expectedBody);
});

test('lists an image once when two sections use it', async () => {
  const { images } = await readGuide({
    'a.md': createSectionText('a', '![Terminals](a.svg)'),
    'b.md': createSectionText('b', '![Terminals](a.svg)'),
    'a.svg': createSvg(),
  });

  assert.equal(images.length, 1);
});

const INVALID_BODIES = [
  ['a link to an unknown section', '[Safety](#safety)', /no section "safety"/],
  ['a broken link in a table', '| A |\n| - |\n| [Safety](#safety) |', /no section "safety"/],
  ['a link to a website', '[Maker](https://maker.example)', /Expected a link to a section/],
  ['a missing image', '![Terminals](a.png)', /does not exist/],
  ['a remote image', '![Terminals](https://maker.example/a.png)', /remote image/],
  ['an image outside the directory', '![Terminals](../a.png)', /outside the guide directory/],
  ['an image with no alt text', '![](a.png)', /needs alt text/],
  ['a reference-style image', '![Terminals][a]\n\n[a]: a.png', /inline/],
  ['HTML', '<img src="a.png">', /HTML is not supported/],
  ['an empty section', '', /no text/],
];

for (const [description, body, expectedMessage] of INVALID_BODIES) {
  test(`rejects ${description}`, async () => {
    await assert.rejects(readGuide({ 'a.md': createSectionText('a', body) }), expectedMessage);
  });
}

test('rejects an image format that is not supported', async () => {
  const gif = await createBitmap(100).gif().toBuffer();

  await assert.rejects(readGuideWithImage('a.png', gif), /received gif/);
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
  const guide = readGuide({ 'a.md': createSectionText('a'), 'b.md': createSectionText('a') });

  await assert.rejects(guide, /b\.md: id: "a" is already the id of .*a\.md/);
});

test('rejects front matter that is not YAML', async () => {
  await assert.rejects(readGuide({ 'a.md': '---\ntitle: [\n---\nText' }), /a\.md: .*line \d/);
});

test('rejects a directory with no section', async () => {
  await assert.rejects(readGuide({}), /no \.md file/);
});

test('reports every problem with its file and its field or line', async () => {
  const problems = await captureProblems(
    readGuide({
      'a.md': '---\nid: a\nchapter: Basics\n---\nText',
      'b.md': createSectionText('b', '[A](#a)\n\n[C](#c)'),
    }),
  );

  const locations = problems.map(({ file, field }) => `${path.basename(file)} ${field}`);
  assert.deepEqual(locations, ['a.md title', 'b.md line 8']);
});
