import { countPassagePairs } from './passage-terms.js';
import { countAdjacentPairs, splitBigram } from './terms.js';

// BM25+ (Lv and Zhai, 2011) over the fields of a section. Only single terms are indexed. Word pairs
// are counted in the sections that have both terms, because storing them takes most of the memory.

/** `k` saturates a term's count, `b` normalizes a field's length, and `d` is a match's minimum. */
export const BM25_PARAMETERS = { k: 0.7, b: 0.5, d: 0.8 };

/** @typedef {'title' | 'body' | 'bigrams'} Field */

/**
 * Returns how often each of `terms` occurs.
 * @returns {Map<string, number>}
 */
export function countTerms(terms) {
  const counts = new Map();
  for (const term of terms) counts.set(term, (counts.get(term) ?? 0) + 1);
  return counts;
}

/** Returns the terms of a section's chapter, title and body, as `hasTerm` takes them. */
export function getSectionTerms({ chapterTerms, termCounts }) {
  return {
    has: (term) =>
      termCounts.body.has(term) || termCounts.title.has(term) || chapterTerms.includes(term),
  };
}

/** Returns the sections that contain each term, in guide order. */
export function groupSectionsByTerm(sections) {
  const sectionsByTerm = new Map();
  for (const section of sections) {
    const { chapterTerms, titleTerms, termCounts } = section;
    for (const term of new Set([...chapterTerms, ...titleTerms, ...termCounts.body.keys()])) {
      if (sectionsByTerm.has(term)) sectionsByTerm.get(term).push(section);
      else sectionsByTerm.set(term, [section]);
    }
  }
  return sectionsByTerm;
}

/** Returns the mean length of each field, which is its number of distinct terms. */
export function getAverageLengths(sections) {
  const getAverage = (field) =>
    sections.reduce((sum, { fieldLengths }) => sum + fieldLengths[field], 0) / sections.length;
  return { title: getAverage('title'), body: getAverage('body'), bigrams: getAverage('bigrams') };
}

function countSectionPairs(section, pair) {
  if (!pair.every(getSectionTerms(section).has)) return 0;
  return section.passages.reduce(
    (count, passage) => count + countPassagePairs(passage, pair),
    countAdjacentPairs(section.titleTerms, pair),
  );
}

/**
 * Counts `term`, which may be a bigram, in each section whose `field` contains it.
 * @param {Field} field
 * @returns {{ section: object, count: number }[]}
 */
export function findOccurrences({ sectionsByTerm }, field, term) {
  const terms = splitBigram(term);
  const isBigram = terms.length === 2;
  if (isBigram !== (field === 'bigrams')) return [];
  return (sectionsByTerm.get(terms[0]) ?? [])
    .map((section) => ({
      section,
      count: isBigram ? countSectionPairs(section, terms) : section.termCounts[field].get(term),
    }))
    .filter(({ count }) => count > 0);
}

/**
 * Scores each section whose `field` contains `term`.
 * @param {Field} field
 * @returns {{ id: string, score: number }[]}
 */
export function scoreTerm(guideIndex, field, term) {
  const { k, b, d } = BM25_PARAMETERS;
  const matches = findOccurrences(guideIndex, field, term);
  const otherCount = guideIndex.sections.size - matches.length;
  const rarity = Math.log(1 + (otherCount + 0.5) / (matches.length + 0.5));
  return matches.map(({ section: { id, fieldLengths }, count }) => {
    const lengthFactor = 1 - b + (b * fieldLengths[field]) / guideIndex.averageLengths[field];
    return { id, score: rarity * (d + (count * (k + 1)) / (count + k * lengthFactor)) };
  });
}
