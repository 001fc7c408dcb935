import assert from 'node:assert/strict';
import { test } from 'node:test';
import MiniSearch from 'minisearch';
import { BM25_PARAMETERS, scoreTerm } from '../../../domain/guide-search/bm25.js';
import { buildGuideIndex } from '../../../domain/guide-search/index.js';
import { getBigrams } from '../../../domain/guide-search/terms.js';
import { SECTIONS } from './sections.js';

const guideIndex = buildGuideIndex(SECTIONS);

const formatScores = (matches) =>
  Object.fromEntries(matches.map(({ id, score }) => [id, score.toFixed(9)]));

function listFieldTerms({ titleTerms, passages }) {
  const bodySequences = passages.map(({ terms }) => terms);
  return {
    title: titleTerms,
    body: bodySequences.flat(),
    bigrams: [titleTerms, ...bodySequences].flatMap(getBigrams),
  };
}

function createReferenceIndex(field) {
  const miniSearch = new MiniSearch({ fields: ['text'], tokenize: (text) => text.split(' ') });
  for (const section of guideIndex.sections.values()) {
    miniSearch.add({ id: section.id, text: listFieldTerms(section)[field].join(' ') });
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
