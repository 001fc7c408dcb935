import { P } from './tuning.js';

const MAX_RANKED_SECTION_COUNT = 20;

/** Returns the share of the query's weight that `hasTerm` accepts, from 0 to 1. */
export function measureCoverage(query, hasTerm) {
  return query.terms.reduce((sum, { term, alternatives, weight }) => {
    if (hasTerm(term)) return sum + weight;
    return alternatives.some(hasTerm) ? sum + weight * P.rc : sum;
  }, 0);
}

function measureBigramCoverage(query, bigrams) {
  const matchCount = query.bigrams.filter((bigram) => bigrams.includes(bigram)).length;
  return matchCount / Math.max(query.bigrams.length, 1);
}

function findBestPassage(query, section) {
  let best = null;
  for (const passage of section.passages) {
    if (passage.kind === 'heading' || passage.text === '') continue;
    const hasOwnTerm = (term) => passage.terms.includes(term);
    const hasContextTerm = (term) =>
      hasOwnTerm(term) ||
      passage.headingTerms.includes(term) ||
      section.titleTerms.includes(term) ||
      section.chapterTerms.includes(term);
    const coverage = measureCoverage(query, hasContextTerm);
    const bigramCoverage = measureBigramCoverage(query, passage.bigrams);
    const score =
      P.ctx * coverage + (1 - P.ctx) * measureCoverage(query, hasOwnTerm) + 0.2 * bigramCoverage;
    if (!best || score > best.score) best = { passage, coverage, bigramCoverage, score };
  }
  return best;
}

export function rankSections(guideIndex, query) {
  const termBoosts = new Map(query.bigrams.map((bigram) => [bigram, 1]));
  for (const { alternatives } of query.terms)
    for (const term of alternatives) termBoosts.set(term, P.related);
  for (const { term, isGeneric } of query.terms) termBoosts.set(term, isGeneric ? P.gq : 1);
  return guideIndex.miniSearch
    .search([...termBoosts.keys()].join(' '), {
      boost: { titleTerms: P.title, chapterTerms: P.chapter, bigrams: P.bigram },
      boostTerm: (term) => termBoosts.get(term),
      bm25: { k: P.k, b: P.b, d: P.d },
    })
    .map(({ id, score, queryTerms }) => ({ id, score: score / queryTerms.length }))
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_RANKED_SECTION_COUNT)
    .map(({ id, score }) => {
      const section = guideIndex.sections.get(id);
      const passageMatch = findBestPassage(query, section);
      return { section, passageMatch, score: score * (1 + P.passage * (passageMatch?.score ?? 0)) };
    })
    .sort((first, second) => second.score - first.score);
}
