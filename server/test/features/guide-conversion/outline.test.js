import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readFiles } from '../../support/guide-sources.js';

async function readOutline(files) {
  const { sections } = await readFiles(files);
  return sections.map(({ chapter, title }) => `${chapter} > ${title}`);
}

async function readIds(markdown) {
  const { sections } = await readFiles({ 'a.md': markdown });
  return sections.map(({ id }) => id);
}

for (const [description, files, expectedOutline] of [
  [
    'the two highest heading levels',
    { 'a.md': '# Gateway\nIntro\n## Mounting\nText\n### Screws\nText\n# Sensors\n## Range\nText' },
    ['Gateway > Gateway', 'Gateway > Mounting', 'Sensors > Range'],
  ],
  [
    'the levels below the name of a long manual',
    { 'a.md': '# Manual\n## Gateway\n### Mounting\nText\n## Sensors\n### Range\nText' },
    ['Gateway > Mounting', 'Sensors > Range'],
  ],
  [
    'a single heading level and the file name',
    { '01-walk_in-cooler.md': '## Mounting\nText\n## Wiring\nText' },
    ['Walk in cooler > Mounting', 'Walk in cooler > Wiring'],
  ],
  [
    'a title in another site’s front matter',
    { 'a.md': '---\ntitle: Gateway\nsidebar_position: 2\n---\nIntro\n## Mounting\nText' },
    ['Gateway > Gateway', 'Gateway > Mounting'],
  ],
  [
    'directories of one-section files',
    { 'gateway/a.md': '# Mounting\nText', 'sensors/a.md': '# Range\nText' },
    ['Gateway > Mounting', 'Sensors > Range'],
  ],
  [
    'HTML headings',
    { 'a.md': '<div align="center"><h1>Gateway</h1></div>\n\n<h2>Mounting</h2>\n\nText' },
    ['Gateway > Mounting'],
  ],
  [
    'a table of contents',
    {
      'a.md': '# A\nText',
      'b.md': '# B\nText',
      'index.rst': '.. toctree::\n\n   b\n   First <a.md>',
    },
    ['B > B', 'A > A'],
  ],
  [
    'an index page, which comes first',
    { 'a.md': '# A\nText', 'README.md': '# Welcome\nText' },
    ['Welcome > Welcome', 'A > A'],
  ],
]) {
  test(`takes the outline from ${description}`, async () => {
    assert.deepEqual(await readOutline(files), expectedOutline);
  });
}

test('keeps ids when sections are inserted and renumbered', async () => {
  const ids = await readIds('# Gateway\n## 1. Wiring\nText');

  const laterIds = await readIds('# Sensor\n## 1. Wiring\nText\n# Gateway\n## 2.1 Wiring\nOther');

  assert.deepEqual([ids, laterIds], [['gateway-wiring'], ['sensor-wiring', 'gateway-wiring']]);
});

test('gives repeated, long and non-Latin headings distinct valid ids', async () => {
  const titles = ['Wiring', 'Wiring', '配線', '設置', `${'x'.repeat(70)}1`, `${'x'.repeat(70)}2`];

  const ids = await readIds(`# A\n${titles.map((title) => `## ${title}\nText\n`).join('')}`);

  assert.equal(new Set(ids.filter((id) => /^[a-z0-9-]{1,64}$/.test(id))).size, titles.length);
});

test('keeps a heading that has no text of its own', async () => {
  const { sections } = await readFiles({ 'a.md': '# A\n## Power off\n## Wiring\nText' });

  assert.equal(sections[0].body, '**Power off**\n\nText');
});

test('keeps the whole of a heading that is too long for a title', async () => {
  const heading = 'word '.repeat(30).trim();

  const { sections } = await readFiles({ 'a.md': `# A\n## ${heading}\nText` });

  assert.deepEqual([sections[0].title.length, sections[0].body], [120, `${heading}\n\nText`]);
});

test('applies a document’s equipment to each of its sections', async () => {
  const text = '---\nequipmentTypes: [gateway]\n---\n# A\nText\n## B\nText';

  const { sections } = await readFiles({ 'a.md': text });

  assert.deepEqual(
    sections.map(({ equipmentTypes }) => equipmentTypes),
    [['gateway'], ['gateway']],
  );
});

test('warns about a document that is not Markdown', async () => {
  const { warnings } = await readFiles({ 'a.md': '# A\nText', 'datasheet.pdf': '%PDF' });

  assert.deepEqual(warnings, ['datasheet.pdf: This file is not Markdown, so it was left out.']);
});
