import { splitBigram } from './terms.js';

// BM25+ (Lv and Zhai, 2011) over the fields of a section's `termCounts`. Only single terms have an
// inverted index, because one of word pairs takes over 50 times the size of the text.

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

/** Returns the sections that contain each term, in guide order. */
export function groupSectionsByTerm(sections) {
  const sectionsByTerm = new Map();
  for (const section of sections) {
    for (const term of section.terms) {
      if (!sectionsByTerm.has(term)) sectionsByTerm.set(term, []);
      sectionsByTerm.get(term).push(section);
    }
  }
  return sectionsByTerm;
}

/** Returns the mean length of each field, which is its number of distinct terms. */
export function getAverageLengths(sections) {
  const getAverage = (field) =>
    sections.reduce((sum, { termCounts }) => sum + termCounts[field].size, 0) / sections.length;
  return { title: getAverage('title'), body: getAverage('body'), bigrams: getAverage('bigrams') };
}

/**
 * Returns the sections whose `field` contains `term`, which may be a bigram.
 * @param {Field} field
 */
export function findSections({ sectionsByTerm }, field, term) {
  const [firstTerm] = splitBigram(term);
  const candidates = sectionsByTerm.get(firstTerm) ?? [];
  return candidates.filter(({ termCounts }) => termCounts[field].has(term));
}

/**
 * Scores each section whose `field` contains `term`.
 * @param {Field} field
 * @returns {{ id: string, score: number }[]}
 */
export function scoreTerm(guideIndex, field, term) {
  const { k, b, d } = BM25_PARAMETERS;
  const matches = findSections(guideIndex, field, term);
  const otherCount = guideIndex.sections.size - matches.length;
  const rarity = Math.log(1 + (otherCount + 0.5) / (matches.length + 0.5));
  return matches.map(({ id, termCounts }) => {
    const count = termCounts[field].get(term);
    const lengthFactor = 1 - b + (b * termCounts[field].size) / guideIndex.averageLengths[field];
    return { id, score: rarity * (d + (count * (k + 1)) / (count + k * lengthFactor)) };
  });
}
