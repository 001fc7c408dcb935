import MiniSearch from 'minisearch';
import { splitPassages } from './passages.js';
import { extractTerms, getBigrams } from './terms.js';

/**
 * @typedef {object} GuideIndex
 * @property {MiniSearch} miniSearch One document per section.
 * @property {Map<string, object>} sections Each section's terms and passages, by section id.
 * @property {Map<string, number>} sectionCounts The number of sections that contain each term.
 */

function indexPassages(body) {
  let headingTerms = [];
  return splitPassages(body).map(({ kind, text }, passageIndex) => {
    const terms = extractTerms(text);
    if (kind === 'heading') headingTerms = terms;
    return { passageIndex, kind, text, terms, headingTerms, bigrams: getBigrams(terms) };
  });
}

function indexSection({ id, title, chapter, body }) {
  const passages = indexPassages(body);
  const titleTerms = extractTerms(title);
  const chapterTerms = extractTerms(chapter ?? '');
  const bodyTerms = passages.flatMap((passage) => passage.terms);
  const bigrams = [...getBigrams(titleTerms), ...passages.flatMap((passage) => passage.bigrams)];
  const terms = new Set([...chapterTerms, ...titleTerms, ...bodyTerms]);
  return { id, passages, titleTerms, chapterTerms, bodyTerms, bigrams, terms };
}

/**
 * Builds the search index of one guide version.
 * @param {{ id: string, title: string, chapter?: string, body: string }[]} sections
 * @returns {GuideIndex}
 */
export function buildGuideIndex(sections) {
  const indexedSections = sections.map(indexSection);

  const miniSearch = new MiniSearch({
    fields: ['titleTerms', 'chapterTerms', 'bodyTerms', 'bigrams'],
    stringifyField: (terms) => terms.join(' '),
    tokenize: (text) => text.split(' '),
    processTerm: (term) => term,
  });
  miniSearch.addAll(indexedSections);

  const sectionCounts = new Map();
  for (const term of indexedSections.flatMap((section) => [...section.terms])) {
    sectionCounts.set(term, (sectionCounts.get(term) ?? 0) + 1);
  }

  return {
    miniSearch,
    sections: new Map(indexedSections.map((section) => [section.id, section])),
    sectionCounts,
  };
}
