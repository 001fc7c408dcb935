import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildGuideIndex, searchGuide } from '../../../domain/guide-search/index.js';
import { SECTIONS } from './sections.js';

const guideIndex = buildGuideIndex(SECTIONS);
const findSectionIds = (text) => searchGuide(guideIndex, text).map(({ sectionId }) => sectionId);

test('ranks the section that matches every word first', () => {
  assert.equal(findSectionIds('mounting the gateway')[0], 'gateway-mounting');
});

for (const [prefix, sectionId] of [
  ['insul', 'thermostat-terminals'],
  ['factory res', 'gateway-mounting'],
  ['e0', 'error-codes'],
]) {
  test(`completes the prefix "${prefix}"`, () => {
    assert.equal(findSectionIds(prefix)[0], sectionId);
  });
}

test('completes a prefix that is itself a stop word', () => {
  assert.ok(findSectionIds('the').includes('thermostat-mounting'));
});

for (const text of ['', '  ', '?!', 'xylophone', 'E05']) {
  test(`finds nothing for "${text}"`, () => {
    assert.deepEqual(findSectionIds(text), []);
  });
}

test('marks the matching words of a snippet', () => {
  const [{ snippet }] = searchGuide(guideIndex, 'strip insulation');

  const matches = snippet.filter(({ isMatch }) => isMatch).map(({ text }) => text.trim());
  assert.deepEqual(matches, ['Strip', 'insulation.']);
});

test('cuts a long passage to the words around its match', () => {
  const filler = 'Keep the area tidy. '.repeat(20);
  const longIndex = buildGuideIndex([
    { id: 'long', title: 'Long', body: `${filler}Grease it. ${filler}` },
  ]);

  const [{ snippet }] = searchGuide(longIndex, 'grease');

  assert.match(snippet.map(({ text }) => text).join(''), /^….{1,40}Grease it\..{1,120}…$/);
});

test('finds a section with an empty body by its title', () => {
  const titleIndex = buildGuideIndex([{ id: 'empty', title: 'Defrost', body: '' }]);

  assert.deepEqual(searchGuide(titleIndex, 'defrost'), [
    { sectionId: 'empty', passageIndex: null, snippet: [] },
  ]);
});

test('builds the same index from cached sections after an edit', () => {
  const sectionCache = new Map();
  buildGuideIndex(SECTIONS, sectionCache);
  const editedSections = SECTIONS.with(0, { ...SECTIONS[0], body: 'Tune the xylophone.' });

  const editedIndex = buildGuideIndex(editedSections, sectionCache);

  assert.deepEqual(editedIndex.sections, buildGuideIndex(editedSections).sections);
});

test('caches only the sections of the latest build', () => {
  const sectionCache = new Map();
  buildGuideIndex(SECTIONS, sectionCache);

  buildGuideIndex(SECTIONS.slice(0, 2), sectionCache);

  assert.equal(sectionCache.size, 2);
});
