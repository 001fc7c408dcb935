import assert from 'node:assert/strict';
import { test } from 'node:test';
import MiniSearch from 'minisearch';
import { BM25_PARAMETERS, scoreTerm } from '../../../domain/guide-search/bm25.js';
import { buildGuideIndex } from '../../../domain/guide-search/index.js';
import { SECTIONS } from './sections.js';

const guideIndex = buildGuideIndex(SECTIONS);

const formatScores = (matches) =>
  Object.fromEntries(matches.map(({ id, score }) => [id, score.toFixed(9)]));

function createReferenceIndex(field) {
  const miniSearch = new MiniSearch({ fields: ['text'], tokenize: (text) => text.split(' ') });
  for (const { id, termCounts } of guideIndex.sections.values()) {
    const terms = [...termCounts[field]].flatMap(([term, count]) => Array(count).fill(term));
    miniSearch.add({ id, text: terms.join(' ') });
  }
  return miniSearch;
}

for (const [field, term] of [
  ['title', 'thermostat'],
  ['body', 'wire'],
  ['bigrams', 'fix+plate'],
]) {
  test(`scores "${term}" in the field ${field} as MiniSearch does`, () => {
    const expected = createReferenceIndex(field).search(term, { bm25: BM25_PARAMETERS });

    assert.notEqual(expected.length, 0);
    assert.deepEqual(formatScores(scoreTerm(guideIndex, field, term)), formatScores(expected));
  });
}
