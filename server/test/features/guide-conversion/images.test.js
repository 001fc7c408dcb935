import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createBitmap, readBody, readUpload } from '../../support/guide-sources.js';

const PNG = await createBitmap().png().toBuffer();
const DATA_URL = `data:image/png;base64,${PNG.toString('base64')}`;

for (const [description, markdown, filePath, expectedAlt] of [
  ['a space and another case', '![wiring](My Photo.PNG)', 'my photo.png', 'wiring'],
  ['a percent sign', '![full](100%.png)', '100%.png', 'full'],
  ['backslashes', '![x](img\\r.png)', 'img/r.png', 'x'],
  ['an escape in its alt text', '![R\\_1 &amp; C](r.png)', 'r.png', 'R_1 & C'],
  ['a hidden directory', '![x](.gitbook/r.png)', '.gitbook/r.png', 'x'],
  ['a query', '![x](r.png?raw=true)', 'r.png', 'x'],
  ['a path from the site’s root', '![x](/img/r.png)', 'static/img/r.png', 'x'],
  ['a wiki embed', '![[r.png|300]]', 'attachments/r.png', ''],
  ['a reference', '![diagram][fig1]\n\n[fig1]: r.png', 'r.png', 'diagram'],
  ['an img tag', '<p align="center"><img src="r.png" onerror="alert(1)"></p>', 'r.png', ''],
  ['a MyST directive', '```{image} r.png\n:alt: Plate\n```', 'r.png', 'Plate'],
  ['a link to its own file', '[![x](r.png)](r.png)', 'r.png', 'x'],
  ['its file name as alt text', '![r.png](r.png){ width=300 }', 'r.png', ''],
  ['a data URL', `![x](${DATA_URL})`, 'unused.png', 'x'],
]) {
  test(`shows an image with ${description}`, async () => {
    const { body, images, warnings } = await readBody(markdown, { [filePath]: PNG });

    assert.deepEqual([body, warnings], [`![${expectedAlt}](${images[0]?.key})`, []]);
  });
}

for (const [format, expectedKey] of [
  ['gif', /\.png$/],
  ['webp', /\.jpg$/],
]) {
  test(`converts a ${format} to a format that phones download`, async () => {
    const content = await createBitmap().toFormat(format).toBuffer();

    const { images } = await readBody(`![x](r.${format})`, { [`r.${format}`]: content });

    assert.match(images[0].key, expectedKey);
  });
}

for (const [description, markdown, expectedWarning] of [
  ['an undefined reference', '![diagram][fig1]', /^a.md: line 2: Image "fig1" .* No line defines/],
  ['a missing file', '![diagram](r.png)', /^a.md: line 2: Image "r.png" .* does not exist/],
  ['a damaged file', '![diagram](bad.png)', /^a.md: line 2: Image "bad.png" .* damaged/],
]) {
  test(`warns about ${description}, and keeps the description`, async () => {
    const { body, warnings } = await readBody(markdown, { 'bad.png': 'Text' });

    assert.equal(body, '*Picture not available: diagram*');
    assert.match(warnings[0], expectedWarning);
  });
}

test('turns an image on the web into a link', async () => {
  const { body, warnings } = await readBody('![Plate](https://maker.example/a.png)');

  assert.deepEqual([body, warnings.length], ['[Plate](https://maker.example/a.png)', 1]);
});

test('an uploaded Markdown file cannot read the files beside it', async () => {
  const { warnings } = await readUpload('a.md', '# A\n![x](upload)');

  assert.match(warnings[0], /Upload a zip of the Markdown file and its images/);
});
