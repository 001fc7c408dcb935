import {
  countDistinctWords,
  getSectionText,
  splitPassages,
} from '../../../domain/guide-search/index.js';
import { GUIDE_LIMITS } from './limits.js';

/** @typedef {{ passageCount: number, wordCount: number }} IndexSize */

const NOUNS = {
  passageCount: 'paragraphs, lists and table rows',
  wordCount: 'different words, numbers and codes',
};

/**
 * Counts what takes most of the memory of a guide's search index, which every phone builds. This
 * parses the whole guide, so a server runs it in a worker.
 * @returns {IndexSize}
 */
export function measureIndex(sections) {
  return {
    passageCount: sections.reduce((sum, { body }) => sum + splitPassages(body).length, 0),
    wordCount: countDistinctWords(sections.map(getSectionText)),
  };
}

/**
 * Returns a message for each count of `size` that exceeds both its limit and `previousSize`.
 * @param {IndexSize} size
 * @param {IndexSize} [previousSize]
 */
export function listIndexSizeProblems(size, previousSize) {
  const formatCount = (count) => count.toLocaleString('en');
  return Object.entries(NOUNS)
    .filter(([name]) => size[name] > Math.max(GUIDE_LIMITS[name], previousSize?.[name] ?? 0))
    .map(
      ([name, noun]) =>
        `The guide has ${formatCount(size[name])} ${noun}. Phones can search at most ${formatCount(GUIDE_LIMITS[name])}, so leave some sections out.`,
    );
}
